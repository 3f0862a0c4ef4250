import { linkBank, startTransfer } from '@dev/scenarios/banking';
import { addPayee, payBill } from '@dev/scenarios/bills';
import { chargeSavedMethod, saveCard } from '@dev/scenarios/charges';
import { openDispute } from '@dev/scenarios/disputes';
import { createSavingsGoal } from '@dev/scenarios/goals';
import { createDraftInvoice, createSentInvoice } from '@dev/scenarios/invoices';
import { startPlan } from '@dev/scenarios/plans';
import { createOutsidePayment, createProtectionRequest } from '@dev/scenarios/protections';

/** Creates an owner with one record of every kind, and returns the owner and the records' ids. */
export async function createOwnerWithRecords(server) {
  const owner = await server.createOwnerWithAccount({ availableCents: 5_000_000 });
  const { userId, accountId, api } = owner;
  const getCreatedId = async (path, body) => (await api.post(path, body)).body.id;
  const getFirstId = async (path) => (await api.get(path)).body.items[0].id;

  const { id: linkedAccountId } = await linkBank(server, { userId });
  const payee = await addPayee(server, { userId });
  const invoice = await createSentInvoice(server, { userId });
  const { id: invoiceId, clientId } = invoice;
  await saveCard(server, { clientId });
  const disputedCharge = await chargeSavedMethod(server, { clientId, amountCents: 9_000 });
  const dispute = await openDispute(server, { chargeId: disputedCharge.id });
  const transfer = {
    userId,
    fromAccountId: accountId,
    toAccountId: linkedAccountId,
    amountCents: 100,
  };

  const ids = {
    accountId,
    linkedAccountId,
    clientId,
    invoiceId,
    payeeId: payee.id,
    disputeId: dispute.id,
    evidenceId: dispute.evidenceFiles[0].id,
    draftId: (await createDraftInvoice(server, { userId, clientId })).id,
    goalId: (await createSavingsGoal(server, { userId, balanceCents: 10_000 })).id,
    transferId: (await startTransfer(server, transfer)).id,
    billPaymentId: (await payBill(server, { userId, payeeId: payee.id, amountCents: 100 })).id,
    invoicePaymentId: (await createOutsidePayment(server, { userId, invoiceId, amountCents: 100 }))
      .id,
    protectionId: (await createProtectionRequest(server, { userId, invoiceId })).id,
    chargeId: (await chargeSavedMethod(server, { clientId, amountCents: 9_000 })).id,
    planId: (await startPlan(server, { clientId })).id,
    bankLinkId: await getCreatedId('/bank-links', { returnUrl: 'paidwick://session-return' }),
    paymentRequestId: await getCreatedId('/payment-requests', { clientId, amountCents: 5_000 }),
    formationId: await getCreatedId('/formations', {}),
    notificationId: await getFirstId('/notifications'),
    deviceId: await getFirstId('/devices'),
  };
  return { ...owner, ids, billerId: await getFirstId('/billers?query=power') };
}
