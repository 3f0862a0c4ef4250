import { screen } from '@testing-library/react-native';
import { buildAccount, buildLinkedAccount } from '../fixtures/accounts';
import { buildGoal } from '../fixtures/goals';
import { buildHome } from '../fixtures/home';
import { buildPage, buildProblemReply } from '../fixtures/responses';
import {
  api,
  pressButton,
  renderApp,
  restartApp,
  setNetworkConnected,
} from '../support/render-app';

const HOME_AFTER_DEPOSIT = buildHome({
  totals: { availableCents: 140_000, setAsideCents: 10_000, linkedCents: 0, totalCents: 150_000 },
  goals: [buildGoal({ rulePercent: 20, balanceCents: 10_000 })],
});

test('offers a new owner to open or link an account', async () => {
  api.onGet('/home').reply(200, buildHome({ accounts: [], isDemo: true }));

  await renderApp();

  expect(await screen.findByText('Open or link an account')).toBeOnTheScreen();
  expect(screen.getByText('Demo, no real money')).toBeOnTheScreen();
});

test('shows $1,400 available and $100 in the 20% tax goal', async () => {
  api.onGet('/home').reply(200, HOME_AFTER_DEPOSIT);

  await renderApp();

  expect(await screen.findByText('$1,400.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Taxes · 20%/ })).toHaveTextContent(
    /\$100\.00.*of \$5,000 · due Jan 15/,
  );
});

test('shows cached balances before any response, with one request', async () => {
  api.onGet('/home').reply(200, HOME_AFTER_DEPOSIT);
  await renderApp();
  api.reset();
  api.onAny().reply(() => new Promise(() => undefined));

  await restartApp();

  expect(screen.getByText('$1,400.00')).toBeOnTheScreen();
  expect(api.history.map(({ url }) => url)).toEqual(['/home']);
});

test('disables Transfer offline and shows the cached balance with its time', async () => {
  api.onGet('/home').reply(200, HOME_AFTER_DEPOSIT);
  await renderApp();

  await setNetworkConnected(false);

  expect(screen.getByRole('button', { name: 'Transfer' })).toBeDisabled();
  expect(screen.getByText('$1,400.00')).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated today at \d+:00 [AP]M$/)).toBeOnTheScreen();
});

test('opens the transfer that repays a negative balance', async () => {
  const accounts = [buildAccount({ availableCents: -4_250 }), buildLinkedAccount()];
  api.onGet('/home').reply(200, buildHome({ accounts }));
  api.onGet('/accounts').reply(200, buildPage(accounts));
  await renderApp();

  await pressButton('Add money');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('$42.50');
  expect(screen.getByText('To · Paidwick account')).toBeOnTheScreen();
});

test('loads on Retry after a server error', async () => {
  api.onGet('/home').replyOnce(...buildProblemReply(500, 'internal', 'Something went wrong.'));
  api.onGet('/home').reply(200, HOME_AFTER_DEPOSIT);
  await renderApp();

  await pressButton('Retry');

  expect(await screen.findByText('$1,400.00')).toBeOnTheScreen();
});
