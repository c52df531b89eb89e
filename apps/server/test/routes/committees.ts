import { randomUUID } from 'node:crypto';
import { createCompany } from '../../../../test/support/records';
import { createCommittee, createMinutes } from '../../../../test/support/signing';
import { createWorker } from '../../../../test/support/workforce';
import {
  createsRecord,
  everyone,
  inCompany,
  oncePer,
  prevention,
  staff,
  staffRecord,
  type Examples,
  type Organization,
} from '../routeExample';
import { signableExamples } from '../signableExamples';

const newCommittee = async ({ admin, company }: Organization) =>
  createCommittee(admin, company, [await createWorker(admin, company)]);
const committee = oncePer(newCommittee);
const committeeId = async (organization: Organization) => (await committee(organization)).id;
const theCommittee = async (organization: Organization) => ({ id: await committeeId(organization) });
const minutes = async (organization: Organization) => createMinutes(organization.admin, await committee(organization));
const sitting = async (organization: Organization) => ({
  committeeId: await committeeId(organization),
  scheduledAt: '2026-01-05T13:00:00Z',
  attendeeIds: [(await committee(organization)).members[0]!.id],
});
const meeting = async (organization: Organization) => ({
  id: (await organization.admin.post('/meetings', await sitting(organization))).id as string,
});
const person = async ({ admin, company, hr }: Organization) => ({
  workerId: (await createWorker(admin, company)).id,
  userId: hr.user.id,
});
const member = async (organization: Organization) => ({ id: (await newCommittee(organization)).members[0]!.id });
const text = ({ admin }: Organization) => ({
  body: 'Texto',
  agreements: [{ id: 'a', text: 'Pintar', ownerId: admin.user.id }],
});

const minutesOfAllRoles = oncePer(async (organization) => {
  const { admin } = organization;
  // In a company of its own, since a seat makes its company visible to the member.
  const ownCommittee = await newCommittee({ ...organization, company: await createCompany(admin) });
  for (const role of everyone) {
    await admin.post('/committee-members', {
      committeeId: ownCommittee.id,
      userId: organization[role].user.id,
      side: 'employer',
      kind: 'titular',
    });
  }
  return admin.post(`/minutes/${(await createMinutes(admin, ownCommittee)).id}/send`);
});

export const examples: Examples = {
  'GET /committees': { allowed: everyone, request: inCompany },
  'GET /committees/:id': { ...staffRecord, request: theCommittee },
  'POST /committees': {
    ...createsRecord,
    allowed: prevention,
    request: ({ company }) => ({
      body: {
        id: randomUUID(),
        companyId: company.id,
        siteId: company.site.id,
        name: 'a',
        constitutedOn: '2027-01-04',
      },
    }),
  },
  'PATCH /committees/:id': {
    allowed: prevention,
    request: async (organization) => ({
      ...(await theCommittee(organization)),
      body: { siteId: organization.company.site.id },
    }),
  },
  'POST /committees/:id/archive': { allowed: prevention, request: theCommittee },
  'POST /committee-members': {
    ...createsRecord,
    allowed: staff,
    request: async (organization) => ({
      body: {
        ...(await person(organization)),
        id: randomUUID(),
        committeeId: (await newCommittee(organization)).id,
        side: 'worker',
        kind: 'titular',
      },
    }),
  },
  'PATCH /committee-members/:id': {
    allowed: staff,
    request: async (organization) => ({ ...(await member(organization)), body: await person(organization) }),
  },
  'DELETE /committee-members/:id': { allowed: staff, request: member },
  'GET /meetings/:id': { ...staffRecord, request: meeting },
  // An attendee who is not a member is dropped.
  'POST /meetings': {
    allowed: prevention,
    request: async (organization) => ({ body: { ...(await sitting(organization)), id: randomUUID() } }),
    newIds: ['body.id'],
    foreign: { 'body.id': 409, 'body.attendeeIds': 201 },
  },
  'PATCH /meetings/:id': {
    allowed: prevention,
    request: async (organization) => ({
      ...(await meeting(organization)),
      body: { attendeeIds: (await sitting(organization)).attendeeIds },
    }),
    foreign: { 'body.attendeeIds': 200 },
  },
  ...signableExamples('minutes', minutes, prevention, { list: { allowed: everyone }, one: staffRecord }),
  'POST /minutes': {
    ...createsRecord,
    allowed: prevention,
    request: async (organization) => ({
      body: { ...text(organization), id: randomUUID(), meetingId: (await meeting(organization)).id },
    }),
  },
  'POST /minutes/:id/own-link': {
    allowed: everyone,
    request: async (organization) => ({ id: (await minutesOfAllRoles(organization)).id }),
  },
  'PATCH /minutes/:id': {
    allowed: prevention,
    request: async (organization) => ({ id: (await minutes(organization)).id, body: text(organization) }),
  },
};
