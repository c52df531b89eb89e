import type { FindingProgress, FindingSource, Severity } from '@treile/domain';
import { column, defineTable, owned } from '../table';

export const Findings = defineTable('findings', {
  ...owned,
  companyId: column.id,
  siteId: column.id.nullable(),
  sourceType: column.choice<FindingSource>(),
  sourceId: column.id,
  /** The place in the source that raised it, the same in every version of the source. */
  origin: column.text,
  causeNodeId: column.id.nullable(),
  description: column.text,
  requirement: column.text.default(''),
  severity: column.choice<Severity>(),
  ownerId: column.id,
  dueDate: column.day,
  progress: column.choice<FindingProgress>().default('open'),
  closedAt: column.instant.nullable(),
  closedBy: column.id.nullable(),
  closingNote: column.text.default(''),
  /** The last owner who knows that it is theirs. */
  toldOwnerId: column.id.nullable(),
  loggedOverdueOn: column.day.nullable(),
  photoKeys: column.ids.default(() => []),
  evidenceKeys: column.ids.default(() => []),
  withdrawnAt: column.instant.nullable(),
});
export type FindingRow = InstanceType<typeof Findings>;
