import { readFile } from 'node:fs/promises';
import { createServer, request as forward } from 'node:http';
import type { Page } from '@playwright/test';
import { Account, PASSWORD } from '../support/client';
import { makePhoto } from '../support/photos';
import { freePort } from '../support/ports';
import { actionsOn, createAnsweredAudit, createAudit, createTemplate, createUser, signAudit } from '../support/records';
import { expect, test } from './fixtures';
import { addPhotos, button, dialog, field, fill, openAs, queuedWrites, text, waitUntilSent } from './steps/app';
import { answer, choice, item, startAudit } from './steps/audits';
import { inspect } from './steps/inspect';

const photo = () => makePhoto(1, { width: 320, height: 240 });
const installed = (page: Page) =>
  expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the web app opens with no network, keeps an audit through a reload, and takes a new release with it @phone', async ({
    page,
    admin,
    company,
  }) => {
    // Stands between the browser and the server, to cut the network for the service worker too and to publish a release.
    const gate = { open: true, api: true, release: 1 };
    const worker = await readFile('apps/mobile/dist/sw.js', 'utf8');
    const port = await freePort();
    const proxy = createServer((request, response) => {
      if (!gate.open || (!gate.api && request.url!.startsWith('/api/'))) return request.socket.destroy();
      if (request.url === '/sw.js')
        return response.setHeader('content-type', 'text/javascript').end(`${worker}\n// ${gate.release}`);
      const { method, headers } = request;
      request.pipe(
        forward(admin.url + request.url, { method, headers }, (reply) =>
          reply.pipe(response.writeHead(reply.statusCode!, reply.headers)),
        ),
      );
    }).listen(port, '127.0.0.1');
    await createTemplate(admin, 3);
    await openAs(page, new Account(`http://127.0.0.1:${port}`, admin), company);
    await installed(page);

    gate.open = false;
    await page.reload();
    const id = await startAudit(page);
    await answer(page, 1, 'No cumple');
    await field(page, 'Nota').fill('Sin baranda');
    await addPhotos(page, [await photo()]);
    await expect(text(page, '1 de 10')).toBeVisible();
    await page.reload();
    await expect(page.getByRole('img', { name: 'Foto 1' })).toHaveJSProperty('naturalWidth', 320);

    // The API stays out of reach, so the new release opens with the work still unsent.
    Object.assign(gate, { open: true, api: false, release: 2 });
    // The browser folds a look for a release into one that is already failing, so it may take a second look.
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('ServiceWorker.enable');
    await expect(async () => {
      // Under a debugger the old worker never goes idle by itself, and the new one may wait for that.
      if (await page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
        await devTools.send('ServiceWorker.stopAllWorkers');
      await page.evaluate(() => window.dispatchEvent(new Event('focus')));
      await expect(button(page, 'Actualizar')).toBeVisible({ timeout: 3000 });
    }).toPass({ timeout: 60_000 });
    await Promise.all([page.waitForEvent('load'), button(page, 'Actualizar').click()]);
    await expect(field(page, 'Nota')).toHaveValue('Sin baranda');
    gate.api = true;
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
    await waitUntilSent(page);
    expect((await admin.get(`/audits/${id}`)).answers).toMatchObject([
      { note: 'Sin baranda', photoKeys: [expect.any(String)] },
    ]);
    proxy.close().closeAllConnections();
  });
});

test('two tabs write to one audit offline, and each answer arrives once @desktop', async ({
  page,
  context,
  admin,
  company,
}) => {
  const audit = await createAudit(admin, { company });
  await openAs(page, admin, company, `/audits/${audit.id}`);
  const second = await context.newPage();
  await second.goto(page.url());
  await expect(item(second, 1)).toBeVisible();
  await context.setOffline(true);
  await Promise.all([
    answer(page, 1, 'Cumple').then(() => answer(page, 3, 'Cumple')),
    answer(second, 2, 'No aplica').then(() => answer(second, 4, 'No aplica')),
  ]);
  await expect(choice(page, 4, 'No aplica')).toBeChecked();
  await context.setOffline(false);
  await waitUntilSent(page);
  await expect(text(second, /4 de 10/)).toBeVisible();
  const { items } = await admin.get(`/timeline?entityId=${audit.id}`);
  const changes = items
    .flatMap(({ data }: any) => data.answers ?? [])
    .map(({ number, after }: any) => `${number} ${after.result}`);
  expect(changes.sort()).toEqual(['1 complies', '2 na', '3 complies', '4 na']);
});

test('edits made offline to an audit that a colleague signed go into a new version, and the signed one stands', async ({
  page,
  context,
  admin,
  company,
}) => {
  const audit = await createAnsweredAudit(admin, { company });
  await openAs(page, admin, company, `/audits/${audit.id}`);
  await context.setOffline(true);
  await answer(page, 1, 'No cumple');
  await field(item(page, 1), 'Nota').fill('Manómetro en rojo');
  await addPhotos(item(page, 1), [await photo()]);
  await expect(text(page, '1 de 10')).toBeVisible();
  const signed = await signAudit(admin, audit);
  await context.setOffline(false);

  await text(page, /envío rechazado/).click();
  await expect(text(page, /^El registro ya está firmado/)).toBeVisible();
  await inspect(page, 'sync');
  await button(page, 'Pasar a una nueva versión').click();
  await expect(field(item(page, 1), 'Nota')).toHaveValue('Manómetro en rojo');
  await waitUntilSent(page);
  const first = await admin.get(`/audits/${audit.id}`);
  expect(first.answers).toEqual(signed.answers);
  expect((await admin.get(`/audits/${first.nextId}`)).answers[0]).toMatchObject({
    result: 'fails',
    note: 'Manómetro en rojo',
    photoKeys: [expect.any(String)],
  });
});

test('work on a draft that a colleague deleted is saved as a new audit @desktop', async ({
  page,
  context,
  admin,
  company,
}) => {
  const audit = await createAnsweredAudit(admin, { company });
  await openAs(page, admin, company, `/audits/${audit.id}`);
  await context.setOffline(true);
  await answer(page, 3, 'Cumple');
  await admin.delete(`/audits/${audit.id}`);
  await context.setOffline(false);
  await button(page, 'Resolver').click();
  await button(page, 'Guardar como auditoría nueva').click();
  await expect(item(page, 1)).toBeVisible();
  await waitUntilSent(page);
  expect((await admin.get(`/audits?companyId=${company.id}`)).items).toMatchObject([
    { answeredCount: 3, compliancePct: 66.67 },
  ]);
});

test('signing out with unsent work warns and keeps it, and the next user sees none of it @phone', async ({
  page,
  context,
  server,
  admin,
  company,
}) => {
  const colleague = await createUser(server, admin, 'specialist');
  const signIn = async ({ user }: Account) => {
    await fill(page, { Correo: user.email, Contraseña: PASSWORD });
    await button(page, 'Ingresar').click();
  };
  const signOut = async () => {
    await button(page, 'Abrir el menú').click();
    await button(page, 'Cerrar sesión').click();
  };
  await openAs(page, admin, company);
  await context.setOffline(true);
  const id = await startAudit(page, '5S');
  await button(page, 'Volver').click();
  await signOut();
  await expect(text(page, 'Tiene 1 cambio sin enviar')).toBeVisible();
  await button(dialog(page), 'Cerrar sesión').click();
  await expect(button(page, 'Ingresar')).toBeVisible();
  await context.setOffline(false);

  await signIn(colleague);
  await page.getByRole('tab', { name: 'Auditorías' }).click();
  await expect(text(page, 'Aún no hay auditorías')).toBeVisible();
  expect(await queuedWrites(page)).toBe(1);
  await signOut();
  await signIn(admin);
  await waitUntilSent(page);
  expect(await actionsOn(admin, { id })).toEqual(['created']);
});
