import type { Alert, AlertInput, AlertState, CommentInput } from '@treile/domain';
import { randomUUID } from 'expo-crypto';
import { enqueue, type WriteTarget } from '@/services/queue/enqueue';
import { useCompanyId } from './companies';
import { useList, type Filters, type ListRules, type LoadedList } from './lists';

const listRules: ListRules<Alert> = {
  collection: 'alerts',
  defaultSort: '-date',
  sorts: { date: ({ createdAt }) => createdAt },
  searchText: ({ title, body }) => `${title} ${body}`,
  filters: { state: ({ state }, asked) => (asked === 'pending' ? state !== 'resolved' : state === asked) },
};

const target = ({ id, title }: Pick<Alert, 'id' | 'title'>): WriteTarget => ({ recordId: id, label: title });

export function useAlerts(filters: Filters): LoadedList<Alert> {
  return useList(listRules, { ...filters, companyId: useCompanyId() });
}

/** The in-app badge: alerts that nobody has acknowledged. */
export function useUnattendedAlerts(): number {
  return useAlerts({ state: 'open' }).items.length;
}

export async function raiseAlert(input: AlertInput): Promise<string> {
  const alert = { ...input, id: randomUUID() };
  await enqueue('alert.raise', target(alert), alert);
  return alert.id;
}

export function advanceAlert(alert: Alert, state: AlertState): Promise<void> {
  return enqueue('alert.advance', target(alert), { state });
}

export function commentOnAlert(alert: Alert, comment: CommentInput): Promise<void> {
  return enqueue('alert.comment', target(alert), comment);
}
