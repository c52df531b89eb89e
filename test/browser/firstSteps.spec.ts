import { PASSWORD } from '../support/client';
import { createUser, SIGNER_RUT } from '../support/records';
import { createWorker } from '../support/workforce';
import { expect, test } from './fixtures';
import { button, dialog, drawSignature, field, fill, openAs, text } from './steps/app';
import { answer } from './steps/audits';

const MAX_TAP_COUNT = 29;

test('a new organization signs its first 10-item audit in under 30 taps @phone', async ({ page, admin }) => {
  await page.goto('/');
  await fill(page, { Correo: admin.user.email, Contraseña: PASSWORD });
  await button(page, 'Ingresar').click();
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate("addEventListener('pointerdown', () => countTap(), true)");
  async function tapAndType(label: string, value: string) {
    await field(page, label).click();
    await page.keyboard.insertText(value);
  }

  await button(page, 'Agregar empresa').click();
  await tapAndType('Nombre o razón social', 'Maderas del Itata');
  await tapAndType('RUT', '761234560');
  await button(page, 'Guardar').click();
  await button(page, 'Agregue un centro de trabajo').click();
  await tapAndType('Nombre', 'Aserradero Coelemu');
  await field(dialog(page), 'Región').selectOption('Ñuble');
  // selectOption sends no pointer events. A user opens the list and taps an option.
  tapCount += 2;
  await button(page, 'Guardar').click();
  await button(page, 'Firme su primera auditoría').click();
  await button(page, 'Comenzar').click();
  for (let itemNumber = 1; itemNumber <= 10; itemNumber += 1) await answer(page, itemNumber, 'Cumple');
  await button(page, 'Firmar y cerrar').click();
  await tapAndType('RUT', SIGNER_RUT);
  await drawSignature(page);
  await button(page, 'Firmar').click();

  await expect(text(page, 'PDF sellado')).toBeVisible();
  test.info().annotations.push({ type: 'tap count', description: String(tapCount) });
  expect(tapCount).toBeGreaterThan(10);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('the first steps follow the records that the company has', async ({ page, admin, company }) => {
  await createWorker(admin, company);
  await openAs(page, admin, company);
  await expect(text(page, 'Primeros pasos · 2 de 6')).toBeVisible();
  await expect(field(page, 'Cargue la nómina: listo')).toBeVisible();
});

test('dismissed first steps stay hidden after a reload', async ({ page, admin, company }) => {
  await openAs(page, admin, company);
  await button(page, 'Ocultar los primeros pasos').click();
  await expect(text(page, 'Primeros pasos')).toBeHidden();
  await openAs(page, admin, company);
  await expect(field(page, /^Cumplimiento: /)).toBeVisible();
  await expect(text(page, 'Primeros pasos')).toBeHidden();
});

test('Registrar offers HR only the records that HR may create', async ({ page, server, admin, company }) => {
  await openAs(page, await createUser(server, admin, 'hr'), company);
  await button(page, 'Registrar').click();
  await expect(dialog(page).getByRole('link')).toHaveText(['Alerta', 'Charla o capacitación', 'Entrega de EPP']);
});
