import { addDays, addMonths, chileDay } from '@treile/domain';
import { pino } from 'pino';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { pdfText, verifySeal } from '../../../test/support/pdf';
import { actionsOn, createCompany, createUser, findingsIn, type CompanyWithSite } from '../../../test/support/records';
import {
  createCommittee,
  createCrew,
  createDelivery,
  createMinutes,
  createTraining,
  deviceSignature,
  mailedLink,
  sealedPdf,
  signOnDevice,
  submitLink,
} from '../../../test/support/signing';
import { until } from '../../../test/support/until';
import { expectRefusal } from './refusal';
import { jobsDone, useServer } from './useServer';

let log = '';
const server = useServer({ parts: { logger: pino({ level: 'debug' }, { write: (line) => void (log += line) }) } });
let company: CompanyWithSite;
beforeAll(async () => void (company = await createCompany(server.admin)));
afterEach(() => void vi.useRealTimers());

const open = async (url: string) => (await fetch(url)).text();
const runJobsNow = () =>
  server.database.query(
    'SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at := now()) FROM graphile_worker.jobs',
  );

async function sentDelivery() {
  const [worker] = await createCrew(server.admin, company, 1);
  const { id, signers } = await createDelivery(server.admin, worker);
  const path = `/ppe-deliveries/${id}`;
  await server.admin.post(`${path}/send`);
  return {
    id,
    worker,
    path,
    request: `/signature-requests/${signers[0]!.id}`,
    url: await mailedLink(server.inbox, worker),
  };
}

test('ten openings and a wrong RUT spend nothing, the drawing stays, and two submissions at once make one signature', async () => {
  const { id, worker, path, url } = await sentDelivery();
  for (const page of await Promise.all(Array.from({ length: 10 }, () => open(url)))) expect(page).toContain('<canvas');
  expect(await open(url)).not.toContain(worker.rut);
  const wrong = await submitLink(url, worker, { rut: '11.111.111-1' });
  expect(wrong).toMatchObject({ status: 400, page: expect.stringContaining('El RUT no coincide') });
  expect(wrong.page).toContain(`value="${wrong.signature}"`);
  expect((await submitLink(url, worker, { consent: '' })).page).toContain('Marque la casilla');

  const pages = (await Promise.all([submitLink(url, worker), submitLink(url, worker)])).map(
    ({ page }) => /<h1>(.*)<\/h1>/.exec(page)?.[1],
  );
  expect(pages.sort()).toEqual(['Firma registrada', 'Ya firmado']);
  const pdf = await sealedPdf(server.admin, path);
  expect(await pdfText(pdf)).toMatch(new RegExp(`Guantes.*${worker.rut}.*127\\.0\\.0\\.1`, 's'));
  expect(await actionsOn(server.admin, { id })).toEqual(['created', 'link_sent', 'signed', 'sealed']);
  expect(
    (await server.inbox.waitFor(worker.email!, /Su copia/)).attachments.find(({ filename }) =>
      filename?.endsWith('.pdf'),
    )?.content,
  ).toEqual(pdf);
});

test('a link is reminded once, replaced by resending, declined with a reason, asked again, and expires in 7 days', async () => {
  const { worker, path, request, url } = await sentDelivery();
  await jobsDone(server);
  await runJobsNow();
  const reminder = await mailedLink(server.inbox, worker);
  const { url: onScreen } = await server.admin.post(`${request}/link`);
  for (const live of [url, reminder, onScreen]) expect(await open(live)).toContain('<canvas');

  await server.admin.post(`${request}/send`);
  const resent = await mailedLink(server.inbox, worker);
  for (const old of [url, reminder, onScreen]) expect(await open(old)).toContain('El enlace ya no es válido');
  await fetch(resent, { method: 'POST', body: new URLSearchParams({ reason: 'No es mi talla' }) });
  expect(await open(resent)).toContain('Firma rechazada');
  expect((await server.admin.get(`/signature-requests?q=guantes ${worker.name}`)).items).toMatchObject([
    { state: 'declined', declineReason: 'No es mi talla' },
  ]);

  const { url: again } = await server.admin.post(`${request}/link`);
  vi.setSystemTime(Date.now() + 7.01 * 86_400_000);
  expect((await submitLink(again, worker)).page).toContain('El enlace venció');
  expect((await server.admin.get(path)).signers).toMatchObject([{ state: 'expired' }]);
});

test('the user who sent a link is mailed the reason for declining', async () => {
  const sender = await createUser(server, server.admin, 'hr');
  const [worker] = await createCrew(server.admin, company, 1);
  await sender.post(`/ppe-deliveries/${(await createDelivery(server.admin, worker)).id}/send`);
  const url = await mailedLink(server.inbox, worker);
  await fetch(url, { method: 'POST', body: new URLSearchParams({ reason: 'No es mi talla' }) });
  await jobsDone(server);
  expect(server.inbox.mailsTo(sender.user.email).at(-1)).toMatchObject({
    subject: `${worker.name} no quiso firmar`,
    text: expect.stringContaining('Motivo: No es mi talla'),
  });
});

test('with SMTP down a request shows as unsent and goes out later, and no token is in the database or the logs', async () => {
  const [worker] = await createCrew(server.admin, company, 1);
  const path = `/ppe-deliveries/${(await createDelivery(server.admin, worker)).id}`;
  await server.inbox.stop();
  await server.admin.post(`${path}/send`);
  await until(
    'a failed attempt',
    async () =>
      (await server.database.query('SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL')).length > 0,
  );
  expect((await server.admin.get(path)).signers).toMatchObject([{ channel: 'email', sentAt: null }]);
  await server.inbox.start();
  await runJobsNow();
  const url = await mailedLink(server.inbox, worker);
  await until('the sent mark', async () => (await server.admin.get(path)).signers[0].sentAt);
  expect(await open(url)).toContain('<canvas');
  const dump = JSON.stringify(await server.database.query(`SELECT database_to_xml(true, false, '')`));
  expect(dump).toContain(worker.email);
  expect(log).toContain('"/sign"');
  expect(dump + log).not.toContain(url.split('/sign/')[1]);
});

test('the last two titulars signing at once make one PDF, in which markup stays text, as on the page and in the e-mail', async () => {
  const { admin, inbox } = server;
  const crew = await createCrew(admin, company, 2);
  await admin.patch(`/workers/${crew[0].id}`, { name: '<i>Inés</i>' });
  const committee = await createCommittee(admin, company, crew);
  const { id } = await createMinutes(
    admin,
    committee,
    { body: '<script>alert(1)</script>' },
    { attendeeIds: [committee.members[0]!.id] },
  );
  await admin.post(`/minutes/${id}/send`);
  const urls = await Promise.all(crew.map((worker) => mailedLink(inbox, worker)));
  expect(inbox.mailsTo(crew[0].email!)[0]?.html).toContain('&lt;i&gt;Inés');
  expect(await open(urls[0]!)).toMatch(/&lt;script&gt;alert\(1\).*value="&lt;i&gt;Inés/s);
  await Promise.all(crew.map((worker, index) => submitLink(urls[index]!, worker)));
  const pdf = await sealedPdf(admin, `/minutes/${id}`);
  expect(verifySeal(pdf)).toBe(true);
  expect(await pdfText(pdf)).toMatch(/<script>alert\(1\)<\/script>.*<i>Inés<\/i>.*señal de lectura/s);
  expect(await server.database.query('SELECT FROM proofs WHERE record_id = $1', [id])).toHaveLength(1);
});

test('sending freezes minutes and raises their agreements, and withdrawing voids links, signatures and findings', async () => {
  const { admin } = server;
  const own = await createCompany(admin);
  await expectRefusal(
    admin.raw('POST', `/minutes/${(await createMinutes(admin, await createCommittee(admin, own, []))).id}/send`),
    409,
    'no_titulars',
  );
  const crew = await createCrew(admin, own, 2);
  const committee = await createCommittee(admin, own, crew);
  const agreements = [
    { id: 'a', text: 'Pintar', ownerId: admin.user.id, dueDate: '2030-01-01' },
    { id: 'b', text: 'Sin plazo' },
  ];
  const { id } = await createMinutes(admin, committee, { agreements });
  const sent = await admin.post(`/minutes/${id}/send`);
  const url = await mailedLink(server.inbox, crew[1]);
  await admin.delete(`/committee-members/${committee.members[1]!.id}`);
  expect(await signOnDevice(admin, own, 'minutes', sent)).toMatchObject({
    state: 'pending_signatures',
    signers: [{ state: 'signed' }, { state: 'pending' }],
  });
  await expectRefusal(admin.raw('PATCH', `/minutes/${id}`, { body: 'Otro' }), 409, 'wrong_state');
  expect(await findingsIn(admin, sent)).toMatchObject([{ description: 'Pintar', sourceType: 'minutes' }]);

  expect(await admin.post(`/minutes/${id}/withdraw`)).toMatchObject({ state: 'draft', signers: [] });
  expect(await open(url)).toContain('ya no es válido');
  expect(await findingsIn(admin, sent)).toEqual([]);
  expect((await admin.post(`/minutes/${id}/send`)).signers).toMatchObject([{ state: 'pending' }]);
  expect(await actionsOn(admin, { id })).toContain('recalled');
});

test('a member is mailed a calendar file for their meeting, and sees only their own committee', async () => {
  const { admin } = server;
  const member = await createUser(server, admin, 'member');
  const [theirs, other] = await Promise.all([createCommittee(admin, company, []), createCommittee(admin, company, [])]);
  expect(theirs.validUntil).toBe(addMonths(chileDay(), 24));
  await admin.post('/committee-members', {
    committeeId: theirs.id,
    userId: member.user.id,
    side: 'worker',
    kind: 'alternate',
  });
  const meeting = await admin.post('/meetings', {
    committeeId: theirs.id,
    scheduledAt: '2099-03-02T13:00:00Z',
    place: 'Casino',
  });
  const calendar = async () =>
    String(
      (await server.inbox.waitFor(member.user.email)).attachments.find(({ filename }) => filename === 'reunion.ics')
        ?.content,
    );
  expect(await calendar()).toContain('DTSTART:20990302T130000Z');
  await admin.patch(`/meetings/${meeting.id}`, { state: 'cancelled' });
  expect(await calendar()).toContain('STATUS:CANCELLED');
  expect((await member.get(`/field-pack?companyId=${company.id}`)).committees).toMatchObject([{ id: theirs.id }]);
  await expectRefusal(
    member.raw('GET', `/timeline?entityId=${(await createMinutes(admin, other)).id}`),
    404,
    'not_found',
  );
});

test("a latecomer, a result and a corrected surname void no attendee's signature, and closing names the absent", async () => {
  const { admin } = server;
  const [ines, jose, raul] = await createCrew(admin, company);
  const session = await createTraining(admin, company, [ines, jose]);
  const path = `/training-sessions/${session.id}`;
  const takenOffline = await deviceSignature(admin, company, 'training_session', session);
  await admin.patch(`/workers/${ines.id}`, { name: 'Inés Munoz Soto' });
  await admin.patch(path, { addIds: [raul.id], results: [{ workerId: raul.id, score: 37 }] });
  await signOnDevice(admin, company, 'training_session', await admin.post(`${path}/signatures`, takenOffline), 2);

  await expectRefusal(admin.raw('PATCH', path, { hours: 8 }), 409, 'has_signatures');
  await expectRefusal(admin.raw('DELETE', path), 409, 'has_signatures');
  await expectRefusal(admin.raw('POST', `${path}/close`), 409, 'unsigned');
  expect((await admin.patch(path, { removeIds: [ines.id] })).attendeeIds).toContain(ines.id);
  await admin.post(`${path}/close`, { absentIds: [jose.id] });
  expect(await pdfText(await sealedPdf(admin, path))).toMatch(
    /1 hora 30 min.*Asistencia: 2 de 3.*José Ñanco Ausente.*Raúl Agüero Presente 37 %/s,
  );
  await jobsDone(server);
  expect(server.inbox.mailsTo(ines.email!)).toMatchObject([
    {
      subject: 'Su copia: Uso de extintores',
      text: expect.not.stringContaining('Raúl'),
      attachments: [{ filename: 'treile.png' }],
    },
  ]);
  expect((await admin.get(`/training-sessions?workerId=${jose.id}`)).items).toEqual([]);
});

test('a size is remembered, an item falls due until it is delivered again, and a receipt is corrected by a new version', async () => {
  const { admin } = server;
  const own = await createCompany(admin);
  const [worker] = await createCrew(admin, own, 1);
  const deliveredOn = addDays(chileDay(), -100);
  const first = await signOnDevice(
    admin,
    own,
    'ppe_delivery',
    await createDelivery(admin, worker, { deliveredAt: `${deliveredOn}T15:00:00Z` }),
  );
  const second = await signOnDevice(
    admin,
    own,
    'ppe_delivery',
    await admin.post(`/ppe-deliveries/${first.id}/versions`),
  );
  expect(second).toMatchObject({ version: 2, proof: { folio: first.proof?.folio } });
  expect((await admin.get(`/workers/${worker.id}`)).sizes).toEqual({ Guantes: 'M' });
  const due = async () => (await admin.get(`/ppe-replacements?companyId=${own.id}`)).items;
  expect(await due()).toMatchObject([{ name: 'Guantes', dueOn: addMonths(deliveredOn, 3) }]);
  await createDelivery(admin, worker);
  expect(await due()).toEqual([]);
});
