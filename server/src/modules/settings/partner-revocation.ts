import { and, eq } from 'drizzle-orm';
import pMap from 'p-map';
import type { Dependencies } from '@/dependencies';
import { defineJob } from '@/jobs/job';
import { accounts } from '@/modules/accounts/tables';
import { charges, savedMethods } from '@/modules/charges/tables';

const VAULT_CONCURRENCY = 4;

async function closeBankAccounts({ db, providers }: Dependencies, userId: string): Promise<void> {
  const rows = await db
    .select()
    .from(accounts)
    .where(and(eq(accounts.userId, userId), eq(accounts.kind, 'internal')));
  for (const { providerRef } of rows) {
    if (providerRef) await providers.ledger.closeAccount(providerRef);
  }
}

async function deleteMethodTokens({ db, providers }: Dependencies, userId: string): Promise<void> {
  const rows = await db
    .select({ token: savedMethods.token })
    .from(savedMethods)
    .where(eq(savedMethods.userId, userId))
    .union(db.select({ token: charges.token }).from(charges).where(eq(charges.userId, userId)));
  await pMap(rows, ({ token }) => providers.vault.deleteToken(token), {
    concurrency: VAULT_CONCURRENCY,
  });
}

/** Closes a deleted owner's bank account and deletes their vault tokens. Every call is repeatable. */
export const revokePartnerAccessJob = defineJob<{ userId: string; ssnToken: string | null }>(
  'revoke_partner_access',
  async (dependencies, { userId, ssnToken }) => {
    await closeBankAccounts(dependencies, userId);
    await deleteMethodTokens(dependencies, userId);
    if (ssnToken) await dependencies.providers.vault.deleteToken(ssnToken);
  },
);
