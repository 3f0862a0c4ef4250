import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/card';
import { FormError, FormTextField } from '@/components/ui/form-fields';
import { StackHeader } from '@/components/ui/header';
import { SwitchRow } from '@/components/ui/list-row';
import { MoneyButton } from '@/components/ui/money-button';
import { Screen } from '@/components/ui/screen';
import { useGoals } from '@/hooks/goals/use-goals';
import { showRequestError, useAppForm } from '@/hooks/use-app-form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { GoalInput } from '@/lib/api/generated';
import { createGoal, updateGoal } from '@/lib/api/generated/sdk.gen';
import { buildGoalInput, GOAL_FIELD_NAMES, type GoalValues } from '@/lib/goals/goal-values';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/stores/toast';
import { createAmountValidator, createTextValidator } from '@/lib/validation';
import { calculateFreePercent } from '@/shared/goals';
import { RuleFields } from './rule-fields';
import { TaxDateNotice } from './tax-date-notice';

interface GoalEditorProps {
  /** Absent for a new goal. */
  goalId?: string;
  initialValues: GoalValues;
}

export function GoalEditor({ goalId, initialValues }: GoalEditorProps): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm<GoalValues>(initialValues);
  const { control } = form;
  const [isTaxGoal, isActive] = useWatch({ control, name: ['isTaxGoal', 'active'] });
  const discardGuard = useDiscardGuard(form.formState.isDirty);
  const { data: goalList } = useGoals();
  const otherGoals = goalList?.items.filter(({ id }) => id !== goalId) ?? [];

  const saving = useMutation({
    async mutationFn(body: GoalInput) {
      await (goalId ? updateGoal({ path: { id: goalId }, body }) : createGoal({ body }));
    },
  });

  function saveGoal(values: GoalValues): void {
    saving.mutate(buildGoalInput(values), {
      onError: (error) => showRequestError(form, error, GOAL_FIELD_NAMES),
      onSuccess() {
        showToast(
          goalId ? t('goals.editor.saved') : t('goals.editor.created', { name: values.name }),
        );
        discardGuard.release();
        goBack();
      },
    });
  }

  function setIsTaxGoal(value: boolean): void {
    form.setValue('isTaxGoal', value, { shouldDirty: true });
    if (value && form.getValues('name') === '')
      form.setValue('name', t('goals.editor.taxName'), { shouldValidate: true });
  }

  const header = (
    <StackHeader leading="close" title={t(goalId ? 'goals.editor.editTitle' : 'goals.newGoal')} />
  );
  const footer = (
    <>
      <FormError control={control} />
      <MoneyButton
        label={t(goalId ? 'goals.editor.save' : 'goals.editor.create')}
        isLoading={saving.isPending}
        onPress={form.handleSubmit(saveGoal)}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <FormTextField
        control={control}
        name="name"
        validate={createTextValidator()}
        label={t('goals.editor.name')}
        placeholder={t('goals.editor.namePlaceholder')}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() =>
          form.setFocus(form.getValues('ruleType') === 'percent' ? 'percent' : 'monthlyAmount')
        }
      />
      <RuleFields form={form} freePercent={calculateFreePercent(otherGoals)} />
      <FormTextField
        control={control}
        name="target"
        validate={createAmountValidator({ isRequired: false })}
        label={t('goals.editor.target')}
        hint={t('goals.editor.targetHint')}
        isOptional
        prefix="$"
        keyboardType="decimal-pad"
        returnKeyType="done"
      />
      <ListGroup>
        <SwitchRow
          title={t('goals.detail.automatic')}
          value={isActive}
          onValueChange={(value) => form.setValue('active', value, { shouldDirty: true })}
        />
        <SwitchRow
          title={t('goals.editor.taxSwitch')}
          subtitle={t('goals.editor.taxSwitchHint')}
          value={isTaxGoal}
          onValueChange={setIsTaxGoal}
        />
      </ListGroup>
      {isTaxGoal && goalList ? <TaxDateNotice date={goalList.nextTaxDate} /> : null}
      {discardGuard.sheet}
    </Screen>
  );
}
