import { randomUUID } from 'node:crypto';
import type { AnswerEdit } from '@treile/domain';
import { PASSWORD, type Account } from '../../../../test/support/client';
import { createCompany, createTemplate } from '../../../../test/support/records';
import { until } from '../../../../test/support/until';
import { Phone } from './phone';
import { newAccount } from './steps';

function loadServices() {
  return {
    ...jest.requireActual<typeof import('@/services/account')>('@/services/account'),
    ...jest.requireActual<typeof import('@/services/files')>('@/services/files'),
    ...jest.requireActual<typeof import('@/services/queue/enqueue')>('@/services/queue/enqueue'),
    ...jest.requireActual<typeof import('@/services/queue/resolve')>('@/services/queue/resolve'),
    ...jest.requireActual<typeof import('@/services/queue/sender')>('@/services/queue/sender'),
    ...jest.requireActual<typeof import('@/services/sync')>('@/services/sync'),
    ...jest.requireActual<typeof import('@/stores/queue')>('@/stores/queue'),
    ...jest.requireActual<typeof import('@/stores/records')>('@/stores/records'),
    ...jest.requireActual<typeof import('@/stores/session')>('@/stores/session'),
  };
}

/** A signed-in phone in airplane mode, running the app's services with no screens, for tests of many writes. */
export async function startFieldWork(itemCount = 3) {
  const account = await newAccount();
  const [company, template] = await Promise.all([createCompany(account), createTemplate(account, itemCount)]);
  const phone = new Phone();
  const work = {
    account,
    company,
    phone,
    app: {} as ReturnType<typeof loadServices>,
    writes: () => work.app.useQueue.getState().writes,
    unsentFiles: () => phone.disk.documentNames().filter((name) => name.includes('/unsent/')),
    signIn: ({ user }: Account) => work.app.enter('/auth/login', { email: user.email, password: PASSWORD }),
    async restart() {
      phone.boot();
      work.app = loadServices();
      work.app.startSync();
      await until('the stored session', () => work.app.useSession.getState().restored);
    },
    async startAudit(siteId = company.site.id) {
      const id = randomUUID();
      await work.app.enqueue(
        'audit.start',
        { recordId: id, label: '' },
        { id, companyId: company.id, siteId, templateId: template.id, items: template.items },
      );
      return id;
    },
    answer: (recordId: string, edit: AnswerEdit) =>
      work.app.enqueue('audit.answer', { recordId, label: '' }, { answers: [edit] }),
    async sync() {
      phone.network.setAirplaneMode(false);
      await work.app.sendNow();
    },
    auditCount: async () => (await account.get(`/audits?companyId=${company.id}&limit=200`)).items.length as number,
  };
  await work.restart();
  await work.signIn(account);
  phone.network.setAirplaneMode(true);
  return work;
}
