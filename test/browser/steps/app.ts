import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Account } from '../../support/client';

type Area = Page | Locator;

export const button = (area: Area, name: string | RegExp) => area.getByRole('button', { name, exact: true });
export const field = (area: Area, label: string | RegExp) =>
  area.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (area: Area, content: string | RegExp) => area.getByText(content).filter({ visible: true });
export const dialog = (page: Page) => page.getByRole('dialog').last();
export const isPhone = (page: Page) => page.viewportSize()!.width < 1024;

/** Opens the app as on a device where `account` has signed in and chosen `company`, with its field pack downloaded. */
export async function openAs(page: Page, { url, token, user }: Account, company: { id: string }, path = '/') {
  await page.goto(`${url}/api/health`);
  await page.evaluate(
    (entries) => Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, JSON.stringify(value))),
    {
      'treile.sign-in': { token, user },
      [`treile/draft/${user.id}/companyId`]: { format: 1, value: company.id },
    },
  );
  const packStored = page.waitForResponse('**/api/auth/me');
  await page.goto(url + path);
  await packStored;
}

export async function openModule(page: Page, name: string) {
  const entry = page.getByRole('tab', { name }).or(page.getByRole('link', { name, exact: true }));
  await expect(button(page, /Cambiar de empresa/)).toBeVisible();
  if (!(await entry.isVisible())) await button(page, 'Abrir el menú').click();
  await entry.click();
}

export async function chooseFromMenu(page: Page, name: string, menu = 'Más acciones') {
  await button(page, menu).click();
  await page.getByRole('menuitem', { name, exact: true }).click();
}

export async function fill(area: Area, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(area, label).fill(value);
}

export async function pickFiles(opener: Locator, files: { name: string; mimeType: string; buffer: Buffer }[]) {
  const chooser = opener.page().waitForEvent('filechooser');
  await opener.click();
  await (await chooser).setFiles(files);
}

export function addPhotos(area: Area, photos: Buffer[]) {
  const files = photos.map((buffer, index) => ({ name: `foto-${index}.jpg`, mimeType: 'image/jpeg', buffer }));
  return pickFiles(button(area, 'Elegir de la galería'), files);
}

export async function drawSignature(page: Page) {
  const pad = page.getByRole('img', { name: 'Recuadro para firmar' });
  await pad.scrollIntoViewIfNeeded();
  const { x, y } = (await pad.boundingBox())!;
  await page.mouse.move(x + 40, y + 120);
  await page.mouse.down();
  for (let step = 1; step <= 10; step += 1)
    await page.mouse.move(x + 40 + step * 24, y + 100 + Math.sin(step * 2) * 45);
  await page.mouse.up();
}

/** Chromium on Linux has no share sheet, so sharing downloads the file. */
export async function downloadFrom(trigger: Locator) {
  const started = trigger.page().waitForEvent('download');
  await trigger.click();
  const download = await started;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export function queuedWrites(page: Page) {
  return page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('treile/queue/')).length);
}

export async function waitUntilSent(page: Page) {
  await expect.poll(() => queuedWrites(page)).toBe(0);
}

/** A module's second action: a button on a desktop, and in the menu on a phone. */
export function pressAction(page: Page, name: string) {
  return isPhone(page) ? chooseFromMenu(page, name) : button(page, name).click();
}

export async function pasteInto(input: Locator, content: string) {
  await input.page().context().grantPermissions(['clipboard-write']);
  await input.page().evaluate((copied) => navigator.clipboard.writeText(copied), content);
  await input.press('Control+V');
}
