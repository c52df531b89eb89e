import { chileDay } from '@treile/domain';
import { expect, test } from 'vitest';
import { createAccident } from '../../../test/support/accidents';
import { logIn, register } from '../../../test/support/client';
import { connectLive, createAlert } from '../../../test/support/live';
import { makeSignature } from '../../../test/support/photos';
import { actionsOn, createCompany, createUser } from '../../../test/support/records';
import { createCommittee } from '../../../test/support/signing';
import { until } from '../../../test/support/until';
import { statusesOf } from './refusal';
import { jobsDone, useServer } from './useServer';

const server = useServer();

async function team() {
  const admin = await register(server.url);
  const [company, specialist, hr] = await Promise.all([
    createCompany(admin),
    createUser(server, admin, 'specialist'),
    createUser(server, admin, 'hr'),
  ]);
  return { admin, company, specialist, hr };
}

async function runWaitingJobs(name: string) {
  await server.database.query(
    'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs WHERE task_identifier = $1), run_at := now())',
    [name],
  );
  await jobsDone(server);
}

test("an alert reaches each device of its roles and the author's other ones, and the author sees who has it", async () => {
  const { admin, company, specialist } = await team();
  const accounts = [
    admin,
    await logIn(server.url, admin.user.email),
    specialist,
    await logIn(server.url, specialist.user.email),
  ];
  const [own, ...others] = await Promise.all(accounts.map(connectLive));
  const alert = await createAlert(admin, company);
  const notices = await Promise.all(others.map((device) => device.noticeOf(alert)));
  expect(JSON.stringify(notices)).not.toMatch(/Desmayo|diabético|Muñoz/);
  expect(alert.recipients).toMatchObject([{ userId: specialist.user.id, receivedAt: null }]);
  await specialist.post('/alert-notices/confirm', { ids: [notices[1]!.id] });
  await until('the news', () => own!.messages.some(({ type }) => type === 'changed'));
  expect((await admin.get(`/alerts/${alert.id}`)).recipients).toMatchObject([{ receivedAt: expect.any(String) }]);
  expect(own!.notices()).toEqual([]);
});

test('a medical alert gives nothing to other roles, and its text stays out of the chain and of its finding', async () => {
  const { admin, company, specialist, hr } = await team();
  const [outsider, insider] = await Promise.all([admin, specialist].map(connectLive));
  const photo = await hr.upload(await makeSignature());
  const alert = await createAlert(hr, company, { targetRoles: ['specialist'], photoKeys: [photo] });
  await hr.post(`/alerts/${alert.id}/comments`, { text: 'Glicemia baja' });
  await until('the news', () => insider!.messages.some(({ type }) => type === 'changed'));
  expect(outsider!.messages).toEqual([{ type: 'ready' }]);
  const reads = [`/alerts/${alert.id}`, `/timeline?entityId=${alert.id}`, `/files/${photo}`].map((path) =>
    admin.raw('GET', path),
  );
  expect(await statusesOf([...reads, admin.raw('PATCH', `/alerts/${alert.id}`, { state: 'resolved' })])).toEqual([
    404, 404, 404, 404,
  ]);
  expect([(await admin.get('/alerts')).items, (await admin.get(`/field-pack?companyId=${company.id}`)).alerts]).toEqual(
    [[], []],
  );

  const assignment = { description: 'Ventilar', severity: 'high', ownerId: admin.user.id, dueDate: chileDay() };
  const finding = await specialist.post('/findings', { sourceType: 'alert', sourceId: alert.id, ...assignment });
  const accident = await createAccident(specialist, company, { alertId: alert.id });
  expect([finding.photoKeys, accident.photoKeys]).toEqual([[], []]);
  expect(await hr.get(`/alerts/${alert.id}`)).toMatchObject({ findingId: finding.id, accidentId: accident.id });
  expect(JSON.stringify(await server.database.query('SELECT data FROM timeline_entries'))).not.toMatch(
    /Desmayo|diabético|Glicemia/,
  );
});

test('a device that was away, or whose server lost the database, gets each missed alert once', async () => {
  const { admin, company, specialist } = await team();
  const missed = [await createAlert(admin, company), await createAlert(admin, company)];
  const back = await connectLive(specialist);
  await back.noticeOf(missed[1]!);
  await server.database.query(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query = 'LISTEN live'",
  );
  missed.push(await createAlert(admin, company));
  await back.noticeOf(missed[2]!);
  expect(back.notices().map(({ alertId }) => alertId)).toEqual(missed.map(({ id }) => id));

  expect((await specialist.get('/alert-notices')).items).toEqual(back.notices());
  await specialist.post('/alert-notices/confirm', { ids: back.notices().map(({ id }) => id) });
  const again = await connectLive(specialist);
  await again.noticeOf(await createAlert(admin, company));
  expect(again.notices()).toHaveLength(1);
});

test('an unconfirmed medical alert is mailed with no health text, and an unacknowledged one is sent again', async () => {
  const { admin, company, specialist, hr } = await team();
  const device = await connectLive(admin);
  const [ignored, attended] = [
    await createAlert(hr, company),
    await createAlert(hr, company, { targetRoles: ['admin'] }),
  ];
  await device.noticeOf(attended);
  await admin.post('/alert-notices/confirm', { ids: device.notices().map(({ id }) => id) });
  await admin.patch(`/alerts/${attended.id}`, { state: 'acknowledged' });
  await runWaitingJobs('mail_alert');
  const mail = await server.inbox.waitFor(specialist.user.email);
  expect(mail.links).toContain(`${server.url}/alerts/${ignored.id}`);
  expect(mail.subject + mail.html).not.toMatch(/Desmayo|diabético|Peña/);
  expect(server.inbox.mailsTo(admin.user.email)).toEqual([]);

  await runWaitingJobs('repeat_alert');
  expect(await until('the repeat', () => device.notices()[2])).toMatchObject({
    alertId: ignored.id,
    title: 'Alerta médica sin atender',
  });
  expect([await actionsOn(hr, ignored), await actionsOn(hr, attended)]).toEqual([
    ['created', 'repeated'],
    ['created', 'acknowledged'],
  ]);
});

test('an alert only moves forward; a toggle silences it; a member gets it only in the company of their committee', async () => {
  const { admin, company, hr } = await team();
  const member = await createUser(server, admin, 'member');
  await hr.patch('/auth/me', { muted: ['preventive_alerts'] });
  await admin.post('/committee-members', {
    committeeId: (await createCommittee(admin, company, [])).id,
    userId: member.user.id,
    side: 'worker',
    kind: 'titular',
  });
  const preventive = { kind: 'preventive', title: 'Viento fuerte', body: '' } as const;
  await createAlert(admin, await createCompany(admin), preventive);
  const { id } = await createAlert(admin, company, preventive);
  expect((await member.get('/alert-notices')).items).toMatchObject([{ alertId: id, body: 'Viento fuerte' }]);
  expect((await member.get('/alerts')).items).toMatchObject([{ id }]);
  expect((await hr.get('/alert-notices')).items).toEqual([]);
  await admin.patch(`/alerts/${id}`, { state: 'resolved' });
  expect((await member.patch(`/alerts/${id}`, { state: 'acknowledged' })).state).toBe('resolved');
});

test('a bad token, signing out and deactivation each close the socket', async () => {
  const { admin, specialist, hr } = await team();
  const devices = await Promise.all([specialist, hr, { url: server.url, token: 'x' }].map(connectLive));
  await specialist.post('/auth/logout');
  await admin.patch(`/users/${hr.user.id}`, { active: false });
  expect(await Promise.all(devices.map(({ closed }) => closed))).toEqual([4401, 4401, 4401]);
});

test('a medical alert that only its author has advanced is still repeated', async () => {
  const { admin, company } = await team();
  const alert = await createAlert(admin, company, { kind: 'medical' });
  await admin.patch(`/alerts/${alert.id}`, { state: 'in_progress' });
  await runWaitingJobs('repeat_alert');
  expect(await actionsOn(admin, alert)).toContain('repeated');
});
