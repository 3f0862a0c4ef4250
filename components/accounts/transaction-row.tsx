import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '@/components/ui/amount-text';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import type { Transaction } from '@/lib/api/generated';
import { formatDay } from '@/lib/dates';
import { TransactionIcon } from './transaction-icon';
import { TRANSACTION_STATUS_TONES } from './transaction-sheet';

interface TransactionRowProps {
  transaction: Transaction;
  /** For a list that is not grouped by day. */
  showsDay?: boolean;
  /** Pass the setter of the state that a `TransactionSheet` shows. */
  onPress(transaction: Transaction): void;
}

export function TransactionRow({
  transaction,
  showsDay,
  onPress,
}: TransactionRowProps): ReactElement {
  const { t } = useTranslation();
  const { amountCents, description, detail, status, failureReason, occurredAt } = transaction;
  const isFailed = status === 'failed';
  return (
    <ListRow
      title={description}
      subtitle={[failureReason ?? detail, showsDay && formatDay(occurredAt)]
        .filter(Boolean)
        .join(' · ')}
      leading={<TransactionIcon transaction={transaction} />}
      trailing={
        <>
          <AmountText
            isSigned
            amountCents={amountCents}
            color={status === 'posted' ? undefined : 'muted'}
            className={isFailed ? 'line-through' : undefined}
          />
          {status !== 'posted' && (
            <Badge
              label={t(`accounts.transaction.status.${status}`)}
              tone={TRANSACTION_STATUS_TONES[status]}
            />
          )}
        </>
      }
      onPress={() => onPress(transaction)}
    />
  );
}
