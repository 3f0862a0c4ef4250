import { fireEvent, screen } from '@testing-library/react-native';
import { buildInvoice } from '../fixtures/invoices';
import {
  buildCreditProfile,
  buildInvoicePayment,
  buildOffer,
  buildPaymentPreview,
  buildProtection,
} from '../fixtures/protection';
import { buildPage, buildProblemReply } from '../fixtures/responses';
import {
  api,
  listRequestBodies,
  pressButton,
  renderApp,
  services,
  setNetworkConnected,
  typeText,
} from '../support/render-app';

const INVOICE_PATH = '/invoices/invoice-1';

function stubInvoice(changes: Parameters<typeof buildInvoice>[0] = {}) {
  const amounts = { totalCents: 400_000, amountDueCents: 400_000 };
  const invoice = buildInvoice({
    id: 'invoice-1',
    number: 'INV-0042',
    status: 'sent',
    ...amounts,
    ...changes,
  });
  api.onGet(INVOICE_PATH).reply(200, invoice);
}

describe('the protection offer', () => {
  async function openOffer(offer = buildOffer()) {
    api.onGet(`${INVOICE_PATH}/protection-offer`).reply(200, offer);
    await renderApp(`${INVOICE_PATH}/protect`);
  }

  test('requests the chosen option with the fee and terms that were shown', async () => {
    api.onPost('/protections').reply(201, buildProtection({ option: 'guarantee30' }));
    await openOffer();

    fireEvent.press(await screen.findByRole('radio', { name: /Paid by Mar 11/ }));
    await pressButton('Request the guarantee');

    expect(listRequestBodies('post', '/protections')).toEqual([
      {
        invoiceId: 'invoice-1',
        option: 'guarantee30',
        accepted: { feeCents: 6_000, termsVersion: '2027-01' },
      },
    ]);
    expect(screen.getByText('Request sent')).toBeOnTheScreen();
  });

  test('opens the terms in the in-app browser', async () => {
    await openOffer();

    await pressButton('Read the terms');

    expect(services.browser.openPage).toHaveBeenCalledWith(
      'https://paidwick.example/legal/protection-terms',
    );
  });

  test("shows the server's reason for a refused request", async () => {
    api
      .onPost('/protections')
      .reply(...buildProblemReply(409, 'offer_changed', 'This offer has changed.'));
    await openOffer();

    await pressButton('Request $3,880.00 now');

    expect(screen.getByText('This offer has changed.')).toBeOnTheScreen();
  });

  test('gives the reason, and no request button, when the invoice is not eligible', async () => {
    const ineligibility = { code: 'invoice_not_sent', message: 'This invoice is overdue.' };

    await openOffer(buildOffer({ quotes: [], ineligibility }));

    expect(await screen.findByText('This invoice is overdue.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Request/ })).toBeNull();
  });

  test('disables the request while offline', async () => {
    await openOffer();

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Request $3,880.00 now' })).toBeDisabled();
  });
});

describe('recording a payment', () => {
  async function openForm(preview = buildPaymentPreview()) {
    stubInvoice();
    api.onGet(/payment-preview/).reply(200, preview);
    api.onPost(`${INVOICE_PATH}/payments`).reply(201, buildInvoicePayment());
    await renderApp(`${INVOICE_PATH}/record-payment`);
  }

  test('records a pasted part amount at once when no money moves', async () => {
    await openForm(buildPaymentPreview({ remainingCents: 250_000 }));

    await typeText('Amount received', '$1,500');
    await pressButton('Record payment');

    expect(listRequestBodies('post', `${INVOICE_PATH}/payments`)).toEqual([
      {
        amountCents: 150_000,
        method: 'check',
        receivedOn: '2027-01-11',
        note: '',
        confirmedDebitCents: 0,
      },
    ]);
    expect(screen.getByText('$2,500.00 is still due on INV-0042.')).toBeOnTheScreen();
  });

  test('refuses more than is due', async () => {
    await openForm();

    await typeText('Amount received', '4000.01');
    await pressButton('Record payment');

    expect(screen.getByText("That's more than the $4,000.00 still due.")).toBeOnTheScreen();
  });

  test('records nothing on a funded invoice before the owner confirms the debit', async () => {
    await openForm(buildPaymentPreview({ repaidCents: 400_000, debitCents: 400_000 }));

    await pressButton('Record payment');

    expect(screen.getByText("We'll take $4,000.00 from your account")).toBeOnTheScreen();
    expect(listRequestBodies('post', `${INVOICE_PATH}/payments`)).toEqual([]);
  });

  test('sends the debit that the owner confirmed', async () => {
    await openForm(buildPaymentPreview({ repaidCents: 400_000, debitCents: 400_000 }));

    await pressButton('Record payment');
    await pressButton('Record and pay $4,000.00');

    expect(listRequestBodies('post', `${INVOICE_PATH}/payments`)).toMatchObject([
      { confirmedDebitCents: 400_000 },
    ]);
  });

  test('can be submitted again after a refusal', async () => {
    api
      .onPost(`${INVOICE_PATH}/payments`)
      .replyOnce(...buildProblemReply(409, 'debit_not_confirmed', 'Review it again.'));
    await openForm();
    await pressButton('Record payment');
    await screen.findByText('Review it again.');

    await pressButton('Record payment');

    expect(screen.getByText('Payment recorded')).toBeOnTheScreen();
  });
});

describe('on the invoice', () => {
  test("shows a rejection's reason", async () => {
    stubInvoice({ protection: { option: 'immediate', state: 'rejected', guaranteeDate: null } });
    const protection = buildProtection({ state: 'rejected', rejectionReason: 'New client' });
    api.onGet(`${INVOICE_PATH}/protection-offer`).reply(200, buildOffer({ protection }));

    await renderApp(INVOICE_PATH);

    expect(await screen.findByText('Our reason: New client')).toBeOnTheScreen();
  });

  test('undoes a recorded payment after a confirmation', async () => {
    const occurredAt = '2027-01-11T15:00:00Z';
    stubInvoice({
      timeline: [{ id: 'event-1', kind: 'payment_recorded', detail: null, occurredAt }],
    });
    api.onGet(/\/payments/).reply(200, buildPage([buildInvoicePayment()]));
    api
      .onPost('/invoice-payments/payment-1/undo')
      .reply(200, buildInvoicePayment({ reversedAt: occurredAt }));
    await renderApp(INVOICE_PATH);

    await pressButton(/Check/);
    await pressButton('Undo payment');

    expect(listRequestBodies('post', '/invoice-payments/payment-1/undo')).toHaveLength(1);
  });
});

test('the credit profile shows progress, and rounds the on-time rate down', async () => {
  const history = { protectedCount: 3, paidCount: 3, onTimeCount: 2, onTimeRate: 2 / 3 };
  api.onGet('/credit-profile').reply(200, buildCreditProfile(history));

  await renderApp('/credit-profile');

  expect(await screen.findByText('3 of 5')).toBeOnTheScreen();
  expect(screen.getByText('66% · goal 80%')).toBeOnTheScreen();
});
