import { chileDay, type AttentionGroup } from '@treile/domain';
import { beforeEach, expect, test } from 'vitest';
import { createAccident } from '../../../test/support/accidents';
import { publishFor } from '../../../test/support/inspection';
import { createCompany, type CompanyWithSite } from '../../../test/support/records';
import { createCommittee, createCrew, createDelivery, mailedLink } from '../../../test/support/signing';
import { createDocument } from '../../../test/support/workforce';
import { useServer } from './useServer';

const server = useServer();
let company: CompanyWithSite;

beforeEach(async () => {
  company = await createCompany(server.admin);
});

async function getAttentionLines(expectedLabel: string | null) {
  const { items } = await server.admin.get<{ items: AttentionGroup[] }>(`/attention?companyId=${company.id}`);
  return items.flatMap(({ lines }) => lines).filter(({ label }) => label === expectedLabel);
}

test('a serious accident is listed until work is stopped and both authorities are notified', async () => {
  const { id } = await createAccident(server.admin, company, { criteria: ['amputation'] });
  const doneAt = new Date().toISOString();
  await server.admin.patch(`/accidents/${id}`, {
    steps: { stopped: doneAt, evacuated: doneAt, toldLabourOffice: doneAt },
  });
  expect(await getAttentionLines('Falta suspender o avisar a la autoridad')).toMatchObject([
    { path: `/accidents/${id}` },
  ]);
  await server.admin.patch(`/accidents/${id}`, { steps: { toldHealthOffice: doneAt } });
  expect(await getAttentionLines('Falta suspender o avisar a la autoridad')).toEqual([]);
});

test('an unregistered committee is due 15 working days after its election', async () => {
  await createCommittee(server.admin, company, [], { electedOn: '2027-01-04', constitutedOn: chileDay() });
  expect(await getAttentionLines('Registro en la Dirección del Trabajo')).toMatchObject([{ dueOn: '2027-01-25' }]);
});

test('workers with no risk notice are counted once a matrix is published', async () => {
  await createCrew(server.admin, company);
  expect(await getAttentionLines('Información de riesgos')).toEqual([]);
  await publishFor(server.admin, company, 'Soldador');
  expect(await getAttentionLines('Información de riesgos')).toMatchObject([
    { title: '3 personas sin informar de sus riesgos' },
  ]);
});

test('the pending receipts of one document are one line', async () => {
  const document = await createDocument(server.admin);
  for (const worker of await createCrew(server.admin, company)) {
    await server.admin.post('/document-receipts', { workerId: worker.id, documentId: document.id });
  }
  expect(await getAttentionLines(null)).toMatchObject([{ path: '/signature-requests' }]);
});

test('a declined signature is listed under its signer', async () => {
  const [worker] = await createCrew(server.admin, company, 1);
  await server.admin.post(`/ppe-deliveries/${(await createDelivery(server.admin, worker)).id}/send`);
  await fetch(await mailedLink(server.inbox, worker), {
    method: 'POST',
    body: new URLSearchParams({ reason: 'No lo recibí' }),
  });
  expect(await getAttentionLines('No quiso firmar')).toMatchObject([{ title: expect.stringContaining(worker.name) }]);
});
