// The reference model: what an owner with one 25% goal should have after each operation. It imports
// nothing from src/, so that a mistake there cannot hide here.

export function createModel() {
  return {
    availableCents: 0,
    goalCents: 0,
    isFrozen: false,
    dayIndex: 0,
    /** `{ id, amountCents, isOutgoing, status }` */
    transfers: [],
    scheduledTransfer: null,
    /** `{ id, amountCents }` of bills that were paid. */
    bills: [],
    /** `{ id, remainingCents }` of card charges that can be refunded or disputed. */
    charges: [],
    /** `{ id, amountCents }` of undecided disputes. */
    disputes: [],
    /** The one open invoice: `{ id, totalCents, state, fundingDayIndex }`. */
    invoice: null,
    plan: null,
  };
}

export function roundHalfUp(amountCents, basisPoints) {
  return Math.floor((amountCents * basisPoints + 5_000) / 10_000);
}

export function calculateCardFee(amountCents) {
  return roundHalfUp(amountCents, 290) + 30;
}

export function canSend(model, amountCents) {
  return !model.isFrozen && amountCents <= model.availableCents;
}

export function creditIncome(model, amountCents) {
  model.availableCents += amountCents;
  const sweepCents = Math.floor(amountCents / 4);
  if (sweepCents > model.availableCents) return;
  model.availableCents -= sweepCents;
  model.goalCents += sweepCents;
}

export function fundInvoice(model, basisPoints) {
  const { invoice } = model;
  creditIncome(model, invoice.totalCents - roundHalfUp(invoice.totalCents, basisPoints));
  invoice.state = 'funded';
}

export function startTransfer(model, transfer) {
  if (transfer.isOutgoing) model.availableCents -= transfer.amountCents;
  model.transfers.push({ ...transfer, status: 'processing' });
}

/** A week passes: ACH settles, then the scheduled transfer, the guarantee and the plan run. */
export function passWeek(model) {
  model.dayIndex += 7;
  for (const transfer of model.transfers.filter(({ status }) => status === 'processing')) {
    if (!transfer.isOutgoing) model.availableCents += transfer.amountCents;
    transfer.status = 'completed';
  }
  const { scheduledTransfer, invoice, plan } = model;
  if (scheduledTransfer && canSend(model, scheduledTransfer.amountCents))
    startTransfer(model, scheduledTransfer);
  model.scheduledTransfer = null;
  if (invoice?.state === 'guaranteed' && model.dayIndex >= invoice.fundingDayIndex)
    fundInvoice(model, 150);
  if (plan) creditIncome(model, plan.amountCents - calculateCardFee(plan.amountCents));
}

export function getExpectedBalances({ availableCents, goalCents, transfers }) {
  const holdCents = transfers
    .filter(({ isOutgoing, status }) => isOutgoing && status === 'processing')
    .reduce((sumCents, { amountCents }) => sumCents + amountCents, 0);
  return {
    availableCents,
    setAsideCents: goalCents,
    balanceCents: availableCents + goalCents + holdCents,
  };
}
