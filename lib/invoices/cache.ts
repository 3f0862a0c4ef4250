import type { Invoice } from '@/lib/api/generated';
import { getInvoiceQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/api/query-client';

/** Shows the result of a write at once, ahead of the refetch that follows every mutation. */
export function cacheInvoice(invoice: Invoice): void {
  queryClient.setQueryData(getInvoiceQueryKey({ path: { id: invoice.id } }), invoice);
}
