import type {
  Accident,
  Alert,
  Audit,
  Briefing,
  ChecklistTemplate,
  Committee,
  Company,
  DocumentReceipt,
  Finding,
  Handout,
  InspectionSchedule,
  Instant,
  IperMatrix,
  IperVersion,
  LibraryDocument,
  Meeting,
  Minutes,
  Person,
  PpeDelivery,
  PpeItem,
  PublishedMatrix,
  Readiness,
  RiskNotice,
  Suggestions,
  TrainingSession,
  WitnessStatement,
  Worker,
  WorkProgramme,
} from '@treile/domain';
import { create } from 'zustand';

/** The records that a device keeps, by their path in the API. */
export interface RecordTypes {
  accidents: Accident;
  alerts: Alert;
  audits: Audit;
  briefings: Briefing & { id: string };
  'checklist-templates': ChecklistTemplate;
  committees: Committee;
  companies: Company;
  'document-receipts': DocumentReceipt;
  documents: LibraryDocument;
  findings: Finding;
  handouts: Handout;
  'inspection-schedules': InspectionSchedule;
  'iper-matrices': IperMatrix;
  'iper-suggestions': Suggestions;
  'iper-versions': IperVersion;
  meetings: Meeting;
  minutes: Minutes;
  'ppe-deliveries': PpeDelivery;
  'ppe-items': PpeItem;
  'published-matrices': PublishedMatrix;
  readiness: Readiness;
  /** Answers of routes that work figures out, by their address. */
  readings: { id: string; value: unknown; readAt: Instant };
  'risk-notices': RiskNotice;
  'training-sessions': TrainingSession;
  users: Person;
  'witness-statements': WitnessStatement;
  'work-programmes': WorkProgramme;
  workers: Worker;
}

export type Collection = keyof RecordTypes;
export type Records = { [C in Collection]?: Record<string, RecordTypes[C]> };
/** Null stands for a record that is gone. */
export type Changes = { [C in Collection]?: Record<string, RecordTypes[C] | null> };

export interface RecordsState {
  /** As last read from the server. */
  kept: Records;
  /** What the queue's writes make of them. */
  overlay: Changes;
}

export const useRecords = create<RecordsState>(() => ({ kept: {}, overlay: {} }));

export function recordIn<C extends Collection>(
  state: RecordsState,
  collection: C,
  id: string,
): RecordTypes[C] | null | undefined {
  const changed = state.overlay[collection]?.[id];
  return (changed === undefined ? state.kept[collection]?.[id] : changed) as RecordTypes[C] | null | undefined;
}

/** A record as the user sees it now. */
export function localRecord<C extends Collection>(collection: C, id: string): RecordTypes[C] | undefined {
  return recordIn(useRecords.getState(), collection, id) ?? undefined;
}
