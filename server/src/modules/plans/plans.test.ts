import { expect } from 'vitest';
import { saveCard } from '@dev/scenarios/charges';
import { createClient } from '@dev/scenarios/invoices';
import { runDueWork } from '@/jobs/due-work';
import { test, type TestServer } from '@test/test-server';
import { planBillingWork } from './billing';

const CLIENT_EMAIL = 'billing@alder.example';

async function createClientWithCard(server: TestServer, outcome?: 'declined') {
  const owner = await server.createOwnerWithAccount();
  const client = await createClient(server, {
    userId: owner.userId,
    name: 'Alder House',
    email: CLIENT_EMAIL,
  });
  await saveCard(server, { clientId: client.id, outcome });
  return { owner, input: { clientId: client.id, amountCents: 100_000, interval: 'monthly' } };
}

/** A $1,000 monthly plan, created at the current instant. */
async function createMonthlyPlan(server: TestServer, outcome?: 'declined') {
  const { owner, input } = await createClientWithCard(server, outcome);
  const plan = (await owner.api.post('/plans', input).expect(201)).body;
  const getPlan = async () => (await owner.api.get(`/plans/${plan.id}`)).body;
  const listRuns = async () =>
    (await owner.api.get(`/plans/${plan.id}/runs`)).body.items
      .map((run) => `${run.periodDate} ${run.status}`)
      .reverse();
  return { owner, plan, getPlan, listRuns };
}

async function getCancelPath(server: TestServer) {
  const [mail] = await server.listMail(CLIENT_EMAIL);
  return /\/pay\/plans\/[\w-]+/.exec(mail.text)[0];
}

test('charges on creation and sets the next run one month ahead', async ({ server }) => {
  const { owner, plan } = await createMonthlyPlan(server);

  expect(plan).toMatchObject({ nextRunAt: '2027-02-11', lastRun: { status: 'succeeded' } });
  expect((await owner.api.get(`/accounts/${owner.accountId}`)).body.availableCents).toBe(97_070);
});

test('sets the next run of a weekly plan seven days ahead', async ({ server }) => {
  const { owner, input } = await createClientWithCard(server);

  const response = await owner.api.post('/plans', { ...input, interval: 'weekly' });

  expect(response.body.nextRunAt).toBe('2027-01-18');
});

test('shows the consent that the client gave', async ({ server }) => {
  const { plan } = await createMonthlyPlan(server);

  expect(plan).toMatchObject({
    methodLabel: 'Visa ··4242',
    consentText: expect.stringContaining('Vega Studio'),
    consentedAt: '2027-01-11T15:00:00.000Z',
  });
});

test('returns 422 for a client without a saved method', async ({ server }) => {
  const owner = await server.createOwnerWithAccount();
  const client = await createClient(server, { userId: owner.userId });

  const response = await owner.api.post('/plans', {
    clientId: client.id,
    amountCents: 100_000,
    interval: 'monthly',
  });

  expect(response.body).toMatchObject({ status: 422, code: 'saved_method_required' });
});

test('charges once when a timed-out request is repeated with its key', async ({ server }) => {
  const { owner, input } = await createClientWithCard(server);
  await server.kit.addFault({ call: 'cardProcessor.createCharge', mode: 'timeout_after_accept' });

  await owner.api.post('/plans', input, 'key-1').expect(201);
  await owner.api.post('/plans', input, 'key-1').expect(201);

  expect((await owner.api.get('/plans')).body.items).toHaveLength(1);
  expect((await owner.api.get('/charges')).body.items).toMatchObject([{ status: 'succeeded' }]);
});

test('keeps the anchor day of a plan created on January 31', async ({ server }) => {
  await server.moveClock('2027-01-31T15:00:00Z');
  const { listRuns } = await createMonthlyPlan(server);

  await server.moveClock('2027-04-30T15:00:00Z');

  expect(await listRuns()).toEqual([
    '2027-01-31 succeeded',
    '2027-02-28 succeeded',
    '2027-03-31 succeeded',
    '2027-04-30 succeeded',
  ]);
});

test('charges a late run once and keeps the later dates', async ({ server }) => {
  await server.moveClock('2027-03-05T15:00:00Z');
  const { getPlan, listRuns } = await createMonthlyPlan(server);

  await server.moveClock('2027-04-08T15:00:00Z');

  expect(await listRuns()).toEqual(['2027-03-05 succeeded', '2027-04-05 succeeded']);
  expect((await getPlan()).nextRunAt).toBe('2027-05-05');
});

test("does not run before midnight in the owner's time zone", async ({ server }) => {
  const { listRuns } = await createMonthlyPlan(server);

  await server.moveClock('2027-02-11T04:59:00Z');

  expect(await listRuns()).toEqual(['2027-01-11 succeeded']);
});

test('charges a period once when four workers run it', async ({ server }) => {
  const { listRuns } = await createMonthlyPlan(server);
  await server.clock.moveTo(new Date('2027-02-11T15:00:00Z'));

  await Promise.all([1, 2, 3, 4].map(() => runDueWork(server.dependencies, [planBillingWork])));

  expect(await listRuns()).toEqual(['2027-01-11 succeeded', '2027-02-11 pending']);
});

test('stops charging a deactivated plan', async ({ server }) => {
  const { owner, plan, listRuns } = await createMonthlyPlan(server);

  await owner.api.patch(`/plans/${plan.id}`, { active: false }).expect(200);
  await server.moveClock('2027-04-12T15:00:00Z');

  expect(await listRuns()).toEqual(['2027-01-11 succeeded']);
});

test('resumes a reactivated plan without billing the gap', async ({ server }) => {
  const { owner, plan, listRuns } = await createMonthlyPlan(server);
  await owner.api.patch(`/plans/${plan.id}`, { active: false });
  await server.moveClock('2027-03-20T15:00:00Z');

  await owner.api.patch(`/plans/${plan.id}`, { active: true }).expect(200);
  await server.moveClock('2027-04-11T15:00:00Z');

  expect(await listRuns()).toEqual(['2027-01-11 succeeded', '2027-04-11 succeeded']);
});

test('retries a declined run two days later and keeps the next date', async ({ server }) => {
  const { getPlan, listRuns } = await createMonthlyPlan(server);
  await server.kit.addFault({ call: 'cardProcessor.createCharge', mode: 'decline' });
  await server.moveClock('2027-02-11T15:00:00Z');
  expect((await getPlan()).lastRun.retryOn).toBe('2027-02-13');

  await server.moveClock('2027-02-13T15:00:00Z');

  expect((await listRuns()).slice(1)).toEqual(['2027-02-11 failed', '2027-02-11 succeeded']);
  expect(await getPlan()).toMatchObject({ active: true, nextRunAt: '2027-03-11' });
});

test('pauses after the second declined retry and tells both sides', async ({ server }) => {
  const { owner, getPlan, listRuns } = await createMonthlyPlan(server, 'declined');

  for (const date of ['01-13', '01-15', '02-11']) await server.moveClock(`2027-${date}T15:00:00Z`);

  expect(await listRuns()).toEqual(Array(3).fill('2027-01-11 failed'));
  expect(await getPlan()).toMatchObject({ active: false, stopReason: 'declined' });
  expect((await owner.api.get('/notifications')).body.items[0].title).toBe('A plan is paused');
  expect((await server.listMail(CLIENT_EMAIL))[0].subject).toBe(
    'Your payments to Vega Studio are paused',
  );
});

test('retries with the card that the client saved after a decline', async ({ server }) => {
  const { plan, getPlan, listRuns } = await createMonthlyPlan(server, 'declined');

  await saveCard(server, { clientId: plan.clientId });
  expect((await getPlan()).methodLabel).toBe('Visa ··4242');
  await server.moveClock('2027-01-13T15:00:00Z');

  expect(await listRuns()).toEqual(['2027-01-11 failed', '2027-01-11 succeeded']);
});

test('drops a waiting retry when the plan is deactivated', async ({ server }) => {
  const { owner, plan, listRuns } = await createMonthlyPlan(server, 'declined');

  await owner.api.patch(`/plans/${plan.id}`, { active: false });
  await server.moveClock('2027-01-13T15:00:00Z');

  expect(await listRuns()).toEqual(['2027-01-11 failed']);
});

test("returns 404 for another owner's plan", async ({ server }) => {
  const { plan } = await createMonthlyPlan(server);
  const otherOwner = await server.createOwnerWithAccount();

  await otherOwner.api.get(`/plans/${plan.id}`).expect(404);
  await otherOwner.api.get(`/plans/${plan.id}/runs`).expect(404);
  await otherOwner.api.patch(`/plans/${plan.id}`, { active: false }).expect(404);
});

test("keeps the plan active when the receipt's cancel link is only opened", async ({ server }) => {
  const { getPlan } = await createMonthlyPlan(server);

  const page = await server.api.get(await getCancelPath(server)).expect(200);

  expect(page.text).toContain('February 11, 2027');
  expect((await getPlan()).active).toBe(true);
});

test('cancels the plan and notifies the owner once when the client confirms twice', async ({
  server,
}) => {
  const { owner, getPlan } = await createMonthlyPlan(server);
  const cancelPath = await getCancelPath(server);

  await server.api.post(cancelPath).expect(303);
  await server.api.post(cancelPath).expect(303);

  const { items } = (await owner.api.get('/notifications')).body;
  expect(await getPlan()).toMatchObject({ active: false, stopReason: 'cancelled_by_client' });
  expect(items.filter(({ title }) => title === 'A client canceled their plan')).toHaveLength(1);
});

test('returns 409 when the owner reactivates a plan that the client cancelled', async ({
  server,
}) => {
  const { owner, plan } = await createMonthlyPlan(server);
  await server.api.post(await getCancelPath(server));

  const response = await owner.api.patch(`/plans/${plan.id}`, { active: true });

  expect(response.body).toMatchObject({ status: 409, code: 'plan_cancelled' });
});

test.for(['unknown', '%00'])('shows a 404 page for cancel token %s', async (token, { server }) => {
  const response = await server.api.get(`/pay/plans/${token}`);

  expect([response.status, response.type]).toEqual([404, 'text/html']);
});

test('returns 429 for the eleventh reactivation of a plan in a day', async ({ server }) => {
  const { owner, plan } = await createMonthlyPlan(server);
  const reactivatePlan = () => owner.api.patch(`/plans/${plan.id}`, { active: true });
  for (let index = 0; index < 10; index += 1) await reactivatePlan().expect(200);

  expect((await reactivatePlan()).body).toMatchObject({ status: 429, code: 'rate_limited' });
});
