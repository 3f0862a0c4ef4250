import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivationButton } from '@/components/plans/activation-button';
import { PlanOverview } from '@/components/plans/plan-overview';
import { PlanRunRow } from '@/components/plans/plan-rows';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { StackHeader } from '@/components/ui/header';
import { PagedList } from '@/components/ui/paged-list';
import { ScreenFrame } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { usePagedQuery } from '@/hooks/use-paged-query';
import {
  getPlanOptions,
  listPlanRunsInfiniteOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';

export default function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const planQuery = useQuery(getPlanOptions({ path: { id } }));
  const runsQuery = usePagedQuery(listPlanRunsInfiniteOptions({ path: { id } }));
  const plan = planQuery.data;
  const header = <StackHeader title={t('plans.title')} />;
  const refreshQueries = () => Promise.all([planQuery.refetch(), runsQuery.refetch()]);

  if (!plan) {
    return <FallbackScreen header={header} query={{ ...planQuery, refetch: refreshQueries }} />;
  }
  return (
    <ScreenFrame
      header={header}
      footer={plan.stopReason !== 'cancelled_by_client' && <ActivationButton plan={plan} />}
    >
      <PagedList
        query={{ ...runsQuery, error: runsQuery.error ?? planQuery.error, refetch: refreshQueries }}
        renderRow={(run) => <PlanRunRow run={run} amountCents={plan.amountCents} />}
        header={
          <>
            <PlanOverview plan={plan} />
            <SectionHeader title={t('plans.runs.title')} />
          </>
        }
        // Creating a plan makes its first run, so the list is never empty.
        empty={null}
      />
    </ScreenFrame>
  );
}
