import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountHero } from '@/components/ui/amount-hero';
import { ListGroup } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/list-row';
import { ErrorNotice } from '@/components/ui/notice';
import { QuickActions, type QuickAction } from '@/components/ui/quick-actions';
import { Text } from '@/components/ui/text';
import { formatRoundAmount } from '@/lib/amounts';
import type { Goal } from '@/lib/api/generated';
import {
  listGoalsOptions,
  updateGoalMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/api/query-client';
import { describeRule } from '@/lib/goals/descriptions';
import { useIsOffline } from '@/lib/stores/connection';
import { showToast } from '@/lib/stores/toast';
import { GoalProgress } from './goal-progress';
import { TaxDateNotice } from './tax-date-notice';

function TargetProgress({ goal }: { goal: Goal }): ReactElement | null {
  const { t } = useTranslation();
  const { balanceCents, targetCents } = goal;
  if (targetCents === null) return null;
  const isReached = balanceCents >= targetCents;
  return (
    <View className="gap-1.5">
      <GoalProgress goal={goal} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color="muted">
          {t('goals.detail.percentSaved', {
            percent: Math.floor((balanceCents * 100) / targetCents),
            amount: formatRoundAmount(targetCents),
          })}
        </Text>
        <Text variant="label" color={isReached ? 'success' : 'foreground'}>
          {isReached
            ? t('goals.reached')
            : t('goals.detail.remaining', {
                amount: formatRoundAmount(targetCents - balanceCents),
              })}
        </Text>
      </View>
    </View>
  );
}

function RuleSwitch({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const switching = useMutation({
    ...updateGoalMutation(),
    async onSuccess({ active }) {
      showToast(t(active ? 'goals.detail.switchedOn' : 'goals.detail.switchedOff'));
      // Staying pending until the list is fresh keeps the switch from flipping back and forth.
      await queryClient.invalidateQueries({ queryKey: listGoalsOptions().queryKey });
    },
  });
  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('goals.detail.automatic')}
          subtitle={describeRule(goal)}
          value={switching.isPending ? switching.variables.body?.active === true : goal.active}
          isDisabled={isOffline || switching.isPending}
          onValueChange={(active) => switching.mutate({ path: { id: goal.id }, body: { active } })}
        />
      </ListGroup>
      <ErrorNotice error={switching.error} />
    </>
  );
}

export function GoalOverview({ goal, onDelete }: { goal: Goal; onDelete(): void }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const actions: QuickAction[] = [
    {
      icon: 'add',
      label: t('goals.detail.add'),
      isDisabled: isOffline,
      onPress: () => router.push(`/goals/${goal.id}/add`),
    },
    {
      icon: 'remove',
      label: t('goals.detail.withdraw'),
      isDisabled: isOffline || goal.balanceCents === 0,
      onPress: () => router.push(`/goals/${goal.id}/withdraw`),
    },
    { icon: 'edit', label: t('common.edit'), onPress: () => router.push(`/goals/${goal.id}/edit`) },
    {
      icon: 'delete-outline',
      label: t('goals.detail.delete'),
      isDisabled: isOffline,
      onPress: onDelete,
    },
  ];
  return (
    <>
      <AmountHero label={t('goals.detail.saved')} amountCents={goal.balanceCents} />
      <TargetProgress goal={goal} />
      <QuickActions actions={actions} />
      {goal.nextTaxDate ? <TaxDateNotice date={goal.nextTaxDate} /> : null}
      <RuleSwitch goal={goal} />
    </>
  );
}
