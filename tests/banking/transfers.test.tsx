import { fireEvent, screen } from '@testing-library/react-native';
import { buildAccount, buildLinkedAccount, buildTransfer } from '../fixtures/accounts';
import { buildPage, buildProblemReply } from '../fixtures/responses';
import {
  advanceTime,
  api,
  listRequestBodies,
  pressButton,
  renderApp,
  typeText,
} from '../support/render-app';

async function openTransferForm({ availableCents = 100_000 } = {}) {
  api
    .onGet('/accounts')
    .reply(200, buildPage([buildAccount({ availableCents }), buildLinkedAccount()]));
  api
    .onGet(/^\/transfers\/estimate/)
    .reply(200, { earliestArrivalOn: '2027-01-12', latestArrivalOn: '2027-01-14' });
  await renderApp('/transfers/new');
}

async function sendEightyDollars() {
  await typeText('Amount', '80');
  await pressButton('Review transfer');
  await pressButton('Send $80.00');
}

function listIdempotencyKeys() {
  return api.history.post
    .filter(({ url }) => url === '/transfers')
    .map(({ headers }) => headers['Idempotency-Key']);
}

test('blocks $80 from $50 with an insufficient-funds message', async () => {
  await openTransferForm({ availableCents: 5_000 });

  await typeText('Amount', '80');

  expect(screen.getByText('Insufficient funds. You have $50.00 available.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Review transfer' })).toBeDisabled();
});

test('reviews the arrival estimate, sends and shows a receipt', async () => {
  api.onPost('/transfers').reply(201, buildTransfer());
  await openTransferForm();
  await typeText('Amount', '$80');
  await typeText('Memo', 'Owner pay');

  await pressButton('Review transfer');
  expect(screen.getByText('Jan 12 to Jan 14')).toBeOnTheScreen();
  await pressButton('Send $80.00');

  expect(await screen.findByText('Transfer on its way')).toBeOnTheScreen();
  expect(listRequestBodies('post', '/transfers')).toEqual([
    { fromAccountId: 'account-1', toAccountId: 'account-2', amountCents: 8_000, memo: 'Owner pay' },
  ]);
});

test('schedules more than is available today', async () => {
  api.onPost('/transfers').reply(201, buildTransfer({ status: 'scheduled' }));
  await openTransferForm({ availableCents: 5_000 });
  await typeText('Amount', '80');

  await pressButton(/^Today/);
  fireEvent.changeText(screen.getByLabelText('Date picker'), '2027-01-20');
  await pressButton('Review transfer');
  await pressButton('Schedule $80.00');

  expect(listRequestBodies('post', '/transfers')).toMatchObject([{ scheduledFor: '2027-01-20' }]);
});

test("shows the server's refusal and keeps what was typed", async () => {
  api
    .onPost('/transfers')
    .reply(...buildProblemReply(422, 'account_frozen', 'Your account is frozen.'));
  await openTransferForm();

  await sendEightyDollars();
  expect(await screen.findByText('Your account is frozen.')).toBeOnTheScreen();
  await pressButton('Back');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('$80');
});

test('says Checking after a timeout, and repeats the request with its key', async () => {
  api.onPost('/transfers').timeoutOnce().onPost('/transfers').reply(201, buildTransfer());
  await openTransferForm();

  await sendEightyDollars();
  expect(screen.getByText('Checking with the bank')).toBeOnTheScreen();
  await advanceTime(2_000);

  const [firstKey] = listIdempotencyKeys();
  expect(listIdempotencyKeys()).toEqual([firstKey, firstKey]);
  expect(await screen.findByText('Transfer on its way')).toBeOnTheScreen();
});

test('cancels a scheduled transfer after a confirmation', async () => {
  const transfer = buildTransfer({ status: 'scheduled', scheduledFor: '2027-01-20' });
  api.onGet('/transfers/transfer-1').reply(() => [200, transfer]);
  api
    .onPost('/transfers/transfer-1/cancel')
    .reply(() => [200, Object.assign(transfer, { status: 'cancelled' })]);
  await renderApp('/transfers/transfer-1');

  await pressButton('Cancel transfer');
  await pressButton('Cancel transfer');

  expect(await screen.findByText('Transfer canceled')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel transfer' })).toBeNull();
});
