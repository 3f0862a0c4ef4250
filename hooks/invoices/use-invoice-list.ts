import { keepPreviousData } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/use-paged-query';
import type { ListInvoicesData } from '@/lib/api/generated';
import { listInvoicesInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

/** A search keeps its previous results while the owner types, and is not saved on the phone. */
export function useInvoiceList(filters: NonNullable<ListInvoicesData['query']>) {
  const isSearch = filters.query !== undefined;
  return usePagedQuery({
    ...listInvoicesInfiniteOptions({ query: filters }),
    placeholderData: isSearch ? keepPreviousData : undefined,
    meta: { isTransient: isSearch },
  });
}
