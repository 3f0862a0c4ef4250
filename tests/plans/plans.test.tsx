import { screen } from '@testing-library/react-native';
import { buildPlan, buildPlanRun } from '../fixtures/disputes';
import { buildPage, buildProblemReply } from '../fixtures/responses';
import { api, listRequestBodies, pressButton, renderApp } from '../support/render-app';

const PATH = '/plans/plan-1';
const STOPPED_AT = '2027-01-11T15:00:00.000Z';

async function renderPlan(overrides = {}) {
  const plan = buildPlan(overrides);
  api.onGet(PATH).reply(200, plan);
  api.onGet(`${PATH}/runs`).reply(200, buildPage([plan.lastRun]));
  await renderApp(PATH);
}

test('lists a plan with its interval and next date', async () => {
  api.onGet('/plans').reply(200, buildPage([buildPlan()]));

  await renderApp('/plans');

  expect(await screen.findByText('Monthly · Next Feb 11')).toBeOnTheScreen();
});

test('deactivates a plan after a confirmation', async () => {
  const inactivePlan = buildPlan({
    active: false,
    stopReason: 'deactivated',
    stoppedAt: STOPPED_AT,
  });
  await renderPlan();
  await pressButton('Deactivate plan');
  api.onPatch(PATH).reply(200, inactivePlan);
  api.onGet(PATH).reply(200, inactivePlan);

  await pressButton('Deactivate');

  expect(listRequestBodies('patch', PATH)).toEqual([{ active: false }]);
  expect(screen.getByRole('button', { name: 'Reactivate plan' })).toBeOnTheScreen();
});

test("shows the server's reason when reactivation is refused", async () => {
  api
    .onPatch(PATH)
    .reply(...buildProblemReply(422, 'saved_method_required', 'Alder House has no saved card.'));
  await renderPlan({ active: false, stopReason: 'method_removed', stoppedAt: STOPPED_AT });

  await pressButton('Reactivate plan');
  await pressButton('Reactivate');

  expect(screen.getByText('Alder House has no saved card.')).toBeOnTheScreen();
});

test('offers no reactivation for a plan that the client cancelled', async () => {
  await renderPlan({ active: false, stopReason: 'cancelled_by_client', stoppedAt: STOPPED_AT });

  expect(await screen.findByText('Your client canceled on Jan 11')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reactivate plan' })).toBeNull();
});

test('shows the retry date and the reason of a declined run', async () => {
  const lastRun = buildPlanRun({
    status: 'failed',
    failureReason: 'The card was declined.',
    retryOn: '2027-01-13',
  });

  await renderPlan({ lastRun });

  expect(await screen.findByText('The card was declined.')).toBeOnTheScreen();
  expect(screen.getByText(/try again on Jan 13/)).toBeOnTheScreen();
});
