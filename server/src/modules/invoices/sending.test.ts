import { expect, vi } from 'vitest';
import { createDraftInvoice, createSentInvoice, SAMPLE_CLIENT } from '@dev/scenarios/invoices';
import { recordCheck } from '@test/invoices';
import { test } from '@test/test-server';

function createSmtpError(command: string, responseCode: number) {
  return Object.assign(new Error('refused'), { command, responseCode });
}

test('mails the client the pay link with the PDF attached', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const draft = await createDraftInvoice(server, { userId });

  const { body: invoice } = await api.post(`/invoices/${draft.id}/send`).expect(200);

  expect(await server.listMail(SAMPLE_CLIENT.email)).toMatchObject([
    {
      subject: 'Invoice INV-0001 from Vega Studio',
      text: expect.stringContaining(invoice.paymentLink),
      attachments: [{ filename: 'INV-0001.pdf' }],
    },
  ]);
});

test('numbers simultaneous sends without gaps or repeats', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const drafts = await Promise.all(
    [100, 0, 200, 300].map((totalCents) => createDraftInvoice(server, { userId, totalCents })),
  );

  const responses = await Promise.all(drafts.map(({ id }) => api.post(`/invoices/${id}/send`)));

  const outcomes = responses.map(({ body }) => body.number ?? body.code);
  expect(outcomes.toSorted()).toEqual(['INV-0001', 'INV-0002', 'INV-0003', 'zero_total']);
});

test('mails once when the send request is repeated', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const { id } = await createDraftInvoice(server, { userId });

  await Promise.all([1, 2, 3].map(() => api.post(`/invoices/${id}/send`).expect(200)));

  expect(await server.listMail(SAMPLE_CLIENT.email)).toHaveLength(1);
});

test('returns 409 when the owner has no account to be paid into', async ({ server }) => {
  const { api, userId } = await server.createApprovedOwner();
  const { id } = await createDraftInvoice(server, { userId });

  const response = await api.post(`/invoices/${id}/send`);

  expect(response.body).toMatchObject({ status: 409, code: 'account_required' });
});

test('returns 429 for the 101st send in an hour', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const { id } = await createDraftInvoice(server, { userId });
  for (let index = 0; index < 100; index += 1) await api.post(`/invoices/${id}/send`).expect(200);

  const response = await api.post(`/invoices/${id}/send`).expect(429);

  expect(response.body.userMessage).toContain('100 invoices an hour');
});

test("follows a client's new name on a draft but not on a sent invoice", async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const { clientId } = await createSentInvoice(server, { userId });
  await createDraftInvoice(server, { userId, clientId });

  await api.put(`/clients/${clientId}`, { ...SAMPLE_CLIENT, name: 'Southwind' });

  expect((await api.get('/invoices')).body.items).toMatchObject([
    { status: 'draft', clientName: 'Southwind' },
    { status: 'sent', clientName: 'Northwind Films' },
  ]);
});

test('keeps the characters and lines of a note in the e-mail', async ({ server }) => {
  const { userId } = await server.createOwnerWithAccount();
  await createSentInvoice(server, { userId, notes: 'R&D "phase 2" <draft>\nTwo\nThree' });

  const [mail] = await server.listMail(SAMPLE_CLIENT.email);

  expect(mail?.text).toContain('R&D "phase 2" <draft>\nTwo\nThree');
  expect(mail?.html).toContain('R&amp;D &quot;phase 2&quot; &lt;draft&gt;\nTwo\nThree');
});

test('mails the link without an attachment when the PDF fails to render', async ({ server }) => {
  const { userId } = await server.createOwnerWithAccount();
  vi.spyOn(server.dependencies.pdfRenderer, 'render').mockRejectedValue(new Error('crashed'));

  const invoice = await createSentInvoice(server, { userId });

  expect(await server.listMail(SAMPLE_CLIENT.email)).toMatchObject([
    { text: expect.stringContaining(invoice.paymentLink), attachments: [] },
  ]);
  expect(server.takeErrorLogs()).toMatchObject([{ msg: 'invoice PDF failed' }]);
});

test('tells the owner when the recipient is refused permanently', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  await server.runUntilIdle();
  vi.spyOn(server.dependencies.mailer, 'send').mockRejectedValueOnce(
    createSmtpError('RCPT TO', 550),
  );

  const { id } = await createSentInvoice(server, { userId });
  await server.runUntilIdle();

  expect((await api.get(`/invoices/${id}`)).body.timeline.at(-1).kind).toBe('delivery_failed');
  expect((await api.get('/notifications')).body.items[0].title).toBe(
    "INV-0001 didn't reach Northwind Films",
  );
});

test('leaves the job to be retried when the refusal is temporary', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  await server.runUntilIdle();
  vi.spyOn(server.dependencies.mailer, 'send').mockRejectedValueOnce(
    createSmtpError('RCPT TO', 451),
  );

  const { id } = await createSentInvoice(server, { userId });
  await server.runUntilIdle();

  expect(server.takeErrorLogs()).toMatchObject([{ job: 'deliver_invoice' }]);
  expect((await api.get(`/invoices/${id}`)).body.timeline).toMatchObject([{ kind: 'sent' }]);
});

test("resends to the client's corrected address", async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const invoice = await createSentInvoice(server, { userId });
  await server.runUntilIdle();
  await api.put(`/clients/${invoice.clientId}`, {
    ...SAMPLE_CLIENT,
    email: 'ap@northwind.example',
  });

  await api.post(`/invoices/${invoice.id}/resend`).expect(200);

  expect(await server.listMail('ap@northwind.example')).toHaveLength(1);
});

test('returns 409 for a reminder of a paid invoice', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const invoice = await createSentInvoice(server, { userId });
  await recordCheck(server, invoice);

  const response = await api.post(`/invoices/${invoice.id}/remind`);

  expect(response.body).toMatchObject({ status: 409, code: 'invoice_not_open' });
});
