import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '@/components/ui/amount-text';
import { Badge } from '@/components/ui/badge';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { Transfer } from '@/lib/api/generated';
import { getTransferOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatDay } from '@/lib/dates';
import { getShownStatus, TRANSFER_STATUS_TONES } from '@/lib/transfers';
import { removeAccountMask } from '@/shared/account-names';

interface TransferRowProps {
  transfer: Transfer;
  /** When the list was fetched. With it, the detail screen opens with this record, even offline. */
  updatedAt?: number;
}

export function TransferRow({ transfer, updatedAt }: TransferRowProps): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { id, kind, fromName, toName, amountCents, memo, scheduledFor } = transfer;
  const status = getShownStatus(transfer);
  const isFromBank = kind === 'inbound' || kind === 'collection';
  const note = kind === 'payout' || kind === 'collection' ? t(`transfers.kinds.${kind}`) : memo;

  function openTransfer(): void {
    if (updatedAt)
      queryClient.setQueryData(getTransferOptions({ path: { id } }).queryKey, transfer, {
        updatedAt,
      });
    router.push(`/transfers/${id}`);
  }

  return (
    <ListRow
      title={
        isFromBank
          ? t('transfers.fromName', { name: removeAccountMask(fromName) })
          : t('transfers.toName', { name: removeAccountMask(toName) })
      }
      subtitle={[formatDay(scheduledFor), note].filter(Boolean).join(' · ')}
      leading={
        <IconDisc
          name={isFromBank ? 'south-west' : 'north-east'}
          tone={isFromBank ? 'success' : 'primary'}
        />
      }
      trailing={
        <>
          <AmountText amountCents={amountCents} />
          <Badge label={t(`transfers.status.${status}`)} tone={TRANSFER_STATUS_TONES[status]} />
        </>
      }
      onPress={openTransfer}
    />
  );
}
