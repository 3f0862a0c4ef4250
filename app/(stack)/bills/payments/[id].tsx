import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PaymentDetail } from '@/components/bills/payment-detail';

export default function BillPaymentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PaymentDetail id={id} />;
}
