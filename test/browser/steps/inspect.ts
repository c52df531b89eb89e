import { writeFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';

/** With SCREENSHOTS set to a folder, saves the screen there in light and dark, and checks it against WCAG AA. */
export async function inspect(page: Page, name: string, pdf?: Buffer) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  const { AxeBuilder } = await import('@axe-core/playwright');
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise((painted) => requestAnimationFrame(() => requestIdleCallback(painted))));
    await page.screenshot({ path: `${folder}/${name}-${page.viewportSize()!.width}-${colorScheme}.png` });
  }
  if (pdf) await writeFile(`${folder}/${name}.pdf`, pdf);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // react-native-web takes the role away from a dialog that another one covers.
    .exclude('[aria-modal]:not([role])')
    .options({ iframes: false })
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect
    .soft(
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)),
      name,
    )
    .toEqual([]);
}
