import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { logIn, uniqueEmail, type Account } from '../support/client';
import { publishFor, unzip } from '../support/inspection';
import { SIGNER_RUT, type CompanyWithSite } from '../support/records';
import { createTraining, mailedLink, submitLink } from '../support/signing';
import { createDocument, createWorker } from '../support/workforce';
import { expect, test } from './fixtures';
import {
  button,
  chooseFromMenu,
  dialog,
  drawSignature,
  fill,
  openAs,
  openModule,
  pickFiles,
  pressAction,
  text,
  waitUntilSent,
} from './steps/app';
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

async function signTurn(page: Page, title: string) {
  await expect(text(page, title)).toBeVisible();
  await drawSignature(page);
  await button(page, 'Firmar').click();
}

test('an interrupted first day resumes with the same records', async ({ page, admin, company }) => {
  await publishFor(admin, company, 'Soldador');
  const worker = await createWorker(admin, company, { position: 'Soldador' });
  await openAs(page, admin, company, `/workers/${worker.id}`);
  await button(page, 'Primer día').click();
  await button(page, 'Empezar a firmar').click();
  await signTurn(page, 'Firma 1 de 2');
  await expect(text(page, 'Firma 2 de 2')).toBeVisible();
  await button(page, 'Cancelar').click();
  await button(page, 'Firmar 1 pendiente').click();
  await signTurn(page, 'Firma 1 de 1');
  await expect(text(page, /PDF (IRL|CAP)-/)).toHaveText([/IRL-0001/, /CAP-0001/]);
});

async function startFirstDayForTwo(page: Page, admin: Account, company: CompanyWithSite) {
  await publishFor(admin, company, 'Soldador');
  for (const name of ['Berta Lagos', 'Carlos Paillal'])
    await createWorker(admin, company, { name, position: 'Soldador' });
  await openAs(page, admin, company, '/workers');
  await pressAction(page, 'Primer día');
  await button(page, 'Quiénes ingresan').click();
  await page.getByRole('checkbox', { name: 'Todas (2)' }).click();
  await button(page, 'Listo: 2 personas').click();
  await button(page, 'Empezar a firmar').click();
}

test('skipping an absent worker leaves their signatures pending', async ({ page, admin, company }) => {
  await startFirstDayForTwo(page, admin, company);
  await inspect(page, 'first-day-skip');
  await button(page, 'No está: pasar a la siguiente persona').click();
  for (const title of ['3 de 4: Carlos', '4 de 4: Carlos']) await signTurn(page, title);
  await expect(text(page, '2 firmas guardadas.')).toBeVisible();
  await waitUntilSent(page);
  const { items } = await admin.get(`/signature-requests?companyId=${company.id}`);
  expect(items).toMatchObject([{ signerName: 'Berta Lagos' }, { signerName: 'Berta Lagos' }]);
});

test('several new workers share one induction, which closes with the last signature', async ({
  page,
  admin,
  company,
}) => {
  await startFirstDayForTwo(page, admin, company);
  for (const title of ['1 de 4: Berta', '2 de 4: Berta', '3 de 4: Carlos', '4 de 4: Carlos'])
    await signTurn(page, title);
  await expect(text(page, '4 firmas guardadas.')).toBeVisible();
  await waitUntilSent(page);
  expect((await admin.get(`/training-sessions?companyId=${company.id}`)).items).toMatchObject([
    { state: 'signed', absentIds: [] },
  ]);
});

test('signing with an empty pad scrolls the pad into view', async ({ page, admin, company }) => {
  await publishFor(admin, company, 'Soldador');
  const worker = await createWorker(admin, company, { position: 'Soldador' });
  const notice = await admin.post('/risk-notices', { workerId: worker.id, workplace: 'Nave techada.\n'.repeat(40) });
  await openAs(page, admin, company, `/risk-notices/${notice.id}`);
  await button(page, 'Firmar aquí').click();
  await button(page, 'Firmar').click();
  await expect(text(page, 'Dibuje su firma')).toBeInViewport();
});

test('starting the first day again from the roster resumes it and creates no records', async ({
  page,
  admin,
  company,
}) => {
  await publishFor(admin, company, 'Soldador');
  const worker = await createWorker(admin, company, { position: 'Soldador' });
  await createTraining(admin, company, [worker], { kind: 'induction' });
  await openAs(page, admin, company, '/workers');
  await pressAction(page, 'Primer día');
  await button(page, 'Empezar a firmar').click();
  await signTurn(page, 'Firma 1 de 1');
  await expect(text(page, '1 firma guardada.')).toBeVisible();
  await waitUntilSent(page);
  expect((await admin.get(`/training-sessions?companyId=${company.id}`)).items).toMatchObject([{ state: 'signed' }]);
});
