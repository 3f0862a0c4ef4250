import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import moment from 'moment';
import { captureScreen, PAGE_SIZES } from '../support/capture';
import { API_URL } from '../support/environment';
import {
  createEmailAddress,
  createOwner,
  listMail,
  postToDevConsole,
  signIn,
} from '../support/server';
import { expect, test } from '../support/test';

const OUTPUT_DIRECTORY = 'screenshots/documents';

/** Saves each page as `<name>-<page>.png`. Needs `pdftoppm`, from Poppler. */
async function capturePdf(owner, path: string, name: string): Promise<void> {
  const response = await fetch(API_URL + path, {
    headers: { Authorization: `Bearer ${owner.accessToken}` },
  });
  expect(response.status).toBe(200);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  execFileSync('pdftoppm', ['-png', '-r', '110', '-', `${OUTPUT_DIRECTORY}/${name}`], {
    input: Buffer.from(await response.arrayBuffer()),
  });
}

test('e-mails', async ({ page }) => {
  async function captureLatestMail(to: string, name: string): Promise<void> {
    const [mail] = await listMail(to);
    await page.setContent(mail.html);
    await captureScreen(page, `documents/${name}`, PAGE_SIZES);
  }

  const newUser = await signIn(createEmailAddress('nora'));
  await captureLatestMail(newUser.email, '01-code-mail');

  const owner = await createOwner();
  const email = createEmailAddress('billing');
  const client = await owner.api.post('/clients', { name: 'Alder House', email, country: 'US' });
  const { id: invoiceId } = await owner.api.post('/invoices', {
    clientId: client.id,
    items: [{ desc: 'Brand identity', qty: 1, unitCents: 380_000 }],
    currency: 'USD',
    dueDate: moment().add(30, 'days').format('YYYY-MM-DD'),
    notes: 'Thank you! The final files are in our shared folder.',
  });
  await owner.api.post(`/invoices/${invoiceId}/send`);
  await captureLatestMail(email, '02-invoice-mail');

  await owner.api.post(`/invoices/${invoiceId}/remind`);
  await captureLatestMail(email, '03-reminder-mail');

  await postToDevConsole('/invoice-payments', { invoiceId });
  await captureLatestMail(email, '04-receipt-mail');
  await captureLatestMail(owner.email, '05-owner-notification-mail');
});

test("the seeded owner's PDFs", async () => {
  const owner = await signIn('nora@vega.example');
  const { items: invoices } = await owner.api.get('/invoices?status=sent&query=alder');
  await capturePdf(owner, `/invoices/${invoices[0].id}/pdf`, '06-invoice');

  const { items: accounts } = await owner.api.get('/accounts');
  const account = accounts.find(({ kind }) => kind === 'internal');
  const month = moment().subtract(1, 'month').format('YYYY-MM');
  await capturePdf(owner, `/accounts/${account.id}/statements/${month}`, '07-statement');
});
