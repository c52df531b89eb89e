import type { IntegrityResult } from '@treile/domain';
import { column, defineTable, owned } from '../table';

export const IntegrityChecks = defineTable('integrity_checks', {
  ...owned,
  result: column.json<IntegrityResult>().nullable(),
});
