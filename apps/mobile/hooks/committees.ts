import { fold, type Committee } from '@treile/domain';
import { useCompanyId } from './companies';
import { useList, type Filters, type ListRules, type LoadedList } from './lists';

const listRules: ListRules<Committee> = {
  collection: 'committees',
  defaultSort: '-validUntil',
  sorts: { name: ({ name }) => fold(name), validUntil: ({ validUntil }) => validUntil },
  searchText: ({ name }) => name,
};

export function useCommittees(filters: Filters): LoadedList<Committee> {
  return useList(listRules, { ...filters, companyId: useCompanyId() });
}
