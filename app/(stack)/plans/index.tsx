import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanRow } from '@/components/plans/plan-rows';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { ScreenFrame } from '@/components/ui/screen';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { listPlansInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useIsOffline } from '@/lib/stores/connection';

function openNewPlan(): void {
  router.push({ pathname: '/charges/new', params: { interval: 'monthly' } });
}

export default function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery(listPlansInfiniteOptions());
  const newPlanAction = { label: t('plans.new'), isDisabled: useIsOffline(), onPress: openNewPlan };
  return (
    <ScreenFrame
      header={
        <StackHeader title={t('plans.listTitle')}>
          <IconButton icon="add" {...newPlanAction} />
        </StackHeader>
      }
    >
      <PagedList
        query={query}
        renderRow={(plan) => <PlanRow plan={plan} />}
        empty={
          <EmptyState
            icon="autorenew"
            title={t('plans.empty.title')}
            body={t('plans.empty.body')}
            action={newPlanAction}
          />
        }
      />
    </ScreenFrame>
  );
}
