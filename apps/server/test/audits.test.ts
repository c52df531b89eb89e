import { randomUUID } from 'node:crypto';
import { findingIdFor, type Audit } from '@treile/domain';
import { expect, test } from 'vitest';
import {
  actionsOn,
  answerAudit,
  createAnsweredAudit,
  createAudit,
  createCompany,
  failing,
  findingsIn,
} from '../../../test/support/records';
import { expectRefusal } from './refusal';
import { smallJpeg } from './smallJpeg';
import { useServer } from './useServer';

const server = useServer();
const send = (audit: Audit, answers: object[]) => server.admin.raw('PATCH', `/audits/${audit.id}/answers`, { answers });

test('an audit made offline keeps the id, start, items and answers that the device had', async () => {
  const made = { id: randomUUID(), title: 'Lista anterior', subject: 'Torno 2', startedAt: '2026-03-02T11:00:00.000Z' };
  const items = [{ id: 'old', section: 'Pisos', text: 'El piso está seco.', reference: null }];
  const answers = [{ itemId: 'old', result: 'complies' as const }];
  expect(await createAudit(server.admin, { ...made, items, answers })).toMatchObject({
    ...made,
    items,
    answers,
    state: 'in_progress',
    compliancePct: 100,
  });
});

test('a failing answer raises a finding, which follows the note and the site', async () => {
  const { admin } = server;
  const audit = await createAudit(admin);
  await answerAudit(admin, audit, [failing(audit, 'item-3', { severity: 'high' })]);
  const requirement = 'El extintor 3 está vigente.';
  expect(await findingsIn(admin, audit)).toMatchObject([
    {
      state: 'open',
      severity: 'high',
      ownerId: admin.user.id,
      sourceId: audit.id,
      description: `No cumple: ${requirement}`,
    },
  ]);

  const site = await admin.post('/sites', { companyId: audit.companyId, name: 'Bodega', region: 'Maule' });
  await answerAudit(admin, audit, [{ itemId: 'item-3', note: 'Venció en marzo' }]);
  await admin.patch(`/audits/${audit.id}`, { siteId: site.id });
  expect(await findingsIn(admin, audit)).toMatchObject([
    { description: 'Venció en marzo', requirement, siteId: site.id },
  ]);
});

test('changing a failing answer withdraws its finding, and failing again brings the same one back', async () => {
  const { admin } = server;
  const audit = await createAnsweredAudit(admin, { results: ['fails'] });
  const id = findingIdFor(audit.id, 'item-1');
  await answerAudit(admin, audit, [{ itemId: 'item-1', result: 'complies' }]);
  expect(await findingsIn(admin, audit)).toEqual([]);
  await expectRefusal(admin.raw('GET', `/findings/${id}`), 404, 'not_found');

  await answerAudit(admin, audit, [failing(audit, 'item-1', { severity: 'low' })]);
  expect(await findingsIn(admin, audit)).toMatchObject([{ id, severity: 'low' }]);
  expect(await actionsOn(admin, { id })).toEqual(['created', 'withdrawn', 'reinstated']);
});

test('one bad answer refuses its whole request and names the cause', async () => {
  const audit = await createAnsweredAudit(server.admin);
  const good = { itemId: 'item-1', note: 'Visto' };
  await expectRefusal(
    send(audit, [good, { itemId: 'item-3', result: 'fails' }]),
    400,
    'invalid',
    'El ítem 3 no cumple',
  );
  await expectRefusal(send(audit, [good, { itemId: 'item-9', result: 'na' }]), 400, 'invalid', 'no pertenece');
  await expectRefusal(send(audit, [good, good]), 400, 'invalid', 'más de una respuesta');
  await expectRefusal(
    send(audit, [good, failing(audit, 'item-3', { dueDate: '2027-02-30' })]),
    400,
    'invalid',
    'fecha',
  );
  const taken = failing(audit, 'item-3', { id: findingIdFor(audit.id, 'item-2') });
  await expectRefusal(send(audit, [good, taken]), 409, 'duplicate', 'otro ítem');
  expect(await server.admin.get(`/audits/${audit.id}`)).toEqual(audit);
});

test('devices that answer at the same time lose neither answers nor photos', async () => {
  const { admin } = server;
  const audit = await createAudit(admin);
  const keys = [await admin.upload(await smallJpeg(1)), await admin.upload(await smallJpeg(2))];
  await Promise.all([
    ...audit.items.map(({ id }) => answerAudit(admin, audit, [{ itemId: id, result: 'complies' }])),
    ...keys.map((key) => answerAudit(admin, audit, [{ itemId: 'item-1', photoKeys: [key], knownPhotoKeys: [] }])),
  ]);
  const { answeredCount, answers } = await admin.get(`/audits/${audit.id}`);
  expect(answeredCount).toBe(10);
  expect(answers[0].photoKeys.sort()).toEqual(keys.sort());
});

test("an audit cannot be at another company's site", async () => {
  const [audit, { site }] = [await createAudit(server.admin), await createCompany(server.admin)];
  await expectRefusal(server.admin.raw('PATCH', `/audits/${audit.id}`, { siteId: site.id }), 404, 'not_found');
  await expect(createAudit(server.admin, { siteId: site.id })).rejects.toThrow('404');
});

test('deleting a draft withdraws its findings and leaves its timeline', async () => {
  const { admin } = server;
  const audit = await createAnsweredAudit(admin);
  expect(await admin.delete(`/audits/${audit.id}`)).toEqual({ id: audit.id, deleted: true });
  await expectRefusal(admin.raw('GET', `/audits/${audit.id}`), 404, 'not_found');
  expect(await findingsIn(admin, audit)).toEqual([]);
  expect(await actionsOn(admin, audit)).toEqual(['created', 'answered', 'deleted']);
});
