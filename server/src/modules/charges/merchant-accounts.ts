import { eq } from 'drizzle-orm';
import type { Dependencies } from '@/dependencies';
import { getBusinessName, getUserRow } from '@/modules/users/users';
import type { Merchant } from '@/providers/card-processor';
import { merchantAccounts } from './tables';

/**
 * Returns the owner's merchant account, which the processor opens on first need. That call moves no
 * money and is keyed by `userId`, so after a timeout the next need simply repeats it.
 */
export async function ensureMerchantAccount(
  { db, clock, providers }: Dependencies,
  userId: string,
): Promise<Merchant> {
  const [account] = await db
    .select()
    .from(merchantAccounts)
    .where(eq(merchantAccounts.userId, userId));
  if (account) return account;

  const merchant = await providers.cardProcessor.createMerchant({
    ownerId: userId,
    businessName: getBusinessName(await getUserRow(db, userId)),
  });
  await db
    .insert(merchantAccounts)
    .values({ ...merchant, userId, createdAt: clock.now() })
    .onConflictDoNothing();
  return merchant;
}
