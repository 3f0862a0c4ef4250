import { readFile } from 'node:fs/promises';
import { enterCard } from './support/pay-page';
import { sendProtectableInvoice, signInToConsole } from './support/protection';
import { createOwner, listMail } from './support/server';
import { expect, expectText, openApp, pressButton, test } from './support/test';

test("a reissued invoice replaces the void one at the client's old link", async ({ page }) => {
  const owner = await createOwner();
  const invoice = await sendProtectableInvoice(owner, 'Northwind Films');
  await openApp(page, owner, `/invoices/${invoice.id}`);

  await pressButton(page, 'More actions');
  await pressButton(page, /Void and reissue/);
  await pressButton(page, 'Void and edit the copy');
  await pressButton(page, 'Send');
  await pressButton(page, 'Send $4,000.00 invoice');
  await expectText(page, 'Northwind Films owes');
  await page.goto(invoice.paymentLink);

  await expectText(page, 'sent INV-0002 in its place');
});

test('a reminder reaches the client with the PDF attached', async ({ page }) => {
  const owner = await createOwner();
  const invoice = await sendProtectableInvoice(owner, 'Northwind Films');
  await openApp(page, owner, `/invoices/${invoice.id}`);

  await pressButton(page, 'Remind');
  await pressButton(page, 'Send reminder');

  await expect
    .poll(() => listMail(invoice.clientEmail))
    .toContainEqual(
      expect.objectContaining({
        subject: expect.stringContaining('Reminder: invoice INV-0001'),
        attachmentNames: ['INV-0001.pdf'],
      }),
    );
});

test('an open invoice follows its funding and repayment without a refresh', async ({
  page,
  browser,
}) => {
  const owner = await createOwner();
  const invoice = await sendProtectableInvoice(owner, 'Juniper Press');
  await openApp(page, owner, `/invoices/${invoice.id}`);
  await pressButton(page, /Protect this invoice/);
  await pressButton(page, 'Request $3,880.00 now');
  await pressButton(page, 'Done');
  const otherPage = await browser.newPage();

  await signInToConsole(otherPage);
  const card = otherPage.getByRole('article').filter({ hasText: 'Juniper Press' });
  await card.getByRole('button', { name: 'Approve and fund' }).click();
  await expectText(page, "You've been paid");

  await otherPage.goto(invoice.paymentLink);
  await enterCard(otherPage);
  await pressButton(otherPage, 'Pay $4,000.00');
  await expectText(page, 'Funded and repaid');
  await otherPage.close();
});

test('an export for an accountant lists the invoices', async ({ page }) => {
  const owner = await createOwner();
  await sendProtectableInvoice(owner, 'Northwind Films');
  await openApp(page, owner, '/invoices');

  const downloading = page.waitForEvent('download');
  await pressButton(page, 'More actions');
  await pressButton(page, /Export invoices/);

  const csvText = await readFile(await (await downloading).path(), 'utf8');
  expect(csvText).toMatch(/INV-0001.*Northwind Films.*4000\.00/);
});
