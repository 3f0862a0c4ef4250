const TOTAL_PERCENT = 100;

interface GoalRule {
  active: boolean;
  rulePercent: number | null;
}

/** Returns the percent of income that the active rules in `otherGoals` leave unclaimed. */
export function calculateFreePercent(otherGoals: GoalRule[]): number {
  return otherGoals.reduce(
    (freePercent, goal) => freePercent - (goal.active ? (goal.rulePercent ?? 0) : 0),
    TOTAL_PERCENT,
  );
}

/** Returns a percent rule's share of `incomeCents`, rounded down. */
export function calculateSweepCents(incomeCents: number, rulePercent: number): number {
  return Number((BigInt(incomeCents) * BigInt(rulePercent)) / 100n);
}
