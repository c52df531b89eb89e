import type { IperRow, Risk, RiskLevel, Scale } from '@treile/domain';
import { column, defineTable, idColumn, now, owned } from '../table';

export const IperMatrices = defineTable('iper_matrices', {
  ...owned,
  companyId: column.id,
  siteId: column.id.nullable(),
  name: column.text,
  scale: column.choice<Scale>().default('one_to_four'),
  reviewOn: column.day.nullable(),
  version: column.integer.default(1),
  revision: column.integer.default(0),
  /** The last revision that added, removed or moved a row. */
  orderRevision: column.integer.default(0),
  /** Removed rows keep their place, for an undo and for moves that name them. */
  rowOrder: column.json<string[]>().default(() => []),
  counts: column.json<Record<RiskLevel, number>>(),
  updatedAt: column.instant.default(now),
  archivedAt: column.instant.nullable(),
});
export type MatrixRow = InstanceType<typeof IperMatrices>;

/** `risk` is one value, since an edit wins or loses as a whole. */
export const IperRows = defineTable('iper_rows', {
  id: idColumn,
  orgId: column.id,
  matrixId: column.id,
  risk: column.json<Risk>(),
  editedAt: column.instant,
  movedAt: column.instant.nullable(),
  removed: column.boolean,
  revision: column.integer,
});

export const IperVersions = defineTable('iper_versions', {
  ...owned,
  companyId: column.id,
  matrixId: column.id,
  siteId: column.id.nullable(),
  name: column.text,
  scale: column.choice<Scale>(),
  version: column.integer,
  reason: column.text,
  rows: column.json<IperRow[]>(),
  publishedBy: column.id,
  publishedAt: column.instant,
});
