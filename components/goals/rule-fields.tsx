import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/choices';
import { FormTextField } from '@/components/ui/form-fields';
import { formatRoundAmount } from '@/lib/amounts';
import { parseGoalPercent, type GoalValues } from '@/lib/goals/goal-values';
import { createAmountValidator } from '@/lib/validation';
import { calculateSweepCents } from '@/shared/goals';
import { LIMITS } from '@/shared/limits';

const RULE_TYPES = ['percent', 'monthly'] as const;
const EXAMPLE_INCOME_CENTS = 100_000;

interface RuleFieldsProps {
  form: UseFormReturn<GoalValues>;
  /** What the owner's other active goals leave of each payment. */
  freePercent: number;
}

export function RuleFields({ form, freePercent }: RuleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const [ruleType, percentText] = useWatch({ control, name: ['ruleType', 'percent'] });

  function validatePercent(text: string): string | undefined {
    const percent = parseGoalPercent(text);
    if (percent === null) return t('goals.editor.percentInvalid', { limit: LIMITS.goalPercent });
    const isTaken = form.getValues('active') && percent > freePercent;
    return isTaken ? t('goals.editor.percentTaken', { percent: freePercent }) : undefined;
  }

  function getPercentHint(): string {
    const percent = parseGoalPercent(percentText);
    if (percent === null) return t('goals.editor.percentHint', { limit: LIMITS.goalPercent });
    return t('goals.editor.percentExample', {
      income: formatRoundAmount(EXAMPLE_INCOME_CENTS),
      amount: formatRoundAmount(calculateSweepCents(EXAMPLE_INCOME_CENTS, percent)),
    });
  }

  return (
    <>
      <SegmentedControl
        options={RULE_TYPES.map((value) => ({
          value,
          label: t(`goals.editor.ruleTypes.${value}`),
        }))}
        value={ruleType}
        onChange={(value) => form.setValue('ruleType', value, { shouldDirty: true })}
      />
      {ruleType === 'percent' ? (
        <FormTextField
          key="percent"
          control={control}
          name="percent"
          validate={validatePercent}
          label={t('goals.editor.percent')}
          hint={getPercentHint()}
          suffix="%"
          keyboardType="number-pad"
          returnKeyType="done"
        />
      ) : (
        <FormTextField
          key="monthly"
          control={control}
          name="monthlyAmount"
          validate={createAmountValidator()}
          label={t('goals.editor.monthlyAmount')}
          hint={t('goals.editor.monthlyHint')}
          prefix="$"
          keyboardType="decimal-pad"
          returnKeyType="done"
        />
      )}
    </>
  );
}
