import { layOutTree } from '@treile/domain';
import { createAccident, growTree, signReport } from '../support/accidents';
import { Account } from '../support/client';
import { pdfPages, pdfText } from '../support/pdf';
import { startBeside } from '../support/productionServer';
import { createUser } from '../support/records';
import { createCrew, sealedPdf } from '../support/signing';
import { expect, test } from './fixtures';
import { button, chooseFromMenu, field, fill, openAs, openModule, text, waitUntilSent } from './steps/app';
import { inspect } from './steps/inspect';
import { signWithRut } from './steps/signing';

test('check 6: a medical alert reaches a second browser on another server process @phone', async ({
  page,
  browser,
  server,
  admin,
  company,
}) => {
  const second = await startBeside(server);
  const colleague = new Account(second.url, await createUser(server, admin, 'specialist'));
  const other = await (await browser.newContext({ viewport: { width: 1440, height: 900 } })).newPage();
  try {
    await Promise.all([openAs(page, admin, company, '/alerts'), openAs(other, colleague, company, '/alerts')]);
    await button(page, 'Nueva alerta').click();
    await page.getByRole('radio', { name: 'Médica' }).click();
    await fill(page, { 'Qué pasa': 'Desmayo en la bodega', Detalle: 'Está consciente y acompañado.' });
    await inspect(page, 'alert-form');
    await button(page, 'Enviar alerta').click();

    await expect(other.getByRole('alert')).toContainText('Alerta médica', { timeout: 10_000 });
    await expect(text(other, 'Desmayo en la bodega')).toBeVisible();
    await expect(other.getByRole('link', { name: 'Alertas, 1 sin atender' })).toBeVisible();
    await inspect(other, 'alerts');
    await button(other, 'Ver la alerta').click();
    await expect(text(other, 'Ana Muñoz creó la alerta')).toBeVisible();
    await button(other, 'Confirmar recepción').click();
    await expect(text(page, 'Entregada a 1 de 1')).toBeVisible();
    await expect(text(page, 'Bruno Peña confirmó que recibió la alerta')).toBeVisible();
    await inspect(page, 'alert');
    await inspect(other, 'alert');
  } finally {
    await Promise.all([other.context().close(), second.stop()]);
  }
});

test('with no signal, a serious accident is reported, investigated and signed, and a later alert goes out first', async ({
  page,
  context,
  admin,
  company,
}) => {
  const [worker] = await createCrew(admin, company, 1);
  await openAs(page, admin, company, '/accidents');
  await context.setOffline(true);
  await button(page, 'Reportar accidente').click();
  await field(page, 'Persona afectada').selectOption(worker.id);
  await fill(page, { 'Qué ocurrió': 'Cayó del andamio al descargar moldajes.' });
  await page.getByRole('checkbox', { name: /1,8 m/ }).click();
  await expect(text(page, /Suspenda ahora la faena/)).toBeVisible();
  await inspect(page, 'accident-form');
  await button(page, 'Guardar').click();
  await page.getByRole('checkbox', { name: 'Suspenda la faena afectada' }).click();
  await expect(text(page, /DIAT: quedan 23 h/)).toBeVisible();
  await inspect(page, 'accident');

  await button(page, 'Tomar declaración').click();
  await fill(page, { Nombre: 'Rosa Huenchul', 'Qué vio y oyó': 'Vi que faltaba la baranda.' });
  await button(page, 'Guardar').click();
  await signWithRut(page, 'Firmar aquí');
  await page.goBack();
  await button(page, 'Investigar las causas').click();
  for (const [opener, fact] of [
    ['Empezar por la lesión', 'Fractura de cadera'],
    ['Agregar causa', 'Faltaba la baranda'],
  ] as const) {
    await button(page, opener).click();
    await expect(page.getByRole('textbox', { name: 'Hecho' })).toBeEmpty();
    await page.getByRole('textbox', { name: 'Hecho' }).fill(fact);
    await button(page, 'Guardar').click();
  }
  await chooseFromMenu(page, 'Agregar medida');
  await fill(page, { 'Qué hay que hacer': 'Reponer las barandas' });
  await button(page, 'Guardar').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goBack();
  await signWithRut(page, 'Generar informe OIRL');
  const path = new URL(page.url()).pathname;

  await page.goBack();
  await openModule(page, 'Alertas');
  await button(page, 'Nueva alerta').click();
  await fill(page, { 'Qué pasa': 'Andamio sin baranda' });
  await button(page, 'Enviar alerta').click();
  await expect(text(page, /Nadie ha sido avisado todavía/)).toBeVisible();
  const firstWrite = page.waitForResponse((response) => response.request().method() === 'POST');
  await context.setOffline(false);
  expect((await firstWrite).url()).toMatch(/\/api\/alerts$/);
  await waitUntilSent(page);
  const [injury, cause] = (await admin.get(path)).nodes;
  expect(cause.parentId).toBe(injury.id);
  expect(await pdfText(await sealedPdf(admin, path))).toMatch(
    /Reponer las barandas 2.*Faltaba la baranda.*Firmada aparte/,
  );
});

test('a tree of 40 long facts keeps its text size and stays inside its boxes, on screen and in the PDF', async ({
  page,
  admin,
  company,
}) => {
  const accident = await createAccident(admin, company);
  const nodes = await growTree(admin, accident, 40);
  await openAs(page, admin, company, `/cause-trees/${accident.id}`);
  const boxes = button(page, /^\d+ · /);
  await expect(boxes.first()).toBeInViewport({ ratio: 1 });
  expect(await boxes.evaluateAll((all) => all.map((box) => box.getBoundingClientRect().height))).toEqual(
    layOutTree(nodes).boxes.map(({ height }) => height),
  );
  const start = (await boxes.first().boundingBox())!;
  await page.mouse.move(start.x + 170, start.y + 20);
  await page.mouse.down();
  await page.mouse.move(start.x + 30, start.y + 20, { steps: 10 });
  await page.mouse.up();
  expect((await boxes.first().boundingBox())!.x).toBeLessThan(start.x - 80);
  await inspect(page, 'cause-tree');
  await button(page, 'Ver todo').click();
  await expect(boxes.last()).toBeInViewport();

  await signReport(admin, accident);
  const pdf = await sealedPdf(admin, `/accidents/${accident.id}`);
  const printed = await pdfText(pdf);
  expect(nodes.filter((node) => !printed.includes(node.text))).toEqual([]);
  expect(Math.max(...(await pdfPages(pdf)).flat().map(({ right }) => right))).toBeLessThan(566);
  await inspect(page, 'oirl', pdf);
});
