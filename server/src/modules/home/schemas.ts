import { z } from 'zod';
import { instantField } from '@/http/fields';
import { accountSchema, transactionSchema } from '@/modules/accounts/schemas';
import { goalSchema } from '@/modules/goals/schemas';
import { openInvoicesSchema } from '@/modules/invoices/schemas';

const upcomingPaymentSchema = z
  .object({
    id: z.uuid(),
    type: z.enum(['transfer', 'bill_payment']),
    /** The destination account or the payee. */
    name: z.string(),
    amountCents: z.int(),
    date: z.iso.date(),
  })
  .meta({ id: 'UpcomingPayment' });

export type UpcomingPayment = z.infer<typeof upcomingPaymentSchema>;

const totalsSchema = z
  .object({
    availableCents: z.int(),
    setAsideCents: z.int(),
    linkedCents: z.int(),
    /** Every account's balance, so it includes amounts on hold. */
    totalCents: z.int(),
  })
  .meta({ id: 'HomeTotals' });

export const homeSchema = z
  .object({
    legalName: z.string().nullable(),
    businessName: z.string().nullable(),
    isDemo: z.boolean(),
    unreadNotificationCount: z.int(),
    accounts: z.array(accountSchema),
    totals: totalsSchema,
    goals: z.array(goalSchema),
    invoicesDue: openInvoicesSchema,
    upcomingPayments: z.array(upcomingPaymentSchema),
    recentTransactions: z.array(transactionSchema),
    /** Disputes that wait for the owner's response, earliest deadline first. */
    openDisputes: z.array(
      z.object({ id: z.uuid(), amountCents: z.int(), respondBy: instantField }),
    ),
  })
  .meta({ id: 'Home' });

export type Home = z.infer<typeof homeSchema>;
