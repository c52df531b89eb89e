import { expect, type Page } from '@playwright/test';
import { SIGNER_RUT } from '../../support/records';
import { button, drawSignature, field, fill, text } from './app';
import { inspect } from './inspect';

/** Hands the device round, checking that it shows nothing else, and takes it back. */
export async function passThePhone(page: Page, turns: string[]) {
  if (!(await page.getByRole('dialog', { name: 'Pasar el teléfono' }).isVisible()))
    await text(page, /^Pasar el teléfono$/).click();
  await fill(page, { 'Invente una clave de 4 dígitos': '2580' });
  await button(page, 'Comenzar').click();
  await expect(page.getByRole('button')).toHaveText(['Terminar']);
  for (const name of turns) {
    await page.getByRole('link', { name }).click();
    await drawSignature(page);
    if (name === turns[0]) await inspect(page, 'hand-over');
    await button(page, 'Firmar').click();
  }
  await button(page, 'Terminar').click();
  await fill(page, { 'Clave de 4 dígitos': '0000' });
  await button(page, 'Desbloquear').click();
  await expect(text(page, 'La clave no coincide.')).toBeVisible();
  await fill(page, { 'Clave de 4 dígitos': '2580' });
  await button(page, 'Desbloquear').click();
}

export async function signWithRut(page: Page, opener: string) {
  await button(page, opener).click();
  await field(page, 'RUT').fill(SIGNER_RUT);
  await drawSignature(page);
  await button(page, 'Firmar').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
