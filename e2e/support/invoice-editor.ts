import type { Page } from '@playwright/test';
import { pressButton } from './test';

/** Fills the line that is open. */
export async function fillLine(
  page: Page,
  description: string,
  quantity: string,
  unitPrice: string,
): Promise<void> {
  await page.getByLabel('Description').fill(description);
  await page.getByLabel('Quantity').fill(quantity);
  await page.getByLabel('Unit price').fill(unitPrice);
}

/** For an owner without clients, whose picker opens on the form. */
export async function addFirstClient(page: Page, name: string, email: string): Promise<void> {
  await pressButton(page, /Choose a client/);
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('Email').fill(email);
  await pressButton(page, 'Add client');
}
