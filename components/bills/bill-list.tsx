import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { QueryScreen } from '@/components/ui/query-screen';
import { ScreenFrame } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { usePagedQuery } from '@/hooks/use-paged-query';
import type { Payee } from '@/lib/api/generated';
import {
  listBillPaymentsInfiniteOptions,
  listPayeesOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { PayeeRow } from './payee-row';
import { PaymentRow } from './payment-row';

const COLLAPSED_PAYEE_COUNT = 5;

function openBillerSearch(): void {
  router.push('/bills/billers');
}

function PayeeSection({ payees }: { payees: Payee[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePayees = isExpanded ? payees : payees.slice(0, COLLAPSED_PAYEE_COUNT);
  const expandAction = { label: t('common.seeAll'), onPress: () => setIsExpanded(true) };
  return (
    <>
      <SectionHeader
        title={t('bills.payees')}
        action={visiblePayees.length < payees.length ? expandAction : undefined}
      />
      <ListGroup>
        {visiblePayees.map((payee) => (
          <PayeeRow
            key={payee.id}
            payee={payee}
            onPress={() => router.push(`/bills/payees/${payee.id}`)}
          />
        ))}
        <ListRow
          title={t('bills.addPayee')}
          titleColor="primary"
          subtitle={t('bills.addPayeeHint')}
          leading={<IconDisc name="add" />}
          onPress={openBillerSearch}
        />
      </ListGroup>
    </>
  );
}

export function BillList(): ReactElement {
  const { t } = useTranslation();
  const payees = useQuery(listPayeesOptions());
  const payments = usePagedQuery(listBillPaymentsInfiniteOptions());
  const header = <StackHeader title={t('bills.title')} />;

  const hasPayments = Boolean(payments.data?.pages[0]?.items.length);
  if (!payees.data || (payees.data.items.length === 0 && !hasPayments)) {
    return (
      <QueryScreen query={payees} header={header} skeleton={<ListSkeleton />}>
        {() => (
          <EmptyState
            icon="receipt"
            title={t('bills.empty.title')}
            body={t('bills.empty.body')}
            action={{ label: t('bills.empty.action'), onPress: openBillerSearch }}
          />
        )}
      </QueryScreen>
    );
  }

  const listHeader = (
    <>
      <PayeeSection payees={payees.data.items} />
      <SectionHeader title={t('bills.payments')} />
    </>
  );
  return (
    <ScreenFrame header={header}>
      <PagedList
        query={payments}
        header={listHeader}
        renderRow={(payment) => <PaymentRow payment={payment} />}
        empty={<Text color="muted">{t('bills.noPayments')}</Text>}
        onRefresh={() => Promise.all([payees.refetch(), payments.refetch()])}
      />
    </ScreenFrame>
  );
}
