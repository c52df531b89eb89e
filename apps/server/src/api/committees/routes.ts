import {
  archiveSchema,
  committeeCreateSchema,
  committeeEditSchema,
  committeeEnd,
  limits,
  listQuerySchema,
  meetingCreateSchema,
  meetingEditSchema,
  memberCreateSchema,
  memberEditSchema,
  type CommitteeInput,
} from '@treile/domain';
import { Committees, Sites } from '../../database/models';
import { read, write, type Arguments } from '../../http/endpoint';
import { whoeverFinds } from '../../services/access';
import type { WriteCall } from '../../services/context';
import { archiving, assertOwned, createRecord, lockOwned, updateRecord } from '../../services/records';
import { assertPlace } from '../companies/queries';
import type { ApiModule } from '../module';
import { editMeeting, mailMeeting, scheduleMeeting } from './meetings';
import { addMember, editMember, readMember, removeMember } from './members';
import { issueOwnSigningLink } from './ownSigningLink';
import { findCommittee, findMeeting, listCommittees, readCommittee, readMeeting } from './queries';

async function constitute(call: WriteCall, { input }: Arguments<CommitteeInput>): Promise<string> {
  await assertPlace(call, input);
  return (
    await createRecord(call, 'committee', Committees, { ...input, validUntil: committeeEnd(input.constitutedOn) })
  ).id;
}

async function editCommittee(call: WriteCall, { id, input }: Arguments<Partial<CommitteeInput>>): Promise<void> {
  const committee = await lockOwned(call, Committees, id);
  await assertOwned(call, Sites, [input.siteId], { companyId: committee.companyId });
  await updateRecord(call, 'committee', committee, {
    ...input,
    validUntil: committeeEnd(input.constitutedOn ?? committee.constitutedOn),
  });
}

const committee = { method: 'post', permission: 'committees.edit', reply: readCommittee } as const;
const member = { method: 'post', permission: 'committees.seat', reply: readMember } as const;
const meeting = { method: 'post', permission: 'committees.edit', reply: readMeeting } as const;

export const committees: ApiModule = {
  routes: [
    read({ path: '/committees', permission: 'committees.read', schema: listQuerySchema, run: listCommittees }),
    read({ path: '/committees/:id', permission: 'committees.read', run: readCommittee }),
    write({ ...committee, path: '/committees', schema: committeeCreateSchema, status: 201, run: constitute }),
    write({ ...committee, method: 'patch', path: '/committees/:id', schema: committeeEditSchema, run: editCommittee }),
    write({
      ...committee,
      path: '/committees/:id/archive',
      schema: archiveSchema,
      run: archiving('committee', Committees),
    }),
    write({ ...member, path: '/committee-members', schema: memberCreateSchema, status: 201, run: addMember }),
    write({ ...member, method: 'patch', path: '/committee-members/:id', schema: memberEditSchema, run: editMember }),
    write({ ...member, method: 'delete', path: '/committee-members/:id', run: removeMember }),
    read({ path: '/meetings/:id', permission: 'committees.read', run: readMeeting }),
    write({ ...meeting, path: '/meetings', schema: meetingCreateSchema, status: 201, run: scheduleMeeting }),
    write({ ...meeting, method: 'patch', path: '/meetings/:id', schema: meetingEditSchema, run: editMeeting }),
    read({ method: 'post', path: '/minutes/:id/own-link', permission: 'committees.read', run: issueOwnSigningLink }),
  ],
  readers: { committee: whoeverFinds(findCommittee), meeting: whoeverFinds(findMeeting) },
  fieldPack: {
    committees: {
      permission: 'committees.read',
      load: async (call, companyId) =>
        (await listCommittees(call, { input: { companyId, limit: limits.maxPageSize } })).items,
    },
  },
  jobs: [mailMeeting],
};
