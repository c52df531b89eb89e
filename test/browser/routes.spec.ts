import { readdirSync } from 'node:fs';
import { expect, test, type Page } from '@playwright/test';
import { loadSampleCompany } from '../../dev/sample';
import { loadTeam, profiles } from '../../dev/sample/company';
import { uniqueEmail } from '../support/client';
import { startProductionServer, type ProductionServer } from '../support/productionServer';
import { createTemplate } from '../support/records';
import { until } from '../support/until';
import { openAs } from './steps/app';
import { screenshotDirectory, waitForPaint } from './steps/inspect';
import { findScreenDefects } from './steps/screenDefects';

type Display = { width: number; colorScheme: 'light' | 'dark' };

const DEFAULT_DISPLAYS: Display[] = [
  { width: 360, colorScheme: 'light' },
  { width: 1440, colorScheme: 'dark' },
];
const ALL_DISPLAYS = [360, 390, 768, 1440].flatMap((width): Display[] => [
  { width, colorScheme: 'light' },
  { width, colorScheme: 'dark' },
]);

/** The URL pattern of each route file in one of the app's groups, such as `/audits/[id]`. */
function listRoutePatterns(group: string) {
  const groupDirectory = new URL(`../../apps/mobile/app/${group}`, import.meta.url);
  return readdirSync(groupDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'))
    .map((fileName) => `/${fileName.replace('(tabs)/', '').replace(/(\/?index)?\.tsx$/, '')}`);
}

async function resolvePattern(pattern: string) {
  if (!pattern.endsWith('[id]')) return pattern.replace('[kind]', 'workers');
  const tableName = pattern.split('/')[1]!.replace('cause-trees', 'accidents').replaceAll('-', '_');
  const [row] = await server.database.query<{ id: string }>(`SELECT id FROM ${tableName} ORDER BY created_at LIMIT 1`);
  if (!row) throw new Error(`The sample has no row in ${tableName} for the route ${pattern}`);
  return pattern.replace('[id]', row.id);
}

/** Navigates as the browser's Back button does, which saves loading the app again. */
async function navigateInApp(page: Page, path: string) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

async function checkRoutes(
  page: Page,
  patterns: string[],
  { width, colorScheme }: Display,
  navigate: (path: string) => Promise<unknown>,
) {
  const consoleErrors: string[] = [];
  const pendingRequests = new Set();
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
  page.on('pageerror', (error) => consoleErrors.push(error.message));
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  for (const pattern of patterns) {
    const path = await resolvePattern(pattern);
    await navigate(path);
    await waitForPaint(page);
    await until(`the requests of ${pattern}`, () => pendingRequests.size === 0);
    await expect(page.getByLabel('Cargando').filter({ visible: true })).toHaveCount(0);
    await waitForPaint(page);
    await expect(page).toHaveURL(server.url + path);
    if (screenshotDirectory) {
      await page.screenshot({
        path: `${screenshotDirectory}/${width}-${colorScheme}/route${pattern.replace(/\W+/g, '-')}.png`,
      });
    }
    expect.soft([...consoleErrors.splice(0), ...(await findScreenDefects(page))], pattern).toEqual([]);
  }
}

let server: ProductionServer;
let sample: Awaited<ReturnType<typeof loadSampleCompany>>;

// One worker runs the file, so that the sample is loaded once.
test.describe.configure({ mode: 'default', timeout: 300_000 });

test.beforeAll(async () => {
  test.setTimeout(300_000);
  server = await startProductionServer();
  sample = await loadSampleCompany(await loadTeam(server.url, server.database.url), profiles[0]!);
  await createTemplate(sample.admin);
});

test.afterAll(() => server.stop());

for (const display of screenshotDirectory ? ALL_DISPLAYS : DEFAULT_DISPLAYS) {
  test.describe(`at ${display.width} px, ${display.colorScheme} @phone`, () => {
    test.use({ viewport: { width: display.width, height: 900 }, colorScheme: display.colorScheme });

    test('no signed-in route has a console error, raw value, overflow or WCAG violation', async ({ page }) => {
      await openAs(page, sample.admin, sample.company);
      await checkRoutes(page, listRoutePatterns('(app)'), display, (path) => navigateInApp(page, path));
    });

    test('no signed-out route has a console error, raw value, overflow or WCAG violation', async ({ page }) => {
      const email = uniqueEmail();
      await sample.admin.post('/invites', { email, role: 'hr' });
      const inviteCode = (await server.inbox.waitFor(email)).links[0]!.split('/').at(-1)!;
      const patterns = listRoutePatterns('(auth)').map((pattern) => pattern.replace('[code]', inviteCode));
      await checkRoutes(page, [...patterns, '/unknown-path'], display, (path) =>
        page.goto(server.url + path, { waitUntil: 'networkidle' }),
      );
    });
  });
}
