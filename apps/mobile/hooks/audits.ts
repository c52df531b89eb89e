import {
  auditContent,
  dotted,
  findingIdFor,
  fold,
  getDefaultDueDate,
  type Answer,
  type AnswerEdit,
  type Audit,
  type AuditContent,
  type AuditEdit,
  type AuditInput,
  type AuditSummary,
  type ChecklistTemplate,
  type Result,
} from '@treile/domain';
import { randomUUID } from 'expo-crypto';
import { now, today } from '@/services/clock';
import { Failure } from '@/services/errors';
import { enqueue, type WriteTarget } from '@/services/queue/enqueue';
import { localRecord, recordIn, useRecords } from '@/stores/records';
import { currentUserId } from '@/stores/session';
import { partiesIn, useCompanyId } from './companies';
import { periodFilters, useList, type Filters, type ListRules, type LoadedList } from './lists';
import { useRecord, type LoadedRecord } from './records';

const listRules: ListRules<AuditSummary> = {
  collection: 'audits',
  defaultSort: '-startedAt',
  sorts: {
    startedAt: (audit) => audit.startedAt,
    title: (audit) => fold(audit.title),
    state: (audit) => audit.state,
    compliancePct: (audit) => audit.compliancePct ?? -1,
    failCount: (audit) => audit.failCount,
  },
  searchText: (audit) => `${audit.title} ${audit.subject}`,
  filters: periodFilters(({ signedAt, startedAt }) => signedAt ?? startedAt),
};

export function useAudits(filters: Filters): LoadedList<AuditSummary> {
  return useList(listRules, { ...filters, companyId: useCompanyId() });
}

export function useAudit(id: string): LoadedRecord<Audit> {
  return useRecord('audits', id, ({ proof }) => proof !== null && !proof.pdfKey);
}

/** One item's answer, so that a tap redraws only its own card. */
export function useAnswer(auditId: string, itemId: string): Answer | undefined {
  return useRecords((state) => recordIn(state, 'audits', auditId)?.answers.find((answer) => answer.itemId === itemId));
}

export function auditTarget({ id, title, subject }: Pick<Audit, 'id' | 'title' | 'subject'>): WriteTarget {
  return { recordId: id, label: dotted(title, subject) };
}

function currentAudit(id: string): Audit {
  const audit = localRecord('audits', id);
  if (!audit) throw new Failure('La auditoría ya no está en este equipo.');
  return audit;
}

export function contentToSign(audit: Audit): AuditContent {
  return auditContent(audit, partiesIn(audit.companyId));
}

export async function startAudit(
  companyId: string,
  template: Pick<ChecklistTemplate, 'id' | 'type' | 'name' | 'items'>,
  details: Omit<AuditInput, 'id' | 'companyId' | 'templateId'>,
): Promise<string> {
  const { id: templateId, type, name: title, items } = template;
  const audit = {
    subject: '',
    startedAt: now(),
    ...details,
    id: randomUUID(),
    companyId,
    templateId,
    type,
    title,
    items,
  };
  await enqueue('audit.start', auditTarget(audit), audit);
  return audit.id;
}

/** `change` sees the answer after every earlier edit, however fast they came. */
export function changeAnswer(
  auditId: string,
  itemId: string,
  change: (answer: Answer | undefined, audit: Audit) => Omit<AnswerEdit, 'itemId'>,
): Promise<void> {
  return enqueue('audit.answer', auditTarget(currentAudit(auditId)), () => {
    const audit = currentAudit(auditId);
    return {
      answers: [
        {
          itemId,
          ...change(
            audit.answers.find((answer) => answer.itemId === itemId),
            audit,
          ),
        },
      ],
    };
  });
}

/** One tap is a whole answer: a failing one raises its finding with defaults that the auditor can then change. */
export function setResult(auditId: string, itemId: string, result: Result): Promise<void> {
  return changeAnswer(auditId, itemId, (answer, { rootId, auditorId }) => {
    if (result !== 'fails') return { result };
    const ownerId = currentUserId() ?? auditorId;
    const dueDate = getDefaultDueDate(today());
    return {
      result,
      finding: answer?.finding ?? { id: findingIdFor(rootId, itemId), severity: 'medium', ownerId, dueDate },
    };
  });
}

export function changePhotos(
  auditId: string,
  itemId: string,
  change: (photoKeys: string[]) => string[],
): Promise<void> {
  return changeAnswer(auditId, itemId, (answer) => {
    const knownPhotoKeys = answer?.photoKeys ?? [];
    return { knownPhotoKeys, photoKeys: change(knownPhotoKeys) };
  });
}

export function editAudit(audit: Audit, edit: AuditEdit): Promise<void> {
  return enqueue('audit.edit', auditTarget(audit), edit);
}

export async function startVersion(audit: Audit): Promise<string> {
  const id = randomUUID();
  await enqueue('audit.version', { ...auditTarget(audit), recordId: id, dependsOn: [audit.id] }, { id });
  return id;
}

export function deleteDraft(audit: Audit): Promise<void> {
  return enqueue('audit.delete', auditTarget(audit), {});
}
