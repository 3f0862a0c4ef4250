import { eq } from 'drizzle-orm';
import { addDays, getLocalDate } from '@/dates';
import type { Dependencies } from '@/dependencies';
import { defineJob } from '@/jobs/job';
import { reportDiscrepancy } from '@/providers/discrepancies';
import { enqueueEventProcessing } from '@/providers/events';
import type { StatementLine } from '@/providers/provider';
import { reportDeletedOwnerBalances } from './deleted-owners';
import { reportStuckOperations, reportUnmatchedOperations } from './overdue-operations';
import { describeDifference, loadBookedMovements } from './statement-lines';
import { matchedOperations, reconciledStatements } from './tables';

const STATEMENT_PROVIDERS = ['ledger', 'billers', 'cardProcessor'] as const;
const BATCH_SIZE = 1_000;

type StatementProvider = (typeof STATEMENT_PROVIDERS)[number];

async function compareLines(
  { db, clock }: Dependencies,
  statementName: string,
  lines: StatementLine[],
): Promise<void> {
  const bookedMovements = await loadBookedMovements(db, lines);
  for (const line of lines) {
    const booked = bookedMovements.get(line.ref);
    const difference = describeDifference(line, booked);
    if (!difference) continue;
    const detail = `${statementName} lists ${line.type} ${line.ref} as ${difference}`;
    await reportDiscrepancy(
      { db, now: clock.now() },
      { key: detail, kind: 'statement', userId: booked?.userId, detail },
    );
    // The usual cause is a lost event, which processing the line as an event repairs.
    if (booked || line.type !== 'operation') {
      await enqueueEventProcessing(db, { id: detail, type: line.type, ref: line.ref });
    }
  }

  const matchedRows = lines
    .filter(({ type, ref }) => type === 'operation' && bookedMovements.has(ref))
    .map(({ ref }) => ({ operationId: ref }));
  if (matchedRows.length > 0)
    await db.insert(matchedOperations).values(matchedRows).onConflictDoNothing();
}

/** Compares every finished day since the provider's last compared statement. */
async function reconcileProvider(
  dependencies: Dependencies,
  provider: StatementProvider,
): Promise<void> {
  const { db, clock, providers } = dependencies;
  const today = getLocalDate(clock.now(), 'UTC');
  const [progress] = await db
    .select()
    .from(reconciledStatements)
    .where(eq(reconciledStatements.provider, provider));
  const firstDate = progress ? addDays(progress.lastDate, 1) : addDays(today, -1);

  for (let date = firstDate; date < today; date = addDays(date, 1)) {
    const lines = await providers[provider].listStatementLines(date);
    for (let index = 0; index < lines.length; index += BATCH_SIZE) {
      await compareLines(
        dependencies,
        `The ${provider} statement of ${date}`,
        lines.slice(index, index + BATCH_SIZE),
      );
    }
    await db
      .insert(reconciledStatements)
      .values({ provider, lastDate: date })
      .onConflictDoUpdate({ target: reconciledStatements.provider, set: { lastDate: date } });
  }
}

/** Sends statement differences, stuck operations and deleted owners' balances to the staff queue. */
export async function reconcileStatements(dependencies: Dependencies): Promise<void> {
  // First, because operations get stuck when a provider is down, and then its statement fails too.
  await reportStuckOperations(dependencies);
  await reportDeletedOwnerBalances(dependencies);
  for (const provider of STATEMENT_PROVIDERS) await reconcileProvider(dependencies, provider);
  await reportUnmatchedOperations(dependencies);
}

export const reconciliationJob = defineJob('reconcile_statements', reconcileStatements);
