import { listQuerySchema } from '../api';
import type { Instant } from '../dates';
import { field } from '../fields';

export interface TimelineData {
  before?: Record<string, unknown>;
  after?: Record<string, unknown>;
  [detail: string]: unknown;
}

export interface TimelineEntry {
  id: string;
  /** The entry's place in its organization's hash chain, from 1. */
  seq: number;
  entityType: string;
  entityId: string;
  actorId: string | null;
  actorName: string | null;
  action: string;
  data: TimelineData;
  /** When the server took it. */
  at: Instant;
  /** When the device did it. */
  deviceAt: Instant;
  hash: string;
}

export const timelineQuerySchema = listQuerySchema.shape({ entityId: field.id().required() });

export type NameLookup = (id: string) => string;

export interface EntryDescription {
  /** Follows the actor's name: "firmó la auditoría". */
  sentence: string;
  details?: string[];
}

export interface FieldWording {
  label: string;
  show: (value: string, nameOf: NameLookup) => string;
}

/** How one kind of record's entries read. A field that is not named here stays off the screen. */
export interface TimelineWording {
  noun: string;
  fields: Record<string, string | FieldWording>;
  actions?: Record<string, (data: TimelineData, nameOf: NameLookup) => EntryDescription>;
}

/** A field that holds the id of a person, site or company. */
export function namedField(label: string): FieldWording {
  return { label, show: (id, nameOf) => nameOf(id) };
}

export function labelledField(label: string, labels: Record<string, string>): FieldWording {
  return { label, show: (value) => labels[value] ?? '' };
}
