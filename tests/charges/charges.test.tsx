import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeReader } from '@/dev/fake-reader';
import {
  buildCharge,
  buildChargeQuote,
  buildChargeSummary,
  buildPaymentRequest,
} from '../fixtures/charges';
import { buildPage, buildProblemReply } from '../fixtures/responses';
import {
  advanceTime,
  api,
  listRequestBodies,
  pressButton,
  renderApp,
  services,
  setNetworkConnected,
  typeText,
} from '../support/render-app';

const DECLINED_CHARGE = buildCharge({ status: 'failed', failureReason: 'The card was declined.' });

async function chooseOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
  await advanceTime();
}

/** Opens the review of a $100.00 charge to Kite Bakery. */
async function reviewCharge({ quote = buildChargeQuote(), schedule = 'One time' } = {}) {
  api
    .onGet('/clients/client-1')
    .reply(200, { id: 'client-1', name: 'Kite Bakery', email: 'billing@kite.example' });
  api.onGet(/^\/charges\/quote/).reply(200, quote);
  await renderApp('/charges/new?clientId=client-1');
  await typeText('Amount', '100');
  await chooseOption(schedule);
  await pressButton('Review charge');
}

async function pairReader(deviceName: RegExp) {
  services.reader = createFakeReader();
  await reviewCharge();
  await chooseOption(/Card reader/);
  await pressButton('Take $100.00 by reader');
  await advanceTime(1_000);
  await pressButton(deviceName);
  await advanceTime(1_000);
}

test('charges a saved card and shows the net amount on the receipt', async () => {
  api.onPost('/charges').reply(201, buildCharge());
  await reviewCharge();

  await pressButton('Charge $100.00');

  expect(listRequestBodies('post', '/charges')).toEqual([
    { clientId: 'client-1', amountCents: 10_000 },
  ]);
  expect(screen.getByText('Kite Bakery paid')).toBeOnTheScreen();
  expect(screen.getByText('$96.80')).toBeOnTheScreen();
});

test('stays on the review with the reason for a decline', async () => {
  api.onPost('/charges').reply(201, DECLINED_CHARGE);
  await reviewCharge();

  await pressButton('Charge $100.00');

  expect(screen.getByText(/The card was declined\. Nothing was charged/)).toBeOnTheScreen();
});

test('says "Checking" while the outcome of a charge is unknown', async () => {
  api.onPost('/charges').reply(201, buildCharge({ status: 'pending', providerRef: null }));
  await reviewCharge();

  await pressButton('Charge $100.00');

  expect(screen.getByText('Checking')).toBeOnTheScreen();
});

test('posts a plan for a monthly charge', async () => {
  api
    .onPost('/plans')
    .reply(...buildProblemReply(409, 'account_required', 'Open an account first.'));
  await reviewCharge({ schedule: 'Monthly' });

  await pressButton('Charge $100.00 and start plan');

  expect(listRequestBodies('post', '/plans')).toEqual([
    { clientId: 'client-1', amountCents: 10_000, interval: 'monthly' },
  ]);
});

test('opens the hosted page and shows the receipt once the client has paid', async () => {
  api.onPost('/payment-requests').reply(201, buildPaymentRequest());
  api
    .onGet('/payment-requests/request-1')
    .reply(200, buildPaymentRequest({ status: 'completed', chargeId: 'charge-1' }));
  api.onGet('/charges/charge-1').reply(200, buildCharge());
  await reviewCharge({ quote: buildChargeQuote({ savedMethod: null }) });

  await pressButton('Open secure page');
  await advanceTime(3_000);

  expect(services.browser.openPage).toHaveBeenCalledWith(
    'https://paidwick.example/pay/requests/token',
  );
  expect(await screen.findByText('Kite Bakery paid')).toBeOnTheScreen();
});

test('says so when the build has no reader', async () => {
  await reviewCharge();

  expect(await screen.findByText(/No card reader is available/)).toBeOnTheScreen();
  expect(screen.getByText('Enter card details')).toBeOnTheScreen();
});

test("pairs a reader and charges the reader's token", async () => {
  api.onPost('/charges').reply(201, buildCharge({ method: 'card_present' }));
  await pairReader(/chip card/);

  await advanceTime(3_000);

  expect(listRequestBodies('post', '/charges')).toMatchObject([
    { readerToken: expect.stringMatching(/^reader_approved_/) },
  ]);
  expect(await screen.findByText('Kite Bakery paid')).toBeOnTheScreen();
});

test('charges nothing when the owner cancels before the card is read', async () => {
  await pairReader(/chip card/);

  await pressButton('Pay another way');
  await advanceTime(3_000);

  expect(listRequestBodies('post', '/charges')).toEqual([]);
});

test('returns to pairing when the reader disconnects', async () => {
  await pairReader(/disconnects/);

  await advanceTime(3_000);

  expect(screen.getByText('The reader disconnected. Nothing was charged.')).toBeOnTheScreen();
  expect(screen.getByText('Choose your reader')).toBeOnTheScreen();
});

test('refuses a refund above what is left', async () => {
  api.onGet('/charges/charge-1').reply(200, buildCharge({ refundableCents: 6_000 }));
  await renderApp('/charges/charge-1/refund');

  await typeText('Refund amount', '60.01');
  await pressButton('Review refund');

  expect(screen.getByText('You can refund up to $60.00.')).toBeOnTheScreen();
});

test('sends a partial refund after its review', async () => {
  api.onGet('/charges/charge-1').reply(200, buildCharge());
  api
    .onPost('/charges/charge-1/refunds')
    .reply(201, { id: 'refund-1', status: 'succeeded', failureReason: null });
  await renderApp('/charges/charge-1/refund');

  await typeText('Refund amount', '40');
  await pressButton('Review refund');
  await pressButton('Refund $40.00');

  expect(listRequestBodies('post', '/charges/charge-1/refunds')).toEqual([{ amountCents: 4_000 }]);
  expect(screen.getByText('Refund sent')).toBeOnTheScreen();
});

test('shows the settlement rate of a charge in euros', async () => {
  api
    .onGet('/charges/charge-1')
    .reply(200, buildCharge({ currency: 'EUR', settlementRate: 1.0692 }));

  await renderApp('/charges/charge-1');

  expect(await screen.findByText('1 EUR = $1.0692')).toBeOnTheScreen();
});

test('keeps the list and disables charging while offline', async () => {
  api.onGet('/charges/summary').reply(200, buildChargeSummary());
  api.onGet('/charges').reply(200, buildPage([buildCharge()]));
  await renderApp('/payments');

  await setNetworkConnected(false);

  expect(screen.getByText('Kite Bakery')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New charge' })).toBeDisabled();
});
