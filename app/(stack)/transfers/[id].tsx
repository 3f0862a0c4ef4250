import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CancelTransferButton,
  RepeatTransferButton,
} from '@/components/transfers/transfer-actions';
import { TransferSummary } from '@/components/transfers/transfer-summary';
import { TransferTimeline } from '@/components/transfers/transfer-timeline';
import { AmountHero } from '@/components/ui/amount-hero';
import { Badge } from '@/components/ui/badge';
import { StackHeader } from '@/components/ui/header';
import { QueryScreen } from '@/components/ui/query-screen';
import type { Transfer } from '@/lib/api/generated';
import { getTransferOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { getShownStatus, TRANSFER_STATUS_TONES } from '@/lib/transfers';

function renderFooter(transfer: Transfer): ReactElement | null {
  if (transfer.status === 'scheduled') return <CancelTransferButton transfer={transfer} />;
  return transfer.status === 'processing' ? null : <RepeatTransferButton transfer={transfer} />;
}

export default function TransferScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const transferQuery = useQuery(getTransferOptions({ path: { id } }));
  return (
    <QueryScreen
      query={transferQuery}
      header={<StackHeader title={t('transfers.transfer')} />}
      footer={renderFooter}
    >
      {(transfer) => {
        const status = getShownStatus(transfer);
        return (
          <>
            <AmountHero
              label={t('transfers.toName', { name: transfer.toName })}
              amountCents={transfer.amountCents}
            >
              <Badge label={t(`transfers.status.${status}`)} tone={TRANSFER_STATUS_TONES[status]} />
            </AmountHero>
            <TransferTimeline transfer={transfer} />
            <TransferSummary {...transfer} />
          </>
        );
      }}
    </QueryScreen>
  );
}
