import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { getAccountRef, linkBank } from '@dev/scenarios/banking';
import { addPayee } from '@dev/scenarios/bills';
import { saveCard } from '@dev/scenarios/charges';
import { createSavingsGoal } from '@dev/scenarios/goals';
import { createClient } from '@dev/scenarios/invoices';
import { createOwnerWithAccount } from '@dev/scenarios/owners';
import { addDays, getLocalDate } from '@/dates';

const MAXIMUM_ATTEMPT_COUNT = 600;
const RETRY_DELAY_MS = 100;
const REQUEST_TIMEOUT_MS = 10_000;

export async function createLoadOwner(sandbox) {
  const owner = await createOwnerWithAccount(sandbox, {
    availableCents: 900_000_000,
    timeZone: 'UTC',
  });
  const { userId } = owner;
  const client = await createClient(sandbox, { userId });
  await saveCard(sandbox, { clientId: client.id });
  return {
    ...owner,
    clientId: client.id,
    accountRef: await getAccountRef(sandbox, owner.accountId),
    linkedAccountId: (await linkBank(sandbox, { userId })).id,
    payeeId: (await addPayee(sandbox, { userId })).id,
    goalId: (await createSavingsGoal(sandbox, { userId })).id,
  };
}

/** Repeats a request on any running API, as the app does, until it has a definite answer. */
export async function postUntilAnswered(apiProcesses, path, body, headers) {
  for (let attempt = 0; attempt < MAXIMUM_ATTEMPT_COUNT; attempt += 1) {
    const readyProcesses = apiProcesses.filter(({ isReady }) => isReady);
    const target = readyProcesses[Math.floor(Math.random() * readyProcesses.length)];
    try {
      const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
      const response =
        target && (await fetch(target.url + path, { method: 'POST', body, headers, signal }));
      if (response?.status < 500)
        return { isAccepted: response.ok, text: await response.text(), attempt };
    } catch {
      // The process was killed, so the outcome is unknown.
    }
    await sleep(RETRY_DELAY_MS);
  }
  throw new Error(`POST ${path} had no answer in ${MAXIMUM_ATTEMPT_COUNT} attempts`);
}

/** Each operation takes an amount that no other has, which identifies it in every table. */
export function createOperations(sandbox, apiProcesses) {
  const statistics = { retriedCount: 0 };
  const getToday = () => getLocalDate(new Date(), 'UTC');

  async function postAsOwner(owner, path, body) {
    const headers = {
      Authorization: `Bearer ${owner.accessToken}`,
      'Content-Type': 'application/json',
      'Idempotency-Key': randomUUID(),
    };
    const { isAccepted, text, attempt } = await postUntilAnswered(
      apiProcesses,
      path,
      JSON.stringify(body),
      headers,
    );
    if (!isAccepted) throw new Error(`POST ${path} was refused: ${text}`);
    if (attempt > 0) statistics.retriedCount += 1;
    return JSON.parse(text);
  }

  const operations = {
    transfer: (owner, amountCents) =>
      postAsOwner(owner, '/transfers', {
        fromAccountId: owner.accountId,
        toAccountId: owner.linkedAccountId,
        amountCents,
      }),
    bill: (owner, amountCents) =>
      postAsOwner(owner, '/bill-payments', {
        payeeId: owner.payeeId,
        amountCents,
        sendOn: getToday(),
      }),
    charge: (owner, amountCents) =>
      postAsOwner(owner, '/charges', { clientId: owner.clientId, amountCents }),
    goal: (owner, amountCents) => postAsOwner(owner, `/goals/${owner.goalId}/add`, { amountCents }),
    deposit: ({ accountRef }, amountCents) =>
      sandbox.fakes.ledger.reportDeposit({ accountRef, amountCents, senderName: 'Kite' }),
    async invoice(owner, amountCents) {
      const items = [{ desc: 'Design', qty: 1, unitCents: amountCents }];
      const draft = {
        id: randomUUID(),
        clientId: owner.clientId,
        items,
        currency: 'USD',
        dueDate: addDays(getToday(), 30),
      };
      await postAsOwner(owner, '/invoices', draft);
      await postAsOwner(owner, `/invoices/${draft.id}/send`, {});
    },
  };
  return { operations, statistics };
}
