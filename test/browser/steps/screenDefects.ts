import type { Page } from '@playwright/test';
import { findAccessibilityViolations } from './inspect';

const RAW_VALUE_PATTERNS = [
  /[0-9a-f]{8}-[0-9a-f]{4}-/,
  /\d{4}-\d\d-\d\dT/,
  /\b[a-z]+_[a-z]+\b/,
  /\b(undefined|null|NaN|true|false|object|the|Loading|Invalid|Close|Back)\b/,
];

async function findRawValues(page: Page) {
  const pageText = await page.locator('body').innerText();
  return RAW_VALUE_PATTERNS.flatMap((pattern) => pattern.exec(pageText)?.[0] ?? []).map(
    (match) => `raw value: ${match}`,
  );
}

/** Text that crosses the window's edge, outside anything that scrolls or pans sideways. */
function findOverflowingText(page: Page) {
  return page.locator('[dir=auto]:visible').evaluateAll((elements) =>
    elements
      .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
      .filter((element) => {
        for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
          const { overflowX, touchAction } = getComputedStyle(ancestor);
          if (overflowX === 'auto' || touchAction === 'none') return false;
        }
        return true;
      })
      .map((element) => `overflow: ${element.textContent}`),
  );
}

export async function findScreenDefects(page: Page) {
  return [
    ...(await findRawValues(page)),
    ...(await findOverflowingText(page)),
    ...(await findAccessibilityViolations(page)),
  ];
}
