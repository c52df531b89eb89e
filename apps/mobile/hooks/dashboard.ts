import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { Dashboard } from '@treile/domain';
import { api } from '@/services/api';
import { now } from '@/services/clock';
import { asking, keepRead } from '@/services/keptRecords';
import type { RecordTypes } from '@/stores/records';
import { useCompanyId } from './companies';
import { useLocalRecord, type LoadedRecord } from './records';

/** The current company's figures, kept on the device with the time at which they were read. */
export function useDashboard(): LoadedRecord<RecordTypes['dashboard']> {
  const companyId = useCompanyId();
  const { error, refetch } = useQuery({
    queryKey: ['dashboard', companyId],
    async queryFn() {
      const asked = asking();
      const figures = { ...(await api.get<Dashboard>('/dashboard', { companyId })), id: companyId, readAt: now() };
      await keepRead(asked, 'dashboard', companyId, figures);
      return asked.at;
    },
    subscribed: useIsFocused(),
  });
  return { record: useLocalRecord('dashboard', companyId), error, retry: refetch };
}
