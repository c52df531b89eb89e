import { PASSWORD, uniqueEmail } from '../support/client';
import { makePhoto } from '../support/photos';
import { createAnsweredAudit, createSignedAudit, createUser, createFinding, waitForSeal } from '../support/records';
import { sampleFile } from '../support/workforce';
import { expect, test } from './fixtures';
import {
  button,
  chooseFromMenu,
  dialog,
  downloadFrom,
  field,
  fill,
  openAs,
  openModule,
  pickFiles,
  pressAction,
  text,
} from './steps/app';
import { item } from './steps/audits';
import { inspect } from './steps/inspect';

test('an HR user is invited by e-mail, accepts once, and can read an audit but not sign it', async ({
  page,
  server,
  admin,
  company,
}) => {
  const audit = await createAnsweredAudit(admin, { company });
  const email = uniqueEmail();
  await openAs(page, admin, company, '/settings');
  await inspect(page, 'settings');
  await page.getByRole('link', { name: 'Usuarios y roles' }).click();
  await button(page, 'Invitar').click();
  await fill(page, { Correo: email });
  await page.getByRole('radio', { name: 'Recursos humanos' }).click();
  await button(page, 'Enviar invitación').click();
  const [link = ''] = (await server.inbox.waitFor(email)).links;
  await expect(page.getByRole('group', { name: email })).toContainText('Invitación enviada');
  await inspect(page, 'users');

  await page.goto(link);
  await fill(page, { 'Nombre completo': 'Rosa Vidal', Contraseña: PASSWORD });
  await inspect(page, 'invite');
  await button(page, 'Aceptar la invitación').click();
  await openModule(page, 'Auditorías');
  await page.getByRole('link', { name: audit.title }).click();
  await expect(item(page, 1)).toBeVisible();
  await expect(button(page, 'Firmar y cerrar')).toBeHidden();
  await button(page, 'Volver').click();
  await openModule(page, 'Ajustes');
  await expect(text(page, 'Cambiar la contraseña')).toBeVisible();
  await expect(text(page, 'Usuarios y roles')).toBeHidden();
  await page.goto(link);
  await expect(text(page, 'Esta invitación ya se usó')).toBeVisible();
});

test('a committee member starts on a screen of their own, with only their modules in the menu @desktop', async ({
  page,
  server,
  admin,
  company,
}) => {
  const member = await createUser(server, admin, 'member');
  await createFinding(admin, company, { ownerId: member.user.id, note: 'Reponer baranda' });
  await openAs(page, member, company);
  await expect(page.getByRole('link', { name: 'Reponer baranda' })).toBeVisible();
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText([
    'Hallazgos',
    'Alertas',
    'Comités',
    'Documentos',
  ]);
});

test('a roster is previewed with its problems, fixed, imported and searched', async ({ page, admin, company }) => {
  await openAs(page, admin, company);
  await openModule(page, 'Trabajadores');
  await button(page, 'Importar nómina').click();
  await pickFiles(button(page, 'Elegir archivo'), [
    { name: 'Nómina enero.xlsx', mimeType: 'application/octet-stream', buffer: await sampleFile('roster-typed.xlsx') },
  ]);
  await expect(page.getByRole('link', { name: 'Fila 10' })).toContainText('mismo RUT que la fila 5');
  await inspect(page, 'import');
  await page.getByRole('link', { name: 'Fila 9' }).click();
  await fill(dialog(page), { RUT: '11.111.111-1' });
  await button(page, 'Corregir').click();
  await button(page, 'Importar 4 filas').click();
  await button(page, 'Importar el resto').click();
  await expect(page.getByRole('link', { name: 'Ejemplo' })).toHaveCount(4);
  await inspect(page, 'workers');
  await field(page, /^Buscar por nombre/).fill('aguero');
  await expect(page.getByRole('link', { name: 'Ejemplo' })).toHaveCount(1);
  await page.getByRole('link', { name: 'Raúl Agüero' }).click();
  await button(page, 'Editar').click();
  await fill(page, { 'Celular (opcional)': '9 8765 4321' });
  await button(page, 'Guardar').click();
  await chooseFromMenu(page, 'Desactivar');
  await expect(text(page, 'Esta persona está inactiva')).toBeVisible();
  expect((await admin.get('/workers?active=false')).items).toMatchObject([
    { phone: '+56987654321', hiredOn: '2025-11-02' },
  ]);
});

test('documents are uploaded together into a folder, read in the app, and keep their names and versions', async ({
  page,
  admin,
  company,
}) => {
  const name = 'Capacitación año 2027.pdf';
  const pdf = await admin.download((await waitForSeal(admin, await createSignedAudit(admin, { company }))).pdfKey);
  const photo = { name: 'Mapa.jpg', mimeType: 'image/jpeg', buffer: await makePhoto(1, { width: 320, height: 240 }) };
  await openAs(page, admin, company, '/documents');
  await pressAction(page, 'Nueva carpeta');
  await fill(page, { Nombre: 'Cursos' });
  await button(page, 'Guardar').click();
  await pickFiles(button(page, 'Subir archivos'), [{ name, mimeType: 'application/pdf', buffer: pdf }, photo]);
  await expect(text(page, '2 archivos subidos.')).toBeVisible();
  await inspect(page, 'documents');
  await page.getByRole('link', { name: name.replace('.pdf', '') }).click();
  await pickFiles(button(page, 'Subir nueva versión'), [photo]);
  await expect(text(page, '1 archivo subido.')).toBeVisible();
  await chooseFromMenu(page, 'Editar o mover');
  await field(page, 'Tipo').selectOption({ label: 'Procedimiento' });
  await fill(page, { 'Carpeta (opcional)': 'Cursos/2027' });
  await button(page, 'Guardar').click();
  await expect(text(page, /^Cursos › 2027$/)).toBeVisible();
  await inspect(page, 'document');
  await page.getByRole('link', { name: 'Versión 1 ·' }).click();
  await expect(page.frameLocator('iframe').getByRole('img', { name: /Página 1/ })).toBeVisible();
  expect(await downloadFrom(button(page, 'Descargar'))).toEqual({ name, bytes: pdf });
});

test('a role is redirected from a screen that it may not use', async ({ page, server, admin, company }) => {
  await openAs(page, await createUser(server, admin, 'hr'), company, '/safekeeping');
  await expect(page).toHaveURL('/');
});
