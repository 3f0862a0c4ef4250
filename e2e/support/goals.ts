export const TAX_GOAL = {
  name: 'Taxes',
  ruleType: 'percent',
  rulePercent: 25,
  targetCents: 500_000,
  isTaxGoal: true,
};

export const MONTHLY_GOAL = {
  name: 'New laptop',
  ruleType: 'monthly',
  ruleMonthlyCents: 25_000,
  targetCents: 240_000,
};

/** Creates a goal and moves `balanceCents` of the available balance into it. */
export async function createGoal(owner, input: object, balanceCents = 0) {
  const goal = await owner.api.post('/goals', input);
  if (balanceCents === 0) return goal;
  return owner.api.post(`/goals/${goal.id}/add`, { amountCents: balanceCents });
}
