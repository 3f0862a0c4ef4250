import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Receipt } from '@/components/ui/receipt';
import type { Transfer } from '@/lib/api/generated';
import { formatArrival } from '@/lib/transfers';
import { TransferSummary } from './transfer-summary';

export function TransferReceipt({ transfer }: { transfer: Transfer }): ReactElement {
  const { t } = useTranslation();
  const isScheduled = transfer.status === 'scheduled';
  return (
    <Receipt
      icon={isScheduled ? 'event-available' : 'check'}
      title={t(isScheduled ? 'transfers.receipt.scheduled' : 'transfers.receipt.processing')}
      amountCents={transfer.amountCents}
      body={t('transfers.arrivesOn', { range: formatArrival(transfer) })}
      secondaryAction={{
        label: t('transfers.receipt.view'),
        onPress: () => router.replace(`/transfers/${transfer.id}`),
      }}
    >
      <TransferSummary {...transfer} />
    </Receipt>
  );
}
