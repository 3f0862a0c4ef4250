import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StackHeader } from '@/components/ui/header';
import { QueryFallback } from '@/components/ui/query-status';
import { Screen } from '@/components/ui/screen';
import { DetailSkeleton } from '@/components/ui/skeleton';
import type { Payee } from '@/lib/api/generated';
import { getPayeeOptions, listPayeesOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/api/query-client';

interface PayeeLoaderProps {
  id: string;
  children(payee: Payee): ReactElement;
}

/** Starts from the cached list of payees, so that a listed payee opens at once. */
export function PayeeLoader({ id, children }: PayeeLoaderProps): ReactElement {
  const query = useQuery({
    ...getPayeeOptions({ path: { id } }),
    placeholderData: () =>
      queryClient
        .getQueryData(listPayeesOptions().queryKey)
        ?.items.find((payee) => payee.id === id),
  });
  if (query.data) return children(query.data);
  return (
    <Screen header={<StackHeader />}>
      <QueryFallback query={query} skeleton={<DetailSkeleton />} />
    </Screen>
  );
}
