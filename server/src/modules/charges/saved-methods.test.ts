import { expect } from 'vitest';
import { saveCard } from '@dev/scenarios/charges';
import { createSentInvoice } from '@dev/scenarios/invoices';
import { createOwnerWithClient, submitPayPage } from '@test/charges';
import { test } from '@test/test-server';

test('keeps a card that was saved while an earlier bank payment was settling', async ({
  server,
}) => {
  const { api, userId, clientId } = await createOwnerWithClient(server);
  const { paymentLink } = await createSentInvoice(server, { userId, clientId });
  await submitPayPage(server, paymentLink, {
    fieldSet: 'us_bank',
    amountCents: 100_000,
    hasConsent: true,
  });
  await server.moveClock('2027-01-12T15:00:00Z');
  await saveCard(server, { clientId });

  await server.moveClock('2027-01-15T15:00:00Z');

  const quote = (await api.get(`/charges/quote?clientId=${clientId}&amountCents=100`)).body;
  expect(quote.savedMethod.label).toBe('Visa ··4242');
});
