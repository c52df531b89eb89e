import { array, object, type InferType } from 'yup';
import { listQuerySchema } from './api';
import type { Comment } from './comments';
import type { Instant } from './dates';
import { field } from './fields';
import { limits } from './limits';
import { roleLabels, type Role } from './permissions';
import type { TimelineWording } from './timeline/entry';

export const alertKindLabels = { preventive: 'Preventiva', medical: 'Médica' } as const;
export type AlertKind = keyof typeof alertKindLabels;

export const alertStateLabels = {
  open: 'Sin atender',
  acknowledged: 'Confirmada',
  in_progress: 'En curso',
  resolved: 'Resuelta',
} as const;
export type AlertState = keyof typeof alertStateLabels;
const alertStates = Object.keys(alertStateLabels) as AlertState[];

export const usualTargetRoles: Record<AlertKind, Role[]> = {
  preventive: ['admin', 'specialist', 'hr', 'member'],
  medical: ['admin', 'specialist'],
};

export interface AlertRecipient {
  userId: string;
  receivedAt: Instant | null;
  mailedAt: Instant | null;
  /** They had turned this kind of alert off. */
  muted: boolean;
}

export interface Alert {
  id: string;
  companyId: string;
  siteId: string | null;
  kind: AlertKind;
  title: string;
  body: string;
  targetRoles: Role[];
  photoKeys: string[];
  state: AlertState;
  createdBy: string;
  createdAt: Instant;
  findingId: string | null;
  accidentId: string | null;
  recipients: AlertRecipient[];
  comments: Comment[];
}

export const alertFormSchema = object({
  kind: field.choice(alertKindLabels).required('Elija el tipo de alerta.'),
  title: field.text().required('Escriba qué pasa.'),
  body: field.text(limits.noteLength).default(''),
  siteId: field.id().nullable().default(null),
  targetRoles: array(field.choice(roleLabels).required()).min(1, 'Elija a quiénes avisar.').max(4),
  photoKeys: field.photoKeys().default([]),
});
export const alertCreateSchema = alertFormSchema.shape({ id: field.id(), companyId: field.id().required() });
export type AlertInput = InferType<typeof alertCreateSchema>;

export const alertEditSchema = object({ state: field.choice(alertStateLabels).required() });

export const alertQuerySchema = listQuerySchema.shape({
  state: field.choice({ ...alertStateLabels, pending: true }),
  kind: field.choice(alertKindLabels),
});
export type AlertQuery = InferType<typeof alertQuerySchema>;

/** An alert only moves forward, so an acknowledgement that arrives late reopens nothing. */
export function furthestState(current: AlertState, asked: AlertState): AlertState {
  return alertStates.indexOf(asked) > alertStates.indexOf(current) ? asked : current;
}

/** What changes in an alert when a finding or an accident is created from it. */
export function getFollowUpChanges(
  { state }: { state: AlertState },
  link: { findingId: string } | { accidentId: string },
): typeof link & { state: AlertState } {
  return { ...link, state: furthestState(state, 'in_progress') };
}

export const alertWording: TimelineWording = {
  noun: 'la alerta',
  fields: {},
  actions: {
    acknowledged: () => ({ sentence: 'confirmó que recibió la alerta' }),
    in_progress: () => ({ sentence: 'empezó a atender la alerta' }),
    resolved: () => ({ sentence: 'dio la alerta por resuelta' }),
    repeated: () => ({ sentence: 'volvió a enviar la alerta, porque nadie la había confirmado' }),
    became_finding: () => ({ sentence: 'creó un hallazgo a partir de la alerta' }),
    became_accident: () => ({ sentence: 'registró un accidente a partir de la alerta' }),
  },
};
