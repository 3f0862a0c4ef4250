import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PaymentLink } from '@/components/charges/payment-link';

export default function PaymentLinkScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PaymentLink id={id} />;
}
