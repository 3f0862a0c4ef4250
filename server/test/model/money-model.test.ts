import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect } from 'vitest';
import { FAULT_MODES } from '@dev/fakes/kit';
import { deliverEvents } from '@dev/sandbox';
import { linkBank } from '@dev/scenarios/banking';
import { addPayee } from '@dev/scenarios/bills';
import { saveCard } from '@dev/scenarios/charges';
import { createSavingsGoal } from '@dev/scenarios/goals';
import { createClient } from '@dev/scenarios/invoices';
import { addDays, getLocalDate } from '@/dates';
import { startTestServer, test } from '../test-server';
import { BANKING_COMMANDS } from './banking-commands';
import { createModel, getExpectedBalances } from './model';
import { PAYMENT_COMMANDS } from './payment-commands';

// Long mode: MODEL_RUN_COUNT=200 MODEL_SEED=7 npm test --prefix server -- money-model
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 4);
const SEED = Number(process.env.MODEL_SEED ?? 20270111);
const RETRY_WAIT_MS = 60_000;

const COMMANDS = { ...BANKING_COMMANDS, ...PAYMENT_COMMANDS };

const stepArbitrary = fc.record({
  // Time and income are weighted up, because most other commands need them to have happened.
  name: fc.noBias(
    fc.constantFrom(
      ...Object.keys(COMMANDS),
      'deposit',
      'chargeCard',
      'passWeek',
      'passWeek',
      'passWeek',
    ),
  ),
  amountCents: fc.integer({ min: 100, max: 100_000 }),
  fault: fc.option(fc.constantFrom(...FAULT_MODES), { freq: 2 }),
  deliveryCount: fc.integer({ min: 1, max: 3 }),
  isReversed: fc.boolean(),
});

async function createModelOwner(server) {
  const owner = await server.createOwnerWithAccount();
  const { userId } = owner;
  const { id: clientId } = await createClient(server, { userId });
  await saveCard(server, { clientId });
  return {
    ...owner,
    clientId,
    linkedAccountId: (await linkBank(server, { userId })).id,
    payeeId: (await addPayee(server, { userId })).id,
    goalId: (await createSavingsGoal(server, { userId })).id,
  };
}

async function runStep(server, owner, model, step) {
  await COMMANDS[step.name]({
    server,
    owner,
    model,
    amountCents: step.amountCents,
    getDate: (dayCount) => addDays(getLocalDate(server.clock.now(), 'America/New_York'), dayCount),
    /** Applies the step's fault to the next `call`. Resolves to true when that is a decline. */
    async injectFault(call) {
      if (step.fault) await server.kit.addFault({ call, mode: step.fault });
      return step.fault === 'decline';
    },
    /** Sends a money request twice with one key, as after a lost response. */
    async post(path, body, isAccepted = true) {
      const key = randomUUID();
      const response = await owner.api.post(path, body, key);
      await owner.api.post(path, body, key).expect(response.status);
      expect(response.ok, response.text).toBe(isAccepted);
      return response.body;
    },
  });
  await deliverEvents(server, step);
  await server.runUntilIdle();
  await server.moveClock(new Date(server.clock.now().getTime() + RETRY_WAIT_MS));
}

async function checkSequence(steps) {
  const server = await startTestServer();
  try {
    const owner = await createModelOwner(server);
    const model = createModel();
    for (const step of steps) {
      await runStep(server, owner, model, step);
      const { body: account } = await owner.api.get(`/accounts/${owner.accountId}`);
      expect(account, `after ${step.name}`).toMatchObject(getExpectedBalances(model));
    }
    expect(await server.findInvariantViolations()).toEqual([]);
    expect(server.takeErrorLogs()).toEqual([]);
  } finally {
    await server.stop();
  }
}

test(
  'balances follow the reference model through random operations, clock moves and faults',
  { timeout: RUN_COUNT * 120_000 },
  async () => {
    const sequenceArbitrary = fc.array(stepArbitrary, { minLength: 40, maxLength: 60 });

    await fc.assert(fc.asyncProperty(sequenceArbitrary, checkSequence), {
      seed: SEED,
      numRuns: RUN_COUNT,
      endOnFailure: true,
    });
  },
);
