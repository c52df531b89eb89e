import type { AnswerFinding, AuditState, AuditType, ChecklistItem, Frequency, Result } from '@treile/domain';
import { column, defineTable, owned } from '../table';

export const ChecklistTemplates = defineTable('checklist_templates', {
  ...owned,
  type: column.choice<AuditType>(),
  name: column.text,
  items: column.json<ChecklistItem[]>(),
  archivedAt: column.instant.nullable(),
});
export type ChecklistTemplateRow = InstanceType<typeof ChecklistTemplates>;

export const Audits = defineTable('audits', {
  ...owned,
  companyId: column.id,
  siteId: column.id,
  templateId: column.id,
  type: column.choice<AuditType>(),
  title: column.text,
  subject: column.text.default(''),
  state: column.choice<AuditState>(),
  auditorId: column.id,
  items: column.json<ChecklistItem[]>(),
  itemCount: column.integer,
  answeredCount: column.integer,
  failCount: column.integer,
  compliancePct: column.decimal.nullable(),
  startedAt: column.instant,
  signedAt: column.instant.nullable(),
  /** The Chilean date on which the first version was signed: the period that every version counts in. */
  periodDay: column.day.nullable(),
  version: column.integer.default(1),
  rootId: column.id,
  previousId: column.id.nullable(),
  scheduleId: column.id.nullable(),
  scheduledFor: column.day.nullable(),
  supersededAt: column.instant.nullable(),
  archivedAt: column.instant.nullable(),
});
export type AuditRow = InstanceType<typeof Audits>;

export const AuditAnswers = defineTable('audit_answers', {
  auditId: column.id.key(),
  itemId: column.text.key(),
  result: column.choice<Result>().nullable(),
  note: column.text,
  photoKeys: column.ids,
  finding: column.json<AnswerFinding>().nullable(),
});

export const InspectionSchedules = defineTable('inspection_schedules', {
  ...owned,
  companyId: column.id,
  siteId: column.id,
  templateId: column.id,
  ownerId: column.id,
  subject: column.text.default(''),
  frequency: column.choice<Frequency>(),
  startsOn: column.day,
  dueOn: column.day,
  archivedAt: column.instant.nullable(),
});
export type ScheduleRow = InstanceType<typeof InspectionSchedules>;
