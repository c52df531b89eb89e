import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { logIn, uniqueEmail } from '../support/client';
import { publishFor, unzip } from '../support/inspection';
import { SIGNER_RUT } from '../support/records';
import { mailedLink, submitLink } from '../support/signing';
import { createDocument, createWorker } from '../support/workforce';
import { expect, test } from './fixtures';
import { button, chooseFromMenu, dialog, drawSignature, fill, openAs, openModule, pickFiles, text } from './steps/app';
import { inspect } from './steps/inspect';
import { signWithRut } from './steps/signing';

async function importFile(page: Page, kind: string, lines: string[]) {
  await page.goto(`/import/${kind}`);
  await pickFiles(button(page, 'Elegir archivo'), [
    { name: 'datos.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) },
  ]);
  const imported = page.waitForResponse('**/api/imports');
  await button(page, /^Importar \d/).click();
  await imported;
}

test('item 21 gains its evidence from an imported roster and matrix, and loses it with a new worker @desktop', async ({
  page,
  server,
  admin,
  company,
}) => {
  const person = { name: 'Inés Muñoz', rut: SIGNER_RUT, email: uniqueEmail() };
  const item21 = page.getByRole('group', { name: 'Ítem 21', exact: true });
  await openAs(page, admin, company, '/readiness');
  await expect(item21).toContainText('Sin evidencia');
  await importFile(page, 'workers', [
    'RUT;Nombre;Cargo;Correo',
    `${person.rut};${person.name};Soldadora;${person.email}`,
  ]);
  await importFile(page, 'iper', [
    'Proceso;Tarea;Cargo;Peligro;Riesgo;P;C;Controles',
    'Taller;Soldar;Soldador;Humos;Intoxicación;3;2;Extracción localizada',
  ]);
  await expect(text(page, 'Humos')).toBeVisible();
  await chooseFromMenu(page, 'Publicar versión');
  await button(dialog(page), /^Publicar/).click();

  await openModule(page, 'Información de riesgos');
  await text(page, 'Sin informar').click();
  await fill(page, { Emergencias: 'La zona segura es el patio norte.' });
  await inspect(page, 'inform');
  await button(page, 'Preparar para firma').click();
  await expect(text(page, 'Intoxicación')).toBeVisible();
  await inspect(page, 'notice');
  await page.goBack();
  await button(page, 'Enviar enlaces').click();
  const link = await mailedLink(server.inbox, person);
  await inspect(page, 'notices');
  await openModule(page, 'DS 44 al día');
  await expect(item21).toContainText('Sin evidencia');
  await submitLink(link, person);
  await expect(item21).toContainText('Con evidencia');
  await createWorker(await logIn(server.url, admin.user.email), company);
  await expect(item21).toContainText('1 persona sin su información');

  await button(page, 'Carpeta de fiscalización').click();
  await button(page, 'Preparar la carpeta').click();
  const download = page.waitForEvent('download');
  await button(page, 'Descargar').click();
  const files = await unzip(await readFile(await (await download).path()));
  expect(Object.keys(files)).toContainEqual(expect.stringMatching(/^02 .*xlsx$/));
  await inspect(page, 'folder', files['00 Índice.pdf']);
});

test("a new worker's first day is signed in a row with no signal, after saying which risks apply", async ({
  page,
  context,
  admin,
  company,
}) => {
  await Promise.all([publishFor(admin, company, 'Soldador'), createDocument(admin, { kind: 'internal_regulation' })]);
  const worker = await createWorker(admin, company, { position: 'Chofer' });
  await openAs(page, admin, company, `/workers/${worker.id}`);
  await context.setOffline(true);
  await button(page, 'Primer día').click();
  await button(page, 'Empezar a firmar').click();
  await expect(text(page, /Indique qué riesgos/)).toBeVisible();
  await page.getByRole('checkbox', { name: /Golpe 2/ }).click();
  await inspect(page, 'first-day');
  await page.getByRole('checkbox', { name: /^Casco/ }).click();
  await button(page, 'Empezar a firmar').click();
  for (const turn of [1, 2, 3, 4]) {
    await expect(text(page, `Firma ${turn} de 4`)).toBeVisible();
    await drawSignature(page);
    if (turn === 1) await inspect(page, 'first-signature');
    await button(page, 'Firmar').click();
  }
  await expect(page.getByRole('dialog')).toBeHidden();
  await context.setOffline(false);
  await expect(text(page, /PDF (IRL|REC|EPP|CAP)-0001/)).toHaveCount(4);
});

test('a programme is drafted from the matrix, edited and sent for approval @phone', async ({
  page,
  admin,
  company,
}) => {
  await publishFor(admin, company, 'Soldador');
  await openAs(page, admin, company, '/work-programmes');
  await button(page, 'Preparar el programa').click();
  await fill(page, { 'Representante legal': 'Gloria Ejemplo' });
  await button(page, 'Guardar').click();
  await text(page, 'Control 2').click();
  await fill(page, { Medida: 'Instalar una barrera' });
  await button(page, 'Guardar').click();
  await button(page, 'Enviar a firma').click();
  await button(page, 'Enviar').click();
  await signWithRut(page, 'Firmar aquí');
  await expect(text(page, 'Avance por mes')).toBeVisible();
  await text(page, 'Instalar una barrera').click();
  await expect(button(page, 'Cerrar hallazgo')).toBeVisible();
});
