import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChargeDetail } from '@/components/charges/charge-detail';
import { StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { MoneyButton } from '@/components/ui/money-button';
import { QueryScreen } from '@/components/ui/query-screen';
import { useCharge } from '@/hooks/charges/use-charge';
import { useShareDownload } from '@/hooks/use-share-download';

export default function ChargeScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCharge(id);
  const download = useShareDownload();
  const hasReceipt = Boolean(query.data?.settledAt) && !query.data?.returnedAt;

  function shareReceipt(): void {
    download.mutate({
      path: `/charges/${id}/receipt`,
      fileName: t('charges.detail.receiptFileName'),
      mimeType: 'application/pdf',
    });
  }

  return (
    <QueryScreen
      query={query}
      header={
        <StackHeader title={t('charges.detail.title')}>
          {hasReceipt && (
            <IconButton
              icon="ios-share"
              label={t('charges.detail.shareReceipt')}
              isDisabled={download.isPending}
              onPress={shareReceipt}
            />
          )}
        </StackHeader>
      }
      footer={({ refundableCents }) =>
        refundableCents > 0 && (
          <MoneyButton
            variant="secondary"
            label={t('charges.refund.title')}
            onPress={() => router.push(`/charges/${id}/refund`)}
          />
        )
      }
    >
      {(charge) => <ChargeDetail charge={charge} />}
    </QueryScreen>
  );
}
