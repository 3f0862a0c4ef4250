import { eq } from 'drizzle-orm';
import { getOnlyRow } from '@/db/database';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { clients } from '@/modules/clients/tables';
import { createPlan } from '@/modules/plans/billing';
import { completeLastRun } from '@/modules/plans/retries';
import type { Plan, PlanInput } from '@/modules/plans/schemas';
import { runUntilIdle, type Sandbox } from '../sandbox';

/** Starts a plan, by default $1,200 monthly, for a client who has a saved method. */
export async function startPlan(
  sandbox: Sandbox,
  input: Partial<PlanInput> & { clientId: string },
): Promise<Plan> {
  const { dependencies } = sandbox;
  const { userId } = getOnlyRow(
    await dependencies.db.select().from(clients).where(eq(clients.id, input.clientId)),
  );
  const { id } = await runOwnerTransaction(dependencies, userId, (transaction) =>
    createPlan(transaction, { amountCents: 120_000, interval: 'monthly', ...input }),
  );
  const plan = await completeLastRun(dependencies, { userId, id });
  await runUntilIdle(sandbox);
  return plan;
}
