import { object, type InferType } from 'yup';
import { listQuerySchema } from './api';
import type { Comment } from './comments';
import { addDays, formatDay, type Day, type Instant } from './dates';
import { editOf, field } from './fields';
import { limits } from './limits';
import { labelledField, namedField, type TimelineWording } from './timeline/entry';

export const severityLabels = { low: 'Baja', medium: 'Media', high: 'Alta' } as const;
export type Severity = keyof typeof severityLabels;

export const findingStateLabels = {
  open: 'Abierto',
  in_progress: 'En curso',
  overdue: 'Vencido',
  closed: 'Cerrado',
} as const;
export type FindingState = keyof typeof findingStateLabels;
/** How far the work has come. Overdue is never stored: it follows from the date. */
export type FindingProgress = Exclude<FindingState, 'overdue'>;

export type FindingSource = 'audit' | 'minutes' | 'alert' | 'investigation' | 'programme' | 'observation';

export const findingGroupLabels = { corrective: 'Medidas correctivas', programme: 'Medidas del programa' } as const;

export interface Finding {
  id: string;
  companyId: string;
  siteId: string | null;
  sourceType: FindingSource;
  sourceId: string;
  description: string;
  /** The checklist item that was not met. */
  requirement: string;
  severity: Severity;
  ownerId: string;
  dueDate: Day;
  progress: FindingProgress;
  state: FindingState;
  closedAt: Instant | null;
  closedBy: string | null;
  closingNote: string;
  photoKeys: string[];
  evidenceKeys: string[];
  comments: Comment[];
  createdAt: Instant;
}

type FollowUp =
  'progress' | 'state' | 'closedAt' | 'closedBy' | 'closingNote' | 'evidenceKeys' | 'comments' | 'createdAt';

/** A finding as its source states it. `origin` is the place that raised it, the same in every version of the source. */
export type RaisedFinding = Omit<Finding, FollowUp> & { origin: string; causeNodeId?: string | null };

export const assignmentSchema = object({
  severity: field.choice(severityLabels).required('Elija la gravedad.'),
  ownerId: field.id().required('Elija a la persona responsable.'),
  dueDate: field.day().required('Indique el plazo.'),
});
export type Assignment = InferType<typeof assignmentSchema>;

const DEFAULT_DAYS_TO_FIX = 7;

export function getDefaultDueDate(today: Day): Day {
  return addDays(today, DEFAULT_DAYS_TO_FIX);
}

export const findingFormSchema = assignmentSchema.shape({
  description: field.text(limits.noteLength).required('Escriba qué hay que hacer.'),
  causeNodeId: field.id().nullable().default(null),
});
export const findingCreateSchema = findingFormSchema.shape({
  id: field.id(),
  sourceType: field.choice({ alert: true, investigation: true }).required(),
  sourceId: field.id().required(),
});
export type FindingInput = InferType<typeof findingCreateSchema>;

/** Only a preventive alert lends its photos: the finding's owner may have no right to see any other's. */
export function findingFrom(
  id: string,
  input: FindingInput,
  { companyId, siteId, kind, photoKeys }: Pick<Finding, 'companyId' | 'siteId' | 'photoKeys'> & { kind: string },
  cause = '',
): RaisedFinding {
  return {
    ...input,
    id,
    origin: id,
    companyId,
    siteId,
    requirement: cause && `Causa: ${cause}`,
    photoKeys: kind === 'preventive' ? photoKeys : [],
  };
}

/** A hazard seen in passing, outside any audit or alert. Its source is the company. */
export const observationFormSchema = findingFormSchema.omit(['causeNodeId']).shape({
  siteId: field.id().nullable().default(null),
  photoKeys: field.photoKeys().default([]),
});
export const observationCreateSchema = observationFormSchema.shape({
  id: field.id(),
  companyId: field.id().required(),
});
export type ObservationInput = InferType<typeof observationCreateSchema>;

export function buildObservedFinding(id: string, input: ObservationInput): RaisedFinding {
  return { ...input, id, origin: id, sourceType: 'observation', sourceId: input.companyId, requirement: '' };
}

/** Findings from other sources are withdrawn by editing the source. */
export function canWithdrawFinding(sourceType: FindingSource): boolean {
  return sourceType === 'investigation' || sourceType === 'observation';
}

export const findingEditSchema = editOf(assignmentSchema).shape({
  state: field.choice({ open: true, in_progress: true }),
});
export type FindingEdit = Partial<Assignment> & { state?: 'open' | 'in_progress' };

export const closeFindingSchema = object({
  note: field
    .text(limits.noteLength)
    .test('evidence', 'Para cerrar, escriba qué se hizo o agregue una foto.', (note, { parent }) =>
      Boolean(note || parent.evidenceKeys?.length),
    ),
  evidenceKeys: field.photoKeys(),
});
export type CloseFindingInput = InferType<typeof closeFindingSchema>;

export const findingQuerySchema = listQuerySchema.shape({
  state: field.choice({ ...findingStateLabels, pending: true }),
  siteId: field.id(),
  severity: field.choice(severityLabels),
  ownerId: field.id(),
  sourceId: field.id(),
  group: field.choice(findingGroupLabels),
});
export type FindingQuery = InferType<typeof findingQuerySchema>;

export const findingExportSchema = findingQuerySchema.shape({ companyId: field.id().required() });

export function findingState({ progress, dueDate }: Pick<Finding, 'progress' | 'dueDate'>, today: Day): FindingState {
  return progress !== 'closed' && dueDate < today ? 'overdue' : progress;
}

export const findingWording: TimelineWording = {
  noun: 'el hallazgo',
  fields: {
    description: 'Descripción',
    severity: labelledField('Gravedad', severityLabels),
    ownerId: namedField('Responsable'),
    dueDate: { label: 'Plazo', show: formatDay },
    progress: labelledField('Estado', findingStateLabels),
  },
  actions: {
    closed: () => ({ sentence: 'cerró el hallazgo', details: [] }),
    reopened: () => ({ sentence: 'reabrió el hallazgo', details: [] }),
    overdue: ({ dueDate }) => ({
      sentence: `marcó el hallazgo como vencido: el plazo era el ${formatDay(String(dueDate))}`,
    }),
    withdrawn: () => ({ sentence: 'retiró el hallazgo' }),
    reinstated: () => ({ sentence: 'volvió a levantar el hallazgo' }),
  },
};
