import { addDays, chileDay } from '@treile/domain';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { logIn } from '../../../test/support/client';
import {
  actionsOn,
  answerAudit,
  createAnsweredAudit,
  createAudit,
  createCompany,
  createFinding,
  createSchedule,
  createSignedAudit,
  createUser,
  failing,
  findingsIn,
  signAudit,
  waitForSeal,
  type CompanyWithSite,
} from '../../../test/support/records';
import { readWorkbook } from '../../../test/support/sheets';
import { startDigests } from '../src/api/digest/digest';
import { logOverdueFindings } from '../src/api/findings/overdue';
import { expectRefusal } from './refusal';
import { smallJpeg } from './smallJpeg';
import { jobsDone, useServer } from './useServer';

const server = useServer();
let company: CompanyWithSite;
beforeAll(async () => void (company = await createCompany(server.admin)));
afterEach(() => void vi.useRealTimers());

test('closing needs a note or a photo, and leaves the signed audit untouched', async () => {
  const { admin } = server;
  const audit = await waitForSeal(admin, await createSignedAudit(admin));
  const [{ id }] = (await findingsIn(admin, audit)) as [any];
  await expectRefusal(
    admin.raw('POST', `/findings/${id}/close`, { note: '  ', evidenceKeys: [] }),
    400,
    'invalid',
    'agregue una foto',
  );
  await admin.patch(`/findings/${id}`, { state: 'in_progress', severity: 'high', dueDate: '2030-01-01' });
  const evidenceKeys = [await admin.upload(await smallJpeg(1))];
  expect(await admin.post(`/findings/${id}/close`, { evidenceKeys })).toMatchObject({ state: 'closed', evidenceKeys });
  expect(await admin.get(`/audits/${audit.id}`)).toEqual(audit);
  expect(await actionsOn(admin, { id })).toEqual(['created', 'updated', 'closed']);
});

test('late work from an offline device neither reopens a closed finding nor is lost, and reopening keeps the evidence', async () => {
  const { admin } = server;
  const path = `/findings/${(await createFinding(admin, company)).id}`;
  await admin.post(`${path}/close`, { note: 'Primero' });
  await admin.patch(path, { state: 'in_progress' });
  expect(await admin.post(`${path}/close`, { note: 'Segundo' })).toMatchObject({
    state: 'closed',
    closingNote: 'Primero',
    comments: [{ text: 'Segundo' }],
  });
  expect(await admin.post(`${path}/reopen`)).toMatchObject({
    state: 'open',
    comments: [{ text: 'Primero' }, { text: 'Segundo' }],
  });
});

test('an owner with no other rights comments on and closes their finding, but cannot move its deadline', async () => {
  const member = await createUser(server, server.admin, 'member');
  const path = `/findings/${(await createFinding(server.admin, company, { ownerId: member.user.id })).id}`;
  const photoKeys = [await member.upload(await smallJpeg(2))];
  await member.post(`${path}/comments`, { photoKeys });
  await expectRefusal(member.raw('PATCH', path, { dueDate: '2030-01-01' }), 403, 'forbidden');
  expect(await member.post(`${path}/close`, { note: 'Listo' })).toMatchObject({ closedBy: member.user.id });
  expect((await server.admin.download(photoKeys[0]!)).length).toBeGreaterThan(0);
});

test.each([
  ['2027-04-03', '2027-04-04T03:59:59Z', '2027-04-04T04:00:00Z'],
  ['2027-09-04', '2027-09-05T03:59:59Z', '2027-09-05T04:00:00Z'],
  ['2027-09-05', '2027-09-06T02:59:59Z', '2027-09-06T03:00:00Z'],
])(
  'a finding due on %s, around a clock change, is open at %s and overdue at %s, and that is logged once',
  async (dueDate, lastSecond, nextDay) => {
    const finding = await createFinding(server.admin, company, { dueDate });
    for (const [moment, state, actions] of [
      [lastSecond, 'open', ['created']],
      [nextDay, 'overdue', ['created', 'overdue']],
      [nextDay, 'overdue', ['created', 'overdue']],
    ] as const) {
      vi.setSystemTime(moment);
      const admin = await logIn(server.url, server.admin.user.email);
      expect((await admin.get(`/findings?state=${state}&sourceId=${finding.sourceId}`)).items).toMatchObject([
        { state },
      ]);
      await logOverdueFindings.run(server.services);
      expect(await actionsOn(admin, finding)).toEqual(actions);
    }
  },
);

test('an owner gets one e-mail for an assignment, and one digest a day of what is due', async () => {
  const { admin, inbox } = server;
  const { user } = await createUser(server, admin, 'specialist');
  const audit = await createAudit(admin, { company });
  const tomorrow = addDays(chileDay(), 1);
  await answerAudit(admin, audit, [
    { ...failing(audit, 'item-1', { ownerId: user.id, dueDate: chileDay() }), note: '<b>Cable</b> suelto' },
    { ...failing(audit, 'item-2', { ownerId: user.id, dueDate: '2040-01-01' }), note: 'Pintar' },
  ]);
  const assigned = await inbox.waitFor(user.email);
  expect(assigned.subject).toBe('Le asignaron 2 hallazgos');
  expect(assigned.html).toContain('&lt;b&gt;Cable&lt;/b&gt; suelto');
  await jobsDone(server);
  await answerAudit(admin, audit, [{ itemId: 'item-2', note: 'Pintar de amarillo' }]);
  await createSchedule(admin, company, { ownerId: user.id });

  vi.setSystemTime(`${tomorrow}T12:00:00Z`);
  for (let hour = 0; hour < 2; hour += 1) {
    await startDigests.run(server.services);
    await jobsDone(server);
  }
  const [, digest, ...more] = inbox.mailsTo(user.email);
  expect(more).toEqual([]);
  expect(digest?.text).toMatch(/suelto.*Venció ayer[^]*Inspecciones:\s+- Revisión de extintores/);
  expect(digest?.text).not.toContain('Pintar');
});

test('the export follows the filters, and keeps text as text and dates as dates', async () => {
  const { admin } = server;
  const own = await createCompany(admin, { name: 'Norte / "Sur"' });
  await createFinding(admin, own, { note: '=SUMA(A1:A9) & <ñ>', severity: 'high', dueDate: '2031-02-03' });
  await createFinding(admin, own, { severity: 'low' });
  const { fileKey } = await admin.post('/findings/export', { companyId: own.id, severity: 'high' });
  const [sheet] = readWorkbook(await admin.download(fileKey));
  expect(sheet?.rows).toMatchObject([
    { Hallazgo: '=SUMA(A1:A9) & <ñ>', Gravedad: 'Alta', Responsable: 'Ana Muñoz', Plazo: new Date('2031-02-03') },
  ]);
  expect(sheet?.cells.A2).not.toHaveProperty('f');
});

test('signing its audit moves a recurring inspection on once, however many were started for that date', async () => {
  const { admin } = server;
  const { id: scheduleId, templateId, dueOn } = await createSchedule(admin, company);
  const started = await Promise.all(
    [1, 2].map(() => createAnsweredAudit(admin, { company, scheduleId, templateId, results: ['complies'] })),
  );
  expect(await admin.get(`/inspection-schedules/${scheduleId}`)).toMatchObject({ dueOn });
  for (const audit of started) await signAudit(admin, audit);
  expect(await admin.patch(`/inspection-schedules/${scheduleId}`, { subject: 'Patio' })).toMatchObject({
    dueOn: addDays(dueOn, 7),
  });
  await expectRefusal(admin.raw('POST', `/checklist-templates/${templateId}/archive`), 409, 'in_use');
});

test('editing a template changes no audit that has started', async () => {
  const audit = await createAnsweredAudit(server.admin, { company });
  await server.admin.patch(`/checklist-templates/${audit.templateId}`, {
    name: 'Otra',
    items: [{ id: 'x', text: 'Nuevo' }],
  });
  expect(await signAudit(server.admin, audit)).toMatchObject({
    state: 'signed',
    title: audit.title,
    items: audit.items,
  });
});

test('a finding that was recorded by itself can be withdrawn', async () => {
  const { admin } = server;
  const { id: companyId } = await createCompany(admin);
  const assignment = { severity: 'low', ownerId: admin.user.id, dueDate: '2027-02-01' };
  const { id } = await admin.post('/findings/observations', { ...assignment, companyId, description: 'Cable suelto' });
  await admin.delete(`/findings/${id}`);
  expect((await admin.get(`/findings?companyId=${companyId}`)).items).toEqual([]);
});
