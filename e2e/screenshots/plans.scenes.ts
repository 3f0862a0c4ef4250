import { captureScreen, PAGE_SIZES } from '../support/capture';
import { LONG_CLIENT_NAME } from '../support/invoices';
import { enterCard } from '../support/pay-page';
import { createPlan, readCancelLink } from '../support/plans';
import { createOwner } from '../support/server';
import { expectText, openApp, pressButton, test } from '../support/test';

test('plans', async ({ page }) => {
  const owner = await createOwner();
  await openApp(page, owner, '/plans');
  await expectText(page, 'Bill a retainer automatically');
  await captureScreen(page, 'plans/01-empty');

  await createPlan(owner, {
    name: LONG_CLIENT_NAME,
    amountCents: 123_456_789,
  });
  await createPlan(owner, {
    name: 'Maison Lune',
    amountCents: 45_000,
    description: 'Site care',
    outcome: 'declined',
  });
  await createPlan(owner, { name: 'Kite Bakery', amountCents: 18_000, interval: 'weekly' });
  await createPlan(owner, { name: 'Alder House', description: 'Design retainer' });
  await openApp(page, owner, '/plans');
  await expectText(page, 'Alder House');
  await captureScreen(page, 'plans/02-list');

  await pressButton(page, /Maison Lune/);
  await expectText(page, 'The last payment was declined');
  await captureScreen(page, 'plans/03-retrying');

  await pressButton(page, 'Ask for another way to pay');
  const hostedPageOpening = page.waitForEvent('popup');
  await pressButton(page, 'Open secure page');
  const hostedPage = await hostedPageOpening;
  await enterCard(hostedPage);
  await hostedPage.getByRole('checkbox').check();
  await pressButton(hostedPage, 'Save payment method');
  await expectText(page, 'Payment method saved');
  await hostedPage.close();
  await captureScreen(page, 'plans/07-method-saved');

  await pressButton(page, 'Done');
  await expectText(page, 'Visa ··4242');
  await pressButton(page, 'Back');
  await pressButton(page, /Alder House/);
  await expectText(page, 'Design retainer');
  await captureScreen(page, 'plans/04-active');

  await pressButton(page, 'Deactivate plan');
  await pressButton(page, 'Deactivate');
  await pressButton(page, 'Reactivate plan');
  await captureScreen(page, 'plans/05-reactivate');
});

test("the client's cancel page", async ({ page }) => {
  const plan = await createPlan(await createOwner(), {
    name: 'Alder House',
    description: 'Design retainer',
  });
  await page.goto(await readCancelLink(plan));
  await captureScreen(page, 'plans/06-cancel-page', PAGE_SIZES);
});
