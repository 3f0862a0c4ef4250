import { SAMPLE_IDENTITY } from '@dev/scenarios/owners';

/** The record that `{id}` names, by the first segment of the path. */
const ID_NAMES_BY_RESOURCE = {
  accounts: 'linkedAccountId',
  'bank-links': 'bankLinkId',
  'bill-payments': 'billPaymentId',
  charges: 'chargeId',
  clients: 'clientId',
  devices: 'deviceId',
  disputes: 'disputeId',
  formations: 'formationId',
  goals: 'goalId',
  'invoice-payments': 'invoicePaymentId',
  invoices: 'invoiceId',
  notifications: 'notificationId',
  payees: 'payeeId',
  'payment-requests': 'paymentRequestId',
  plans: 'planId',
  protections: 'protectionId',
  transfers: 'transferId',
};

function buildSampleInputs({ ids, billerId }) {
  const { accountId, linkedAccountId, clientId, invoiceId, payeeId } = ids;
  const amountCents = 1_000;
  const client = { name: 'Kite Bakery', email: 'kite@example.com', country: 'US' };
  const goal = { name: 'Travel', ruleType: 'percent', rulePercent: 1 };
  const invoice = {
    clientId,
    items: [{ desc: 'Design', qty: 1, unitCents: 100 }],
    currency: 'USD',
    dueDate: '2027-02-01',
  };
  const formation = {
    members: [{ name: 'Nora Vega', percent: 100 }],
    registeredAgent: { kind: 'provided' },
  };
  return {
    addToGoal: { body: { amountCents } },
    checkFormationName: { query: { state: 'WY', name: 'Kite LLC' } },
    createBillPayment: { body: { payeeId, amountCents, sendOn: '2027-02-01' } },
    createCharge: { body: { clientId, amountCents } },
    createClient: { body: client },
    createFormation: { body: formation },
    createGoal: { body: goal },
    createInvoice: { body: invoice },
    createPayee: { body: { billerId, accountAtBiller: '55501234' } },
    createPaymentRequest: { body: { clientId, amountCents } },
    createPlan: { body: { clientId, amountCents, interval: 'monthly' } },
    createTransfer: {
      body: { fromAccountId: accountId, toAccountId: linkedAccountId, amountCents },
    },
    endSession: { body: { refreshToken: 'token' } },
    getAccountNumbers: { path: { id: accountId } },
    getChargeQuote: { query: { clientId, amountCents } },
    getRate: { query: { base: 'EUR' } },
    getStatement: { path: { id: accountId } },
    previewOutsidePayment: { query: { amountCents } },
    recordOutsidePayment: { body: { amountCents, method: 'check' } },
    refreshSession: { body: { refreshToken: 'token' } },
    registerPushToken: { body: { token: 'push-token', platform: 'ios' } },
    requestCode: { body: { email: 'ada@example.com' } },
    requestProtection: {
      body: { invoiceId, option: 'immediate', accepted: { feeCents: 1, termsVersion: '1' } },
    },
    saveDisputeStatement: { body: { statement: 'The work was delivered.' } },
    setInvoiceReminders: { body: { remindersEnabled: true } },
    startBankLink: { body: { returnUrl: 'paidwick://session-return', accountId: linkedAccountId } },
    submitIdentity: { body: SAMPLE_IDENTITY },
    updateClient: { body: client },
    updateFormation: { body: formation },
    updateGoal: { body: goal },
    updateInvoice: { path: { id: ids.draftId }, body: invoice },
    updatePlan: { body: { active: true } },
    updateProfile: { body: { address: SAMPLE_IDENTITY.address } },
    verifyCode: { body: { email: 'ada@example.com', code: '123456' } },
    withdrawFromGoal: { body: { amountCents } },
    createRefund: { body: { amountCents } },
  };
}

/** Returns a well-formed request to `operation` that names the records of `owner`. */
export function buildSampleRequest(operation, owner) {
  const sample = buildSampleInputs(owner)[operation.operationId];
  const id = owner.ids[ID_NAMES_BY_RESOURCE[operation.path.split('/')[1]]];
  const path = {
    id,
    fileId: owner.ids.evidenceId,
    month: '2027-01',
    kind: 'payments',
    ...sample?.path,
  };
  return structuredClone({ path, query: sample?.query ?? {}, body: sample?.body ?? {} });
}
