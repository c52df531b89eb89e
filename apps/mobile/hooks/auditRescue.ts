import { findingIdFor, type AnswerEdit, type AnswersInput, type Audit, type AuditEdit } from '@treile/domain';
import { enqueue } from '@/services/queue/enqueue';
import { discard } from '@/services/queue/resolve';
import { useQueue, type QueuedWrite } from '@/stores/queue';
import { localRecord } from '@/stores/records';
import { auditTarget, startAudit, startVersion } from './audits';
import { fetchRecord } from './records';

export interface Rescue {
  label: string;
  /** Resolves to the audit that now holds the work. */
  run: () => Promise<string>;
}

function writesTo(recordId: string): QueuedWrite[] {
  return useQueue.getState().writes.filter((write) => write.recordId === recordId);
}

async function latestVersion(id: string): Promise<Audit> {
  const audit = await fetchRecord('audits', id);
  return audit.nextId ? latestVersion(audit.nextId) : audit;
}

/** The new writes are stored before the old ones go, so the photos are never without a write that holds them. */
async function moveIntoNewVersion({ recordId, kind, dependsOn }: QueuedWrite): Promise<string> {
  const latest = await latestVersion(kind === 'audit.version' ? (dependsOn[0] ?? '') : recordId);
  const stranded = writesTo(recordId);
  const target = {
    ...auditTarget(latest),
    recordId: latest.state === 'signed' ? await startVersion(latest) : latest.id,
  };
  for (const { kind: name, body } of stranded) {
    if (name === 'audit.answer') await enqueue(name, target, body as AnswersInput);
    if (name === 'audit.edit') await enqueue(name, target, body as AuditEdit);
  }
  await discard(stranded);
  return target.recordId;
}

async function restart(audit: Audit): Promise<string> {
  const { companyId, siteId, subject, templateId, type, title, items, startedAt } = audit;
  const id = await startAudit(companyId, { id: templateId, type, name: title, items }, { siteId, subject, startedAt });
  const answers = audit.answers.map((answer): AnswerEdit => ({
    ...answer,
    finding: answer.finding && { ...answer.finding, id: findingIdFor(id, answer.itemId) },
  }));
  await enqueue('audit.answer', { ...auditTarget(audit), recordId: id }, { answers });
  await discard(writesTo(audit.id));
  return id;
}

/** The way out for work on an audit that a colleague signed, versioned or deleted meanwhile. */
export function auditRescue(write: QueuedWrite): Rescue | undefined {
  const { kind, refusal } = write;
  const audit = localRecord('audits', write.recordId);
  const isEdit = kind === 'audit.answer' || kind === 'audit.edit';
  if (
    (isEdit && refusal?.code === 'signed_and_locked') ||
    (kind === 'audit.version' && refusal?.code === 'duplicate')
  ) {
    return { label: 'Pasar a una nueva versión', run: () => moveIntoNewVersion(write) };
  }
  if (audit && (isEdit || kind === 'audit.sign') && refusal?.code === 'not_found')
    return { label: 'Guardar como auditoría nueva', run: () => restart(audit) };
  return undefined;
}
