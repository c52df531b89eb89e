import type { CommitteeMember, MemberInput } from '@treile/domain';
import { CommitteeMembers, Committees, Users, Workers, type MemberRow } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import type { Scope, Work, WriteCall } from '../../services/context';
import { problems } from '../../services/problem';
import { assertOwned, findOwned, lockOwned, onDuplicate, pick } from '../../services/records';
import { sql } from '../../services/sql';
import { membersOf, presentMember } from './queries';

export async function readMember(scope: Scope, { id }: { id: string }): Promise<CommitteeMember> {
  const { committeeId } = await findOwned(scope, CommitteeMembers, id);
  return presentMember((await membersOf(scope, [committeeId])).find((member) => member.id === id) as CommitteeMember);
}

/** Membership is logged on the committee. An office passes to whoever is given it last. */
async function seat(call: WriteCall, member: MemberRow): Promise<string> {
  const { transaction } = call;
  const { committeeId, workerId, userId, office } = member;
  const { companyId } = await lockOwned(call, Committees, committeeId);
  if (!workerId && !userId) throw problems.invalid('Elija a una persona de la nómina o a un usuario.', 'workerId');
  await assertOwned(call, Workers, [workerId], { companyId });
  await assertOwned(call, Users, [userId]);
  if (office && member.changed('office'))
    await CommitteeMembers.update({ office: null }, { where: { committeeId, office }, transaction });
  await member.save({ transaction }).catch(onDuplicate('workerId', 'Esta persona ya integra el comité.'));
  const { name } = await readMember(call, member);
  call.log('committee', committeeId, 'seated', {
    name,
    seat: pick(member, ['id', 'workerId', 'userId', 'side', 'kind', 'office']),
  });
  return member.id;
}

/** Links each seat that has a worker and no user to the organization's user with that worker's e-mail address, unless workers share it. */
export async function linkSeatsByEmail(work: Work, filter: { memberId: string } | { userId: string }): Promise<void> {
  const linkedSeats = await sql<CommitteeMember>(
    work,
    `UPDATE committee_members AS seat SET user_id = users.id FROM workers, users
     WHERE seat.org_id = $orgId AND seat.user_id IS NULL AND workers.id = seat.worker_id
       AND users.org_id = $orgId AND users.email = workers.email AND ${'userId' in filter ? 'users.id = $userId' : 'seat.id = $memberId'}
       AND NOT EXISTS (SELECT FROM workers AS other WHERE other.company_id = workers.company_id AND other.email = workers.email AND other.id <> workers.id)
       AND NOT EXISTS (SELECT FROM committee_members WHERE committee_id = seat.committee_id AND user_id = users.id)
     RETURNING seat.id, committee_id AS "committeeId", worker_id AS "workerId", user_id AS "userId", side, kind, office, workers.name`,
    { orgId: work.orgId, ...filter },
  );
  for (const { committeeId, name, ...linkedSeat } of linkedSeats)
    work.log('committee', committeeId, 'seat_linked', { name, seat: linkedSeat });
}

export async function addMember(call: WriteCall, { input }: Arguments<MemberInput>): Promise<string> {
  const memberId = await seat(call, CommitteeMembers.build({ ...input, orgId: call.orgId }));
  await linkSeatsByEmail(call, { memberId });
  return memberId;
}

export async function editMember(call: WriteCall, { id, input }: Arguments<Partial<MemberInput>>): Promise<string> {
  const member = await findOwned(call, CommitteeMembers, id);
  const isWorkerReplaced = Boolean(member.workerId && input.workerId && input.workerId !== member.workerId);
  member.set(input);
  // The previous holder's user must not keep the seat.
  if (isWorkerReplaced && !member.changed('userId')) member.userId = null;
  await seat(call, member);
  if (isWorkerReplaced) await linkSeatsByEmail(call, { memberId: id });
  return id;
}

export async function removeMember(call: WriteCall, { id }: Arguments): Promise<void> {
  const member = await readMember(call, { id });
  await CommitteeMembers.destroy({ where: { id }, transaction: call.transaction });
  call.log('committee', member.committeeId, 'unseated', { name: member.name, seat: member });
}
