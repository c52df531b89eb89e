import { expect, type Page } from '@playwright/test';
import { button, dialog, field, openModule } from './app';
import { signWithRut } from './signing';

export const item = (page: Page, number: number) => page.getByRole('group', { name: `Ítem ${number}`, exact: true });
export const choice = (page: Page, number: number, name: string) =>
  item(page, number).getByRole('radio', { name, exact: true });

export async function startAudit(page: Page, type = 'Personalizada') {
  await openModule(page, 'Auditorías');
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
  await signWithRut(page, 'Firmar y cerrar');
  await expect(button(page, 'Crear nueva versión')).toBeVisible();
}
