import { column, defineTable, owned } from '../table';

export const Companies = defineTable('companies', {
  ...owned,
  rut: column.text,
  name: column.text,
  industry: column.text.default(''),
  workerCount: column.integer.default(0),
  logoKey: column.id.nullable(),
});
export type CompanyRow = InstanceType<typeof Companies>;

export const Sites = defineTable('sites', {
  ...owned,
  companyId: column.id,
  name: column.text,
  region: column.text,
  archivedAt: column.instant.nullable(),
});
export type SiteRow = InstanceType<typeof Sites>;
