import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountGate } from '@/components/accounts/account-gate';
import { BillerSearch } from '@/components/bills/biller-search';

export default function BillersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AccountGate feature="bills">
      {() => (
        <BillerSearch
          title={t('bills.search.title')}
          onSelectPayee={({ id }) => router.replace(`/bills/pay?payeeId=${id}`)}
        />
      )}
    </AccountGate>
  );
}
