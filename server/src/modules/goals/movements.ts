import { formatAmount } from '@shared/amounts';
import { getBalanceCents } from '@/journal/balances';
import type { Posting } from '@/journal/entries';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { postActivity } from '@/modules/accounts/activity';
import { notifyOwner } from '@/modules/notifications/notifications';
import { goalMovements, type GoalRow } from './tables';

type MovementGoal = Pick<GoalRow, 'id' | 'name' | 'targetCents'>;

type Movement = {
  entryKey: string;
  /** Named in the goal's history. The account's activity shows the payer on the row below. */
  payerName?: string;
} & Pick<typeof goalMovements.$inferInsert, 'amountCents' | 'reason' | 'detail' | 'incomeEntryKey'>;

async function recordMovement(
  { db, userId, now }: OwnerTransaction,
  goal: MovementGoal,
  movement: Movement,
): Promise<void> {
  const { entryKey, payerName, ...values } = movement;
  const detail = payerName ? `${values.detail} from ${payerName}` : values.detail;
  await db
    .insert(goalMovements)
    .values({ ...values, detail, userId, goalId: goal.id, createdAt: now });
}

async function notifyIfTargetReached(
  transaction: OwnerTransaction,
  goal: MovementGoal,
  addedCents: number,
): Promise<void> {
  if (goal.targetCents === null) return;
  const balanceCents = await getBalanceCents(transaction, `goal:${goal.id}`);
  if (balanceCents < goal.targetCents || balanceCents - addedCents >= goal.targetCents) return;
  await notifyOwner(transaction, {
    kind: 'goals',
    title: `${goal.name} reached its target`,
    body: `You have ${formatAmount(balanceCents)} set aside.`,
    target: { type: 'goal', id: goal.id },
  });
}

/** Moves a positive `amountCents` into the goal, or a negative one out. The caller checks funds. */
export async function moveGoalFunds(
  transaction: OwnerTransaction,
  goal: MovementGoal,
  movement: Movement,
): Promise<void> {
  const { entryKey, amountCents, detail } = movement;
  const isIntoGoal = amountCents > 0;
  const posting: Posting = isIntoGoal
    ? { source: 'available', destination: `goal:${goal.id}`, amountCents }
    : { source: `goal:${goal.id}`, destination: 'available', amountCents: -amountCents };
  const isPosted = await postActivity(
    transaction,
    { entryKey, postings: [posting] },
    {
      type: 'goal_sweep',
      description: `Moved ${isIntoGoal ? 'to' : 'from'} ${goal.name}`,
      detail,
      target: { type: 'goal', id: goal.id },
    },
  );
  if (!isPosted) return;
  await recordMovement(transaction, goal, movement);
  if (isIntoGoal) await notifyIfTargetReached(transaction, goal, amountCents);
}

/** Runs a goal's rule once. When `available` is short, the sweep is skipped with a notice. */
export async function sweepIntoGoal(
  transaction: OwnerTransaction,
  goal: MovementGoal,
  sweep: Omit<Movement, 'reason'>,
): Promise<void> {
  if (sweep.amountCents === 0) return;
  const availableCents = await getBalanceCents(transaction, 'available');
  if (availableCents >= sweep.amountCents)
    return moveGoalFunds(transaction, goal, { ...sweep, reason: 'sweep' });

  await recordMovement(transaction, goal, { ...sweep, reason: 'skipped' });
  await notifyOwner(transaction, {
    kind: 'goals',
    title: `Nothing moved to ${goal.name}`,
    body: `We skipped ${formatAmount(sweep.amountCents)} because you had ${formatAmount(availableCents)} available.`,
    target: { type: 'goal', id: goal.id },
  });
}
