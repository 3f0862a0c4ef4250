import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { StackHeader } from '@/components/ui/header';
import { PagedList } from '@/components/ui/paged-list';
import { ScreenFrame } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useConfirmation } from '@/hooks/use-confirmation';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import type { Goal } from '@/lib/api/generated';
import { deleteGoal } from '@/lib/api/generated/sdk.gen';
import { listGoalMovementsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/api/query-client';
import { goBack } from '@/lib/navigation';
import { useIsOffline } from '@/lib/stores/connection';
import { showToast } from '@/lib/stores/toast';
import { formatAmount } from '@/shared/amounts';
import { GoalOverview } from './goal-overview';
import { MovementRow } from './movement-row';

export function GoalDetail({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation();
  const path = { id: goal.id };
  const isOffline = useIsOffline();
  const movements = usePagedQuery(listGoalMovementsInfiniteOptions({ path }));
  useRefetchOnFocus(movements);
  const deletion = useConfirmation({
    sendRequest: () => deleteGoal({ path }),
    onSuccess() {
      showToast(t('goals.deletion.done'));
      goBack();
    },
  });

  const footer = goal.isTaxGoal && (
    <Button
      label={t('goals.tax.action')}
      isDisabled={isOffline}
      onPress={() => router.push(`/goals/${goal.id}/pay-tax`)}
    />
  );
  const listHeader = (
    <>
      <GoalOverview goal={goal} onDelete={deletion.openSheet} />
      <SectionHeader title={t('goals.detail.history')} />
    </>
  );
  return (
    <ScreenFrame header={<StackHeader title={goal.name} />} footer={footer}>
      <PagedList
        query={movements}
        header={listHeader}
        renderRow={(movement) => <MovementRow movement={movement} />}
        empty={<Text color="muted">{t('goals.detail.noHistory')}</Text>}
        onRefresh={() => queryClient.invalidateQueries()}
      />
      <ConfirmSheet
        {...deletion.sheetProps}
        title={t('goals.deletion.title', { name: goal.name })}
        body={
          goal.balanceCents > 0
            ? t('goals.deletion.body', { amount: formatAmount(goal.balanceCents) })
            : t('goals.deletion.emptyBody')
        }
        confirmLabel={t('goals.deletion.confirm')}
        isDestructive
      />
    </ScreenFrame>
  );
}
