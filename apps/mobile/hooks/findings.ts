import {
  abridge,
  daysBetween,
  findingState,
  getDefaultDueDate,
  severityLabels,
  type Assignment,
  type CloseFindingInput,
  type CommentInput,
  type Finding,
  type FindingEdit,
  type FindingInput,
  type ObservationInput,
} from '@treile/domain';
import { randomUUID } from 'expo-crypto';
import { today } from '@/services/clock';
import { confirm } from '@/services/confirm';
import { enqueue, type WriteTarget } from '@/services/queue/enqueue';
import { sendFirst } from '@/services/queue/sender';
import { saveOnline } from '@/services/saveOnline';
import { useRecords } from '@/stores/records';
import { useUser } from './account';
import { useCompanyId } from './companies';
import { useList, type Filters, type ListRules, type LoadedList } from './lists';
import { goBack } from './navigation';

const CLOSED_RANK = 1_000_000;

const listRules: ListRules<Finding> = {
  collection: 'findings',
  defaultSort: 'urgency',
  sorts: {
    urgency: ({ progress, dueDate }) =>
      progress === 'closed' ? CLOSED_RANK - daysBetween('1970-01-01', dueDate) : daysBetween('1970-01-01', dueDate),
    dueDate: (finding) => finding.dueDate,
    severity: (finding) => Object.keys(severityLabels).indexOf(finding.severity),
  },
  searchText: (finding) => `${finding.description} ${finding.requirement}`,
  filters: {
    group: ({ sourceType }, group) => (sourceType === 'programme') === (group === 'programme'),
    state: (finding, state) =>
      state === 'pending' ? finding.progress !== 'closed' : findingState(finding, today()) === state,
  },
};

export function useFindings(filters: Filters): LoadedList<Finding> {
  return useList(listRules, { ...filters, companyId: useCompanyId() });
}

/** A finding that exists only on this device goes after the record that raises it. */
function target({ id, description, sourceId }: Pick<Finding, 'id' | 'description' | 'sourceId'>): WriteTarget {
  return {
    recordId: id,
    label: abridge(description, 120),
    dependsOn: useRecords.getState().kept.findings?.[id] ? [] : [sourceId],
  };
}

export function raiseFinding(input: FindingInput): Promise<void> {
  const finding = { ...input, id: randomUUID() };
  return enqueue('finding.raise', target(finding), finding);
}

export async function recordObservation(input: ObservationInput): Promise<string> {
  const id = randomUUID();
  await enqueue('finding.observe', { recordId: id, label: abridge(input.description, 120) }, { ...input, id });
  return id;
}

export async function withdrawFinding({ id }: Finding): Promise<void> {
  const message = 'Dejará de figurar, sin contar como corregido. Queda registrado.';
  if (!(await confirm({ title: '¿Retirar este hallazgo?', message, accept: 'Sí, retirar', destructive: true }))) return;
  await sendFirst(id);
  await saveOnline('findings', 'delete', `/findings/${id}`);
  goBack('/findings');
}

export function editFinding(finding: Finding, edit: FindingEdit): Promise<void> {
  return enqueue('finding.edit', target(finding), edit);
}

export function commentOnFinding(finding: Finding, comment: CommentInput): Promise<void> {
  return enqueue('finding.comment', target(finding), comment);
}

export function closeFinding(finding: Finding, evidence: CloseFindingInput): Promise<void> {
  return enqueue('finding.close', target(finding), evidence);
}

export function reopenFinding({ id }: Finding): Promise<Finding> {
  return saveOnline('findings', 'post', `/findings/${id}/reopen`);
}

export function useDefaultAssignment(): Assignment {
  return { severity: 'medium', ownerId: useUser().id, dueDate: getDefaultDueDate(today()) };
}
