import { randomUUID } from 'node:crypto';
import { createDelivery, createTraining, signOnDevice } from '../../../../test/support/signing';
import { createWorker } from '../../../../test/support/workforce';
import { createsRecord, inCompany, staff, type Examples, type Organization } from '../routeExample';
import { signableExamples } from '../signableExamples';

const worker = ({ admin, company }: Organization) => createWorker(admin, company, { email: 'firma@treile.test' });
const training = async (organization: Organization) =>
  createTraining(organization.admin, organization.company, [
    await createWorker(organization.admin, organization.company),
  ]);
const delivery = async ({ admin, company }: Organization) => createDelivery(admin, await createWorker(admin, company));
const request = async (organization: Organization) => ({
  id: (await createDelivery(organization.admin, await worker(organization))).signers[0]!.id,
});
const item = async ({ admin }: Organization) => ({
  id: (await admin.post('/ppe-items', { name: `Arnés ${randomUUID()}` })).id,
});

async function attendance(organization: Organization) {
  const { id } = await worker(organization);
  return { siteId: organization.company.site.id, attendeeIds: [id], results: [{ workerId: id, score: 90 }] };
}

export const examples: Examples = {
  ...signableExamples('training_session', training),
  // A result or a removal for someone who is not on the list is dropped.
  'POST /training-sessions': {
    allowed: staff,
    request: async (organization) => ({
      body: {
        ...(await attendance(organization)),
        id: randomUUID(),
        companyId: organization.company.id,
        topic: 'a',
        instructor: 'b',
        date: '2027-01-04',
        hours: 1,
      },
    }),
    newIds: ['body.id'],
    foreign: { 'body.id': 409, 'body.results': 201 },
  },
  'PATCH /training-sessions/:id': {
    allowed: staff,
    async request(organization) {
      const [{ id, attendeeIds }, body] = await Promise.all([training(organization), attendance(organization)]);
      return { id, body: { ...body, addIds: body.attendeeIds, removeIds: attendeeIds } };
    },
    foreign: { 'body.results': 200, 'body.removeIds': 200 },
  },
  'POST /training-sessions/:id/close': {
    allowed: staff,
    async request(organization) {
      const { id, attendeeIds } = await signOnDevice(
        organization.admin,
        organization.company,
        'training_session',
        await training(organization),
      );
      return { id, body: { absentIds: attendeeIds } };
    },
    foreign: { 'body.absentIds': 200 },
  },
  ...signableExamples('ppe_delivery', delivery),
  'POST /ppe-deliveries': {
    ...createsRecord,
    allowed: staff,
    request: async (organization) => ({
      body: { id: randomUUID(), workerId: (await worker(organization)).id, items: [{ name: 'Casco', qty: 1 }] },
    }),
  },
  'PATCH /ppe-deliveries/:id': {
    allowed: staff,
    request: async (organization) => ({ id: (await delivery(organization)).id }),
  },
  'GET /ppe-replacements': { allowed: staff, request: inCompany },
  'GET /ppe-items': { allowed: staff, request: inCompany },
  'POST /ppe-items': { allowed: staff, request: () => ({ body: { name: `Careta ${randomUUID()}` } }) },
  'PATCH /ppe-items/:id': { allowed: staff, request: item },
  'POST /ppe-items/:id/archive': { allowed: staff, request: item },
  'GET /signature-requests': { allowed: staff, request: inCompany },
  'POST /signature-requests/:id/link': { allowed: staff, request },
  'POST /signature-requests/:id/send': { allowed: staff, request },
};
