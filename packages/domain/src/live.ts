import { array, object } from 'yup';
import type { Alert, AlertKind } from './alerts';
import { field } from './fields';

/** One sending of an alert to one user. Each of their devices confirms it. */
export interface AlertNotice {
  type: 'alert';
  id: string;
  alertId: string;
  kind: AlertKind;
  title: string;
  body: string;
}

/** `changed` says only that something is worth reading again. */
export type PushMessage = AlertNotice | { type: 'changed' };
export type SocketMessage = PushMessage | { type: 'ready' } | { type: 'beat' };

export const LIVE_BEAT_MS = 20_000;
/** The socket's close code when its sign-in has ended. */
export const LIVE_SIGNED_OUT = 4401;

export const confirmNoticesSchema = object({ ids: array(field.id().required()).max(200).required() });

/** A medical alert shows on a locked screen and in an inbox with no name or health text. */
export function noticeText(
  { kind, title }: Pick<Alert, 'kind' | 'title'>,
  repeat: boolean,
): { title: string; body: string } {
  if (kind === 'preventive') return { title: 'Alerta preventiva', body: title };
  return {
    title: repeat ? 'Alerta médica sin atender' : 'Alerta médica',
    body: 'Ábrala en Treile para ver el detalle.',
  };
}
