import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountHero } from '@/components/ui/amount-hero';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { SummaryRow } from '@/components/ui/summary-row';
import type { Tone } from '@/constants/tones';
import type { RecordLink, Transaction } from '@/lib/api/generated';
import { formatDateTime } from '@/lib/dates';
import { openRecord } from '@/lib/navigation';

export const TRANSACTION_STATUS_TONES: Record<Transaction['status'], Tone> = {
  pending: 'warning',
  posted: 'success',
  failed: 'error',
};

interface TransactionSheetProps {
  /** The sheet is open while this is set. */
  transaction: Transaction | null;
  onClose(): void;
}

export function TransactionSheet({
  transaction,
  onClose,
}: TransactionSheetProps): ReactElement | null {
  const { t } = useTranslation();
  if (!transaction) return null;
  const { amountCents, description, detail, status, failureReason, target, occurredAt, postedAt } =
    transaction;

  function openTarget(link: RecordLink): void {
    onClose();
    openRecord(link);
  }

  const direction = t(`accounts.activity.directions.${amountCents > 0 ? 'in' : 'out'}`);
  const footer = target && (
    <Button
      label={t(`accounts.transaction.open.${target.type}`)}
      variant="tinted"
      onPress={() => openTarget(target)}
    />
  );
  return (
    <Sheet isOpen title={description} onClose={onClose} footer={footer}>
      <AmountHero
        label={
          transaction.type === 'goal_sweep' ? t('accounts.transaction.withinAccount') : direction
        }
        amountCents={Math.abs(amountCents)}
      >
        <Badge
          label={t(`accounts.transaction.status.${status}`)}
          tone={TRANSACTION_STATUS_TONES[status]}
        />
      </AmountHero>
      {failureReason ? <Notice tone="error" body={failureReason} /> : null}
      <Card>
        <SummaryRow label={t('transfers.date')} value={formatDateTime(occurredAt)} />
        {postedAt !== null && postedAt !== occurredAt && (
          <SummaryRow
            label={t('accounts.transaction.completed')}
            value={formatDateTime(postedAt)}
          />
        )}
        {detail ? <SummaryRow label={t('accounts.transaction.details')} value={detail} /> : null}
      </Card>
    </Sheet>
  );
}
