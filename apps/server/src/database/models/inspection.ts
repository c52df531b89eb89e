import type { Measure, ToldRisk } from '@treile/domain';
import { column, defineTable, owned } from '../table';
import { signable } from './signables';

const prose = column.text.default('');

export const RiskNotices = defineTable('risk_notices', {
  ...signable,
  workerId: column.id,
  position: column.text,
  siteId: column.id.nullable(),
  issuedOn: column.day,
  basis: column.text,
  pickedIds: column.json<string[]>().default(() => []),
  workplace: prose,
  procedures: prose,
  substances: prose,
  emergencies: prose,
  risks: column.json<ToldRisk[]>(),
});

export const DocumentReceipts = defineTable('document_receipts', {
  ...signable,
  workerId: column.id,
  documentId: column.id,
  documentVersion: column.integer,
  title: column.text,
  sha256: column.text,
  issuedOn: column.day,
});

export const WorkProgrammes = defineTable('work_programmes', {
  ...signable,
  matrixId: column.id,
  matrixVersionId: column.id,
  matrixName: column.text,
  dueOn: column.day,
  measures: column.json<Measure[]>(),
  approverName: column.text,
  approverEmail: column.text.nullable(),
  approverRut: column.text.nullable(),
  evaluatedOn: column.day.nullable(),
  evaluation: prose,
});

export const Archives = defineTable('archives', {
  ...owned,
  kind: column.choice<'inspection_folder' | 'data_export'>(),
  companyId: column.id.nullable(),
  workerId: column.id.nullable(),
  name: column.text,
  from: column.day,
  to: column.day,
  total: column.integer.default(0),
  done: column.integer.default(0),
  size: column.decimal.nullable(),
  expiresAt: column.instant,
});
export type ArchiveRow = InstanceType<typeof Archives>;
