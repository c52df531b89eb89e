import { addDays, chileDay, lastTwelveMonths } from '@treile/domain';
import { beforeEach, expect, test } from 'vitest';
import {
  answerAudit,
  createAnsweredAudit,
  createAudit,
  createCompany,
  createSignedAudit,
  failing,
  signAudit,
  type CompanyWithSite,
} from '../../../test/support/records';
import { expectRefusal } from './refusal';
import { useServer } from './useServer';

const server = useServer();
let company: CompanyWithSite;
const dashboard = (query = '') => server.admin.get(`/dashboard?companyId=${company.id}&${query}`);

beforeEach(async () => {
  company = await createCompany(server.admin);
});

test("a new company shows zeros over the last twelve months, whatever its neighbour's figures", async () => {
  await createSignedAudit(server.admin);
  expect(await dashboard()).toMatchObject({
    ...lastTwelveMonths(chileDay()),
    auditCompliancePct: 0,
    signedAudits: 0,
    openActions: 0,
    overdueActions: 0,
  });
});

test('compliance is the mean of the signed audits, leaving out those with only N/A', async () => {
  await createSignedAudit(server.admin, { company, results: ['complies'] });
  await createSignedAudit(server.admin, { company, results: ['complies', 'fails', 'fails', 'fails'] });
  await createSignedAudit(server.admin, { company, results: ['na'] });
  await createAnsweredAudit(server.admin, { company, results: ['fails'] });
  expect(await dashboard()).toMatchObject({ auditCompliancePct: 62.5, signedAudits: 3 });
});

test('an audit counts once, as its latest signed version, on the Chilean day of its first signature', async () => {
  const { admin } = server;
  const first = await createSignedAudit(admin.at('2026-02-01T02:30:00Z'), { company });
  const january = 'from=2026-01-01&to=2026-01-31';
  const draft = await admin.post(`/audits/${first.id}/versions`);
  const corrected = await answerAudit(admin, draft, [{ itemId: 'item-2', result: 'complies' }]);
  expect(await dashboard(january)).toMatchObject({ auditCompliancePct: 50, signedAudits: 1 });
  await signAudit(admin, corrected);
  expect(await dashboard(january)).toMatchObject({ auditCompliancePct: 100, signedAudits: 1 });
  expect(await dashboard('from=2026-02-01')).toMatchObject({ signedAudits: 0 });
});

test('a finding due yesterday is overdue, on the dashboard and in the list, unless it was withdrawn', async () => {
  const { admin } = server;
  const audit = await createAudit(admin, { company });
  const today = chileDay();
  const due = (itemId: string, days: number) => failing(audit, itemId, { dueDate: addDays(today, days) });
  await answerAudit(admin, audit, [due('item-1', -1), due('item-2', 1), due('item-3', -9)]);
  await answerAudit(admin, audit, [{ itemId: 'item-3', result: 'na' }]);
  expect(await dashboard()).toMatchObject({ openActions: 2, overdueActions: 1 });
  for (const state of ['overdue', 'open']) {
    expect((await admin.get(`/findings?companyId=${company.id}&state=${state}`)).items).toMatchObject([{ state }]);
  }
});

test('a period that ends before it starts is refused, not shown as zeros', async () => {
  const reply = server.admin.raw('GET', `/dashboard?companyId=${company.id}&from=2026-02-01&to=2026-01-31`);
  await expectRefusal(reply, 400, 'invalid', 'período');
});
