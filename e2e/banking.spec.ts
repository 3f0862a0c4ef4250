import { createOwner, createOwnerWithoutAccount } from './support/server';
import { expect, expectText, openApp, pressButton, test } from './support/test';

test("links a bank on the provider's page", async ({ page }) => {
  await openApp(page, await createOwnerWithoutAccount(), '/accounts/new?choice=link');

  const popup = page.waitForEvent('popup');
  await pressButton(page, 'Continue to my bank');
  await pressButton(await popup, 'Summit Savings');
  await pressButton(page, 'View account');

  await expectText(page, 'Read-mostly');
  await expectText(page, 'Fern Street Coffee');
});

test('moves money once when the app is closed before the answer arrives', async ({ page }) => {
  const owner = await createOwner({ availableCents: 50_000 });
  await openApp(page, owner, '/transfers/new');
  await page.getByLabel('Amount').fill('120');
  await pressButton(page, 'Review transfer');
  // The server receives the request, and the app never receives the answer.
  const delivery = new Promise((resolve) => {
    void page.route('**/transfers', (route) => resolve(route.fetch()), { times: 1 });
  });

  await pressButton(page, 'Send $120.00');
  await delivery;
  await page.reload();

  await expectText(page, 'Your $120.00 transfer went through.');
  expect((await owner.api.get('/transfers')).items).toMatchObject([{ amountCents: 12_000 }]);
});
