import { randomBytes } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import supertest from 'supertest';
import { expect } from 'vitest';
import { payInvoice } from '@dev/scenarios/charges';
import { createSentInvoice } from '@dev/scenarios/invoices';
import { getAvailableCents, openPayPage, submitPayPage } from '@test/charges';
import { searchDatabase } from '@test/search-database';
import { test } from '@test/test-server';
import { saveLogo } from '@/modules/settings/profile';

/** The invoice is for $1,000.00, unless `options` says otherwise. */
async function createOwnerWithInvoice(server, options = {}) {
  const owner = await server.createOwnerWithAccount();
  const invoice = await createSentInvoice(server, { userId: owner.userId, ...options });
  return { ...owner, invoiceId: invoice.id, link: invoice.paymentLink };
}

async function getInvoiceStatus({ api, invoiceId }) {
  return (await api.get(`/invoices/${invoiceId}`)).body.status;
}

test('marks the invoice paid and notifies the owner when the client pays by card', async ({
  server,
}) => {
  const owner = await createOwnerWithInvoice(server);

  await submitPayPage(server, owner.link, { amountCents: 100_000 });

  expect(await getInvoiceStatus(owner)).toBe('paid');
  expect((await owner.api.get('/charges')).body.items).toMatchObject([
    { status: 'succeeded', invoiceNumber: 'INV-0001', netCents: 97_070 },
  ]);
  expect(JSON.stringify((await owner.api.get('/notifications')).body.items[0])).toContain(
    'INV-0001',
  );
});

test('shows and charges a subtotal that was rounded once', async ({ server }) => {
  const items = [
    { desc: 'Design', qty: 1.5, unitCents: 8_533 },
    { desc: 'Copy', qty: 2.5, unitCents: 4_111 },
    { desc: 'Proofs', qty: 0.5, unitCents: 9_999 },
  ];
  const { link, invoiceId } = await createOwnerWithInvoice(server, { items });

  expect((await openPayPage(server, link)).text).toContain('Pay $280.77');
  expect(await payInvoice(server, { invoiceId })).toMatchObject({ amountCents: 28_077 });
});

test("sends yen in their own unit and settles at the processor's rate", async ({ server }) => {
  const items = [{ desc: 'Workshop', qty: 3, unitCents: 18_500 }];
  const { invoiceId } = await createOwnerWithInvoice(server, { items, currency: 'JPY' });

  const charge = await payInvoice(server, { invoiceId });

  expect(await server.fakes.cardProcessor.listReceivedCharges()).toEqual([
    { amountCents: 55_500, currency: 'JPY' },
  ]);
  expect(charge).toMatchObject({ settlementRate: 0.006633, grossUsdCents: 36_813 });
});

test('refuses a payment when the amount due changed after the page loaded', async ({ server }) => {
  const { link } = await createOwnerWithInvoice(server);

  const response = await submitPayPage(server, link, { amountCents: 60_000 });

  expect(response.body).toMatchObject({ status: 409, code: 'amount_changed' });
  expect(await server.fakes.cardProcessor.listReceivedCharges()).toEqual([]);
});

test('moves money once when the client pays twice at the same time', async ({ server }) => {
  const owner = await createOwnerWithInvoice(server);

  await Promise.all([1, 2].map(() => submitPayPage(server, owner.link, { amountCents: 100_000 })));

  expect(await getAvailableCents(owner)).toBe(97_070);
});

test('keeps one charge when the processor times out and the client pays again', async ({
  server,
}) => {
  const { api, link } = await createOwnerWithInvoice(server);
  await server.kit.addFault({ call: 'cardProcessor.createCharge', mode: 'timeout_after_accept' });

  await submitPayPage(server, link, { amountCents: 100_000 });
  expect((await openPayPage(server, link)).text).toContain('Confirming your payment');
  await submitPayPage(server, link, { amountCents: 100_000 });
  await server.runUntilIdle();

  expect((await api.get('/charges')).body.items).toMatchObject([{ status: 'succeeded' }]);
});

test('answers a decline with its reason and leaves the invoice payable', async ({ server }) => {
  const owner = await createOwnerWithInvoice(server);

  const decline = await submitPayPage(server, owner.link, {
    amountCents: 100_000,
    outcome: 'declined',
  });
  await submitPayPage(server, owner.link, { amountCents: 100_000 });

  expect(decline.body.userMessage).toBe('The card was declined. Nothing was charged.');
  expect(await getInvoiceStatus(owner)).toBe('paid');
});

test('never marks the invoice paid when a pending bank payment fails', async ({ server }) => {
  const owner = await createOwnerWithInvoice(server);
  await payInvoice(server, { invoiceId: owner.invoiceId, fieldSet: 'us_bank', outcome: 'failed' });
  expect((await openPayPage(server, owner.link)).text).toContain('Payment processing');

  await server.moveClock('2027-01-14T15:00:00Z');

  expect(await getInvoiceStatus(owner)).toBe('sent');
  expect((await owner.api.get('/charges')).body.items).toMatchObject([
    { status: 'failed', failureReason: 'The bank account has insufficient funds.' },
  ]);
});

test('reopens the invoice when a bank payment is returned', async ({ server }) => {
  const owner = await createOwnerWithInvoice(server);
  await payInvoice(server, {
    invoiceId: owner.invoiceId,
    fieldSet: 'us_bank',
    outcome: 'returned',
  });
  await server.moveClock('2027-01-14T15:00:00Z');
  expect(await getInvoiceStatus(owner)).toBe('paid');

  await server.moveClock('2027-01-17T15:00:00Z');

  expect(await getInvoiceStatus(owner)).toBe('sent');
  expect(await getAvailableCents(owner)).toBe(0);
});

test('offers no payment form in a sanctioned country', async ({ server }) => {
  const { link } = await createOwnerWithInvoice(server, { client: { country: 'CU' } });

  expect((await openPayPage(server, link)).text).not.toContain('<form');
});

test('points a replaced invoice to its reissue', async ({ server }) => {
  const { api, invoiceId, link } = await createOwnerWithInvoice(server);
  const { body: voided } = await api.post(`/invoices/${invoiceId}/void`, { reissue: true });
  const { body: reissue } = await api.post(`/invoices/${voided.replacedById}/send`).expect(200);

  const page = await openPayPage(server, link);

  expect(page.text).toContain(`href="${new URL(reissue.paymentLink).pathname}"`);
});

test('answers an unknown link with a 404 page', async ({ server }) => {
  const response = await server.api.get('/pay/unknown%00');

  expect(response.status).toBe(404);
  expect(response.text).toContain('find this link');
});

test("shows the owner's text as text", async ({ server }) => {
  const notes = 'R&D "phase 2" <draft>\nSecond line\nThird line';
  const { link } = await createOwnerWithInvoice(server, { notes });

  expect((await openPayPage(server, link)).text).toContain(
    'R&amp;D &quot;phase 2&quot; &lt;draft&gt;\nSecond line\nThird line',
  );
});

test('stays within 50 KB compressed for the largest invoice', async ({ server }) => {
  const items = Array.from({ length: 200 }, () => ({
    desc: randomBytes(1_500).toString('base64'),
    qty: 1,
    unitCents: 100,
  }));
  const { link } = await createOwnerWithInvoice(server, { items });
  const { text: html } = await openPayPage(server, link);

  let byteCount = gzipSync(html).length;
  for (const [assetPath] of html.matchAll(/\/assets\/[\w.]+/g)) {
    byteCount += gzipSync(await (await fetch(server.url + assetPath)).text()).length;
  }

  expect(byteCount).toBeLessThan(50_000);
});

test('returns 429 for the sixteenth attempt in an hour', async ({ server }) => {
  const { link } = await createOwnerWithInvoice(server);
  const submitDeclinedCard = () =>
    submitPayPage(server, link, { amountCents: 100_000, outcome: 'declined' });
  for (let attemptIndex = 0; attemptIndex < 15; attemptIndex += 1) await submitDeclinedCard();

  expect((await submitDeclinedCard()).status).toBe(429);
});

for (const [fieldSet, values] of [
  ['card', { number: '4242424242424242', expiry: '12/30', securityCode: '123' }],
  ['us_bank', { number: '000123456789', routingNumber: '110000000', holderName: 'Northwind' }],
] as const) {
  test(`keeps a ${fieldSet} number and the link out of tables and logs`, async ({ server }) => {
    const owner = await createOwnerWithInvoice(server);
    const { pathname } = new URL(owner.link);
    const vault = await supertest(server.kit.partnerUrl)
      .post(`/vault/${fieldSet}/tokens`)
      .send(values);

    await server.api.post(pathname, { ...vault.body, amountCents: 100_000, hasConsent: true });
    await server.moveClock('2027-01-14T15:00:00Z');

    expect(await getInvoiceStatus(owner)).toBe('paid');
    expect(await searchDatabase(server.db, values.number)).toEqual([]);
    expect(server.logLines.join()).not.toMatch(new RegExp(`${values.number}|${pathname}`));
  });
}

test("shows the owner's logo, served under the pay link", async ({ server }) => {
  const { userId, link } = await createOwnerWithInvoice(server);
  const logo = { fileName: 'logo.png', contentType: 'image/png', content: Buffer.from('logo') };
  await saveLogo(server.dependencies, userId, logo);

  const { text } = await openPayPage(server, link);

  expect(text).toContain(`src="${new URL(link).pathname}/logo"`);
  expect((await openPayPage(server, `${link}/logo`)).body).toEqual(Buffer.from('logo'));
});
