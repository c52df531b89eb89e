import {
  closeTrainingSchema,
  editAttendance,
  ppeCreateSchema,
  sizesIn,
  trainingCreateSchema,
  trainingEditSchema,
  type PpeInput,
  type TrainingEdit,
  type TrainingInput,
} from '@treile/domain';
import type { WriteKind } from './kind';
import { asRequests, newSignable, workerSigners } from './signables';

const createTraining: WriteKind<TrainingInput> = {
  collection: 'training-sessions',
  method: 'post',
  path: () => '/training-sessions',
  schema: trainingCreateSchema,
  describe: () => 'Capacitación nueva',
  creates: true,
  apply(view, { recordId: id, body }) {
    if (view.get('training-sessions', id)) return;
    const session = { siteId: null, kind: 'talk' as const, attendeeIds: [], absentIds: [], results: [], ...body };
    view.put('training-sessions', {
      ...session,
      ...newSignable('training_session', id, body.companyId, workerSigners(view, id, session.attendeeIds)),
    });
  },
};

const editTraining: WriteKind<TrainingEdit> = {
  collection: 'training-sessions',
  method: 'patch',
  path: ({ recordId }) => `/training-sessions/${recordId}`,
  schema: trainingEditSchema,
  describe: ({ results }) => (results ? 'Resultados de la evaluación' : 'Cambios en la capacitación'),
  apply: (view, { recordId: id, body, refusal }) =>
    view.change('training-sessions', id, (session) => {
      if (refusal || session.state === 'signed') return {};
      const attendance = editAttendance(
        session,
        session.signers.filter(({ signedAt }) => signedAt).map(({ workerId }) => workerId),
        body,
      );
      const staying = session.signers.filter(({ workerId }) => attendance.attendeeIds.includes(workerId ?? ''));
      const joining = workerSigners(
        view,
        id,
        attendance.attendeeIds.filter((workerId) => !session.attendeeIds.includes(workerId)),
      );
      return { ...body, ...attendance, signers: [...staying, ...asRequests('training_session', id, joining)] };
    }),
};

const closeTraining: WriteKind<{ absentIds: string[] }> = {
  collection: 'training-sessions',
  method: 'post',
  path: ({ recordId }) => `/training-sessions/${recordId}/close`,
  schema: closeTrainingSchema,
  describe: () => 'Cierre de la lista de asistencia',
  apply: (view, { recordId, body, refusal }) =>
    view.change('training-sessions', recordId, ({ signers, state }) =>
      refusal || state === 'signed'
        ? {}
        : { ...body, state: 'signed' as const, signers: signers.filter(({ signedAt }) => signedAt) },
    ),
  merge: (_refused, later) => later,
};

const deliverPpe: WriteKind<PpeInput> = {
  collection: 'ppe-deliveries',
  method: 'post',
  path: () => '/ppe-deliveries',
  schema: ppeCreateSchema,
  describe: () => 'Entrega de EPP',
  creates: true,
  apply(view, { recordId: id, body, madeAt }) {
    const worker = view.get('workers', body.workerId);
    if (!worker || view.get('ppe-deliveries', id)) return;
    view.put('ppe-deliveries', {
      deliveredAt: madeAt,
      ...body,
      ...newSignable('ppe_delivery', id, worker.companyId, workerSigners(view, id, [worker.id])),
    });
    view.put('workers', { ...worker, sizes: { ...worker.sizes, ...sizesIn(body.items) } });
  },
};

export const workforceWrites = {
  'training_session.create': createTraining,
  'training_session.edit': editTraining,
  'training_session.close': closeTraining,
  'ppe_delivery.create': deliverPpe,
};
