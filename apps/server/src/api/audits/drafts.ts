import { randomUUID } from 'node:crypto';
import {
  answersByItem,
  auditFindings,
  auditProgress,
  type AnswersInput,
  type Audit,
  type AuditEdit,
  type AuditInput,
  type AuditSummary,
} from '@treile/domain';
import { Audits, InspectionSchedules, Sites, type AuditRow } from '../../database/models';
import { now } from '../../database/table';
import type { Arguments } from '../../http/endpoint';
import type { WriteCall } from '../../services/context';
import { insertRows } from '../../services/insertRows';
import { problems } from '../../services/problem';
import { assertOwned, findOwned, lockOwned, updateRecord } from '../../services/records';
import { assertTemplateExists, readTemplate } from '../checklist-templates/queries';
import { inheritedFindings, restateOwnFindings } from './findings';
import { answersOf, summarize } from './queries';
import { computeAnswerChanges, saveAnswerChanges } from './saveAnswers';

export async function lockDraft(call: WriteCall, id: string): Promise<AuditRow> {
  const audit = await lockOwned(call, Audits, id);
  if (audit.state === 'signed') throw problems.locked();
  return audit;
}

/** The checklist in `input` takes precedence over the stored template, since the auditor may already have signed it. */
async function resolveChecklist(call: WriteCall, input: AuditInput): Promise<Pick<Audit, 'items' | 'type' | 'title'>> {
  const { templateId, items, type, title } = input;
  if (items && type && title) {
    await assertTemplateExists(call, templateId);
    return { items, type, title };
  }
  const template = await readTemplate(call, { id: templateId });
  return { items: items ?? template.items, type: type ?? template.type, title: title || template.name };
}

export async function startAudit(call: WriteCall, { input }: Arguments<AuditInput>): Promise<string> {
  const { id = randomUUID(), companyId, siteId, templateId, subject = '', startedAt = now() } = input;
  await assertOwned(call, Sites, [siteId], { companyId });
  const { items, type, title } = await resolveChecklist(call, input);
  const schedule = input.scheduleId
    ? await findOwned(call, InspectionSchedules, input.scheduleId, { where: { companyId } })
    : undefined;
  const source = { id, rootId: id, companyId, siteId, items };
  const changes = computeAnswerChanges(source, new Map(), input.answers ?? [], []);
  const answers = changes.map((change) => change.after);
  const summary: AuditSummary = {
    ...{ id, rootId: id, companyId, siteId, templateId, type, title, subject, startedAt },
    ...{ version: 1, previousId: null, signedAt: null, supersededAt: null, archivedAt: null },
    ...auditProgress(items, answers),
    auditorId: call.user.id,
    scheduleId: schedule?.id ?? null,
    scheduledFor: schedule ? (input.scheduledFor ?? schedule.dueOn) : null,
  };
  await insertRows(call, Audits, [{ ...summary, orgId: call.orgId, items }]);
  call.log('audit', id, 'created', { after: { ...summary } });
  await saveAnswerChanges(call, source, changes, []);
  return id;
}

export async function answerAudit(call: WriteCall, { id, input }: Arguments<AnswersInput>): Promise<void> {
  const audit = await lockDraft(call, id);
  const storedAnswers = await answersOf(call, audit);
  const inherited = await inheritedFindings(call, audit);
  const changes = computeAnswerChanges(audit, answersByItem(storedAnswers), input.answers, inherited);
  await saveAnswerChanges(call, audit, changes, inherited);
  const answers = answersByItem([...storedAnswers, ...changes.map((change) => change.after)]);
  await audit.update(auditProgress(audit.items, [...answers.values()]), { transaction: call.transaction });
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
