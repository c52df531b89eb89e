import { expect, type Page } from '@playwright/test';
import { SIGNER_RUT } from '../../support/records';
import { button, dialog, drawSignature, field } from './app';

export const item = (page: Page, number: number) => page.getByRole('group', { name: `Ítem ${number}`, exact: true });
export const choice = (page: Page, number: number, name: string) =>
  item(page, number).getByRole('radio', { name, exact: true });

export async function startAudit(page: Page, type = 'Personalizada') {
  await button(page, 'Nueva auditoría').click();
  await field(dialog(page), 'Tipo').selectOption({ label: type });
  await button(page, 'Comenzar').click();
  await expect(item(page, 1)).toBeVisible();
  return page.url().split('/').at(-1)!;
}

export async function answer(page: Page, number: number, name: string) {
  await choice(page, number, name).click();
  await expect(choice(page, number, name)).toBeChecked();
}

/** For a user who has not signed before, and is asked for their RUT. */
export async function signAndClose(page: Page) {
  await button(page, 'Firmar y cerrar').click();
  await field(page, 'RUT').fill(SIGNER_RUT);
  await drawSignature(page);
  await button(page, 'Firmar').click();
  await expect(button(page, 'Crear nueva versión')).toBeVisible();
}
