import { payInvoice } from '@dev/scenarios/charges';
import { decideDispute, openDispute } from '@dev/scenarios/disputes';
import { createSentInvoice } from '@dev/scenarios/invoices';
import { protectInvoice } from '@dev/scenarios/protections';
import { calculateCardFee, canSend, creditIncome, fundInvoice, roundHalfUp } from './model';

const DISPUTE_FEE_CENTS = 1_500;

async function sendInvoice(
  { server, owner: { userId, clientId }, model, amountCents: totalCents, getDate },
  option,
) {
  if (model.invoice) return;
  const { id } = await createSentInvoice(server, {
    userId,
    clientId,
    totalCents,
    dueDate: getDate(0),
  });
  model.invoice = { id, totalCents, state: 'unprotected', fundingDayIndex: model.dayIndex + 30 };
  if (!option) return;
  await protectInvoice(server, { userId, invoiceId: id, option });
  if (option === 'immediate') fundInvoice(model, 300);
  else model.invoice.state = 'guaranteed';
}

function getGuaranteeFeeCents({ state, totalCents }) {
  return state === 'guaranteed' ? roundHalfUp(totalCents, 150) : 0;
}

async function decideOldestDispute({ server, model }, outcome) {
  const dispute = model.disputes.shift();
  if (!dispute) return;
  await decideDispute(server, { disputeId: dispute.id, outcome });
  if (outcome === 'won') model.availableCents += dispute.amountCents;
}

/** Each command runs on the server and on the model. One that does not apply does nothing. */
export const PAYMENT_COMMANDS = {
  async chargeCard({ owner, model, amountCents, post, injectFault }) {
    const isDeclined = await injectFault('cardProcessor.createCharge');
    const { id } = await post('/charges', { clientId: owner.clientId, amountCents });
    if (isDeclined) return;
    creditIncome(model, amountCents - calculateCardFee(amountCents));
    model.charges.push({ id, amountCents, remainingCents: amountCents });
  },
  async refundCharge({ model, amountCents, post, injectFault }) {
    const charge = model.charges.find(({ remainingCents }) => remainingCents > 0);
    if (!charge) return;
    const isAccepted = amountCents <= charge.remainingCents && canSend(model, amountCents);
    const isDeclined = isAccepted && (await injectFault('cardProcessor.createRefund'));
    await post(`/charges/${charge.id}/refunds`, { amountCents }, isAccepted);
    if (!isAccepted || isDeclined) return;
    charge.remainingCents -= amountCents;
    model.availableCents -= amountCents;
  },
  async openDispute({ server, model }) {
    const charge = model.charges.find(
      ({ amountCents, remainingCents }) => remainingCents === amountCents,
    );
    if (!charge) return;
    const { id } = await openDispute(server, { chargeId: charge.id });
    charge.remainingCents = 0;
    model.availableCents -= charge.amountCents + DISPUTE_FEE_CENTS;
    model.disputes.push({ id, amountCents: charge.amountCents });
  },
  winDispute: (step) => decideOldestDispute(step, 'won'),
  loseDispute: (step) => decideOldestDispute(step, 'lost'),
  async togglePlan({ owner, model, amountCents, post }) {
    if (model.plan) {
      await owner.api.patch(`/plans/${model.plan.id}`, { active: false }).expect(200);
      model.plan = null;
      return;
    }
    const { id } = await post('/plans', {
      clientId: owner.clientId,
      amountCents,
      interval: 'weekly',
    });
    creditIncome(model, amountCents - calculateCardFee(amountCents));
    model.plan = { id, amountCents };
  },
  sendInvoice: (step) => sendInvoice(step, null),
  sendFundedInvoice: (step) => sendInvoice(step, 'immediate'),
  sendGuaranteedInvoice: (step) => sendInvoice(step, 'guarantee30'),
  async payInvoiceByCard({ server, model, injectFault }) {
    const { invoice } = model;
    if (!invoice) return;
    const isDeclined = await injectFault('cardProcessor.createCharge');
    await payInvoice(server, { invoiceId: invoice.id });
    if (isDeclined) return;
    const netCents =
      invoice.totalCents - calculateCardFee(invoice.totalCents) - getGuaranteeFeeCents(invoice);
    if (invoice.state !== 'funded') creditIncome(model, netCents);
    model.invoice = null;
  },
  async recordCheck({ model, post }) {
    const { invoice } = model;
    if (!invoice) return;
    const confirmedDebitCents =
      invoice.state === 'funded' ? invoice.totalCents : getGuaranteeFeeCents(invoice);
    await post(`/invoices/${invoice.id}/payments`, {
      amountCents: invoice.totalCents,
      method: 'check',
      confirmedDebitCents,
    });
    model.availableCents -= confirmedDebitCents;
    model.invoice = null;
  },
};
