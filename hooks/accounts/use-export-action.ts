import { useTranslation } from 'react-i18next';
import type { QuickAction } from '@/components/ui/quick-actions';
import { useShareDownload } from '@/hooks/use-share-download';
import type { Account } from '@/lib/api/generated';
import { useIsOffline } from '@/lib/stores/connection';
import type { ActivityFilter } from './use-activity-filter';

/** Shares, as CSV, every transaction that the filter matches. */
export function useExportAction(account: Account, filter: ActivityFilter): QuickAction {
  const { t } = useTranslation();
  const download = useShareDownload();
  return {
    icon: 'ios-share',
    label: t(download.isPending ? 'accounts.documents.preparing' : 'accounts.documents.export'),
    isDisabled: useIsOffline() || download.isPending,
    onPress: () =>
      download.mutate({
        path: `/accounts/${account.id}/transactions.csv`,
        params: filter.params,
        fileName: `transactions-${account.last4}.csv`,
        mimeType: 'text/csv',
      }),
  };
}
