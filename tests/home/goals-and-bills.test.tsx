import { screen } from '@testing-library/react-native';
import { buildAccount, buildLinkedAccount } from '../fixtures/accounts';
import { buildBiller, buildBillPayment, buildPayee } from '../fixtures/bills';
import { buildGoal, buildGoalList } from '../fixtures/goals';
import { buildPage, buildProblemReply } from '../fixtures/responses';
import { api, listRequestBodies, pressButton, renderApp, typeText } from '../support/render-app';

beforeEach(() => {
  api.onGet('/accounts').reply(200, buildPage([buildAccount({ availableCents: 10_000 })]));
});

describe('goals', () => {
  test('says that goals need a Paidwick account and offers to open it', async () => {
    api.onGet('/accounts').reply(200, buildPage([buildLinkedAccount()]));

    await renderApp('/goals');

    expect(await screen.findByText('Goals need a Paidwick account')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open account' })).toBeEnabled();
  });

  test('creates a goal from the Taxes preset with a pasted percent and target', async () => {
    api.onGet('/goals').reply(200, buildGoalList([]));
    api.onPost('/goals').reply(201, buildGoal());
    await renderApp('/goals/new?preset=taxes');

    await typeText('Percent to set aside', ' 25% ');
    await typeText('Target', '$5,000');
    await pressButton('Create goal');

    expect(listRequestBodies('post', '/goals')).toEqual([
      {
        name: 'Taxes',
        ruleType: 'percent',
        rulePercent: 25,
        targetCents: 500_000,
        active: true,
        isTaxGoal: true,
      },
    ]);
  });

  test("shows the server's refusal beside the percent and keeps the input", async () => {
    api.onGet('/goals').reply(200, buildGoalList([]));
    api
      .onPost('/goals')
      .reply(
        ...buildProblemReply(422, 'percent_total_exceeded', 'The others leave 10%.', 'rulePercent'),
      );
    await renderApp('/goals/new?preset=taxes');

    await typeText('Percent to set aside', '25');
    await pressButton('Create goal');

    expect(await screen.findByText('The others leave 10%.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Percent to set aside')).toHaveDisplayValue('25');
  });

  test('withdraws the whole balance through review and receipt', async () => {
    api.onGet('/goals').reply(200, buildGoalList([buildGoal({ balanceCents: 12_345 })]));
    api.onPost('/goals/goal-1/withdraw').reply(200, buildGoal({ balanceCents: 0 }));
    await renderApp('/goals/goal-1/withdraw');

    await pressButton('Withdraw everything');
    await pressButton('Review');
    await pressButton('Withdraw $123.45');

    expect(listRequestBodies('post', '/goals/goal-1/withdraw')).toEqual([{ amountCents: 12_345 }]);
    expect(await screen.findByText('Taxes now holds $0.00.')).toBeOnTheScreen();
  });
});

describe('bills', () => {
  beforeEach(() => {
    api.onGet('/payees/payee-1').reply(200, buildPayee());
  });

  test('searches for a biller, adds it and schedules a payment for tomorrow', async () => {
    api.onGet('/billers?query=citty').reply(200, buildPage([buildBiller()]));
    api.onPost('/payees').reply(201, buildPayee());
    api.onPost('/bill-payments').reply(201, buildBillPayment());
    await renderApp('/bills/billers');

    await typeText('Search by name', 'citty');
    await pressButton(/City Power & Light/);
    await typeText('Account number', '8802-14417');
    await pressButton('Add payee');
    await typeText('Amount', '84.10');
    await pressButton(/^Today/);
    await typeText('Date picker', '2027-01-12');
    await pressButton('Review payment');
    await pressButton('Schedule $84.10');

    expect(listRequestBodies('post', '/bill-payments')).toEqual([
      { payeeId: 'payee-1', amountCents: 8_410, sendOn: '2027-01-12' },
    ]);
    expect(await screen.findByText('Payment scheduled')).toBeOnTheScreen();
  });

  test('cancels a scheduled payment after a confirmation', async () => {
    const canceledPayment = buildBillPayment({ status: 'cancelled' });
    api.onGet('/bill-payments/payment-1').replyOnce(200, buildBillPayment());
    api.onGet('/bill-payments/payment-1').reply(200, canceledPayment);
    api.onPost('/bill-payments/payment-1/cancel').reply(200, canceledPayment);
    await renderApp('/bills/payments/payment-1');

    await pressButton('Cancel payment');
    await pressButton('Cancel payment');

    expect(api.history.post.map(({ url }) => url)).toEqual(['/bill-payments/payment-1/cancel']);
    expect(await screen.findByText('Canceled')).toBeOnTheScreen();
  });

  test('blocks a payment today that exceeds the available amount', async () => {
    await renderApp('/bills/pay?payeeId=payee-1');

    await typeText('Amount', '120');

    expect(
      await screen.findByText('Insufficient funds. You have $100.00 available.'),
    ).toBeOnTheScreen();
  });

  test("returns to the form with the server's refusal and the amount", async () => {
    api
      .onPost('/bill-payments')
      .reply(...buildProblemReply(422, 'insufficient_funds', 'You have $5.00.', 'amountCents'));
    await renderApp('/bills/pay?payeeId=payee-1');

    await typeText('Amount', '84.10');
    await pressButton('Review payment');
    await pressButton('Pay $84.10 now');

    expect(await screen.findByText('You have $5.00.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('$84.10');
  });

  test('shows the reason, not a receipt, when the biller rejects a payment', async () => {
    const failedPayment = buildBillPayment({ status: 'failed', failureReason: 'Unknown account.' });
    api.onPost('/bill-payments').reply(201, failedPayment);
    api.onGet('/bill-payments/payment-1').reply(200, failedPayment);
    await renderApp('/bills/pay?payeeId=payee-1');

    await typeText('Amount', '84.10');
    await pressButton('Review payment');
    await pressButton('Pay $84.10 now');

    expect(await screen.findByText('Unknown account.')).toBeOnTheScreen();
    expect(screen.queryByText('Payment sent')).toBeNull();
  });
});

describe('estimated tax', () => {
  beforeEach(() => {
    const taxOffice = buildPayee({ name: 'Federal Tax Office', category: 'tax' });
    api.onGet('/goals').reply(200, buildGoalList([buildGoal({ balanceCents: 30_000 })]));
    api.onGet('/billers?query=&category=tax').reply(200, buildPage([]));
    api.onGet('/payees').reply(200, buildPage([taxOffice]));
    api.onGet('/payees/payee-1').reply(200, taxOffice);
  });

  test('pays a saved tax office from the goal', async () => {
    api.onPost('/bill-payments').reply(201, buildBillPayment());
    await renderApp('/goals/goal-1');

    await pressButton('Pay estimated tax');
    await pressButton(/Federal Tax Office/);
    await pressButton('Use all $300.00');
    await pressButton('Review payment');
    await pressButton('Pay $300.00 now');

    expect(listRequestBodies('post', '/bill-payments')).toEqual([
      { payeeId: 'payee-1', goalId: 'goal-1', amountCents: 30_000, sendOn: '2027-01-11' },
    ]);
  });

  test('names the part that the goal cannot cover', async () => {
    await renderApp('/bills/pay?payeeId=payee-1&goalId=goal-1');

    await typeText('Amount', '360');

    expect(screen.getByText('$60.00 of this comes from Business checking.')).toBeOnTheScreen();
  });
});
