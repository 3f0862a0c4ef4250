import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { getClientOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import type { ClientSummary } from '@/lib/clients/client-summary';

/** The client whom the owner chose, or until then the one in the route's `clientId` parameter. */
export function usePayer(): [ClientSummary | undefined, (payer: ClientSummary) => void] {
  const { clientId = '' } = useLocalSearchParams<{ clientId?: string }>();
  const linkedClient = useQuery({
    ...getClientOptions({ path: { id: clientId } }),
    enabled: clientId !== '',
  });
  const [chosenPayer, setChosenPayer] = useState<ClientSummary>();
  return [chosenPayer ?? linkedClient.data, setChosenPayer];
}
