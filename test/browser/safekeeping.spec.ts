import { readFile } from 'node:fs/promises';
import { unzip } from '../support/inspection';
import { expect, test } from './fixtures';
import { button, openAs, text } from './steps/app';
import { inspect } from './steps/inspect';

test('an administrator checks the chain and exports everything from Settings @phone', async ({
  page,
  admin,
  company,
}) => {
  await openAs(page, admin, company, '/settings');
  await text(page, 'Respaldo e integridad').click();
  await button(page, 'Revisar ahora').click();
  await expect(text(page, /^Todo coincide: \d+ anotaciones/)).toBeVisible();
  await button(page, 'Exportar todo').click();
  const download = page.waitForEvent('download');
  await button(page, 'Descargar').click();
  expect(String((await unzip(await readFile(await (await download).path())))['data/companies.jsonl'])).toContain(
    company.name,
  );
  await inspect(page, 'safekeeping');
});
