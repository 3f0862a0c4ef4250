import { expect } from 'vitest';
import { rejectTransfer } from '@dev/scenarios/banking';
import { returnBillPayment } from '@dev/scenarios/bills';
import { postDeposit } from '@dev/scenarios/owners';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { setAccountFrozen } from '@/modules/accounts/freezing';
import { canSend, creditIncome, passWeek, startTransfer } from './model';

const WEEK_MS = 7 * 86_400_000;

function buildTransferBody({ accountId, linkedAccountId }, amountCents, isOutgoing) {
  const [fromAccountId, toAccountId] = isOutgoing
    ? [accountId, linkedAccountId]
    : [linkedAccountId, accountId];
  return { fromAccountId, toAccountId, amountCents };
}

async function sendTransfer({ owner, model, post, injectFault }, amountCents, isOutgoing) {
  const isAccepted = !isOutgoing || canSend(model, amountCents);
  const isDeclined = isAccepted && (await injectFault('ledger.startAchTransfer'));
  const { id } = await post(
    '/transfers',
    buildTransferBody(owner, amountCents, isOutgoing),
    isAccepted,
  );
  if (isAccepted && !isDeclined) startTransfer(model, { id, amountCents, isOutgoing });
}

/** Each command runs on the server and on the model. One that does not apply does nothing. */
export const BANKING_COMMANDS = {
  async deposit({ server, owner, model, amountCents }) {
    await postDeposit(server, { accountId: owner.accountId, amountCents });
    creditIncome(model, amountCents);
  },
  transferOut: (step) => sendTransfer(step, step.amountCents, true),
  // Small, so that the linked bank always has the funds.
  transferIn: (step) => sendTransfer(step, Math.ceil(step.amountCents / 100), false),
  async scheduleTransfer({ owner, model, amountCents, post, getDate }) {
    if (model.scheduledTransfer || model.isFrozen) return;
    const { id } = await post('/transfers', {
      ...buildTransferBody(owner, amountCents, true),
      scheduledFor: getDate(2),
    });
    model.scheduledTransfer = { id, amountCents, isOutgoing: true };
  },
  async rejectTransfer({ server, model }) {
    const transfer = model.transfers.pop();
    if (!transfer) return;
    await rejectTransfer(server, { transferId: transfer.id });
    if (transfer.isOutgoing) model.availableCents += transfer.amountCents;
    else if (transfer.status === 'completed') model.availableCents -= transfer.amountCents;
  },
  async payBill({ owner, model, amountCents, post, injectFault, getDate }) {
    const isAccepted = canSend(model, amountCents);
    const isDeclined = isAccepted && (await injectFault('billers.sendPayment'));
    const { id } = await post(
      '/bill-payments',
      { payeeId: owner.payeeId, amountCents, sendOn: getDate(0) },
      isAccepted,
    );
    if (!isAccepted || isDeclined) return;
    model.availableCents -= amountCents;
    model.bills.push({ id, amountCents });
  },
  async returnBill({ server, model }) {
    const bill = model.bills.pop();
    if (!bill) return;
    await returnBillPayment(server, { billPaymentId: bill.id });
    model.availableCents += bill.amountCents;
  },
  async addToGoal({ owner, model, amountCents, post }) {
    if (model.isFrozen) return;
    const isAccepted = amountCents <= model.availableCents;
    await post(`/goals/${owner.goalId}/add`, { amountCents }, isAccepted);
    if (!isAccepted) return;
    model.availableCents -= amountCents;
    model.goalCents += amountCents;
  },
  async withdrawFromGoal({ owner, model, amountCents, post }) {
    const isAccepted = amountCents <= model.goalCents;
    await post(`/goals/${owner.goalId}/withdraw`, { amountCents }, isAccepted);
    if (!isAccepted) return;
    model.availableCents += amountCents;
    model.goalCents -= amountCents;
  },
  async toggleFreeze({ server, owner, model }) {
    model.isFrozen = !model.isFrozen;
    await runOwnerTransaction(server.dependencies, owner.userId, (transaction) =>
      setAccountFrozen(transaction, model.isFrozen),
    );
    expect((await owner.api.get(`/accounts/${owner.accountId}`)).body.status).toBe(
      model.isFrozen ? 'frozen' : 'active',
    );
  },
  async passWeek({ server, model }) {
    await server.moveClock(new Date(server.clock.now().getTime() + WEEK_MS));
    passWeek(model);
  },
};
