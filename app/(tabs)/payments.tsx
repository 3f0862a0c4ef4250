import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChargeFilters, type ChargeFilter } from '@/components/charges/charge-filters';
import { ChargeRow } from '@/components/charges/charge-row';
import { MerchantSummary } from '@/components/charges/merchant-summary';
import { OpenPaymentLinks } from '@/components/charges/open-payment-links';
import { OpenDisputes } from '@/components/disputes/open-disputes';
import { EmptyState } from '@/components/ui/empty-state';
import { TabHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { QuickActions } from '@/components/ui/quick-actions';
import { ScreenFrame } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import {
  getChargeSummaryOptions,
  listChargesInfiniteOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/api/query-client';
import { formatDay } from '@/lib/dates';
import { useIsOffline } from '@/lib/stores/connection';

function openChargeScreen(): void {
  router.push('/charges/new');
}

export default function PaymentsScreen(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [filter, setFilter] = useState<ChargeFilter>({});
  const summary = useQuery(getChargeSummaryOptions());
  const charges = usePagedQuery(listChargesInfiniteOptions({ query: filter }));
  useRefetchOnFocus(summary);
  useRefetchOnFocus(charges);
  const isFiltered = Boolean(filter.status ?? filter.method);
  const hasNoCharges = !isFiltered && charges.data?.pages[0]?.items.length === 0;

  const header = (
    <>
      <OpenDisputes />
      {summary.data && !hasNoCharges && <MerchantSummary summary={summary.data} />}
      {summary.isLoading && <Skeleton className="h-48 rounded-2xl" />}
      <QuickActions
        actions={[
          {
            icon: 'autorenew',
            label: t('charges.tab.plans'),
            onPress: () => router.push('/plans'),
          },
          {
            icon: 'add-card',
            label: t('charges.tab.saveMethod'),
            isDisabled: isOffline,
            onPress: () => router.push('/charges/save-method'),
          },
          { icon: 'people', label: t('clients.title'), onPress: () => router.push('/clients') },
        ]}
      />
      <OpenPaymentLinks />
      {!hasNoCharges && <ChargeFilters filter={filter} onChange={setFilter} />}
    </>
  );
  const empty = isFiltered ? (
    <EmptyState
      icon="filter-list"
      tone="muted"
      title={t('charges.tab.noMatchTitle')}
      body={t('charges.tab.noMatchBody')}
      action={{
        label: t('charges.tab.clearFilters'),
        variant: 'tinted',
        onPress: () => setFilter({}),
      }}
    />
  ) : (
    <EmptyState
      icon="credit-card"
      title={t('charges.tab.emptyTitle')}
      body={t('charges.tab.emptyBody')}
      action={{
        label: t('charges.tab.newCharge'),
        isDisabled: isOffline,
        onPress: openChargeScreen,
      }}
    />
  );
  return (
    <ScreenFrame
      header={
        <TabHeader title={t('common.tabs.payments')}>
          <IconButton
            icon="add"
            variant="primary"
            label={t('charges.tab.newCharge')}
            isDisabled={isOffline}
            onPress={openChargeScreen}
          />
        </TabHeader>
      }
    >
      <PagedList
        query={charges}
        header={header}
        empty={empty}
        renderRow={(charge) => <ChargeRow charge={charge} />}
        getGroupTitle={(charge) => formatDay(charge.createdAt)}
        onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      />
    </ScreenFrame>
  );
}
