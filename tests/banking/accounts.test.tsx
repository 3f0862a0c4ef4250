import { fireEvent, screen } from '@testing-library/react-native';
import { queryClient } from '@/lib/api/query-client';
import { buildAccount, buildLinkedAccount, buildTransaction } from '../fixtures/accounts';
import { buildPage, buildProblemReply } from '../fixtures/responses';
import {
  api,
  pressButton,
  renderApp,
  services,
  setNetworkConnected,
  typeText,
} from '../support/render-app';

async function openAccountScreen(
  path,
  { accounts = [buildAccount(), buildLinkedAccount()], transactions = [] } = {},
) {
  api.onGet('/accounts').reply(200, buildPage(accounts));
  api.onGet(/\/transactions(\?|$)/).reply(200, buildPage(transactions));
  await renderApp(path);
}

test('keeps the balance with its time and disables Transfer until it is back online', async () => {
  await openAccountScreen('/money', {
    accounts: [buildAccount({ availableCents: 75_000, setAsideCents: 25_000 })],
  });
  await screen.findByText('$750.00');

  await setNetworkConnected(false);
  expect(screen.getByText('$750.00')).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated today at /)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Transfer' })).toBeDisabled();
  await setNetworkConnected(true);

  expect(screen.getByRole('button', { name: 'Transfer' })).toBeEnabled();
});

test('opens an account after naming the partner bank', async () => {
  api.onGet('/accounts/partner-bank').reply(200, { name: 'Cedar Community Bank' });
  api.onPost('/accounts').reply(201, buildAccount());
  await openAccountScreen('/accounts/new', { accounts: [] });
  expect(await screen.findByText(/held at Cedar Community Bank, Member FDIC/)).toBeOnTheScreen();

  await pressButton('Open my account');

  expect(await screen.findByText('Your account is open')).toBeOnTheScreen();
});

test('shows no error when the owner closes the bank page early', async () => {
  api.onPost('/bank-links').reply(201, { id: 'link-1', url: 'https://bank.example/link' });
  api
    .onPost('/bank-links/link-1/complete')
    .reply(...buildProblemReply(409, 'link_not_finished', 'Not finished.'));
  await openAccountScreen('/accounts/new?choice=link');

  await pressButton('Continue to my bank');

  expect(services.browser.openSession).toHaveBeenCalledWith('https://bank.example/link');
  expect(screen.queryByText('Not finished.')).toBeNull();
  expect(screen.getByRole('button', { name: 'Continue to my bank' })).toBeEnabled();
});

test('reveals and copies the account number, and keeps it out of the cache', async () => {
  api
    .onGet('/accounts/account-1/numbers')
    .reply(200, { routingNumber: '990000123', accountNumber: '310055554824' });
  await openAccountScreen('/accounts/account-1');

  await pressButton('Show Account number');
  await pressButton(/^Copy Account number/);

  expect(services.copyText).toHaveBeenCalledWith('310055554824');
  expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain('310055554824');
});

test('opens the details of a failed row with its reason', async () => {
  const transaction = buildTransaction({
    status: 'failed',
    postedAt: null,
    failureReason: 'The bank said no.',
    detail: 'Rent',
  });
  await openAccountScreen('/accounts/account-1', { transactions: [transaction] });

  await pressButton(/Northwind Films/);

  expect(screen.getAllByText('The bank said no.')).toHaveLength(2);
  expect(screen.getByText('Rent')).toBeOnTheScreen();
});

test('sends the search, direction and dates to the server', async () => {
  await openAccountScreen('/accounts/account-1');

  await pressButton('Search activity');
  await typeText('Name, memo or amount', ' kite ');
  fireEvent.press(screen.getByRole('radio', { name: 'Money out' }));
  await pressButton('Any date');
  await pressButton('Last month');

  expect(api.history.get.at(-1).url).toBe(
    '/accounts/account-1/transactions?direction=out&query=kite&from=2026-12-01&to=2026-12-31',
  );
});

test("shares a past month's statement", async () => {
  api.onGet('/accounts/account-1/statements/2026-12').reply(200, 'pdf');
  await openAccountScreen('/accounts/account-1');

  await pressButton('Statements');
  await pressButton('December 2026');

  expect(services.documents.shareFile).toHaveBeenCalledWith({
    bytes: 'pdf',
    fileName: 'statement-2026-12.pdf',
    mimeType: 'application/pdf',
  });
});

test("exports last year's transactions", async () => {
  api.onGet('/accounts/account-1/transactions.csv').reply(200, 'csv');
  await openAccountScreen('/accounts/account-1');

  await pressButton('Export');
  await pressButton(/^Last year/);

  expect(api.history.get.at(-1).params).toEqual({ from: '2026-01-01', to: '2026-12-31' });
  expect(services.documents.shareFile).toHaveBeenCalledWith({
    bytes: 'csv',
    fileName: 'transactions-4824-2026-01-01-2026-12-31.csv',
    mimeType: 'text/csv',
  });
});

test('shows why a bank cannot be removed', async () => {
  api
    .onDelete('/accounts/account-2')
    .reply(...buildProblemReply(409, 'last_payout_account', 'You have unpaid invoices.'));
  await openAccountScreen('/accounts/linked');

  await pressButton(/Harbor Credit Union/);
  await pressButton('Remove bank');
  await pressButton('Remove bank');

  expect(await screen.findByText('You have unpaid invoices.')).toBeOnTheScreen();
});
