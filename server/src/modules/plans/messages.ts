import { formatAmount } from '@shared/amounts';
import type { Config } from '@/config';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { getClientRow } from '@/modules/clients/clients';
import { notifyOwner } from '@/modules/notifications/notifications';
import type { PlanRow } from './tables';

/** Returns a phrase such as "$1,200.00 monthly". */
export function describePlan(plan: Pick<PlanRow, 'amountCents' | 'interval'>): string {
  return `${formatAmount(plan.amountCents)} ${plan.interval}`;
}

export function buildCancelLink(config: Config, plan: PlanRow): { label: string; url: string } {
  return {
    label: 'Cancel future payments',
    url: `${config.publicUrl}/pay/plans/${plan.cancelToken}`,
  };
}

export async function notifyPlanOwner(
  transaction: OwnerTransaction,
  plan: PlanRow,
  message: { title: string; body: string },
): Promise<void> {
  const client = await getClientRow(transaction.db, { userId: plan.userId, id: plan.clientId });
  await notifyOwner(transaction, {
    kind: 'payments',
    title: message.title,
    body: `${client.name}, ${describePlan(plan)}. ${message.body}`,
    target: { type: 'plan', id: plan.id },
  });
}
