import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { api } from '@/services/api';
import { ApiError } from '@/services/errors';
import { asking, keepRead } from '@/services/keptRecords';
import { chooseCompany } from '@/services/session';
import { recordIn, useRecords, type Collection, type RecordTypes } from '@/stores/records';

export interface Loading {
  error: Error | null;
  retry: () => Promise<unknown>;
}

export interface LoadedRecord<Item> extends Loading {
  record: Item | undefined;
}

/** A record that the device has, with waiting work laid over it. Asks nothing of the server. */
export function useLocalRecord<C extends Collection>(
  collection: C,
  id: string | null | undefined,
): RecordTypes[C] | undefined {
  return useRecords((state) => recordIn(state, collection, id ?? '')) ?? undefined;
}

/** All that the device has of a collection, for every company, with waiting work laid over it. */
export function useLocalRecords<C extends Collection>(collection: C): RecordTypes[C][] {
  const kept = useRecords((state) => state.kept[collection]);
  const overlay = useRecords((state) => state.overlay[collection]);
  return useMemo(() => Object.values({ ...kept, ...overlay }).filter(Boolean) as RecordTypes[C][], [kept, overlay]);
}

interface ReadOptions<Reply> {
  enabled?: boolean;
  /** Polls while the server is still working on the reply. */
  awaiting?: (reply: Reply) => boolean;
}

/** A read that is not kept on the device. It refreshes only while its screen is in front. */
export function useRead<Reply>(
  path: string,
  params?: object,
  { enabled, awaiting }: ReadOptions<Reply> = {},
): UseQueryResult<Reply> {
  return useQuery({
    queryKey: [path, params],
    queryFn: () => api.get<Reply>(path, params),
    enabled,
    subscribed: useIsFocused(),
    refetchInterval: ({ state: { data } }) => (data && awaiting?.(data) ? 1500 : false),
  });
}

type Download<C extends Collection> = (id: string) => Promise<RecordTypes[C]>;

export async function fetchRecord<C extends Collection>(
  collection: C,
  id: string,
  download?: Download<C>,
): Promise<RecordTypes[C]> {
  const asked = asking();
  try {
    const record = await (download?.(id) ?? api.get<RecordTypes[C]>(`/${collection}/${encodeURIComponent(id)}`));
    await keepRead(asked, collection, id, record);
    return record;
  } catch (error) {
    if (error instanceof ApiError && [403, 404].includes(error.status)) await keepRead(asked, collection, id, null);
    throw error;
  }
}

/**
 * The record of a screen: shown at once from the device, and read again from the server. It also makes its company the
 * current one, since a link can lead to any. `awaiting` polls while the server is still working on the record.
 */
export function useRecord<C extends Collection>(
  collection: C,
  id: string,
  awaiting?: (record: RecordTypes[C]) => boolean,
  download?: Download<C>,
): LoadedRecord<RecordTypes[C]> {
  const focused = useIsFocused();
  const local = useRecords((state) => recordIn(state, collection, id));
  const kept = useRecords((state) => state.kept[collection]?.[id]) as RecordTypes[C] | undefined;
  const query = useQuery({
    queryKey: [collection, id],
    queryFn: () => fetchRecord(collection, id, download),
    // The server has not heard of a record that exists only in the queue.
    enabled: kept !== undefined || local === undefined,
    subscribed: focused,
    // The field pack may drop the record while it is on screen.
    refetchInterval: ({ state: { data } }) =>
      [kept ?? data].some((known) => known && awaiting?.(known)) ? 1000 : false,
  });
  const record = local === undefined && !(query.error instanceof ApiError) ? query.data : (local ?? undefined);
  const companyId = record && 'companyId' in record ? record.companyId : null;
  useEffect(() => {
    if (focused && companyId) chooseCompany(companyId);
  }, [focused, companyId]);
  return { record, error: query.error, retry: query.refetch };
}
