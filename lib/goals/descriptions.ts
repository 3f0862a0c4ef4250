import { formatRoundAmount } from '@/lib/amounts';
import type { Goal } from '@/lib/api/generated';
import { formatShortDate } from '@/lib/dates';
import { i18n } from '@/lib/i18n';

/** "25% of each payment and deposit". */
export function describeRule({ ruleMonthlyCents, rulePercent }: Goal): string {
  return rulePercent === null
    ? i18n.t('goals.rule.monthly', { amount: formatRoundAmount(ruleMonthlyCents ?? 0) })
    : i18n.t('goals.rule.percent', { percent: rulePercent });
}

/** "25%", "Monthly" or "Off". */
export function abbreviateRule({ active, rulePercent }: Goal): string {
  if (!active) return i18n.t('goals.off');
  return rulePercent === null
    ? i18n.t('goals.rule.shortMonthly')
    : i18n.t('goals.rule.shortPercent', { percent: rulePercent });
}

function describeNextDate({ nextTaxDate, nextSweepOn }: Goal): string | null {
  if (nextTaxDate) return i18n.t('goals.taxDue', { date: formatShortDate(nextTaxDate) });
  return nextSweepOn && i18n.t('goals.nextSweep', { date: formatShortDate(nextSweepOn) });
}

/** "of $5,000 · due Jan 15". Empty for a goal with no target and no date. */
export function describeOutlook(goal: Goal): string {
  const target =
    goal.targetCents && i18n.t('goals.ofTarget', { amount: formatRoundAmount(goal.targetCents) });
  return [target, describeNextDate(goal)].filter(Boolean).join(' · ');
}
