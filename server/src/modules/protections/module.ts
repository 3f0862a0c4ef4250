import { sql } from 'drizzle-orm';
import type { Module } from '@/modules/module';
import { guaranteeFundingWork } from './funding';
import { protectionRoutes } from './routes';

export const protectionsModule: Module = {
  routes: protectionRoutes,
  dueWork: [guaranteeFundingWork],
  invariants: [
    {
      name: 'receivables equal unrecovered funding',
      query: sql`
        select user_id, receivable_cents, outstanding_cents
        from (
          select user_id, -balance_cents as receivable_cents from ledger_accounts
          where name = 'protection_receivable'
        ) receivables
        full join (
          select user_id, sum(outstanding_cents) as outstanding_cents from protections
          where state = 'funded' group by user_id
        ) funding using (user_id)
        where coalesce(receivable_cents, 0) <> coalesce(outstanding_cents, 0)`,
    },
  ],
};
