import { pdfImageCount, verifySeal } from '../support/pdf';
import { createUser } from '../support/records';
import {
  createCommittee,
  createCrew,
  createDelivery,
  createMinutes,
  mailedLink,
  signOnDevice,
} from '../support/signing';
import { createWorker } from '../support/workforce';
import { expect, test } from './fixtures';
import {
  button,
  chooseFromMenu,
  dialog,
  downloadFrom,
  drawSignature,
  field,
  fill,
  openAs,
  text,
  waitUntilSent,
} from './steps/app';
import { inspect } from './steps/inspect';
import { passThePhone } from './steps/signing';

test('check 7: minutes with three titulars stay pending after two links, and are sealed after the third', async ({
  page,
  context,
  server,
  admin,
  company,
}) => {
  const crew = await createCrew(admin, company);
  const committee = await createCommittee(admin, company, crew.slice(0, 2));
  await openAs(page, admin, company, `/committees/${committee.id}`);
  await button(page, 'Agregar integrante').click();
  await field(page, 'Persona de la nómina').selectOption({ label: crew[2].name });
  await page.getByRole('radio', { name: 'Presidencia' }).click();
  await button(page, 'Guardar').click();
  await expect(page.getByRole('link', { name: crew[2].name })).toContainText('Presidencia');
  await inspect(page, 'committee');
  await button(page, 'Citar a reunión').click();
  await button(page, 'Guardar').click();
  await button(page, 'Pasar lista').click();
  for (const { name } of crew.slice(1)) await page.getByRole('checkbox', { name }).click();
  await inspect(page, 'meeting-form');
  await button(page, 'Guardar').click();
  await button(page, 'Redactar el acta').click();
  await fill(page, { 'Temas tratados': 'Se revisó el plan de emergencia.' });
  await button(page, 'Agregar acuerdo').click();
  await fill(page, { 'Qué se acordó': 'Hacer un simulacro' });
  await button(page, 'Listo').click();
  await button(page, 'Guardar borrador').click();
  await button(page, 'Enviar a firma').click();
  await button(page, 'Enviar').click();

  const signerPage = await context.newPage();
  for (const worker of crew) {
    await signerPage.goto(await mailedLink(server.inbox, worker));
    expect((await admin.get(new URL(page.url()).pathname)).state).toBe('pending_signatures');
    await expect(text(signerPage, 'Hacer un simulacro')).toBeVisible();
    await drawSignature(signerPage);
    await signerPage.getByRole('checkbox').check();
    if (worker === crew[0]) {
      await fill(signerPage, { RUT: '11.111.111-1' });
      await button(signerPage, 'Firmar').click();
      await expect(text(signerPage, /^El RUT no coincide/)).toBeVisible();
      await inspect(signerPage, 'sign-page');
    }
    await fill(signerPage, { RUT: worker.rut });
    await button(signerPage, 'Firmar').click();
    await expect(text(signerPage, 'Firma registrada')).toBeVisible();
  }

  await page.reload();
  const { bytes } = await downloadFrom(button(page, 'Compartir'));
  await inspect(page, 'minutes', bytes);
  expect([verifySeal(bytes), await pdfImageCount(bytes)]).toEqual([true, 3]);
});

test('check 8: a used signature link says that it is already signed, and offers no pad', async ({
  page,
  server,
  admin,
  company,
}) => {
  const [worker] = await createCrew(admin, company);
  await admin.post(`/ppe-deliveries/${(await createDelivery(admin, worker)).id}/send`);
  const signatureLink = await mailedLink(server.inbox, worker);
  await page.goto(signatureLink);
  await fill(page, { RUT: worker.rut });
  await drawSignature(page);
  await page.getByRole('checkbox').check();
  await button(page, 'Firmar').click();
  await expect(text(page, 'Firma registrada')).toBeVisible();

  await page.goto(signatureLink);
  await expect(page.getByRole('heading')).toHaveText('Ya firmado');
  await expect(page.locator('canvas')).toHaveCount(0);
});

test('check 9: a training recorded and signed in airplane mode shows as pending, and syncs into its sealed sheet', async ({
  page,
  context,
  admin,
  company,
}) => {
  const [ines, jose, raul] = await createCrew(admin, company);
  await openAs(page, admin, company, '/training-sessions');
  await expect(text(page, 'Registre una charla')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Nueva capacitación').click();
  await fill(page, { Tema: 'Bloqueo de energías', 'Duración en horas': '0,5' });
  await button(page, 'Asistentes').click();
  await field(dialog(page), 'Cargo').selectOption('Operadora');
  await page.getByRole('checkbox', { name: 'Todas (3)' }).click();
  await inspect(page, 'crew');
  await button(page, 'Listo: 3 personas').click();
  await button(page, 'Guardar').click();
  await expect(text(page, /^Por enviar$/)).toBeVisible();
  await passThePhone(page, [ines.name, raul.name]);
  await inspect(page, 'training');
  await button(page, 'Cerrar lista').click();
  await expect(text(page, `Quedarán como ausentes: ${jose.name}.`)).toBeVisible();
  await button(page, 'Cerrar y sellar').click();
  expect((await admin.get('/training-sessions')).items).toEqual([]);

  await context.setOffline(false);
  const { bytes } = await downloadFrom(button(page, 'Compartir'));
  await expect(text(page, /^Por enviar$/)).toBeHidden();
  await inspect(page, 'training-sealed', bytes);
  expect((await admin.get('/training-sessions')).items).toMatchObject([
    { state: 'signed', hours: 0.5, absentIds: [jose.id] },
  ]);
});

test("a kit goes to a crew with their last sizes, a link is shown as a QR code, and a worker's page lists it all", async ({
  page,
  admin,
  company,
}) => {
  const [ines, jose] = await createCrew(admin, company, 2);
  await signOnDevice(
    admin,
    company,
    'ppe_delivery',
    await createDelivery(admin, ines, { deliveredAt: '2026-01-05T15:00:00Z' }),
  );
  await openAs(page, admin, company, '/ppe-deliveries');
  await expect(text(page, '1 elemento por reponer')).toBeVisible();
  await button(page, 'Nueva entrega').click();
  await button(page, 'Personas').click();
  await page.getByRole('checkbox', { name: 'Todas (2)' }).click();
  await button(page, 'Listo: 2 personas').click();
  await page.getByRole('checkbox', { name: 'Guantes' }).click();
  await expect(field(page, `Talla de Guantes para ${ines.name}`)).toHaveValue('M');
  await fill(page, { [`Talla de Guantes para ${jose.name}`]: 'XL' });
  await inspect(page, 'delivery-form');
  await button(page, 'Guardar').click();
  await passThePhone(page, [ines.name]);
  await waitUntilSent(page);
  await inspect(page, 'ppe');

  await page.goto('/signature-requests');
  await page.getByRole('link', { name: jose.name }).click();
  await expect(text(page, /Talla: XL/)).toBeVisible();
  await chooseFromMenu(page, 'Código QR o enlace', 'Pedir la firma');
  expect(await (await fetch(await text(page, /\/sign\//).innerText())).text()).toContain(jose.name);
  await inspect(page, 'qr');
  await page.goto(`/workers/${ines.id}`);
  await expect(page.getByRole('link', { name: /Guantes.*PDF EPP-/ })).toHaveCount(2);
  await inspect(page, 'worker');
});

test('a signed-in titular reaches their signing page from Comités', async ({ page, server, admin, company }) => {
  const member = await createUser(server, admin, 'member');
  const worker = await createWorker(admin, company, { email: member.user.email });
  const minutes = await createMinutes(admin, await createCommittee(admin, company, [worker]));
  await admin.post(`/minutes/${minutes.id}/send`);
  await openAs(page, member, company, '/committees');
  await page.getByRole('link', { name: 'Un acta espera su firma' }).click();
  await button(page, 'Firmar el acta').click();
  await expect(field(page, 'Nombre completo')).toHaveValue(worker.name);
});
