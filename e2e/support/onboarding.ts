import type { Page } from '@playwright/test';
import { pressButton } from './test';

export async function fillPersonalDetails(page: Page): Promise<void> {
  await page.getByLabel('Legal name').fill('Nora Vega');
  await pressButton(page, /Date of birth/);
  await pressButton(page, 'Done');
  await page.getByLabel('SSN or ITIN').fill('123-45-6789');
}

export async function fillAddress(page: Page): Promise<void> {
  await page.getByLabel('Street address').fill('418 Alder Street');
  await page.getByLabel('City').fill('Portland');
  await page.getByRole('combobox', { name: 'State' }).selectOption('OR');
  await page.getByLabel('ZIP code').fill('97205');
}
