import { apiHeaders } from '@treile/domain';
import { randomUUID } from 'expo-crypto';
import type { Collection, RecordTypes } from '@/stores/records';
import { currentUserId } from '@/stores/session';
import { request } from './api';
import { keepWritten } from './keptRecords';
import { refreshPackSoon, refreshReads } from './queryClient';

export type Method = 'post' | 'patch' | 'delete';

/** Keys of requests that have not succeeded. If an answer was lost, saving the same thing again doubles nothing. */
const unsettled = new Map<string, string>();

/** A write that is not field work: it needs a connection, and says so when there is none. */
export async function sendOnline<Reply>(
  method: Method,
  url: string,
  data?: object,
  keep?: (reply: Reply) => Promise<void>,
): Promise<Reply> {
  const attempt = JSON.stringify([method, url, data]);
  const key = unsettled.get(attempt) ?? randomUUID();
  unsettled.set(attempt, key);
  const reply = await request<Reply>({ method, url, data, headers: { [apiHeaders.idempotencyKey]: key } });
  unsettled.clear();
  await keep?.(reply);
  void refreshReads();
  refreshPackSoon();
  return reply;
}

/** `sendOnline` for a route that answers with a record of a kept collection. */
export function saveOnline<C extends Collection>(
  collection: C,
  method: Method,
  url: string,
  data?: object,
): Promise<RecordTypes[C]> {
  const userId = currentUserId();
  return sendOnline<RecordTypes[C]>(method, url, data, (record) =>
    keepWritten(userId, { [collection]: { [record.id]: 'deleted' in record ? null : record } }),
  );
}

export function createOrEdit<C extends Collection>(
  collection: C,
  id: string | undefined,
  data: object,
): Promise<RecordTypes[C]> {
  return id
    ? saveOnline(collection, 'patch', `/${collection}/${id}`, data)
    : saveOnline(collection, 'post', `/${collection}`, data);
}

export function archiveOnline<C extends Collection>(
  collection: C,
  id: string,
  archived: boolean,
): Promise<RecordTypes[C]> {
  return saveOnline(collection, 'post', `/${collection}/${id}/archive`, { archived });
}
