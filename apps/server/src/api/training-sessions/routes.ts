import {
  closeTrainingSchema,
  counted,
  editAttendance,
  factsToSign,
  trainingCreateSchema,
  trainingEditSchema,
  type TrainingEdit,
} from '@treile/domain';
import { literal } from 'sequelize';
import { Sites, TrainingSessions, Workers, type TrainingRow } from '../../database/models';
import type { WriteCall } from '../../services/context';
import { problems } from '../../services/problem';
import { assertOwned, findAllOwned, lockOwned, updateRecord } from '../../services/records';
import { completeRecord } from '../../services/signing/collect';
import { collectable } from '../../services/signing/collectable';
import { requestsFor, voidRequests, withNames } from '../../services/signing/requests';
import { findCompany } from '../companies/queries';
import type { ApiModule } from '../module';
import type { Operation } from '../signatures/operations';
import { signableModule } from '../signatures/signableModule';
import { workersAsSigners } from '../workers/roster';

async function checkedValues(
  call: WriteCall,
  companyId: string,
  edit: TrainingEdit,
  row?: TrainingRow,
): Promise<Omit<TrainingEdit, 'addIds' | 'removeIds'>> {
  const { addIds: _added, removeIds: _removed, ...facts } = edit;
  const signedIds = row
    ? (await requestsFor(call, row.id)).filter(({ state }) => state === 'signed').map(({ workerId }) => workerId)
    : [];
  const attendance = editAttendance(row ?? { attendeeIds: [], results: [] }, signedIds, edit);
  await assertOwned(call, Sites, [edit.siteId], { companyId });
  await assertOwned(call, Workers, attendance.attendeeIds, { companyId });
  return { ...facts, ...attendance };
}

/** Everyone must have signed or be named as absent. Someone so named who signed by link meanwhile was present. */
const closeSheet: Operation<{ absentIds: string[] }> = async ({ signing }, call, { id, input }) => {
  const row = await lockOwned(call, TrainingSessions, id);
  if (row.state === 'signed') throw problems.locked();
  const missing = (await requestsFor(call, id)).filter(({ state }) => state !== 'signed');
  const absentIds = missing.flatMap(({ workerId }) => workerId ?? []);
  const unmarked = absentIds.filter((workerId) => !input.absentIds.includes(workerId)).length;
  if (unmarked > 0)
    throw problems.conflict('unsigned', `Hay ${counted(unmarked, 'persona')} sin firmar y sin marcar como ausente.`);
  if (missing.length === row.attendeeIds.length)
    throw problems.conflict('unsigned', 'Para cerrar la lista se necesita al menos una firma.');
  await voidRequests(call, missing);
  await updateRecord(call, signing.kind, row, { absentIds }, 'closed');
  const attendees = await findAllOwned(call, Workers, {
    where: { id: row.attendeeIds },
    attributes: ['id'],
    order: literal('fold(name)'),
  });
  const scores = new Map(row.results.map(({ workerId, score }) => [workerId, score]));
  const attendance = attendees.map(({ id: workerId }) => ({
    workerId,
    present: !absentIds.includes(workerId),
    score: scores.get(workerId) ?? null,
  }));
  await completeRecord(
    call,
    signing,
    row,
    await withNames(call, signing.kind, { ...factsToSign(signing.kind, row), attendance }),
  );
};

export const trainingSessions: ApiModule = signableModule(
  {
    signing: collectable({
      kind: 'training_session',
      folioPrefix: 'CAP',
      table: TrainingSessions,
      closedByHand: true,
      signers: (scope, { id, attendeeIds }) => workersAsSigners(scope, id, attendeeIds),
    }),
    create: {
      schema: trainingCreateSchema,
      values: async (call, input) => ({
        ...input,
        ...(await checkedValues(call, (await findCompany(call, input.companyId)).id, input)),
      }),
    },
    edit: { schema: trainingEditSchema, values: (call, input, row) => checkedValues(call, row.companyId, input, row) },
    list: { search: "topic || ' ' || instructor", sorts: { date: 'date' }, defaultSort: '-date' },
    freshVersion: { absentIds: [] },
  },
  { close: { schema: closeTrainingSchema, run: closeSheet } },
);
