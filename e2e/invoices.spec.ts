import { sendProtectableInvoice } from './support/protection';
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
