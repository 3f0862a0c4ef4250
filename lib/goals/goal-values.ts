import type { Goal, GoalInput } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n';
import { readAmountCents } from '@/lib/validation';
import { formatAmountInput } from '@/shared/amounts';
import { LIMITS } from '@/shared/limits';

export interface GoalValues {
  name: string;
  ruleType: Goal['ruleType'];
  percent: string;
  monthlyAmount: string;
  target: string;
  active: boolean;
  isTaxGoal: boolean;
}

export const GOAL_FIELD_NAMES = {
  rulePercent: 'percent',
  ruleMonthlyCents: 'monthlyAmount',
  targetCents: 'target',
} as const;

/** Reads "25", "25%" or "25.0". Returns null for anything but a whole percent within the limit. */
export function parseGoalPercent(text: string): number | null {
  const percent = Number(/^\s*(\d+)(?:[.,]0{1,2})?\s*%?\s*$/.exec(text.normalize('NFKC'))?.[1]);
  return percent >= 1 && percent <= LIMITS.goalPercent ? percent : null;
}

/** The Taxes preset leaves the percent empty, because Paidwick suggests no tax rate. */
export function buildNewGoalValues(isTaxGoal: boolean): GoalValues {
  const name = isTaxGoal ? i18n.t('goals.editor.taxName') : '';
  return {
    name,
    ruleType: 'percent',
    percent: '',
    monthlyAmount: '',
    target: '',
    active: true,
    isTaxGoal,
  };
}

export function buildGoalValues(goal: Goal): GoalValues {
  const { name, ruleType, rulePercent, ruleMonthlyCents, targetCents, active, isTaxGoal } = goal;
  return {
    name,
    ruleType,
    active,
    isTaxGoal,
    percent: rulePercent === null ? '' : String(rulePercent),
    monthlyAmount: ruleMonthlyCents === null ? '' : formatAmountInput(ruleMonthlyCents),
    target: targetCents === null ? '' : formatAmountInput(targetCents),
  };
}

export function buildGoalInput({
  percent,
  monthlyAmount,
  target,
  ...values
}: GoalValues): GoalInput {
  const rule =
    values.ruleType === 'percent'
      ? { rulePercent: parseGoalPercent(percent) }
      : { ruleMonthlyCents: readAmountCents(monthlyAmount) };
  return { ...values, ...rule, targetCents: readAmountCents(target) };
}
