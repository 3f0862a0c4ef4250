import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountGate } from '@/components/accounts/account-gate';
import { PayeeLoader } from '@/components/bills/payee-loader';
import { PaymentFlow } from '@/components/bills/payment-flow';

export default function PayBillScreen(): ReactElement {
  const {
    payeeId,
    goalId = '',
    amount = '',
  } = useLocalSearchParams<Partial<Record<'payeeId' | 'goalId' | 'amount', string>>>();
  if (!payeeId) return <Redirect href="/bills" />;
  return (
    <AccountGate feature="bills">
      {(account) => (
        <PayeeLoader id={payeeId}>
          {(payee) => (
            <PaymentFlow
              payee={payee}
              account={account}
              initialValues={{ amount, goalId, sendOn: '' }}
            />
          )}
        </PayeeLoader>
      )}
    </AccountGate>
  );
}
