import { sql } from 'drizzle-orm';
import type { Module } from '@/modules/module';
import { chargeOperation } from './creation';
import { refundOperation } from './refunds';
import { chargeRoutes, paymentRequestRoutes } from './routes';
import { deleteVaultTokenJob } from './saved-methods';

export const chargesModule: Module = {
  routes: [...chargeRoutes, ...paymentRequestRoutes],
  jobs: [deleteVaultTokenJob],
  operations: [chargeOperation, refundOperation],
  invariants: [
    {
      name: 'refunds equal the refunded amount of their charge',
      query: sql`
        select charges.user_id, charges.id, refunded_cents, succeeded_cents
        from charges
        left join (
          select charge_id, sum(amount_cents) as succeeded_cents from refunds
          where status = 'succeeded' group by charge_id
        ) succeeded on charge_id = charges.id
        where refunded_cents <> coalesce(succeeded_cents, 0)`,
    },
  ],
};
