import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountGate } from '@/components/accounts/account-gate';
import { BillerSearch } from '@/components/bills/biller-search';
import { BILLER_CATEGORIES } from '@/shared/bills';

export default function BillersScreen(): ReactElement {
  const params = useLocalSearchParams<{ category?: string }>();
  const initialCategory = BILLER_CATEGORIES.find((category) => category === params.category);
  return (
    <AccountGate feature="bills">
      {() => <BillerSearch initialCategory={initialCategory} />}
    </AccountGate>
  );
}
