import { fold, workerSearchText, type Worker } from '@treile/domain';
import { useMemo } from 'react';
import { byName, useCompanyId } from './companies';
import { useList, type Filters, type ListRules, type LoadedList } from './lists';
import { useLocalRecords } from './records';

const listRules: ListRules<Worker> = {
  collection: 'workers',
  defaultSort: 'name',
  sorts: {
    name: ({ name }) => fold(name),
    position: ({ position }) => fold(position),
    rut: ({ rut }) => rut.padStart(12, '0'),
  },
  searchText: workerSearchText,
};

export function useWorkers(filters: Filters): LoadedList<Worker> {
  return useList(listRules, { ...filters, active: filters.active ?? 'true', companyId: useCompanyId() });
}

/** The current company's active workers, from the device. */
export function useRoster(): Worker[] {
  const companyId = useCompanyId();
  const workers = useLocalRecords('workers');
  return useMemo(
    () => workers.filter((worker) => worker.active && worker.companyId === companyId).sort(byName),
    [workers, companyId],
  );
}
