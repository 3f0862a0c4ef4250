import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { StackHeader } from '@/components/ui/header';
import { PagedList } from '@/components/ui/paged-list';
import { ScreenFrame } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { usePagedQuery } from '@/hooks/use-paged-query';
import type { Goal } from '@/lib/api/generated';
import {
  deleteGoalMutation,
  listGoalMovementsInfiniteOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/api/query-client';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/stores/toast';
import { formatAmount } from '@/shared/amounts';
import { GoalOverview } from './goal-overview';
import { MovementRow } from './movement-row';

export function GoalDetail({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation();
  const path = { id: goal.id };
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const movements = usePagedQuery(listGoalMovementsInfiniteOptions({ path }));
  const deletion = useMutation(deleteGoalMutation());

  function finishDeletion(): void {
    setIsConfirmingDeletion(false);
    showToast(t('goals.deletion.done'));
    goBack();
  }

  const listHeader = (
    <>
      <GoalOverview goal={goal} onDelete={() => setIsConfirmingDeletion(true)} />
      <SectionHeader title={t('goals.detail.history')} />
    </>
  );
  return (
    <ScreenFrame header={<StackHeader title={goal.name} />}>
      <PagedList
        query={movements}
        header={listHeader}
        renderRow={(movement) => <MovementRow movement={movement} />}
        empty={<Text color="muted">{t('goals.detail.noHistory')}</Text>}
        onRefresh={() => queryClient.invalidateQueries()}
      />
      <ConfirmSheet
        isOpen={isConfirmingDeletion}
        title={t('goals.deletion.title', { name: goal.name })}
        body={
          goal.balanceCents > 0
            ? t('goals.deletion.body', { amount: formatAmount(goal.balanceCents) })
            : t('goals.deletion.emptyBody')
        }
        confirmLabel={t('goals.deletion.confirm')}
        isDestructive
        request={deletion}
        onConfirm={() => deletion.mutate({ path }, { onSuccess: finishDeletion })}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </ScreenFrame>
  );
}
