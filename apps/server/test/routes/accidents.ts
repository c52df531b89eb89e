import { randomUUID } from 'node:crypto';
import { chileDay } from '@treile/domain';
import { addCause, closeAccident, createAccident } from '../../../../test/support/accidents';
import { Account } from '../../../../test/support/client';
import { createAlert } from '../../../../test/support/live';
import { makeSignature } from '../../../../test/support/photos';
import { signatureFor } from '../../../../test/support/records';
import { createWorker } from '../../../../test/support/workforce';
import {
  createsRecord,
  inCompany,
  oncePer,
  prevention,
  staff,
  type Example,
  type Examples,
  type Organization,
} from '../routeExample';
import { signableExamples } from '../signableExamples';

const worker = oncePer(({ admin, company }: Organization) => createWorker(admin, company));
const accident = async (organization: Organization) =>
  createAccident(organization.admin, organization.company, { workerId: (await worker(organization)).id });
const tree = oncePer(async (organization: Organization) =>
  addCause(organization.admin, await accident(organization), 'Lesión'),
);
const closed = async (organization: Organization) => closeAccident(organization.admin, await accident(organization));
const cause = async (organization: Organization) =>
  addCause(organization.admin, { id: (await tree(organization)).accidentId }, 'Causa');

function on(
  make: (organization: Organization) => Promise<{ id: string }>,
  body?: (organization: Organization, caller: Account) => Promise<object>,
): Example {
  return {
    allowed: prevention,
    request: async (organization, caller) => ({
      id: (await make(organization)).id,
      body: await body?.(organization, caller),
    }),
  };
}

function creating(body: (organization: Organization, caller: Account) => Promise<object>): Example {
  return {
    ...createsRecord,
    allowed: prevention,
    request: async (organization, caller) => ({ body: { id: randomUUID(), ...(await body(organization, caller)) } }),
  };
}

async function particulars(organization: Organization, caller: Account) {
  const photoKeys = [await caller.upload(await makeSignature())];
  return {
    workerId: (await worker(organization)).id,
    siteId: organization.company.site.id,
    photoKeys,
    kind: 'work',
    occurredAt: '2025-01-04T12:00Z',
    description: 'Golpe',
  };
}

async function links(organization: Organization) {
  const { id } = await tree(organization);
  return { text: 'Causa', parentId: id, otherEffectIds: [id] };
}

async function testimony(organization: Organization) {
  const { id: workerId, name } = await worker(organization);
  return { accidentId: (await tree(organization)).accidentId, workerId, name, text: 'Lo vi.' };
}

async function statement(organization: Organization) {
  const made = await organization.admin.post('/witness-statements', await testimony(organization));
  return { ...made, signers: [{ ...made.signers[0], signerRut: (await worker(organization)).rut }] };
}

async function action(organization: Organization) {
  const { id: causeNodeId, accidentId: sourceId } = await tree(organization);
  return {
    sourceType: 'investigation',
    sourceId,
    causeNodeId,
    description: 'Medida',
    severity: 'low',
    ownerId: organization.admin.user.id,
    dueDate: chileDay(),
  };
}

export const examples: Examples = {
  'GET /accidents': { allowed: staff, request: inCompany },
  'GET /accidents/:id': { ...on(oncePer(accident)), allowed: staff },
  'POST /accidents': creating(async (organization, caller) => ({
    ...(await particulars(organization, caller)),
    companyId: organization.company.id,
    alertId: (await createAlert(organization.admin, organization.company, { kind: 'preventive' })).id,
  })),
  'PATCH /accidents/:id': on(oncePer(accident), particulars),
  'DELETE /accidents/:id': on(accident),
  'POST /accidents/:id/oirl': {
    allowed: prevention,
    async request(organization, caller) {
      const { accidentId: id } = await addCause(organization.admin, await accident(organization), 'Lesión');
      return { id, body: await signatureFor(caller, await organization.admin.get(`/accidents/${id}`)) };
    },
    foreign: { 'body.content': 409 },
  },
  'POST /accidents/:id/versions': on(closed),
  'POST /accidents/:id/archive': on(oncePer(closed)),
  'GET /cause-nodes/:id': { ...on(tree), allowed: staff },
  'POST /cause-nodes': creating(async (organization) => ({
    ...(await links(organization)),
    accidentId: (await tree(organization)).accidentId,
  })),
  'PATCH /cause-nodes/:id': on(cause, links),
  'DELETE /cause-nodes/:id': on(cause),
  'POST /findings': creating(action),
  'DELETE /findings/:id': on(async (organization) => organization.admin.post('/findings', await action(organization))),
  ...signableExamples('witness_statement', statement, prevention),
  'POST /witness-statements': creating(testimony),
  'PATCH /witness-statements/:id': on(statement, async (organization) => ({
    workerId: (await worker(organization)).id,
  })),
};
