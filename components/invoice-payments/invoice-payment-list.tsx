import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/card';
import { QueryFallback } from '@/components/ui/query-status';
import { SectionHeader } from '@/components/ui/section-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { useRefetchOnChange } from '@/hooks/use-refetch-on-change';
import type { Invoice, InvoicePayment } from '@/lib/api/generated';
import { listInvoicePaymentsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { PaymentRow } from './payment-row';
import { UndoPaymentSheet } from './undo-payment-sheet';

function PaymentSection({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const [paymentToUndo, setPaymentToUndo] = useState<InvoicePayment | null>(null);
  const query = usePagedQuery(listInvoicePaymentsInfiniteOptions({ path: { id: invoice.id } }));
  useRefetchOnChange(invoice.timeline.length, query.refetch);
  const payments = query.data?.pages.flatMap(({ items }) => items);

  return (
    <>
      <SectionHeader title={t('protection.payments.title')} />
      {payments ? (
        <ListGroup>
          {payments.map((payment) => (
            <PaymentRow
              key={payment.id}
              payment={payment}
              currency={invoice.currency}
              onUndo={() => setPaymentToUndo(payment)}
            />
          ))}
        </ListGroup>
      ) : (
        <QueryFallback query={query} skeleton={<ListSkeleton rowCount={1} />} />
      )}
      {query.hasNextPage && (
        <Button
          label={t('protection.payments.showMore')}
          variant="plain"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      {paymentToUndo && (
        <UndoPaymentSheet
          payment={paymentToUndo}
          currency={invoice.currency}
          onClose={() => setPaymentToUndo(null)}
        />
      )}
    </>
  );
}

/** The invoice's payments, reversed ones included. Renders nothing before the first. */
export function InvoicePaymentList({ invoice }: { invoice: Invoice }): ReactElement | null {
  const hasPayments = invoice.timeline.some(
    ({ kind }) => kind === 'payment_received' || kind === 'payment_recorded',
  );
  return hasPayments ? <PaymentSection invoice={invoice} /> : null;
}
