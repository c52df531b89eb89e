import { test as base, expect } from '@playwright/test';
import { register, type Account } from '../support/client';
import { startProductionServer, type ProductionServer } from '../support/productionServer';
import { createCompany, type CompanyWithSite } from '../support/records';

interface Fixtures {
  /** The administrator of an organization that no other test uses. */
  admin: Account;
  company: CompanyWithSite;
}

/** Each worker has the production build running on a database of its own. An uncaught error in the page fails the test. */
export const test = base.extend<Fixtures, { server: ProductionServer }>({
  server: [
    async ({ browserName: _ }, use) => {
      const server = await startProductionServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  admin: async ({ server }, use) => use(await register(server.url)),
  company: async ({ admin }, use) => use(await createCompany(admin)),
  page: async ({ page, server }, use, run) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await use(page);
    if (run.status !== 'passed')
      console.error(
        server
          .output()
          .match(/.*"level":50.*/g)
          ?.join('\n') ?? '',
      );
    expect(errors).toEqual([]);
  },
});

export { expect };
