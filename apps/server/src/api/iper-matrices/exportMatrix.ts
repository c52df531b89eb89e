import { isDeepStrictEqual } from 'node:util';
import {
  chileDay,
  controlKindLabels,
  familyLabels,
  levelLabels,
  riskFieldLabels as labels,
  scaleLabels,
  scoreWords,
  type Axis,
  type IperRow,
  type IperVersion,
  type RiskLevel,
} from '@treile/domain';
import { IperMatrices, IperVersions, type MatrixRow } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import type { Call, Scope } from '../../services/context';
import { holdFiles } from '../../services/files/attachments';
import type { Tone } from '../../services/pdf/theme';
import { findAllOwned, findOwned, pick } from '../../services/records';
import { buildCompanySheets } from '../../services/sheets/companySheets';
import type { SheetCell, SheetSpec } from '../../services/sheets/sheet';
import { storeWorkbook, type Export } from '../../services/sheets/storeWorkbook';
import { lookUpNames } from '../../services/signing/parties';
import { rowsOf } from './queries';

type Exported = Pick<IperVersion, 'companyId' | 'siteId' | 'name' | 'scale' | 'version' | 'rows'> &
  Partial<IperVersion>;

const HEADING_FIELDS = ['companyId', 'siteId', 'name', 'scale'] as const;

const levelTones: Record<RiskLevel, Tone> = {
  tolerable: 'green',
  moderate: 'yellow',
  important: 'orange',
  intolerable: 'red',
};

const columns: [title: string, width: number, cell: (row: IperRow) => SheetCell][] = [
  [labels.process, 18, (row) => row.process],
  [labels.task, 22, (row) => row.task],
  [labels.hazard, 28, (row) => row.hazard],
  [labels.risk, 26, (row) => row.risk],
  [labels.probability, 14, (row) => row.probability],
  [labels.consequence, 15, (row) => row.consequence],
  ['Valor', 9, (row) => row.value],
  ['Nivel', 13, ({ level }) => ({ text: levelLabels[level], tone: levelTones[level] })],
  [labels.controls, 44, (row) => row.controls],
  [labels.controlKind, 15, ({ controlKind }) => controlKind && controlKindLabels[controlKind]],
  [labels.routine, 11, (row) => (row.routine ? 'Sí' : 'No')],
  [labels.jobPosition, 18, (row) => row.jobPosition],
  [labels.family, 17, ({ family }) => family && familyLabels[family]],
  [labels.note, 24, (row) => row.note],
];

export async function matrixSheets(
  scope: Scope,
  { companyId, siteId, name, scale, version, rows, reason, publishedAt, publishedBy }: Exported,
): Promise<SheetSpec[]> {
  const nameOf = await lookUpNames(scope, [siteId, publishedBy ?? null]);
  const words = (axis: Axis): string =>
    Object.entries(scoreWords[scale][axis])
      .map((pair) => pair.join(' = '))
      .join('; ');
  const facts: Record<string, SheetCell | undefined> = {
    Matriz: name,
    'Centro de trabajo': nameOf(siteId) || 'Todos',
    Versión: publishedAt ? String(version) : `${version} (sin publicar)`,
    'Publicada el': publishedAt && { day: chileDay(publishedAt) },
    'Publicada por': publishedBy && nameOf(publishedBy),
    Motivo: reason,
    Escala: scaleLabels[scale],
    'Valores de probabilidad': words('probability'),
    'Valores de consecuencia': words('consequence'),
    Niveles: 'Probabilidad × consecuencia: 1 a 2 tolerable; 3 a 4 moderado; 6 a 8 importante; 9 a 16 intolerable',
  };
  return buildCompanySheets(scope, companyId, facts, [
    {
      name: 'Matriz IPER',
      columns: Object.fromEntries(columns),
      rows: rows.map((row) => columns.map(([, , cell]) => cell(row))),
    },
  ]);
}

/** The last published version while the working copy equals it, and otherwise the working copy. */
async function readCurrentVersion(scope: Scope, matrix: MatrixRow): Promise<Exported> {
  const content = { ...pick(matrix, HEADING_FIELDS), rows: await rowsOf(scope, matrix) };
  const [published] = await findAllOwned(scope, IperVersions, {
    where: { matrixId: matrix.id, version: matrix.version - 1 },
  });
  if (published && isDeepStrictEqual(pick(published, [...HEADING_FIELDS, 'rows']), content)) return published;
  return { ...content, version: matrix.version };
}

export async function exportMatrix(
  call: Call,
  { id, input: { versionId } }: Arguments<{ versionId?: string }>,
): Promise<Export> {
  const matrix = await findOwned(call, IperMatrices, id);
  const exported = versionId
    ? await findOwned(call, IperVersions, versionId, { where: { matrixId: id } })
    : await readCurrentVersion(call, matrix);
  const file = await storeWorkbook(call, `${exported.name} v${exported.version}`, await matrixSheets(call, exported));
  await holdFiles(call, [{ entityType: 'iper_matrix', entityId: id, fileKeys: [file.fileKey] }]);
  return file;
}
