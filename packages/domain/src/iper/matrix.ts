import { array, object, type InferType } from 'yup';
import { formatDay, type Day, type Instant } from '../dates';
import { editOf, field, hasNoRepeats } from '../fields';
import { limits } from '../limits';
import { formatNumber } from '../text';
import { labelledField, namedField, type TimelineWording } from '../timeline/entry';
import { changedFields, rated, riskSchema, type IperRow, type Risk } from './row';
import { scaleLabels, type RiskLevel, type Scale } from './scoring';

export interface VersionSummary {
  id: string;
  version: number;
  reason: string;
  publishedBy: string;
  publishedAt: Instant;
  /** When the server stored it, on the same clock as the matrix's `updatedAt`. */
  createdAt: Instant;
}

export interface MatrixSummary {
  id: string;
  companyId: string;
  siteId: string | null;
  name: string;
  scale: Scale;
  reviewOn: Day | null;
  /** The version being worked on. All earlier ones are published. */
  version: number;
  counts: Record<RiskLevel, number>;
  updatedAt: Instant;
  archivedAt: Instant | null;
}

export interface IperMatrix extends MatrixSummary {
  /** Counts the changes to its rows, so that a device can ask only for those it lacks. */
  revision: number;
  rows: IperRow[];
  /** Newest first. */
  versions: VersionSummary[];
}

/** The answer to `?since=`: `rows` holds only those that changed, and `rowIds` is there if the order did. */
export type MatrixUpdate = IperMatrix & { rowIds?: string[] };

export interface RowChange {
  before: IperRow | null;
  after: IperRow | null;
}

export interface IperVersion extends VersionSummary, Pick<MatrixSummary, 'companyId' | 'siteId' | 'name' | 'scale'> {
  matrixId: string;
  rows: IperRow[];
  /** Against the version before it. */
  changes: RowChange[];
}

export const SUGGESTED_FIELDS = ['process', 'task', 'jobPosition', 'hazard', 'risk', 'controls'] as const;

/** What the organization has typed in one field, the commonest first. */
export interface Suggestions {
  id: string;
  texts: string[];
}

export const TOO_MANY_RISKS = `Una matriz puede tener hasta ${formatNumber(limits.importRows)} riesgos.`;

const stamp = { id: field.id().required(), editedAt: field.instant() };

export const rowChangesSchema = object({
  rows: array(riskSchema.shape(stamp).required())
    .max(limits.importRows, TOO_MANY_RISKS)
    .test('distinct', 'Hay filas repetidas.', (rows) => hasNoRepeats(rows, ({ id }) => id)),
  /** `afterId` is null for the top. */
  moves: array(object({ ...stamp, afterId: field.id().nullable().default(null) }).required()).max(limits.importRows),
  removals: array(object(stamp).required()).max(limits.importRows),
});
export type RowChanges = InferType<typeof rowChangesSchema>;

export const matrixFormSchema = object({
  name: field.text().required('Escriba el nombre de la matriz.'),
  siteId: field.id().nullable(),
  scale: field.choice(scaleLabels),
  reviewOn: field.day().nullable(),
});
export const matrixCopySchema = matrixFormSchema.pick(['name', 'siteId']).shape({ companyId: field.id().required() });
export const matrixCreateSchema = matrixFormSchema.shape({
  id: field.id(),
  companyId: field.id().required(),
  rows: array(riskSchema.shape({ ...stamp, id: field.id() }).required()).max(limits.importRows, TOO_MANY_RISKS),
});
export const matrixEditSchema = editOf(matrixFormSchema);
export type MatrixInput = InferType<typeof matrixCreateSchema>;

export const publishSchema = object({ reason: field.text(1000).required('Escriba el motivo de esta versión.') });

/** Applies moves in turn. One whose row or anchor is unknown does nothing. */
export function reorder(ids: string[], moves: { id: string; afterId: string | null }[] = []): string[] {
  const order = [...ids];
  for (const { id, afterId } of moves) {
    const from = order.lastIndexOf(id);
    if (from < 0 || id === afterId || (afterId && !order.includes(afterId))) continue;
    order.splice(from, 1);
    order.splice(afterId ? order.indexOf(afterId) + 1 : 0, 0, id);
  }
  return order;
}

/** The later edit wins. Two from the same millisecond are settled by their content, alike everywhere. */
export function supersedes(edit: Risk & { editedAt: Instant }, current: Risk & { editedAt: Instant }): boolean {
  if (edit.editedAt !== current.editedAt) return edit.editedAt > current.editedAt;
  const [first] = changedFields(current, edit);
  return !first || String(edit[first]) > String(current[first]);
}

/** The rows as a device shows them while its changes wait. */
export function applyRowChanges(
  current: IperRow[],
  { rows = [], moves, removals = [] }: RowChanges,
  madeAt: Instant,
): IperRow[] {
  const byId = new Map(current.map((row) => [row.id, row]));
  for (const { editedAt = madeAt, ...values } of rows) {
    const known = byId.get(values.id);
    if (!known || supersedes({ ...values, editedAt }, known)) byId.set(values.id, rated({ ...values, editedAt }));
  }
  const order = reorder([...byId.keys()], moves);
  for (const { id, editedAt = madeAt } of removals) if (editedAt >= (byId.get(id)?.editedAt ?? '')) byId.delete(id);
  return order.flatMap((id) => byId.get(id) ?? []);
}

export function mergeRowChanges(earlier: RowChanges, later: RowChanges): RowChanges {
  const rows = new Map([...(earlier.rows ?? []), ...(later.rows ?? [])].map((row) => [row.id, row]));
  const standing = earlier.removals?.filter((removal) => !later.rows?.some(({ id }) => id === removal.id)) ?? [];
  return {
    rows: [...rows.values()],
    moves: [...(earlier.moves ?? []), ...(later.moves ?? [])],
    removals: [...standing, ...(later.removals ?? [])],
  };
}

export function countLevels(rows: Pick<IperRow, 'level'>[]): Record<RiskLevel, number> {
  const counts = { intolerable: 0, important: 0, moderate: 0, tolerable: 0 };
  for (const { level } of rows) counts[level] += 1;
  return counts;
}

export function compareRows(earlier: IperRow[], later: IperRow[]): RowChange[] {
  const unmatched = new Map(earlier.map((row) => [row.id, row]));
  const changes = later.flatMap((after): RowChange[] => {
    const before = unmatched.get(after.id) ?? null;
    unmatched.delete(after.id);
    return before && changedFields(before, after).length === 0 ? [] : [{ before, after }];
  });
  return [...changes, ...[...unmatched.values()].map((before) => ({ before, after: null }))];
}

export const matrixWording: TimelineWording = {
  noun: 'la matriz',
  fields: {
    name: 'Nombre',
    siteId: namedField('Centro de trabajo'),
    scale: labelledField('Escala', scaleLabels),
    reviewOn: { label: 'Revisión', show: formatDay },
  },
  actions: {
    published: ({ version, reason }) => ({
      sentence: `publicó la versión ${String(version)}`,
      details: [String(reason)],
    }),
    row_removed: ({ row }) => ({
      sentence: 'eliminó un riesgo',
      details: [`${(row as Risk).hazard}: ${(row as Risk).risk}`],
    }),
  },
};
