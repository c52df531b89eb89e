import { addDays, chileDay } from '@treile/domain';
import { makePhoto } from '../support/photos';
import { createFinding } from '../support/records';
import { readWorkbook } from '../support/sheets';
import { expect, test } from './fixtures';
import {
  addPhotos,
  button,
  chooseFromMenu,
  dialog,
  downloadFrom,
  field,
  fill,
  isPhone,
  openAs,
  openModule,
  pressAction,
  text,
  waitUntilSent,
} from './steps/app';
import { answer, signAndClose } from './steps/audits';
import { inspect } from './steps/inspect';

test('check 10: a finding due yesterday shows as overdue, and is followed to its closing with no signal', async ({
  page,
  context,
  admin,
  company,
}) => {
  const late = await createFinding(admin, company, {
    note: 'Correa sin cubierta',
    severity: 'high',
    dueDate: addDays(chileDay(), -1),
  });
  await createFinding(admin, company, { note: 'Pasillo obstruido', dueDate: chileDay() });
  await openAs(page, admin, company);
  await context.setOffline(true);
  await openModule(page, 'Hallazgos');
  const row = (name: string) => page.getByRole('link', { name });
  await expect(row('Correa sin cubierta')).toContainText('Vencido');
  await expect(row('Pasillo obstruido')).toContainText('Abierto');
  await inspect(page, 'findings');
  await field(page, 'Estado').selectOption({ label: 'Vencido' });
  await expect(row('Pasillo obstruido')).toBeHidden();

  await row('Correa sin cubierta').click();
  await button(page, 'Marcar en curso').click();
  await button(page, 'Comentar').click();
  await fill(page, { Comentario: 'Repuesto pedido' });
  await button(page, 'Guardar').click();
  await button(page, 'Cerrar hallazgo').click();
  await button(page, 'Guardar y cerrar').click();
  await expect(text(page, 'Para cerrar, escriba qué se hizo o agregue una foto.')).toBeVisible();
  await addPhotos(dialog(page), [await makePhoto(1, { width: 320, height: 240 })]);
  await expect(text(page, '1 de 10')).toBeVisible();
  await button(page, 'Guardar y cerrar').click();
  await expect(text(page, /Cerrado por Ana Muñoz/)).toBeVisible();
  await context.setOffline(false);
  await expect(text(page, 'Ana Muñoz cerró el hallazgo')).toBeVisible();
  await inspect(page, 'finding');
  expect(await admin.get(`/findings/${late.id}`)).toMatchObject({
    state: 'closed',
    evidenceKeys: [expect.any(String)],
    comments: [{ text: 'Repuesto pedido' }],
  });

  await button(page, 'Volver').click();
  await button(page, 'Quitar filtros').click();
  if (isPhone(page)) await button(page, 'Más acciones').click();
  const { bytes } = await downloadFrom(page.getByRole(isPhone(page) ? 'menuitem' : 'button', { name: 'Exportar' }));
  expect(readWorkbook(bytes)[0]?.rows).toMatchObject([{ Estado: 'Abierto' }, { Estado: 'Cerrado' }]);
});

test('a pasted checklist is reordered, scheduled, and leaves the due list once inspected offline', async ({
  page,
  context,
  admin,
  company,
}) => {
  await openAs(page, admin, company, '/checklist-templates/new');
  await fill(page, { 'Nombre de la lista': 'Escalas' });
  await button(page, 'Pegar lista').click();
  await fill(page, { 'Un ítem por línea': 'Estado:\n1. Peldaños completos\n2. Zapatas firmes\tDS 594, art. 36' });
  await button(page, 'Agregar 2 ítems').click();
  await button(page.getByRole('group', { name: 'Zapatas firmes' }), 'Subir').click();
  await page.reload();
  await expect(field(page, 'Nombre de la lista')).toHaveValue('Escalas');
  await inspect(page, 'template-editor');
  await button(page, 'Guardar lista').click();
  await expect(page.getByRole('link', { name: /^Escalas/ })).toBeVisible();
  await inspect(page, 'templates');
  expect((await admin.get('/checklist-templates?q=escalas')).items[0].items).toMatchObject([
    { section: 'Estado', text: 'Zapatas firmes', reference: 'DS 594, art. 36' },
    { section: 'Estado', text: 'Peldaños completos' },
  ]);

  await button(page, 'Volver').click();
  await pressAction(page, 'Programación');
  await expect(text(page, 'Programe las inspecciones')).toBeVisible();
  await button(page, 'Programar inspección').click();
  await field(page, 'Lista de verificación').selectOption({ label: 'Escalas' });
  await page.getByRole('radio', { name: 'Semanal' }).click();
  await inspect(page, 'schedule-form');
  await button(page, 'Guardar').click();
  await expect(page.getByRole('link', { name: /Escalas/ })).toContainText('Vence hoy');
  await button(page, 'Volver').click();
  await expect(text(page, 'Inspecciones por hacer')).toBeVisible();
  await inspect(page, 'audits-due');

  await context.setOffline(true);
  await button(page, 'Inspeccionar').click();
  await answer(page, 1, 'Cumple');
  await answer(page, 2, 'No cumple');
  await signAndClose(page);
  await button(page, 'Volver').click();
  await expect(page.getByRole('link', { name: /Escalas/ })).toContainText('Por enviar');
  await expect(text(page, 'Inspecciones por hacer')).toBeHidden();
  await openModule(page, 'Hallazgos');
  await expect(page.getByRole('link', { name: 'Peldaños completos' })).toBeVisible();
});

test('a built-in checklist is copied into one that can be edited @desktop', async ({ page, admin, company }) => {
  await openAs(page, admin, company, '/checklist-templates');
  await page.getByRole('link', { name: /5S/ }).click();
  await button(page, 'Copiar y editar').click();
  await button(page, 'Guardar lista').click();
  await page.getByRole('link', { name: /\(copia\)/ }).click();
  await chooseFromMenu(page, 'Archivar');
  await expect(text(page, 'Registro archivado')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('link', { name: /5S/ })).toHaveCount(1);
  const [[copy], [original]] = await Promise.all(
    ['archived=true', 'q=5S'].map(async (query) => (await admin.get(`/checklist-templates?${query}`)).items),
  );
  expect(copy).toMatchObject({ type: 'custom', items: original.items });
});

test('a hazard seen in passing is recorded offline as a finding, with its photo', async ({
  page,
  context,
  admin,
  company,
}) => {
  await openAs(page, admin, company, '/findings');
  await context.setOffline(true);
  await button(page, 'Nuevo hallazgo').click();
  await fill(page, { 'Qué hay que corregir': 'Cable suelto en el pasillo' });
  await addPhotos(page, [await makePhoto(1, { width: 320, height: 240 })]);
  await expect(text(page, '1 de 10')).toBeVisible();
  await button(page, 'Guardar').click();
  await expect(text(page, /^Por enviar$/)).toBeVisible();
  await context.setOffline(false);
  await waitUntilSent(page);
  expect((await admin.get(`/findings?companyId=${company.id}`)).items).toMatchObject([
    { description: 'Cable suelto en el pasillo', siteId: company.site.id, photoKeys: [expect.any(String)] },
  ]);
});
