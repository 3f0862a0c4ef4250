import type { Page } from '@playwright/test';

export async function enterCard(page: Page, cardNumber = '4242 4242 4242 4242'): Promise<void> {
  const fields = page.getByTitle('Card details').contentFrame();
  await fields.getByLabel('Card number').fill(cardNumber);
  await fields.getByLabel('Expiry').fill('12/49');
  await fields.getByLabel('Security code').fill('123');
}

export async function enterIban(page: Page, iban = 'DE89 3704 0044 0532 0130 00'): Promise<void> {
  await page.getByRole('radio', { name: 'Bank account' }).check();
  const fields = page.getByTitle('Bank account details').contentFrame();
  await fields.getByLabel('Name on the account').fill('Maison Lune');
  await fields.getByLabel('IBAN').fill(iban);
}
