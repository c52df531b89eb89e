import type { CommitteeMember, MemberInput } from '@treile/domain';
import { CommitteeMembers, Committees, Users, Workers, type MemberRow } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import type { Scope, WriteCall } from '../../services/context';
import { problems } from '../../services/problem';
import { assertOwned, findOwned, lockOwned, onDuplicate, pick } from '../../services/records';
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

export function addMember(call: WriteCall, { input }: Arguments<MemberInput>): Promise<string> {
  return seat(call, CommitteeMembers.build({ ...input, orgId: call.orgId }));
}

export async function editMember(call: WriteCall, { id, input }: Arguments<Partial<MemberInput>>): Promise<string> {
  return seat(call, (await findOwned(call, CommitteeMembers, id)).set(input));
}

export async function removeMember(call: WriteCall, { id }: Arguments): Promise<void> {
  const member = await readMember(call, { id });
  await CommitteeMembers.destroy({ where: { id }, transaction: call.transaction });
  call.log('committee', member.committeeId, 'unseated', { name: member.name, seat: member });
}
