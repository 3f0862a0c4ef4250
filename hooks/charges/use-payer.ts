import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { Payer } from '@/components/charges/charge-draft';
import { getClientOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

/** The client whom the owner chose, or until then the one in the route's `clientId` parameter. */
export function usePayer(): [Payer | undefined, (payer: Payer) => void] {
  const { clientId = '' } = useLocalSearchParams<{ clientId?: string }>();
  const linkedClient = useQuery({
    ...getClientOptions({ path: { id: clientId } }),
    enabled: clientId !== '',
  });
  const [chosenPayer, setChosenPayer] = useState<Payer>();
  return [chosenPayer ?? linkedClient.data, setChosenPayer];
}
