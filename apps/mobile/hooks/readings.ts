import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { Instant } from '@treile/domain';
import { api } from '@/services/api';
import { now } from '@/services/clock';
import { asking, keepRead } from '@/services/keptRecords';
import { useConnection } from '@/stores/connection';
import type { RecordTypes } from '@/stores/records';
import type { Filters } from './lists';
import { useLocalRecord, type Loading } from './records';

export interface Reading<Value> extends Loading {
  value: Value | undefined;
  /** Set when the server could not be asked, and the value is the one from this moment. */
  staleSince: Instant | undefined;
}

/** Figures that the server works out, kept on the device with the time at which they were read. */
export function useReading<Value>(path: string, params: Filters = {}, enabled = true): Reading<Value> {
  const id = [path, ...Object.values(params)].join(' ');
  const { error, refetch } = useQuery({
    queryKey: [id],
    async queryFn() {
      const asked = asking();
      await keepRead(asked, 'readings', id, {
        id,
        value: await api.get(path, params),
        readAt: now(),
      } as RecordTypes['readings']);
      return asked.at;
    },
    subscribed: useIsFocused(),
    enabled,
  });
  const online = useConnection((state) => state.online);
  const kept = useLocalRecord('readings', id);
  return {
    value: kept?.value as Value | undefined,
    staleSince: error || !online ? kept?.readAt : undefined,
    error,
    retry: refetch,
  };
}
