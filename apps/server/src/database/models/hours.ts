import { column, defineTable, owned } from '../table';

export const MonthsWorked = defineTable('hours_worked', {
  ...owned,
  companyId: column.id,
  month: column.day,
  hours: column.integer.nullable(),
  workers: column.integer.nullable(),
  femaleHours: column.integer.nullable(),
  femaleWorkers: column.integer.nullable(),
  maleHours: column.integer.nullable(),
  maleWorkers: column.integer.nullable(),
});
export type MonthWorkedRow = InstanceType<typeof MonthsWorked>;
