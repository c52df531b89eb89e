import {
  fold,
  matchesSearch,
  type IperMatrix,
  type IperRow,
  type MatrixSummary,
  type MatrixUpdate,
  type RiskField,
} from '@treile/domain';
import { api } from '@/services/api';
import { useRecords } from '@/stores/records';
import { useCompanyId } from './companies';
import { useList, type Filters, type ListRules, type LoadedList } from './lists';
import { useLocalRecord, useRecord, type LoadedRecord } from './records';

const listRules: ListRules<MatrixSummary> = {
  collection: 'iper-matrices',
  defaultSort: 'name',
  sorts: { name: ({ name }) => fold(name), updatedAt: ({ updatedAt }) => updatedAt },
  searchText: ({ name }) => name,
};

export function useMatrices(filters: Filters = {}): LoadedList<MatrixSummary> {
  return useList(listRules, { ...filters, companyId: useCompanyId() });
}

/** Asks only for the rows that changed since the device's copy. */
async function downloadMatrix(id: string): Promise<IperMatrix> {
  const path = `/iper-matrices/${encodeURIComponent(id)}`;
  const kept = useRecords.getState().kept['iper-matrices']?.[id];
  const { rowIds, ...update } = await api.get<MatrixUpdate>(path, { since: kept?.revision });
  if (!kept) return update;
  // A server that was restored from a backup is behind the device.
  if (update.revision < kept.revision) return api.get(path);
  const byId = new Map([...kept.rows, ...update.rows].map((row) => [row.id, row]));
  return { ...update, rows: rowIds?.flatMap((rowId) => byId.get(rowId) ?? []) ?? [...byId.values()] };
}

export function useMatrix(id: string): LoadedRecord<IperMatrix> {
  return useRecord('iper-matrices', id, undefined, downloadMatrix);
}

const NONE: string[] = [];

export function useSuggestions(field: RiskField): string[] {
  return useLocalRecord('iper-suggestions', field)?.texts ?? NONE;
}

export const heatCell = ({ probability, consequence }: Pick<IperRow, 'probability' | 'consequence'>): string =>
  `${probability}-${consequence}`;

export function matchesFilters(row: IperRow, { q, level, cell }: Filters): boolean {
  if ((level && row.level !== level) || (cell && heatCell(row) !== cell)) return false;
  return !q || matchesSearch([row.process, row.task, row.jobPosition, row.hazard, row.risk, row.controls].join(' '), q);
}
