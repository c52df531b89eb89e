import { object, type InferType } from 'yup';
import { listQuerySchema } from './api';
import { formatDay, type Day, type Instant } from './dates';
import { field } from './fields';
import type { TimelineWording } from './timeline/entry';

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

export type FindingSource = 'audit';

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
  photoKeys: string[];
  evidenceKeys: string[];
  createdAt: Instant;
}

export const assignmentSchema = object({
  severity: field.choice(severityLabels).required('Elija la gravedad.'),
  ownerId: field.id().required('Elija a la persona responsable.'),
  dueDate: field.day().required('Indique el plazo.'),
});
export type Assignment = InferType<typeof assignmentSchema>;

export const findingQuerySchema = listQuerySchema.shape({
  state: field.choice(findingStateLabels),
  sourceId: field.id(),
});
export type FindingQuery = InferType<typeof findingQuerySchema>;

export function findingState({ progress, dueDate }: Pick<Finding, 'progress' | 'dueDate'>, today: Day): FindingState {
  return progress !== 'closed' && dueDate < today ? 'overdue' : progress;
}

export const findingWording: TimelineWording = {
  noun: 'el hallazgo',
  fields: {
    description: 'Descripción',
    severity: { label: 'Gravedad', show: (value) => severityLabels[value as Severity] },
    ownerId: { label: 'Responsable', show: (value, nameOf) => nameOf(value) },
    dueDate: { label: 'Plazo', show: formatDay },
  },
  actions: {
    withdrawn: () => ({ sentence: 'retiró el hallazgo' }),
    reinstated: () => ({ sentence: 'volvió a levantar el hallazgo' }),
  },
};
