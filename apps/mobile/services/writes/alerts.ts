import {
  alertCreateSchema,
  alertEditSchema,
  furthestState,
  usualTargetRoles,
  type AlertInput,
  type AlertState,
} from '@treile/domain';
import { commentWrite } from './findings';
import type { WriteKind } from './kind';

const raise: WriteKind<AlertInput> = {
  collection: 'alerts',
  method: 'post',
  path: () => '/alerts',
  schema: alertCreateSchema,
  describe: () => 'Alerta nueva',
  quote: ({ body }) => body,
  creates: true,
  urgent: true,
  apply(view, { recordId: id, userId: createdBy, madeAt: createdAt, body }) {
    if (view.get('alerts', id)) return;
    const untouched = { state: 'open' as const, findingId: null, accidentId: null, recipients: [], comments: [] };
    view.put('alerts', { ...untouched, targetRoles: usualTargetRoles[body.kind], ...body, id, createdBy, createdAt });
  },
  fileKeys: ({ photoKeys }) => photoKeys,
};

const advance: WriteKind<{ state: AlertState }> = {
  collection: 'alerts',
  method: 'patch',
  path: ({ recordId }) => `/alerts/${recordId}`,
  schema: alertEditSchema,
  describe: () => 'Cambio de estado de la alerta',
  apply: (view, { recordId, body }) =>
    view.change('alerts', recordId, ({ state }) => ({ state: furthestState(state, body.state) })),
};

export const alertWrites = { 'alert.raise': raise, 'alert.advance': advance, 'alert.comment': commentWrite('alerts') };
