import { sql } from 'drizzle-orm';
import type { Module } from '@/modules/module';
import { invoicePaymentRoutes } from './routes';

export const invoicePaymentsModule: Module = {
  routes: invoicePaymentRoutes,
  invariants: [
    {
      name: 'paid amounts equal payments',
      query: sql`
        select invoices.user_id, invoices.id, paid_cents, payment_cents
        from invoices
        left join (
          select invoice_id, sum(amount_cents - reduced_cents) as payment_cents
          from invoice_payments where reversed_at is null group by invoice_id
        ) payments on payments.invoice_id = invoices.id
        where paid_cents <> coalesce(payment_cents, 0)`,
    },
  ],
};
