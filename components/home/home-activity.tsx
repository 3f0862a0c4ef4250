import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TransactionRow } from '@/components/accounts/transaction-row';
import { TransactionSheet } from '@/components/accounts/transaction-sheet';
import { AmountText } from '@/components/ui/amount-text';
import { ListGroup } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import type { Transaction, UpcomingPayment } from '@/lib/api/generated';
import { formatDay } from '@/lib/dates';
import { openRecord } from '@/lib/navigation';

interface RecentActivityProps {
  transactions: Transaction[];
  /** The account that "See all" opens. */
  accountId: string;
}

export function RecentActivity({ transactions, accountId }: RecentActivityProps): ReactElement {
  const { t } = useTranslation();
  const [selectedTransaction, setSelectedTransaction] = useState<Transaction | null>(null);
  const isEmpty = transactions.length === 0;
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => router.push(`/accounts/${accountId}`),
  };
  return (
    <>
      <SectionHeader title={t('home.recent')} action={isEmpty ? undefined : seeAllAction} />
      <ListGroup>
        {transactions.map((transaction) => (
          <TransactionRow
            key={transaction.id}
            transaction={transaction}
            showsDay
            onPress={setSelectedTransaction}
          />
        ))}
        {isEmpty && (
          <ListRow
            title={t('home.noActivity.title')}
            subtitle={t('home.noActivity.body')}
            leading={<IconDisc name="history" tone="muted" />}
          />
        )}
      </ListGroup>
      <TransactionSheet
        transaction={selectedTransaction}
        onClose={() => setSelectedTransaction(null)}
      />
    </>
  );
}

export function UpcomingPayments({
  payments,
}: {
  payments: UpcomingPayment[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (payments.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('home.upcoming.title')} />
      <ListGroup>
        {payments.map(({ id, type, name, amountCents, date }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={t(`home.upcoming.${type}`, { day: formatDay(date) })}
            leading={<IconDisc name={type === 'transfer' ? 'swap-horiz' : 'receipt'} />}
            trailing={<AmountText amountCents={amountCents} />}
            onPress={() => openRecord({ type, id })}
          />
        ))}
      </ListGroup>
    </>
  );
}
