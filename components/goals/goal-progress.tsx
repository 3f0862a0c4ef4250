import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/components/ui/progress-bar';
import type { Goal } from '@/lib/api/generated';

/** Renders nothing for a goal without a target. */
export function GoalProgress({ goal }: { goal: Goal }): ReactElement | null {
  const { t } = useTranslation();
  if (goal.targetCents === null) return null;
  return (
    <ProgressBar
      fraction={goal.balanceCents / goal.targetCents}
      label={t('goals.progress', { name: goal.name })}
      tone={goal.balanceCents >= goal.targetCents ? 'success' : 'primary'}
    />
  );
}
