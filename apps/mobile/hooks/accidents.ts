import {
  accidentFacts,
  accidentLabel,
  contentOf,
  type Accident,
  type AccidentEdit,
  type AccidentInput,
  type AccidentSummary,
  type SignedContent,
} from '@treile/domain';
import { randomUUID } from 'expo-crypto';
import { enqueue, type WriteTarget } from '@/services/queue/enqueue';
import { recordIn, useRecords } from '@/stores/records';
import { partiesIn, useCompanyId } from './companies';
import { periodFilters, useList, type Filters, type ListRules, type LoadedList } from './lists';
import { useRecord, type LoadedRecord } from './records';

const listRules: ListRules<AccidentSummary> = {
  collection: 'accidents',
  defaultSort: '-date',
  sorts: { date: ({ occurredAt }) => occurredAt },
  searchText: ({ description, workerName }) => `${description} ${workerName}`,
  filters: periodFilters(({ occurredAt }) => occurredAt),
};

export function useAccidents(filters: Filters): LoadedList<AccidentSummary> {
  return useList(listRules, { ...filters, companyId: useCompanyId() });
}

/** With whatever was done to its statements on this device. */
export function useAccident(id: string): LoadedRecord<Accident> {
  const { record, ...loading } = useRecord('accidents', id, ({ reports }) => reports.some(({ pdfKey }) => !pdfKey));
  const records = useRecords();
  const statements = (record?.statements ?? []).flatMap((listed) => {
    const own = recordIn(records, 'witness-statements', listed.id);
    if (own === null) return [];
    const newer = own && (own.state === 'signed' || records.overlay['witness-statements']?.[own.id]);
    return newer ? { id: own.id, name: own.name, text: own.text, signed: own.state === 'signed' } : listed;
  });
  return { record: record && { ...record, statements }, ...loading };
}

export function accidentTarget(accident: Pick<Accident, 'id' | 'kind' | 'occurredAt'>): WriteTarget {
  return { recordId: accident.id, label: accidentLabel(accident) };
}

export async function reportAccident(input: AccidentInput): Promise<string> {
  const accident = { ...input, id: randomUUID() };
  await enqueue(
    'accident.report',
    { ...accidentTarget(accident), dependsOn: input.alertId ? [input.alertId] : [] },
    accident,
  );
  return accident.id;
}

export function editAccident(accident: Accident, edit: AccidentEdit): Promise<void> {
  return enqueue('accident.edit', accidentTarget(accident), edit);
}

export function reportContent(accident: Accident): SignedContent {
  return contentOf('accident', accidentFacts(accident), partiesIn(accident.companyId));
}
