import { sql } from 'drizzle-orm';
import { formatAmount } from '@shared/amounts';
import { addDays, getLocalDate } from '@/dates';
import { findInvariantViolations } from '@/journal/invariants';
import { INVARIANTS } from '@/modules/registry';

const BOOKED_AMOUNT_QUERIES = {
  transfer: sql`select amount_cents from transfers where status in ('processing', 'completed')`,
  bill: sql`select amount_cents from bill_payments where status = 'sent'`,
  charge: sql`select amount_cents from charges where status = 'succeeded'`,
  goal: sql`select amount_cents from goal_movements where reason = 'manual'`,
  deposit: sql`select amount_cents from transactions where description = 'Kite'`,
  invoice: sql`select total_cents as amount_cents from invoices where status = 'sent'`,
};

const PROVIDERS_BY_KIND = { transfer: 'ledger', bill: 'billers', charge: 'cardProcessor' };

function compareAmounts(label, expectedAmounts, actualAmounts) {
  const counts = new Map(expectedAmounts.map((amountCents) => [amountCents, -1]));
  for (const amountCents of actualAmounts)
    counts.set(amountCents, (counts.get(amountCents) ?? 0) + 1);
  return [...counts]
    .filter(([, count]) => count !== 0)
    .map(
      ([amountCents, count]) =>
        `${label}: amountCents ${amountCents} is ${count < 0 ? 'missing' : 'extra'}`,
    );
}

async function listProviderAmounts(provider) {
  const today = getLocalDate(new Date(), 'UTC');
  // A run can cross midnight.
  const statements = [-1, 0, 1].map((dayCount) =>
    provider.listStatementLines(addDays(today, dayCount)),
  );
  const lines = (await Promise.all(statements)).flat();
  return lines.filter(({ type }) => type === 'operation').map(({ amountCents }) => amountCents);
}

/** Lists each acknowledged operation that does not exist exactly once, here and at its provider. */
export async function listFailures({ dependencies: { db }, fakes }, amountsByKind, receivedMail) {
  const failures = (await findInvariantViolations(db, INVARIANTS)).map((violation) =>
    JSON.stringify(violation),
  );
  for (const [kind, expectedAmounts] of Object.entries(amountsByKind)) {
    const { rows } = await db.execute(BOOKED_AMOUNT_QUERIES[kind]);
    failures.push(
      ...compareAmounts(
        kind,
        expectedAmounts,
        rows.map((row) => Number(row.amount_cents)),
      ),
    );
    const provider = fakes[PROVIDERS_BY_KIND[kind]];
    if (provider)
      failures.push(
        ...compareAmounts(
          `${kind} at its provider`,
          expectedAmounts,
          await listProviderAmounts(provider),
        ),
      );
  }
  // Mail is delivered at least once: a worker can die after the SMTP server has accepted it.
  const unmailedAmounts = amountsByKind.invoice.filter(
    (amountCents) => !receivedMail.some(({ text }) => text.includes(formatAmount(amountCents))),
  );
  return [
    ...failures,
    ...unmailedAmounts.map(
      (amountCents) => `invoice e-mail: amountCents ${amountCents} is missing`,
    ),
  ];
}
