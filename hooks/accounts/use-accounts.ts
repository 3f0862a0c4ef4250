import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import type { Account } from '@/lib/api/generated';
import { listAccountsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

const OPENING_POLL_MS = 5_000;

function selectItems({ items }: { items: Account[] }): Account[] {
  return items;
}

/** The owner's accounts, Paidwick's first. Screens share it, so each opens with cached balances. */
export function useAccounts(): UseQueryResult<Account[], unknown> {
  const query = useQuery({
    ...listAccountsOptions(),
    select: selectItems,
    meta: { isEssential: true },
    refetchInterval: ({ state }) =>
      state.data?.items.some(({ status }) => status === 'opening') ? OPENING_POLL_MS : false,
  });
  useRefetchOnFocus(query);
  return query;
}
