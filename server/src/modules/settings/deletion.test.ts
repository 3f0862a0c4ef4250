import { expect } from 'vitest';
import { linkBank, reportBankTransaction, startTransfer } from '@dev/scenarios/banking';
import { addPayee, payBill } from '@dev/scenarios/bills';
import { payInvoice, saveCard } from '@dev/scenarios/charges';
import { decideDispute, openDispute } from '@dev/scenarios/disputes';
import { createFiledFormation } from '@dev/scenarios/formations';
import { createClient, createDraftInvoice, createSentInvoice } from '@dev/scenarios/invoices';
import { startPlan } from '@dev/scenarios/plans';
import { protectInvoice } from '@dev/scenarios/protections';
import { SAMPLE_LOGO } from '@test/sample-logo';
import { searchDatabase } from '@test/search-database';
import { test } from '@test/test-server';
import { savedMethods } from '@/modules/charges/tables';
import { invoices } from '@/modules/invoices/tables';
import { startSession } from '@/modules/users/sessions';
import { users } from '@/modules/users/tables';

const OWNER = {
  email: 'zelda@example.com',
  legalName: 'Zelda Quarrington',
  businessName: 'Marmalade Works',
  dob: '1962-08-23',
  phone: '5035550142',
  address: { line1: '77 Gooseberry Lane', city: 'Portland', state: 'OR', zip: '97205' },
};

/** Creates an owner with a saved card, an active plan and a weekly invoice that is unpaid. */
async function createBillingOwner(server) {
  const owner = await server.createOwnerWithAccount(OWNER);
  const { userId } = owner;
  const client = { name: 'Halcyon Films', email: 'ap@halcyon.example' };
  const { id: clientId } = await createClient(server, { userId, ...client });
  await saveCard(server, { clientId });
  await startPlan(server, { clientId, amountCents: 20_000, interval: 'weekly' });
  const invoice = await createSentInvoice(server, { userId, clientId, recurring: 'weekly' });
  const linkedAccount = await linkBank(server, { userId });
  return { ...owner, clientId, invoice, linkedAccountId: linkedAccount.id };
}

async function addRecordsInOtherModules(server, { api, userId, clientId, linkedAccountId }) {
  await api.put('/me/logo').attach('file', SAMPLE_LOGO, 'logo.png').expect(200);
  await api.put('/me/push-token', { token: 'zelda-push-token', platform: 'ios' }).expect(204);
  await api.post('/goals', { name: 'Sabbatical', ruleType: 'monthly', ruleMonthlyCents: 100 });
  await reportBankTransaction(server, {
    accountId: linkedAccountId,
    amountCents: -4_200,
    description: 'Corner Pharmacy',
  });
  const payee = await addPayee(server, { userId, accountAtBiller: '7700123499' });
  await payBill(server, { userId, payeeId: payee.id, amountCents: 1_000 });
  await createDraftInvoice(server, { userId, clientId, notes: 'Unsent thoughts' });
  await createFiledFormation(server, {
    userId,
    members: [{ name: 'Barnaby Thistle', percent: 100 }],
    hasEin: true,
  });

  const fundedInvoice = await createSentInvoice(server, { userId, clientId });
  await protectInvoice(server, { userId, invoiceId: fundedInvoice.id });
  const charge = await payInvoice(server, { invoiceId: fundedInvoice.id });
  const dispute = await openDispute(server, { chargeId: charge.id });
  await api
    .post(`/disputes/${dispute.id}/evidence`)
    .attach('file', SAMPLE_LOGO, 'passport-scan.png')
    .expect(201);
  await decideDispute(server, { disputeId: dispute.id, outcome: 'won' });
}

/** Transfers the balance out, waits for it to arrive, and deletes the account. */
async function withdrawAndDelete(server, { api, userId, accountId, linkedAccountId }) {
  const { availableCents } = (await api.get(`/accounts/${accountId}`)).body;
  await startTransfer(server, {
    userId,
    fromAccountId: accountId,
    toAccountId: linkedAccountId,
    amountCents: availableCents,
  });
  await server.runUntilIdle();
  await server.moveClock('2027-01-15T15:00:00Z');
  await api.delete('/me').expect(204);
  await server.runUntilIdle();
}

/** The `fakes` schema stands for the partners' own systems, which keep their own records. */
async function listOurTablesHolding(server, text) {
  const tableNames = await searchDatabase(server.db, text);
  return tableNames.filter((name) => !name.startsWith('fakes.'));
}

test('leaves personal data only in the named retained records', async ({ server }) => {
  const owner = await createBillingOwner(server);
  await addRecordsInOtherModules(server, owner);

  await withdrawAndDelete(server, owner);

  const expectedTables = {
    'zelda@example.com': [],
    '5035550142': [],
    'iPhone 16': [],
    'zelda-push-token': [],
    [SAMPLE_LOGO.toString('hex')]: [],
    'passport-scan': [],
    'Corner Pharmacy': [],
    '7700123499': [],
    Sabbatical: [],
    'Unsent thoughts': [],
    'Barnaby Thistle': [],
    Quarrington: ['public.retained_identities'],
    '1962-08-23': ['public.retained_identities'],
    Gooseberry: ['public.invoices', 'public.retained_identities'],
    Marmalade: ['public.invoices', 'public.saved_methods'],
    'ap@halcyon.example': ['public.invoice_events', 'public.invoices'],
    'Halcyon Films': ['public.invoices', 'public.staff_decisions', 'public.transactions'],
  };
  const actualTables = {};
  for (const text of Object.keys(expectedTables)) {
    actualTables[text] = await listOurTablesHolding(server, text);
  }
  expect(actualTables).toEqual(expectedTables);
});

test('deletes the tax id and saved cards from the vault', async ({ server }) => {
  const owner = await createBillingOwner(server);
  const [{ token: cardToken }] = await server.db.select().from(savedMethods);
  const [{ ssnToken }] = await server.db.select().from(users);

  await withdrawAndDelete(server, owner);

  expect(await server.fakes.vault.findMethod(cardToken)).toBeNull();
  expect(await searchDatabase(server.db, ssnToken)).toEqual([]);
});

test('revokes devices and pay links', async ({ server }) => {
  const owner = await createBillingOwner(server);

  await withdrawAndDelete(server, owner);

  const [{ payToken }] = await server.db.select().from(invoices);
  const responses = await Promise.all([
    owner.api.get('/me'),
    server.api.get(new URL(owner.invoice.paymentLink).pathname),
    server.api.get(`/pay/${payToken}`),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([401, 404, 404]);
});

test('stops plans, repeating invoices and reminders', async ({ server }) => {
  const owner = await createBillingOwner(server);
  await withdrawAndDelete(server, owner);
  const earlierMail = await server.listMail('ap@halcyon.example');

  await server.moveClock('2027-03-15T15:00:00Z');

  expect(await server.listMail('ap@halcyon.example')).toEqual(earlierMail);
  expect(await server.listMail(`${owner.userId}@deleted.invalid`)).toEqual([]);
});

test('confirms the deletion by e-mail', async ({ server }) => {
  const { api, email } = await server.createApprovedOwner();

  await api.delete('/me').expect(204);

  expect((await server.listMail(email))[0].subject).toBe('Your Paidwick account is deleted');
});

test('lets the same address sign up afresh', async ({ server }) => {
  const { api, email, userId } = await server.createOwnerWithAccount();
  await api.delete('/me').expect(204);

  const { user } = await startSession(server.dependencies, { email });

  expect(user.id).not.toBe(userId);
  expect(user).toMatchObject({ email, kycStatus: 'pending', legalName: null });
});
