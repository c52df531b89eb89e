import { randomUUID } from 'node:crypto';
import { makeSignature } from '../../../../test/support/photos';
import { createFinding } from '../../../../test/support/records';
import {
  createsRecord,
  everyone,
  prevention,
  staffRecord,
  type Example,
  type Examples,
  type Organization,
} from '../routeExample';

const finding = async ({ admin, company }: Organization) => ({ id: (await createFinding(admin, company)).id });

const filters = ({ company, admin }: Organization) => ({
  companyId: company.id,
  sourceId: company.site.id,
  siteId: company.site.id,
  ownerId: admin.user.id,
});
const matchNothing = (place: string) =>
  Object.fromEntries(['sourceId', 'siteId', 'ownerId'].map((name) => [`${place}.${name}`, 200]));

/** The finding is the administrator's, so HR may only read it and a member not even that. */
const someoneElses: Example = { allowed: prevention, hiddenFrom: ['member'] };

export const examples: Examples = {
  'GET /findings': {
    allowed: everyone,
    request: (organization) => ({ query: filters(organization) }),
    foreign: matchNothing('query'),
  },
  'POST /findings/export': {
    allowed: everyone,
    request: (organization) => ({ body: filters(organization) }),
    foreign: matchNothing('body'),
  },
  'POST /findings/observations': {
    ...createsRecord,
    allowed: prevention,
    request: async ({ company, admin }, caller) => ({
      body: {
        id: randomUUID(),
        companyId: company.id,
        siteId: company.site.id,
        ownerId: admin.user.id,
        description: 'Cable suelto',
        severity: 'low',
        dueDate: '2027-02-01',
        photoKeys: [await caller.upload(await makeSignature())],
      },
    }),
  },
  'GET /findings/:id': { ...staffRecord, request: finding },
  'PATCH /findings/:id': {
    ...someoneElses,
    request: async (organization) => ({
      ...(await finding(organization)),
      body: { ownerId: organization.admin.user.id },
    }),
  },
  'POST /findings/:id/comments': {
    ...someoneElses,
    ...createsRecord,
    request: async (organization, caller) => ({
      ...(await finding(organization)),
      body: { id: randomUUID(), photoKeys: [await caller.upload(await makeSignature())] },
    }),
  },
  'POST /findings/:id/close': {
    ...someoneElses,
    request: async (organization, caller) => ({
      ...(await finding(organization)),
      body: { evidenceKeys: [await caller.upload(await makeSignature())] },
    }),
  },
  'POST /findings/:id/reopen': { allowed: prevention, request: finding },
};
