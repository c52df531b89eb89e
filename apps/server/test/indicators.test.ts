import { addDays, chileDay, claimDeadline, daysFromNow, type AttentionGroup, type Dashboard } from '@treile/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { closeAccident, createAccident } from '../../../test/support/accidents';
import { createMatrix } from '../../../test/support/iper';
import { createAlert } from '../../../test/support/live';
import { pdfText } from '../../../test/support/pdf';
import {
  createCompany,
  createFinding,
  createSchedule,
  createSignedAudit,
  createUser,
} from '../../../test/support/records';
import { sheetRows } from '../../../test/support/sheets';
import {
  createCommittee,
  createCrew,
  createDelivery,
  createTraining,
  signOnDevice,
} from '../../../test/support/signing';
import { createDocument, createWorker } from '../../../test/support/workforce';
import { expectRefusal } from './refusal';
import { useServer } from './useServer';

const server = useServer();
const dashboard = ({ id }: { id: string }, query = ''): Promise<Dashboard> =>
  server.admin.get(`/dashboard?companyId=${id}&${query}`);
const enterHours = ({ id }: { id: string }, months: object[]) =>
  server.admin.post('/hours-worked/grid', { companyId: id, months });

test('the dashboard equals a plain recomputation from random records', async () => {
  const { admin } = server;
  const monthNumber = fc.integer({ min: 1, max: 6 });
  const records = fc.record({
    events: fc.array(
      fc.record({
        month: monthNumber,
        kind: fc.constantFrom('work', 'work', 'commuting', 'disease'),
        lostDays: fc.nat(40),
        chargedDays: fc.nat(3),
      }),
      { maxLength: 8 },
    ),
    entries: fc.array(
      fc.record({
        hours: fc.option(fc.integer({ min: 1, max: 9000 }), { freq: 9 }),
        workers: fc.option(fc.integer({ min: 1, max: 90 })),
      }),
      { minLength: 6, maxLength: 6 },
    ),
    visits: fc.array(fc.record({ month: monthNumber, fails: fc.nat(4) }), { maxLength: 2 }),
    ends: fc.tuple(monthNumber, monthNumber),
  });
  const check = fc.asyncProperty(records, async ({ events, entries, visits, ends }) => {
    const company = await createCompany(admin, { workerCount: 40 });
    const { id: workerId } = await createWorker(admin, company);
    await Promise.all([
      enterHours(
        company,
        entries.map((entry, index) => ({ ...entry, month: `2025-0${index + 1}-01` })),
      ),
      ...events.map(({ month, ...event }) =>
        createAccident(admin, company, { ...event, workerId, occurredAt: `2025-0${month}-15T15:00Z` }),
      ),
      ...visits.map(({ month, fails }) =>
        createSignedAudit(admin.at(`2025-0${month}-15T15:00Z`), {
          company,
          results: [0, 1, 2, 3].map((item) => (item < fails ? 'fails' : 'complies')),
        }),
      ),
    ]);
    const [first, last] = [Math.min(...ends), Math.max(...ends)];
    const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
    const hurt = events.filter(({ month, kind }) => kind === 'work' && month >= first && month <= last);
    const worked = entries.slice(first - 1, last);
    const scores = visits.filter(({ month }) => month >= first && month <= last).map(({ fails }) => 100 - 25 * fails);
    const perMillion = (count: number) =>
      worked.some(({ hours }) => !hours)
        ? null
        : expect.closeTo((count * 1e6) / sum(worked.map(({ hours }) => hours!)), 6);
    expect(await dashboard(company, `from=2025-0${first}-01&to=${addDays(`2025-0${last + 1}-01`, -1)}`)).toMatchObject({
      accidentRate: expect.closeTo(
        (100 * hurt.length * worked.length) / sum(worked.map(({ workers }) => workers ?? 40)),
        6,
      ),
      frequencyRate: perMillion(hurt.length),
      severityRate: perMillion(sum(hurt.map(({ lostDays, chargedDays }) => lostDays + chargedDays))),
      auditCompliancePct: sum(scores) / (scores.length || 1),
    });
  });
  await fc.assert(check, { seed: 44, numRuns: 8, endOnFailure: true });
});

test('a death at 23:30 on 31 December counts in December, archived or not, and the register splits it by sex', async () => {
  const { admin } = server;
  const company = await createCompany(admin);
  const { id: workerId } = await createWorker(admin, company, { sex: 'female' });
  await enterHours(company, [
    {
      month: '2025-12-01',
      hours: 10_000,
      workers: 50,
      femaleHours: 2000,
      femaleWorkers: 10,
      maleHours: 8000,
      maleWorkers: 40,
    },
  ]);
  const death = await createAccident(admin, company, {
    workerId,
    occurredAt: '2026-01-01T02:30:00Z',
    fatal: true,
    chargedDays: 6000,
    description: '=1+1',
  });
  await createAccident(admin, company, { workerId, occurredAt: '2025-12-03T12:00:00Z' });
  const december = { companyId: company.id, from: '2025-12-01', to: '2025-12-31' };
  const before = await dashboard(company, 'from=2025-12-01&to=2025-12-31');
  expect(before).toMatchObject({ accidentRate: 4, frequencyRate: 200, severityRate: 600_000 });
  await closeAccident(admin, death);
  await admin.post(`/accidents/${death.id}/archive`);
  expect(await dashboard(company, 'from=2025-12-01&to=2025-12-31')).toEqual(before);

  const sheets = sheetRows(await admin.download((await admin.post('/dashboard/register', december)).fileKey));
  expect(sheets.Accidentes![1]).toMatchObject({ Hora: '23:30', Sexo: 'Mujer', Gravedad: 'Fatal', Descripción: '=1+1' });
  expect(sheets['Tasas por mes']!.slice(-3)).toMatchObject([
    { Período: 'dic 2025', Sexo: 'Total', 'Accidentes con tiempo perdido': 1, Frecuencia: 100 },
    { Sexo: 'Mujeres', 'Accidentabilidad (%)': 10, Gravedad: 3_000_000 },
    { Sexo: 'Hombres', Frecuencia: 0 },
  ]);
  expect(sheets['Tasas por semestre']![3]).toMatchObject({ Nota: 'Faltan horas: jul 2025 a nov 2025' });
  expect(await pdfText(await admin.download((await admin.post('/dashboard/report', december)).fileKey))).toContain(
    '2 × 1.000.000 ÷ 10.000 = 200',
  );
});

test('a month with no headcount takes the declared count of its time, and a split may not exceed its total', async () => {
  const company = await createCompany(server.admin.at('2025-02-10T12:00Z'), { workerCount: 10 });
  await server.admin.at('2025-04-10T12:00Z').patch(`/companies/${company.id}`, { workerCount: 50 });
  expect(await dashboard(company, 'from=2025-01-01&to=2025-04-30')).toMatchObject({
    averageWorkers: 20,
    accidentRate: 0,
    frequencyRate: null,
    trainingCompletionPct: 0,
  });
  await expectRefusal(
    server.admin.raw('POST', '/hours-worked', { companyId: company.id, month: '2025-01-01', hours: 5, maleHours: 6 }),
    400,
    'invalid',
    'ene 2025',
  );
});

test('absentees, inactive workers and future sessions do not count as trained, and only signed hours reach eight', async () => {
  const { admin } = server;
  const company = await createCompany(admin);
  const [present, absent, gone] = await createCrew(admin, company);
  const unsigned = await createWorker(admin, company, { name: 'Zoila Toro' });
  const course = await signOnDevice(
    admin,
    company,
    'training_session',
    await createTraining(admin, company, [present, absent], { hours: 8 }),
  );
  await admin.post(`/training-sessions/${course.id}/close`, { absentIds: [absent.id] });
  await createTraining(admin, company, [gone, unsigned], { hours: 8 });
  await createTraining(admin, company, [absent], { date: addDays(chileDay(), 1) });
  await admin.patch(`/workers/${gone.id}`, { active: false });
  expect(await dashboard(company)).toMatchObject({ activeWorkers: 3, trainedWorkers: 2, qualifiedWorkers: 1 });
  expect((await admin.get(`/training-gaps?companyId=${company.id}`)).items).toMatchObject([
    { id: absent.id },
    { id: unsigned.id, signedHours: 0, lastTrainedOn: chileDay() },
  ]);
});

test('each kind of thing that needs attention is listed with its record, and a medical alert only for its roles', async () => {
  const { admin } = server;
  const company = await createCompany(admin);
  const yesterday = addDays(chileDay(), -1);
  const worker = await createWorker(admin, company);
  const records = await Promise.all([
    createAlert(admin, company),
    createAccident(admin, company),
    createFinding(admin, company, { dueDate: yesterday }),
    createSchedule(admin, company).then(() => ({ id: 'inspection-schedules' })),
    createCommittee(admin, company, [], { constitutedOn: addDays(chileDay(), -715) }),
    createMatrix(admin, company, [], { reviewOn: yesterday }),
    createDocument(admin, { companyId: company.id, reviewOn: yesterday }),
    createDelivery(admin, worker, { deliveredAt: daysFromNow(-100) }),
    worker,
  ]);
  const { items } = await admin.get<{ items: AttentionGroup[] }>(`/attention?companyId=${company.id}`);
  expect(items.flatMap(({ lines }) => lines.map(({ path }) => path.split('/').at(-1)))).toEqual(
    records.map(({ id }) => id),
  );
  expect(Date.parse(items[1]!.lines[0]!.dueAt!)).toBe(Date.parse(claimDeadline(records[1])!));
  const hr = await createUser(server, admin, 'hr');
  expect([await admin.get('/attention/counts'), await hr.get('/attention/counts')]).toMatchObject([
    { [company.id]: 9 },
    { [company.id]: 8 },
  ]);
  expect([await dashboard(company), await hr.get(`/dashboard?companyId=${company.id}`)]).toMatchObject([
    { openAlerts: 1 },
    { openAlerts: 0 },
  ]);
});
