import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PayeeDetail } from '@/components/bills/payee-detail';
import { PayeeLoader } from '@/components/bills/payee-loader';

export default function PayeeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PayeeLoader id={id}>{(payee) => <PayeeDetail payee={payee} />}</PayeeLoader>;
}
