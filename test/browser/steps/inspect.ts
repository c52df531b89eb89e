import { writeFile } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const screenshotDirectory = process.env.SCREENSHOTS;

export function waitForPaint(page: Page) {
  return page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve))));
}

/** One line for each element that breaks a WCAG A or AA rule. */
export async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // react-native-web takes the role away from a dialog that another one covers.
    .exclude('[aria-modal]:not([role])')
    .options({ iframes: false, resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** With SCREENSHOTS set to a directory, saves the screen there in light and dark, and checks it against WCAG AA. */
export async function inspect(page: Page, name: string, pdf?: Buffer) {
  if (!screenshotDirectory) return;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    await page.screenshot({ path: `${screenshotDirectory}/${name}-${page.viewportSize()!.width}-${colorScheme}.png` });
  }
  if (pdf) await writeFile(`${screenshotDirectory}/${name}.pdf`, pdf);
  expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
}
