import { API_URL } from './support/environment';
import { createClient, sendInvoice } from './support/invoices';
import { enterCard, enterIban } from './support/pay-page';
import { createPlan, readCancelLink } from './support/plans';
import { createOwner } from './support/server';
import { expect, expectNoAxeViolations, expectText, pressButton, test } from './support/test';

test('a client pays after a decline, and no card number reaches our server', async ({ page }) => {
  const owner = await createOwner();
  const { paymentLink } = await sendInvoice(owner, await createClient(owner));
  const postedBodies: string[] = [];
  page.on('request', (request) => {
    if (request.url() === paymentLink) postedBodies.push(request.postData() ?? '');
  });
  await page.goto(paymentLink);

  await enterCard(page, '4000000000000002');
  await pressButton(page, 'Pay $375.50');
  await expect(page.getByRole('alert')).toHaveText('The card was declined. Nothing was charged.');
  await expectNoAxeViolations(page);
  await enterCard(page, '4242424242424242');
  await pressButton(page, 'Pay $375.50');

  await expectText(page, 'Invoice paid');
  await expectNoAxeViolations(page);
  expect(postedBodies.join()).toContain('"token"');
  expect(postedBodies.join()).not.toMatch(/\d{16}/);
});

test('a euro invoice paid by IBAN shows as processing, on a dark desktop', async ({ page }) => {
  const owner = await createOwner();
  const client = await createClient(owner, 'Maison Lune', { country: 'FR' });
  const { paymentLink } = await sendInvoice(owner, client, { currency: 'EUR' });
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto(paymentLink);

  await enterIban(page);
  await expectNoAxeViolations(page);
  await pressButton(page, 'Pay €375.50');

  await expectText(page, 'Payment processing');
  await expectNoAxeViolations(page);
});

test('a page that is out of date charges nothing and shows the new amount', async ({ page }) => {
  const owner = await createOwner();
  const invoice = await sendInvoice(owner, await createClient(owner));
  await page.goto(invoice.paymentLink);
  await enterCard(page);
  await owner.api.post(`/invoices/${invoice.id}/payments`, { amountCents: 7_550, method: 'check' });

  await pressButton(page, 'Pay $375.50');

  await expect(page.getByRole('button', { name: 'Pay $300.00' })).toBeVisible();
  expect((await owner.api.get('/charges')).items).toEqual([]);
});

test('the plan, void and unknown-link pages have no axe violations', async ({ page }) => {
  const owner = await createOwner();
  const client = await createClient(owner);
  const invoice = await sendInvoice(owner, client);
  await owner.api.post(`/invoices/${invoice.id}/void`, {});
  const request = await owner.api.post('/payment-requests', {
    clientId: client.id,
    amountCents: 120_000,
    interval: 'monthly',
  });

  for (const url of [request.url, invoice.paymentLink, `${API_URL}/pay/unknown`]) {
    await page.goto(url);
    await expectNoAxeViolations(page);
  }
});

test('a client cancels a plan from the link in their receipt', async ({ page }) => {
  const owner = await createOwner();
  const plan = await createPlan(owner, { name: 'Alder House' });
  await page.goto(await readCancelLink(plan));
  await expectNoAxeViolations(page);

  await pressButton(page, 'Cancel future payments');

  await expectText(page, 'Recurring payment canceled');
  expect((await owner.api.get(`/plans/${plan.id}`)).active).toBe(false);
});
