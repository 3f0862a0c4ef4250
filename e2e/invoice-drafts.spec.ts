import { API_URL } from './support/environment';
import { addFirstClient, fillLine } from './support/invoice-editor';
import { createOwner } from './support/server';
import { expect, expectText, openApp, pressButton, test } from './support/test';

test('an offline draft for a new client survives a restart and syncs once', async ({ page }) => {
  const owner = await createOwner();
  await openApp(page, owner, '/invoices/new');
  await pressButton(page, /Choose a client/);
  await expectText(page, 'Billing address');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  // Only the API is cut off, because the restart loads the app from Metro.
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await addFirstClient(page, 'Kite Bakery', 'sam@kite.example');
  await fillLine(page, 'Menu design', '2', '150');

  await page.goto('/invoices?status=draft');
  await expectText(page, 'On this phone');
  await page.unrouteAll();

  await expect(page.getByText('On this phone')).toBeHidden();
  const { items: drafts } = await owner.api.get('/invoices');
  expect(drafts).toMatchObject([{ clientName: 'Kite Bakery', totalCents: 30_000 }]);
  expect((await owner.api.get('/clients')).items).toHaveLength(1);
});
