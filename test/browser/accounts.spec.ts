import { PASSWORD, uniqueEmail } from '../support/client';
import { makePhoto } from '../support/photos';
import { expect, test } from './fixtures';
import { button, dialog, field, fill, openAs, openModule, pickFiles, text } from './steps/app';
import { inspect } from './steps/inspect';

test('check 1: a new user registers, is told of a wrong check digit, and reaches a Home with zeros', async ({
  page,
}) => {
  await page.goto('/');
  await expect(button(page, 'Ingresar')).toBeVisible();
  await inspect(page, 'sign-in');
  await button(page, 'Crear una cuenta').click();
  await fill(page, {
    Organización: 'Prevención Sur',
    'Nombre completo': 'Ana Muñoz',
    Correo: uniqueEmail(),
    Contraseña: PASSWORD,
  });
  await button(page, 'Crear cuenta').click();

  await expect(text(page, 'Agregue la primera empresa')).toBeVisible();
  await button(page, 'Agregar empresa').click();
  await fill(page, { 'Nombre o razón social': 'Maderas del Itata', RUT: '76.123.456-K' });
  await button(page, 'Guardar').click();
  await expect(text(page, 'El RUT no es válido')).toBeVisible();
  await inspect(page, 'company-form');
  await fill(page, { RUT: '761234560' });
  await button(page, 'Guardar').click();

  await expect(field(page, /^Cumplimiento: 0\s%/)).toBeVisible();
  await expect(field(page, /^Acciones abiertas: 0/)).toBeVisible();
  await inspect(page, 'home-new');
  await button(page, 'Agregue un centro de trabajo').click();
  await fill(page, { Nombre: 'Aserradero Coelemu' });
  await field(page, 'Región').selectOption('Ñuble');
  await button(page, 'Guardar').click();
  await button(page, /Cambiar de empresa/).click();
  await expect(text(page, /RUT 76\.123\.456-0 · 1 centro\s+Aserradero Coelemu/)).toBeVisible();
  await inspect(page, 'companies');
});

test('a company gets a logo and a corrected site, and its history says so', async ({ page, admin, company }) => {
  await openAs(page, admin, company, `/companies/${company.id}`);
  await button(page, 'Editar empresa').click();
  await fill(page, { 'Número de trabajadores (opcional)': '1.200' });
  await pickFiles(button(page, 'Elegir logo'), [
    { name: 'logo.jpg', mimeType: 'image/jpeg', buffer: await makePhoto(1) },
  ]);
  await expect(button(page, 'Quitar')).toBeVisible();
  await button(page, 'Guardar').click();
  await expect(text(page, 'Ana Muñoz modificó la empresa')).toBeVisible();
  await page.getByRole('link', { name: 'Planta Temuco' }).click();
  await fill(page, { Nombre: 'Planta Lautaro' });
  await button(page, 'Guardar').click();
  await expect(page.getByRole('link', { name: 'Planta Lautaro' })).toBeVisible();
  await inspect(page, 'company');
  expect(await admin.get(`/companies/${company.id}`)).toMatchObject({ workerCount: 1200, logoKey: expect.any(String) });
});

test('an archived site is no longer offered for a new audit @phone', async ({ page, admin, company }) => {
  await admin.post('/sites', { companyId: company.id, name: 'Obra Lautaro', region: 'La Araucanía' });
  await openAs(page, admin, company, `/companies/${company.id}`);
  await page.getByRole('link', { name: 'Obra Lautaro' }).click();
  await inspect(page, 'site-dialog');
  await button(page, 'Archivar').click();
  await expect(page.getByRole('link', { name: 'Obra Lautaro' })).toContainText('Archivado');
  await inspect(page, 'archived-site');
  await page.goto('/audits');
  await button(page, 'Nueva auditoría').click();
  await expect(dialog(page)).toContainText('Planta Temuco');
  await expect(dialog(page)).not.toContainText('Obra Lautaro');
});

test('a link keeps its filters through signing in @phone', async ({ page, admin, company: _company }) => {
  await page.goto(`/findings?ownerId=${admin.user.id}`);
  await fill(page, { Correo: admin.user.email, Contraseña: PASSWORD });
  await button(page, 'Ingresar').click();
  await expect(page).toHaveURL(`/findings?ownerId=${admin.user.id}`);
});

test('a forgotten password is replaced through the e-mailed link @phone', async ({ page, server, admin, company }) => {
  await page.goto('/');
  await button(page, 'Olvidé mi contraseña').click();
  await expect(button(page, 'Enviar enlace')).toBeVisible();
  await fill(page, { Correo: admin.user.email });
  await button(page, 'Enviar enlace').click();
  const mail = await server.inbox.waitFor(admin.user.email);
  await page.goto(mail.links[0]!);
  await fill(page, { 'Contraseña nueva': 'otra-clave-larga' });
  await button(page, 'Guardar e ingresar').click();
  await expect(text(page, company.name)).toBeVisible();
});

test('a 401 leads to Sign in and back to the same screen, and signing out ends the sign-in @desktop', async ({
  page,
  admin,
  company,
}) => {
  await openAs(page, admin, company);
  await openModule(page, 'Auditorías');
  await expect(page).toHaveURL('/audits');
  await admin.post('/auth/logout');
  await expect(text(page, 'Su sesión terminó')).toBeVisible();
  await fill(page, { Contraseña: 'no-es-la-clave' });
  await page.keyboard.press('Enter');
  await expect(text(page, 'El correo o la contraseña no coinciden')).toBeVisible();
  await fill(page, { Contraseña: PASSWORD });
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/audits');

  const loggedOut = page.waitForResponse('**/api/auth/logout');
  await button(page, 'Abrir el menú').click();
  await button(dialog(page), 'Cerrar sesión').click();
  expect((await loggedOut).status()).toBe(200);
  await page.reload();
  await expect(button(page, 'Ingresar')).toBeVisible();
});
