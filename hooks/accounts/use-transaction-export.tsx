import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '@/components/ui/menu-sheet';
import type { QuickAction } from '@/components/ui/quick-actions';
import { useToday } from '@/hooks/use-current-user';
import { useShareDownload } from '@/hooks/use-share-download';
import type { Account } from '@/lib/api/generated';
import { useIsOffline } from '@/lib/stores/connection';
import { getCalendarRange, type ActivityFilter } from './use-activity-filter';

const EXPORT_PERIODS = ['lastYear', 'thisYear', 'lastMonth'] as const;

interface TransactionExport {
  action: QuickAction;
  /** Render this in the screen. */
  sheet: ReactElement;
}

/** Shares a period's transactions, or those that `filter` matches, as a CSV file. */
export function useTransactionExport(account: Account, filter: ActivityFilter): TransactionExport {
  const { t } = useTranslation();
  const today = useToday();
  const isOffline = useIsOffline();
  const download = useShareDownload();
  const [isOpen, setIsOpen] = useState(false);

  function shareTransactions(params: ActivityFilter['params']): void {
    const nameParts = ['transactions', account.last4, params.from, params.to];
    download.mutate({
      path: `/accounts/${account.id}/transactions.csv`,
      params,
      fileName: `${nameParts.filter(Boolean).join('-')}.csv`,
      mimeType: 'text/csv',
    });
  }

  const periodItems = EXPORT_PERIODS.map((period): MenuItem => {
    const { from, to } = getCalendarRange(period, today);
    return {
      icon: 'date-range',
      label: t(`accounts.activity.periods.${period}`),
      description: moment(from).format(period === 'lastMonth' ? 'MMMM YYYY' : 'YYYY'),
      onPress: () => shareTransactions({ from, to }),
    };
  });
  const listedItem: MenuItem = {
    icon: filter.isActive ? 'filter-list' : 'list',
    label: t(filter.isActive ? 'accounts.documents.filtered' : 'accounts.documents.everything'),
    onPress: () => shareTransactions(filter.params),
  };

  return {
    action: {
      icon: 'ios-share',
      label: t(download.isPending ? 'accounts.documents.preparing' : 'accounts.documents.export'),
      isDisabled: isOffline || download.isPending,
      onPress: () => setIsOpen(true),
    },
    sheet: (
      <MenuSheet
        isOpen={isOpen}
        title={t('accounts.documents.exportTitle')}
        items={[...periodItems, listedItem]}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}
