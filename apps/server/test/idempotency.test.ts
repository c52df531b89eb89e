import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  actionsOn,
  answerAudit,
  createAnsweredAudit,
  createAudit,
  createCompany,
  createUser,
  randomRut,
  signatureFor,
} from '../../../test/support/records';
import { expectRefusal } from './refusal';
import { useServer } from './useServer';

const server = useServer();
const newKey = () => ({ 'idempotency-key': randomUUID() });
const newCompany = () => ({ name: 'Áridos Sur', rut: randomRut() });

test('more copies of a write than the server has connections make one record between them', async () => {
  const { admin } = server;
  const { companyId, siteId, templateId } = await createAudit(admin);
  const key = newKey();
  const copies = Array.from({ length: 20 }, () => admin.post('/audits', { companyId, siteId, templateId }, key));
  const replies = await Promise.all(copies);
  expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
  expect(await actionsOn(admin, replies[0])).toEqual(['created']);
});

test('a late repeat undoes nothing, and answers with the record as it now is', async () => {
  const { admin } = server;
  const [audit, key] = [await createAudit(admin), newKey()];
  const send = (answer: object) => admin.patch(`/audits/${audit.id}/answers`, { answers: [answer] }, key);
  await send({ itemId: 'item-1', result: 'na' });
  const later = await answerAudit(admin, audit, [{ itemId: 'item-1', result: 'complies' }]);
  expect(await send({ result: 'na', itemId: 'item-1' })).toEqual(later);
});

test('a repeated signature succeeds and signs once', async () => {
  const audit = await createAnsweredAudit(server.admin);
  const [body, key] = [await signatureFor(server.admin, audit), newKey()];
  const sign = async () => (await server.admin.post(`/audits/${audit.id}/sign`, body, key)).proof.id;
  expect(await sign()).toBe(await sign());
});

test('a repeated deletion succeeds, and a repeated creation does not bring the draft back', async () => {
  const { admin } = server;
  const [body, creation, deletion] = [{ ...(await createAudit(admin)), id: randomUUID() }, newKey(), newKey()];
  const gone = { id: body.id, deleted: true };
  await admin.post('/audits', body, creation);
  await admin.delete(`/audits/${body.id}`, deletion);
  expect(await admin.delete(`/audits/${body.id}`, deletion)).toEqual(gone);
  expect(await admin.post('/audits', body, creation)).toEqual(gone);
});

test('a key is refused with another body, but is free for another user', async () => {
  const key = newKey();
  const first = await server.admin.post('/companies', newCompany(), key);
  await expectRefusal(server.admin.raw('POST', '/companies', newCompany(), key), 409, 'key_reused');
  const colleague = await createUser(server, server.admin, 'specialist');
  expect((await colleague.post('/companies', newCompany(), key)).id).not.toBe(first.id);
});

test('a refused write does not spend its key', async () => {
  const [site, key] = [{ companyId: randomUUID(), name: 'Bodega', region: 'Maule' }, newKey()];
  await expectRefusal(server.admin.raw('POST', '/sites', site, key), 404, 'not_found');
  await createCompany(server.admin, { id: site.companyId });
  expect(await server.admin.post('/sites', site, key)).toMatchObject(site);
});

test('a request is hashed without its NUL characters', async () => {
  const [company, key] = [newCompany(), newKey()];
  const { id } = await server.admin.post('/companies', { ...company, industry: 'Áridos\0' }, key);
  expect(await server.admin.post('/companies', { ...company, industry: 'Áridos' }, key)).toMatchObject({ id });
});
