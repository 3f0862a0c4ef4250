import { addFirstClient, fillLine } from './support/invoice-editor';
import { fillAddress, fillPersonalDetails } from './support/onboarding';
import { enterCard } from './support/pay-page';
import { createEmailAddress, listMail } from './support/server';
import { signInWithCode } from './support/sign-in';
import { expect, expectText, pressButton, test } from './support/test';

test('a new freelancer sends an invoice, is paid, and has a quarter set aside', async ({
  page,
  browser,
}) => {
  const ownerEmail = createEmailAddress('nora');
  const clientEmail = createEmailAddress('billing');

  await test.step('signs in with an e-mailed code', () => signInWithCode(page, ownerEmail));

  await test.step('passes the identity check', async () => {
    await fillPersonalDetails(page);
    await pressButton(page, 'Continue');
    await fillAddress(page);
    await pressButton(page, 'Continue');
    await page.getByLabel('Business name').fill('Vega Studio');
    await pressButton(page, 'Verify my identity');
    await expectText(page, "You're verified");
    await pressButton(page, 'Not now');
  });

  await test.step('opens an account', async () => {
    await pressButton(page, 'Open account');
    await pressButton(page, 'Open my account');
    await pressButton(page, 'Done');
  });

  await test.step('creates a 25% tax goal', async () => {
    await pressButton(page, /Start saving/);
    await page.getByLabel('Percent to set aside').fill('25');
    await pressButton(page, 'Create goal');
    await expectText(page, 'Taxes · 25%');
  });

  await test.step('writes an invoice', async () => {
    await pressButton(page, 'Invoice');
    await addFirstClient(page, 'Kite Bakery', clientEmail);
    await fillLine(page, 'Menu design', '2', '150');
    await pressButton(page, 'Add item');
    await fillLine(page, 'Print proofs', '1', '75.50');
    await expect(page.getByTestId('live-total')).toHaveText('Total$375.50');
  });

  await test.step('previews the document', async () => {
    const previewOpening = page.waitForEvent('popup');
    await pressButton(page, 'Preview');
    const preview = await previewOpening;
    await expectText(preview, 'Vega Studio');
    await expect(preview.getByRole('row', { name: /Subtotal/ })).toContainText('$375.50');
    await preview.close();
  });

  await test.step('sends it', async () => {
    await pressButton(page, 'Send');
    await expectText(page, `We'll email ${clientEmail}`);
    await pressButton(page, 'Send $375.50 invoice');
    await expectText(page, 'Kite Bakery owes');
    await pressButton(page, 'Back');
  });

  await test.step('the client pays by card from the e-mailed link', async () => {
    await expect.poll(() => listMail(clientEmail)).toHaveLength(1);
    const [invoiceMail] = await listMail(clientEmail);
    expect(invoiceMail.attachmentNames).toEqual([expect.stringMatching(/INV-0001.*\.pdf$/)]);
    const [payLink] = invoiceMail.text.match(/http\S+\/pay\/[\w-]+/);

    const clientPage = await browser.newPage();
    await clientPage.goto(payLink);
    await enterCard(clientPage);
    await pressButton(clientPage, 'Pay $375.50');
    await expectText(clientPage, 'Invoice paid');
    await clientPage.close();
  });

  // The card fee is 2.9% + $0.30, which is $11.19. A sweep rounds down.
  await test.step('the owner is notified, and the invoice is paid', async () => {
    await pressButton(page, /^Notifications/);
    await expectText(page, 'They paid $375.50. You receive $364.31 after fees.');
    await pressButton(page, /Kite Bakery paid INV-0001/);
    await expectText(page, /^Paid$/);
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
  });

  await test.step('Home shows the net amount, a quarter of it in the goal', async () => {
    await expectText(page, '+$364.31');
    await expect(page.getByRole('button', { name: /Taxes · 25%/ })).toContainText('$91.07');
    await expectText(page, /^\$273\.24$/);
  });
});
