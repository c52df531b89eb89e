import { pdfImageCount, pdfText, verifySeal } from '../support/pdf';
import { makePhoto } from '../support/photos';
import {
  answerAudit,
  answersFor,
  createAnsweredAudit,
  createAudit,
  createSignedAudit,
  createTemplate,
  findingsIn,
  SIGNER_RUT,
  waitForSeal,
} from '../support/records';
import { expect, test } from './fixtures';
import {
  addPhotos,
  button,
  chooseFromMenu,
  dialog,
  downloadFrom,
  drawSignature,
  field,
  isPhone,
  openAs,
  openModule,
  text,
  waitUntilSent,
} from './steps/app';
import { answer, choice, item, startAudit } from './steps/audits';
import { inspect } from './steps/inspect';

test('check 2: an audit with photos is signed into a sealed PDF, on the phone with no signal', async ({
  page,
  context,
  admin,
  company,
}) => {
  await createTemplate(admin, 10);
  await openAs(page, admin, company);
  await openModule(page, 'Auditorías');
  const offline = isPhone(page);
  await context.setOffline(offline);

  const id = await startAudit(page);
  const results = [
    'Cumple',
    'No cumple',
    'Cumple',
    'No cumple',
    'No aplica',
    'No aplica',
    'Cumple',
    'Cumple',
    'Cumple',
    'Cumple',
  ];
  for (const [index, result] of results.entries()) await answer(page, index + 1, result);
  await field(item(page, 2), 'Nota').pressSequentially('Ruido ≥ 85 dB, sin señalización ');
  await addPhotos(item(page, 2), [await makePhoto(1), await makePhoto(2)]);
  await expect(text(item(page, 2), '2 de 10')).toBeVisible();
  await button(item(page, 2), /Cambiar gravedad/).click();
  await dialog(page).getByRole('radio', { name: 'Alta' }).click();
  await inspect(page, 'finding-form');
  await button(page, 'Guardar').click();
  await expect(text(item(page, 2), 'Gravedad alta')).toBeVisible();
  await expect(text(page, /10 de 10 · 75\s%/)).toBeVisible();
  await inspect(page, 'audit-editor');

  await button(page, 'Firmar y cerrar').click();
  await field(page, 'RUT').fill(SIGNER_RUT);
  await page.getByRole('img', { name: 'Recuadro para firmar' }).click();
  await button(page, 'Firmar').click();
  await expect(text(page, 'La firma está vacía o es solo un punto')).toBeVisible();
  await drawSignature(page);
  await inspect(page, 'signature');
  await button(page, 'Firmar').click();
  await expect(button(page, 'Crear nueva versión')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  if (offline) {
    await expect(text(page, 'Sin conexión · 12 cambios guardados en el equipo')).toBeVisible();
    expect((await admin.raw('GET', `/audits/${id}`)).status).toBe(404);
    await context.setOffline(false);
  }

  const pdf = await downloadFrom(button(page, 'Compartir'));
  await inspect(page, 'audit-signed');
  expect(pdf.name).toBe('Informe de auditoría AUD-0001 v1.pdf');
  expect(await pdfText(pdf.bytes)).toContain('Ruido ≥ 85 dB, sin señalización');
  expect(await pdfImageCount(pdf.bytes)).toBe(3);
  expect(verifySeal(pdf.bytes)).toBe(true);
  const audit = await admin.get(`/audits/${id}`);
  expect(audit).toMatchObject({ state: 'signed', compliancePct: 75 });
  expect((await findingsIn(admin, audit)).map(({ state, severity }) => `${state} ${severity}`).sort()).toEqual([
    'open high',
    'open medium',
  ]);

  await button(page, 'Ver PDF').click();
  await expect(page.frameLocator('iframe').getByRole('img', { name: /Página 1 de/ })).toBeVisible();
  await expect(field(dialog(page), 'Cargando')).toBeHidden();
  await inspect(page, 'pdf-viewer');
});

test('check 3: a signed answer can only be changed in a new version, and both stay readable', async ({
  page,
  admin,
  company,
}) => {
  const audit = await createSignedAudit(admin, { company });
  await openAs(page, admin, company, `/audits/${audit.id}`);
  await button(item(page, 2), 'No cumple').click();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await button(dialog(page), 'Crear nueva versión').click();
  await answer(page, 2, 'Cumple');
  await button(page, 'Firmar y cerrar').click();
  await drawSignature(page);
  await button(page, 'Firmar').click();
  await waitUntilSent(page);

  await chooseFromMenu(page, 'Ver versión anterior');
  await expect(text(page, 'Una versión más reciente reemplaza a esta.')).toBeVisible();
  await expect(button(item(page, 2), 'No cumple')).toBeVisible();
  await chooseFromMenu(page, 'Historial');
  await expect(text(page, 'Ana Muñoz firmó la auditoría')).toBeVisible();
  await expect(text(page, 'Ana Muñoz creó la versión 2')).toBeVisible();
  await inspect(page, 'timeline');
});

test('an eleventh photo and a file that is no image are refused, and the other photos stay @phone', async ({
  page,
  admin,
  company,
}) => {
  const audit = await createAudit(admin, { company });
  const photo = await makePhoto(3);
  const photoKeys = await Promise.all(Array.from({ length: 8 }, () => admin.upload(photo)));
  await answerAudit(admin, audit, [{ itemId: 'item-1', photoKeys }]);
  await openAs(page, admin, company, `/audits/${audit.id}`);

  await addPhotos(item(page, 1), [Buffer.from('<html>no soy una foto</html>'), photo]);
  await expect(text(page, 'El archivo no es una imagen válida')).toBeVisible();
  await expect(text(item(page, 1), '9 de 10')).toBeVisible();
  await addPhotos(item(page, 1), [photo]);
  await expect(text(item(page, 1), '10 de 10')).toBeVisible();
  await button(item(page, 1), 'Tomar foto').click();
  await expect(text(page, 'Puede adjuntar hasta 10 fotos')).toBeVisible();
  await waitUntilSent(page);
  expect((await admin.get(`/audits/${audit.id}`)).answers[0].photoKeys).toHaveLength(10);

  await button(page, 'Ver foto 10').click();
  await expect(dialog(page).getByRole('img', { name: 'Foto 10 de 10' })).toHaveJSProperty('naturalWidth', 1600);
  await inspect(page, 'photo-viewer');
  await button(page, 'Quitar foto').click();
  await button(page, 'Quitar').click();
  await expect(text(item(page, 1), '9 de 10')).toBeVisible();
});

test('a photo is enlarged by pinching @phone', async ({ page, admin, company }) => {
  const audit = await createAudit(admin, { company });
  await answerAudit(admin, audit, [{ itemId: 'item-1', photoKeys: [await admin.upload(await makePhoto(3))] }]);
  await openAs(page, admin, company, `/audits/${audit.id}`);
  await button(page, 'Ver foto 1').click();
  const photo = dialog(page).getByRole('img', { name: 'Foto 1 de 1' });
  const fittedWidth = (await photo.boundingBox())!.width;

  const devTools = await page.context().newCDPSession(page);
  const touchesApart = (distance: number) => [
    { id: 0, x: 195 - distance / 2, y: 400 },
    { id: 1, x: 195 + distance / 2, y: 400 },
  ];
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: touchesApart(40) });
  for (const distance of [80, 120, 160, 200, 240])
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: touchesApart(distance) });
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await photo.boundingBox())!.width).toBeGreaterThan(1.5 * fittedWidth);
  await inspect(page, 'photo-zoomed');
});

test('signing with an item unanswered leads to that item, however far down it is @phone', async ({
  page,
  admin,
  company,
}) => {
  const audit = await createAudit(admin, { company, templateId: (await createTemplate(admin, 120)).id });
  await answerAudit(
    admin,
    audit,
    answersFor(audit, Array(120).fill('complies')).filter(({ itemId }) => itemId !== 'item-97'),
  );
  await openAs(page, admin, company, `/audits/${audit.id}`);
  await button(page, 'Firmar y cerrar').click();
  await expect(text(page, 'Para firmar, responda 1 ítem pendiente.')).toBeVisible();
  await expect(choice(page, 97, 'Cumple')).toBeInViewport();
});

test('the list keeps its filters across a reload, a draft can be deleted and a signed audit archived', async ({
  page,
  admin,
  company,
}) => {
  await waitForSeal(admin, await createSignedAudit(admin, { company, subject: 'Bodega norte' }));
  await createAnsweredAudit(admin, { company, subject: 'Sierra huincha' });
  await openAs(page, admin, company, '/audits');
  const row = (name: string) => page.getByRole('link', { name });
  await expect(row('Sierra huincha')).toBeVisible();
  await inspect(page, 'audits');

  await row('Sierra huincha').click();
  await chooseFromMenu(page, 'Eliminar borrador');
  await button(page, 'Eliminar').click();
  await expect(row('Bodega norte')).toBeVisible();
  await expect(row('Sierra huincha')).toBeHidden();

  await field(page, 'Estado').selectOption({ label: 'Firmada' });
  await expect(page).toHaveURL(/state=signed/);
  await page.reload();
  await row('Bodega norte').click();
  await chooseFromMenu(page, 'Archivar');
  await expect(text(page, /^Archivada$/)).toBeVisible();
  await page.goBack();
  await expect(field(page, 'Estado')).toHaveValue('signed');
  await expect(text(page, 'Nada coincide con estos filtros.')).toBeVisible();
  await field(page, 'Archivo').selectOption({ label: 'En el archivo' });
  await expect(row('Bodega norte')).toBeVisible();
});
