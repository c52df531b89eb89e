import type { ImportKind, Sex } from '@treile/domain';
import { column, defineTable, owned } from '../table';

export const Workers = defineTable('workers', {
  ...owned,
  companyId: column.id,
  rut: column.text,
  name: column.text,
  position: column.text.default(''),
  siteId: column.id.nullable(),
  email: column.text.nullable(),
  phone: column.text.nullable(),
  sex: column.choice<Sex>().nullable(),
  hiredOn: column.day.nullable(),
  active: column.boolean.default(true),
  sizes: column.json<Record<string, string>>().default(() => ({})),
});
export type WorkerRow = InstanceType<typeof Workers>;

export const Imports = defineTable('imports', {
  ...owned,
  companyId: column.id,
  kind: column.choice<ImportKind>(),
  added: column.integer,
  updated: column.integer.default(0),
  skipped: column.integer,
  recordId: column.id.nullable(),
});
