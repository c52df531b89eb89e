import { v5 as nameBasedId } from 'uuid';
import type { Day, Instant } from '../dates';
import { fold } from '../text';
import type { Worker } from '../workers';
import type { IperRow } from './row';

export type PublishedRow = Pick<
  IperRow,
  'id' | 'task' | 'jobPosition' | 'hazard' | 'risk' | 'controls' | 'value' | 'level' | 'family' | 'controlKind' | 'note'
>;

/** A matrix as it was last published. */
export interface PublishedMatrix {
  id: string;
  companyId: string;
  siteId: string | null;
  name: string;
  versionId: string;
  version: number;
  publishedAt: Instant;
  publishedOn: Day;
  reviewOn: Day;
  rows: PublishedRow[];
}

export type Post = Pick<Worker, 'position' | 'siteId'>;

/** The same for `Soldador`, `soldadoras` and `SOLDADOR(A)`. */
function positionKey(title: string): string {
  return fold(title)
    .replace(/\((a|as|es)\)|\/(a|as)\b/g, '')
    .split(/[^a-z0-9]+/)
    .filter((word) => word && word !== 'de')
    .map((word) => (word.length > 3 ? word.replace(/[aeo]?s?$/, '') : word))
    .join(' ');
}

const EVERYONE = /^tod( (el|los|las) (personal|trabajador|carg|puest|person))?$/;

function positionsIn(cell: string): string[] {
  return [cell, ...cell.split(/[,;\n]|\/(?!as?\b)| [ye-] /i)].map(positionKey).filter(Boolean);
}

export interface PostRisks {
  /** Worst first. */
  rows: PublishedRow[];
  /** Whether any row names the position. If none does, someone must say which apply. */
  named: boolean;
  /** Changes when the position or anything that its rows say does. */
  basis: string;
}

export function rowsAt(matrices: PublishedMatrix[], siteId: string | null): PublishedRow[] {
  return matrices.filter((matrix) => !matrix.siteId || !siteId || matrix.siteId === siteId).flatMap(({ rows }) => rows);
}

/** Gives the published rows for a position at a site, with any that were picked by hand. */
export function riskFinder(matrices: PublishedMatrix[]): (post: Post, pickedIds?: string[]) => PostRisks {
  const cells = [...new Set(rowsAt(matrices, null).map(({ jobPosition }) => jobPosition))].map((cell) => ({
    cell,
    keys: positionsIn(cell),
  }));
  const cellsWith = (wanted: (key: string) => boolean): Set<string> =>
    new Set(cells.filter(({ keys }) => keys.some(wanted)).map(({ cell }) => cell));
  const general = cellsWith((key) => EVERYONE.test(key));
  return ({ position, siteId }, pickedIds = []) => {
    const ownKey = positionKey(position);
    const own = cellsWith((key) => key === ownKey);
    const rows = rowsAt(matrices, siteId)
      .filter(({ id, jobPosition }) => own.has(jobPosition) || general.has(jobPosition) || pickedIds.includes(id))
      .sort((a, b) => b.value - a.value);
    const said = rows.map(({ task, hazard, risk, controls }) => JSON.stringify([task, hazard, risk, controls])).sort();
    return {
      rows,
      named: rows.some(({ jobPosition }) => own.has(jobPosition)),
      basis: nameBasedId(ownKey + said.join(), nameBasedId.URL),
    };
  };
}
