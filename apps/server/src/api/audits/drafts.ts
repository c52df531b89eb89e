import { randomUUID } from 'node:crypto';
import { auditFindings, auditProgress, type AnswersInput, type AuditEdit, type AuditInput } from '@treile/domain';
import { Audits, InspectionSchedules, Sites, type AuditRow } from '../../database/models';
import { now } from '../../database/table';
import type { Arguments } from '../../http/endpoint';
import type { WriteCall } from '../../services/context';
import { problems } from '../../services/problem';
import { assertOwned, findOwned, lockOwned, updateRecord } from '../../services/records';
import { readTemplate } from '../checklist-templates/queries';
import { inheritedFindings, restateOwnFindings } from './findings';
import { answersOf, summarize } from './queries';
import { saveAnswers } from './saveAnswers';

export async function lockDraft(call: WriteCall, id: string): Promise<AuditRow> {
  const audit = await lockOwned(call, Audits, id);
  if (audit.state === 'signed') throw problems.locked();
  return audit;
}

export async function startAudit(call: WriteCall, { input }: Arguments<AuditInput>): Promise<string> {
  const { id = randomUUID(), companyId, siteId, templateId, subject } = input;
  await assertOwned(call, Sites, [siteId], { companyId });
  const template = await readTemplate(call, { id: templateId });
  const schedule =
    input.scheduleId && (await findOwned(call, InspectionSchedules, input.scheduleId, { where: { companyId } }));
  // What the device had wins, since the auditor may already have signed it.
  const { items = template.items, type = template.type, startedAt = now() } = input;
  const audit = await Audits.create(
    {
      ...{ id, orgId: call.orgId, rootId: id, companyId, siteId, templateId, type, subject, items, startedAt },
      ...auditProgress(items, []),
      ...(schedule && { scheduleId: schedule.id, scheduledFor: input.scheduledFor ?? schedule.dueOn }),
      title: input.title || template.name,
      auditorId: call.user.id,
    },
    { transaction: call.transaction },
  );
  call.log('audit', id, 'created', { after: { ...summarize(audit) } });
  await saveAnswers(call, audit, [], input.answers ?? []);
  return id;
}

export async function answerAudit(call: WriteCall, { id, input }: Arguments<AnswersInput>): Promise<void> {
  const audit = await lockDraft(call, id);
  await saveAnswers(call, audit, await answersOf(call, audit), input.answers);
}

export async function editAudit(call: WriteCall, { id, input }: Arguments<AuditEdit>): Promise<void> {
  const audit = await lockDraft(call, id);
  await assertOwned(call, Sites, [input.siteId], { companyId: audit.companyId });
  const answers = await answersOf(call, audit);
  const before = auditFindings(audit, answers);
  await updateRecord(call, 'audit', audit, input);
  await restateOwnFindings(call, await inheritedFindings(call, audit), before, auditFindings(audit, answers));
}

export async function deleteDraft(call: WriteCall, { id }: Arguments): Promise<void> {
  const audit = await lockDraft(call, id);
  await restateOwnFindings(
    call,
    await inheritedFindings(call, audit),
    auditFindings(audit, await answersOf(call, audit)),
    [],
  );
  call.log('audit', id, 'deleted', { before: { ...summarize(audit) } });
  await audit.destroy({ transaction: call.transaction });
}
