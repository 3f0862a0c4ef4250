import type { Page } from '@playwright/test';
import { expect } from './test';

const PHONE_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
export const PAGE_SIZES = [
  { width: 1280, height: 900 },
  { width: 390, height: 844 },
];

const LAYOUT_SETTLE_MS = 250;

// A translation key, an enum value or a UUID.
const RAW_VALUE_PATTERN =
  /\b(common|auth)\.[a-z]+[A-Za-z.]*\b|\b[a-z]+_[a-z_]+\b|\b[0-9a-f]{8}-[0-9a-f]{4}-|\bundefined\b|\bNaN\b|\{\{/;

/** Playwright's `fullPage` option can leave a cross-origin frame, such as the vault's, undrawn. */
async function fitViewportToPage(page: Page, width: number): Promise<void> {
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
  const height = await page.evaluate(() => document.documentElement.scrollHeight);
  await page.setViewportSize({ width, height });
}

/** Saves `screenshots/<name>.<width>.<scheme>.png` in dark and light, at each size. */
export async function captureScreen(page: Page, name: string, sizes = PHONE_SIZES): Promise<void> {
  expect
    .soft(await page.locator('body').innerText(), `raw value on ${name}`)
    .not.toMatch(RAW_VALUE_PATTERN);
  for (const size of sizes) {
    await page.setViewportSize(size);
    if (sizes === PAGE_SIZES) await fitViewportToPage(page, size.width);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_SETTLE_MS);
      await page.screenshot({
        path: `screenshots/${name}.${size.width}.${colorScheme}.png`,
      });
    }
  }
}
