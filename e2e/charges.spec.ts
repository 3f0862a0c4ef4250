import type { Page } from '@playwright/test';
import { createClient } from './support/invoices';
import { enterCard, enterIban } from './support/pay-page';
import { createOwner } from './support/server';
import { expect, expectText, openApp, pressButton, test } from './support/test';

/** Charges $80.00 through the hosted page, where `enterMethod` types the payment details. */
async function chargeOnHostedPage(page: Page, enterMethod: (page: Page) => Promise<void>) {
  await pressButton(page, 'Charge');
  await page.getByLabel('Amount', { exact: true }).fill('80');
  await pressButton(page, 'Review charge');
  await page.getByRole('radio', { name: /Enter card details/ }).click();
  const hostedPageOpening = page.waitForEvent('popup');
  await pressButton(page, 'Open secure page');
  const hostedPage = await hostedPageOpening;
  await enterMethod(hostedPage);
  await pressButton(hostedPage, 'Pay $80.00');
  await expectText(hostedPage, /^Payment (received|processing)$/);
  await hostedPage.close();
}

function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
}

test("no card or bank number is in the phone's storage after hosted charges", async ({ page }) => {
  const owner = await createOwner();
  const client = await createClient(owner, 'Maison Lune', { country: 'FR' });
  await openApp(page, owner, `/clients/${client.id}`);

  await chargeOnHostedPage(page, (hostedPage) => enterCard(hostedPage, '4242 4242 4242 4242'));
  await pressButton(page, 'View payment');
  await pressButton(page, 'Back');
  await chargeOnHostedPage(page, (hostedPage) =>
    enterIban(hostedPage, 'DE89 3704 0044 0532 0130 00'),
  );
  await expectText(page, 'Payment on its way');

  // The cache is written on a timer. The last four digits show that it holds both charges.
  await expect.poll(() => readStorage(page)).toMatch(/Visa ··4242/);
  await expect.poll(() => readStorage(page)).toMatch(/Bank account ··3000/);
  const storedText = (await readStorage(page)).replaceAll(' ', '');
  expect(storedText).not.toContain('4242424242424242');
  expect(storedText).not.toContain('0532013000');
});
