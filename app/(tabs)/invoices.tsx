import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LocalDraftRows } from '@/components/invoice-editor/local-drafts';
import { InvoiceRow } from '@/components/invoices/invoice-row';
import { ListMenu } from '@/components/invoices/list-menu';
import { STATUS_TABS, StatusTabs } from '@/components/invoices/status-tabs';
import { SummaryCard } from '@/components/invoices/summary-card';
import { EmptyState } from '@/components/ui/empty-state';
import { TabHeader } from '@/components/ui/header';
import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { StaleNotice } from '@/components/ui/query-status';
import { Screen, ScreenFrame } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { useLocalDraftCount } from '@/hooks/invoice-editor/use-local-drafts';
import { useInvoiceList } from '@/hooks/invoices/use-invoice-list';
import { useToday } from '@/hooks/use-current-user';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import type { InvoiceStatus, InvoiceSummary } from '@/lib/api/generated';
import { getInvoiceSummaryOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

const EMPTY_ICONS: Record<InvoiceStatus, IconName> = {
  draft: 'edit-note',
  sent: 'send',
  paid: 'payments',
  overdue: 'task-alt',
  void: 'block',
};

const DEFAULT_TAB_ORDER = ['sent', 'overdue', 'draft', 'paid'] as const;

function selectTab(
  requested: string | undefined,
  counts?: InvoiceSummary['counts'],
): InvoiceStatus {
  return (
    STATUS_TABS.find((status) => status === requested) ??
    DEFAULT_TAB_ORDER.find((status) => counts?.[status]) ??
    'sent'
  );
}

function openNewInvoice(): void {
  router.push('/invoices/new');
}

/** The summary and one status's invoices. The `status` route parameter holds the chosen tab. */
export default function InvoicesScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const localDraftCount = useLocalDraftCount();
  const summaryQuery = useQuery(getInvoiceSummaryOptions());
  const summary = summaryQuery.data;
  const counts = summary && { ...summary.counts, draft: summary.counts.draft + localDraftCount };
  const status = selectTab(useLocalSearchParams<{ status?: string }>().status, counts);
  const listQuery = useInvoiceList({ status });
  useRefetchOnFocus(summaryQuery);
  useRefetchOnFocus(listQuery);

  const hasNoInvoices = counts !== undefined && Object.values(counts).every((count) => count === 0);
  const newInvoiceAction = { label: t('invoices.newInvoice'), onPress: openNewInvoice };
  const header = (
    <TabHeader title={t('invoices.title')}>
      <ListMenu />
      {!hasNoInvoices && (
        <IconButton
          icon="search"
          variant="surface"
          label={t('invoices.list.search')}
          onPress={() => router.push('/invoices/search')}
        />
      )}
      <IconButton icon="add" variant="primary" {...newInvoiceAction} />
    </TabHeader>
  );

  if (hasNoInvoices) {
    return (
      <Screen header={header} onRefresh={summaryQuery.refetch}>
        <StaleNotice query={summaryQuery} />
        <EmptyState
          icon="receipt-long"
          title={t('invoices.empty.first.title')}
          body={t('invoices.empty.first.body')}
          action={newInvoiceAction}
        />
      </Screen>
    );
  }

  const showsLocalDrafts = status === 'draft' && localDraftCount > 0;
  return (
    <ScreenFrame header={header}>
      <PagedList
        query={listQuery}
        onRefresh={() => Promise.all([summaryQuery.refetch(), listQuery.refetch()])}
        header={
          <>
            {summary && <SummaryCard summary={summary} />}
            {summaryQuery.isLoading && <Skeleton className="h-[190px] rounded-2xl" />}
            <StatusTabs
              value={status}
              counts={counts}
              onChange={(nextStatus) => router.setParams({ status: nextStatus })}
            />
            {showsLocalDrafts && <LocalDraftRows />}
          </>
        }
        renderRow={(invoice) => <InvoiceRow invoice={invoice} today={today} />}
        empty={
          showsLocalDrafts ? null : (
            <EmptyState
              icon={EMPTY_ICONS[status]}
              title={t(`invoices.empty.${status}.title`)}
              body={t(`invoices.empty.${status}.body`)}
              action={status === 'draft' || status === 'sent' ? newInvoiceAction : undefined}
            />
          )
        }
      />
    </ScreenFrame>
  );
}
