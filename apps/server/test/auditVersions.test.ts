import { randomUUID } from 'node:crypto';
import { findingIdFor, type Audit } from '@treile/domain';
import { expect, test } from 'vitest';
import {
  actionsOn,
  answerAudit,
  createAudit,
  createSignedAudit,
  failing,
  findingsIn,
  signAudit,
  type ReadAudit,
} from '../../../test/support/records';
import { expectRefusal, statusesOf } from './refusal';
import { useServer } from './useServer';

const server = useServer();
const newVersion = (audit: Audit) => server.admin.post<ReadAudit>(`/audits/${audit.id}/versions`);

test('a new version starts from the signed answers, keeps the folio, and both stay readable', async () => {
  const { admin } = server;
  const first = await createSignedAudit(admin);
  const draft = await newVersion(first);
  expect(draft).toMatchObject({ version: 2, previousId: first.id, answers: first.answers, proof: null });
  expect(await admin.get(`/audits/${first.id}`)).toMatchObject({ nextId: draft.id, supersededAt: null });

  const second = await signAudit(admin, await answerAudit(admin, draft, [{ itemId: 'item-3', result: 'complies' }]));
  expect(second).toMatchObject({ compliancePct: 66.67, proof: { folio: first.proof.folio } });
  expect(await admin.get(`/audits/${first.id}`)).toMatchObject({
    answers: first.answers,
    supersededAt: second.signedAt,
  });
});

test('findings stand as signed until the new version is signed, then carry over with no duplicate', async () => {
  const { admin } = server;
  const first = await createSignedAudit(admin, { results: ['fails', 'fails'] });
  const asSigned = await findingsIn(admin, first);
  const draft = await newVersion(first);
  await answerAudit(admin, draft, [
    { itemId: 'item-1', result: 'complies' },
    { itemId: 'item-2', result: 'complies' },
  ]);
  const ready = await answerAudit(admin, draft, [failing(draft, 'item-2', { id: randomUUID(), severity: 'high' })]);
  expect(await findingsIn(admin, first)).toEqual(asSigned);

  await signAudit(admin, ready);
  expect(await findingsIn(admin, first)).toMatchObject([
    { id: findingIdFor(first.id, 'item-2'), sourceId: draft.id, severity: 'high' },
  ]);
  expect(await actionsOn(admin, { id: findingIdFor(first.id, 'item-1') })).toEqual(['created', 'withdrawn']);
});

test("a new version leaves a finding's follow-up alone", async () => {
  const first = await createSignedAudit(server.admin);
  await server.database.query("UPDATE findings SET progress = 'closed', severity = 'low' WHERE source_id = $1", [
    first.id,
  ]);
  await signAudit(server.admin, await newVersion(first));
  expect(await findingsIn(server.admin, first)).toMatchObject([{ state: 'closed', severity: 'low' }]);
});

test('deleting a draft version withdraws only its own findings, and another can take its place', async () => {
  const { admin } = server;
  const first = await createSignedAudit(admin);
  const asSigned = await findingsIn(admin, first);
  const draft = await answerAudit(admin, await newVersion(first), [failing(first, 'item-1')]);
  expect(await findingsIn(admin, first)).toHaveLength(2);
  await admin.delete(`/audits/${draft.id}`);
  expect(await findingsIn(admin, first)).toEqual(asSigned);

  const again = await answerAudit(admin, await newVersion(first), [failing(first, 'item-1')]);
  expect(again.version).toBe(2);
  expect(await admin.get(`/findings/${findingIdFor(first.id, 'item-1')}`)).toMatchObject({ sourceId: again.id });
});

test('an audit gets one next version, also when two people ask at once', async () => {
  const { id } = await createSignedAudit(server.admin);
  const ask = () => server.admin.raw('POST', `/audits/${id}/versions`);
  expect(await statusesOf([ask(), ask()])).toEqual([201, 409]);
  await expectRefusal(ask(), 409, 'duplicate', 'versión más reciente');
});

test.each(['versions', 'archive'])('an unsigned audit refuses /%s', async (action) => {
  const { id } = await createAudit(server.admin);
  await expectRefusal(server.admin.raw('POST', `/audits/${id}/${action}`), 409, 'not_signed');
});

test('archiving moves an audit to the archived list, keeps its findings, and can be undone', async () => {
  const { admin } = server;
  const audit = await createSignedAudit(admin);
  const listed = async (query = '') => (await admin.get(`/audits?companyId=${audit.companyId}${query}`)).items;
  await admin.post(`/audits/${audit.id}/archive`);
  expect(await listed()).toEqual([]);
  expect(await listed('&archived=true')).toMatchObject([{ id: audit.id }]);
  expect(await findingsIn(admin, audit)).toHaveLength(1);

  await admin.post(`/audits/${audit.id}/archive`, { archived: false });
  expect(await listed()).toMatchObject([{ id: audit.id, archivedAt: null }]);
  expect(await actionsOn(admin, audit)).toEqual(expect.arrayContaining(['archived', 'unarchived']));
});
