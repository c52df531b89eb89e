import { randomUUID } from 'node:crypto';
import type { Account } from '../../../../test/support/client';
import { makeSignature } from '../../../../test/support/photos';
import {
  createAnsweredAudit,
  createAudit,
  createSchedule,
  createSignedAudit,
  createTemplate,
  signatureFor,
} from '../../../../test/support/records';
import { createsRecord, prevention, staff, type Examples, type Organization } from '../routeExample';

const draft = async ({ admin, company }: Organization) => ({ id: (await createAudit(admin, { company })).id });
const signed = async ({ admin, company }: Organization) => ({ id: (await createSignedAudit(admin, { company })).id });

async function failingAnswers({ specialist }: Organization, caller: Account) {
  const finding = { id: randomUUID(), severity: 'low', ownerId: specialist.user.id, dueDate: '2027-03-01' };
  const photoKeys = [await caller.upload(await makeSignature())];
  return [{ itemId: 'item-1', result: 'fails', finding, photoKeys, knownPhotoKeys: photoKeys }];
}

export const examples: Examples = {
  'GET /audits': {
    allowed: staff,
    request: ({ company }) => ({ query: { companyId: company.id, siteId: company.site.id } }),
    foreign: { 'query.siteId': 200 },
  },
  'GET /audits/:id': { allowed: staff, request: draft },
  'POST /audits': {
    allowed: prevention,
    request: async (organization, caller) => ({
      body: {
        id: randomUUID(),
        companyId: organization.company.id,
        siteId: organization.company.site.id,
        templateId: (await createTemplate(organization.admin)).id,
        scheduleId: (await createSchedule(organization.admin, organization.company)).id,
        answers: await failingAnswers(organization, caller),
      },
    }),
    newIds: ['body.id', 'body.answers.0.finding.id'],
    // Known keys are only compared with the answer's own, never looked up or stored.
    foreign: { 'body.id': 409, 'body.answers.0.knownPhotoKeys': 201 },
  },
  'PATCH /audits/:id': {
    allowed: prevention,
    request: async (organization) => ({
      ...(await draft(organization)),
      body: { siteId: organization.company.site.id },
    }),
  },
  'PATCH /audits/:id/answers': {
    allowed: prevention,
    request: async (organization, caller) => ({
      ...(await draft(organization)),
      body: { answers: await failingAnswers(organization, caller) },
    }),
    newIds: ['body.answers.0.finding.id'],
    foreign: { 'body.answers.0.knownPhotoKeys': 200 },
  },
  'DELETE /audits/:id': { allowed: prevention, request: draft },
  'POST /audits/:id/sign': {
    allowed: prevention,
    async request({ admin, company }, caller) {
      const audit = await createAnsweredAudit(admin, { company });
      return { id: audit.id, body: await signatureFor(caller, audit) };
    },
    foreign: { 'body.content': 409 },
  },
  'POST /audits/:id/versions': {
    ...createsRecord,
    allowed: prevention,
    request: async (organization) => ({ ...(await signed(organization)), body: { id: randomUUID() } }),
  },
  'POST /audits/:id/archive': { allowed: prevention, request: signed },
};
