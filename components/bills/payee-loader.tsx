import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { StackHeader } from '@/components/ui/header';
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
  return query.data ? (
    children(query.data)
  ) : (
    <FallbackScreen header={<StackHeader />} query={query} />
  );
}
