import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TransferRow } from '@/components/transfers/transfer-row';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { ScreenFrame } from '@/components/ui/screen';
import { usePagedQuery } from '@/hooks/use-paged-query';
import {
  listTransfersInfiniteOptions,
  listUpcomingTransfersOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { useIsOffline } from '@/lib/stores/connection';

export default function TransfersScreen(): ReactElement {
  const { t } = useTranslation();
  const upcomingQuery = useQuery(listUpcomingTransfersOptions());
  const upcomingTransfers = upcomingQuery.data?.items ?? [];
  const upcomingIds = new Set(upcomingTransfers.map(({ id }) => id));
  const historyQuery = usePagedQuery(listTransfersInfiniteOptions());
  // Scheduled transfers come first, however long ago they were created.
  const data = historyQuery.data && {
    ...historyQuery.data,
    pages: [
      { items: upcomingTransfers },
      ...historyQuery.data.pages.map(({ items }) => ({
        items: items.filter(({ id }) => !upcomingIds.has(id)),
      })),
    ],
  };
  const newAction = {
    label: t('transfers.newTransfer'),
    isDisabled: useIsOffline(),
    onPress: () => router.push('/transfers/new'),
  };

  const header = (
    <StackHeader title={t('transfers.title')}>
      <IconButton icon="add" {...newAction} />
    </StackHeader>
  );
  return (
    <ScreenFrame header={header}>
      <PagedList
        query={{ ...historyQuery, data }}
        getGroupTitle={({ id }) =>
          t(upcomingIds.has(id) ? 'transfers.list.scheduled' : 'transfers.list.history')
        }
        renderRow={(transfer) => (
          <TransferRow transfer={transfer} updatedAt={historyQuery.dataUpdatedAt} />
        )}
        empty={
          <EmptyState
            icon="swap-horiz"
            title={t('transfers.list.emptyTitle')}
            body={t('transfers.list.emptyBody')}
            action={newAction}
          />
        }
        onRefresh={() => Promise.all([upcomingQuery.refetch(), historyQuery.refetch()])}
      />
    </ScreenFrame>
  );
}
