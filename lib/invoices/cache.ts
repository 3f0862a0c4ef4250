import type { Invoice } from '@/lib/api/generated';
import { getInvoiceOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/api/query-client';

/** Shows the result of a write at once, ahead of the refetch that follows every mutation. */
export function cacheInvoice(invoice: Invoice): void {
  queryClient.setQueryData(getInvoiceOptions({ path: { id: invoice.id } }).queryKey, invoice);
}
