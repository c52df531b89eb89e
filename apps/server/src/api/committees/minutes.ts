import {
  describeSeat,
  findingIdFor,
  minutesCreateSchema,
  minutesEditSchema,
  signerIdFor,
  type RaisedFinding,
  type Signer,
} from '@treile/domain';
import { Committees, MeetingMinutes, Meetings, Sites, Users, type MinutesRow } from '../../database/models';
import type { Scope } from '../../services/context';
import { problems } from '../../services/problem';
import { assertOwned, findOwned, updateRecord } from '../../services/records';
import { collectable } from '../../services/signing/collectable';
import { restateFindings } from '../findings/raise';
import type { ApiModule } from '../module';
import { signableModule } from '../signatures/signableModule';
import { inVisibleCommittee, membersOf } from './queries';

type Derived = Pick<MinutesRow, 'companyId' | 'committeeId' | 'sitting'>;

async function fromMeeting(
  scope: Scope,
  meetingId: string,
  agreements: MinutesRow['agreements'] = [],
): Promise<Derived> {
  const { companyId, committeeId, scheduledAt, place, agenda, attendeeIds, state } = await findOwned(
    scope,
    Meetings,
    meetingId,
  );
  if (state === 'cancelled') throw problems.conflict('cancelled', 'La reunión fue cancelada.');
  await assertOwned(
    scope,
    Users,
    agreements.map(({ ownerId }) => ownerId),
  );
  const members = (await membersOf(scope, [committeeId])).map(({ id, name, side, kind, office }) => ({
    name,
    side,
    kind,
    office,
    present: attendeeIds.length > 0 ? attendeeIds.includes(id) : null,
  }));
  const { name: committeeName, siteId } = await findOwned(scope, Committees, committeeId);
  return {
    companyId,
    committeeId,
    sitting: {
      committeeName,
      ...(siteId && { siteName: (await findOwned(scope, Sites, siteId)).name }),
      scheduledAt,
      place,
      agenda,
      members,
    },
  };
}

async function titulars(scope: Scope, { id, committeeId, meetingId }: MinutesRow): Promise<Signer[]> {
  const { attendeeIds } = await findOwned(scope, Meetings, meetingId);
  return (await membersOf(scope, [committeeId]))
    .filter(({ kind }) => kind === 'titular')
    .map((member) => ({
      id: signerIdFor(id, member.id),
      workerId: member.workerId,
      signerName: member.name,
      signerRut: member.rut,
      signerEmail: member.email,
      signerPhone: member.phone,
      capacity:
        describeSeat(member) +
        (attendeeIds.length > 0 && !attendeeIds.includes(member.id) ? '. Ausente: firma en señal de lectura' : ''),
    }));
}

/** An agreement with an owner and a date is followed as a finding. */
async function findingsOf(scope: Scope, minutesId: string | null): Promise<RaisedFinding[]> {
  if (!minutesId) return [];
  const { companyId, committeeId, meetingId, agreements, sitting } = await findOwned(scope, MeetingMinutes, minutesId);
  const { siteId } = await findOwned(scope, Committees, committeeId);
  const source = {
    companyId,
    siteId,
    sourceType: 'minutes',
    sourceId: minutesId,
    requirement: `Acuerdo de ${sitting.committeeName}`,
    severity: 'medium',
  } as const;
  return agreements.flatMap(({ id, text, ownerId, dueDate }) =>
    ownerId && dueDate
      ? {
          ...source,
          id: findingIdFor(meetingId, id),
          origin: `${meetingId}/${id}`,
          description: text,
          ownerId,
          dueDate,
          photoKeys: [],
        }
      : [],
  );
}

export const minutes: ApiModule = signableModule({
  signing: collectable({ kind: 'minutes', folioPrefix: 'ACT', table: MeetingMinutes, signers: titulars }),
  create: {
    schema: minutesCreateSchema,
    values: async (call, input) => ({ ...input, ...(await fromMeeting(call, input.meetingId, input.agreements)) }),
  },
  edit: {
    schema: minutesEditSchema,
    values: async (call, input, row) => ({ ...input, ...(await fromMeeting(call, row.meetingId, input.agreements)) }),
  },
  list: { search: 'body', sorts: { date: 'created_at' }, defaultSort: '-date' },
  visibleTo: (call) => inVisibleCommittee(call, 'committeeId'),
  async onSend(call, row) {
    if ((await titulars(call, row)).length === 0)
      throw problems.conflict('no_titulars', 'El comité no tiene titulares que puedan firmar el acta.');
    await row.update(await fromMeeting(call, row.meetingId), { transaction: call.transaction });
    await updateRecord(call, 'meeting', await findOwned(call, Meetings, row.meetingId), { state: 'held' });
    await restateFindings(call, await findingsOf(call, row.previousId), await findingsOf(call, row.id));
  },
  onRecall: async (call, row) =>
    restateFindings(call, await findingsOf(call, row.id), await findingsOf(call, row.previousId)),
});
