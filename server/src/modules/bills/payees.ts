import { and, eq, isNull } from 'drizzle-orm';
import { getOnlyRow, type Database } from '@/db/database';
import { encryptText } from '@/encryption';
import { createConflict, createRefusal, requireFound } from '@/http/problem';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { requireInternalAccount } from '@/modules/accounts/accounts';
import { POLICY } from '@/policy';
import { signText } from '@/signatures';
import type { Payee, PayeeInput } from './schemas';
import { billers, billPayments, payees, type BillerRow, type PayeeRow } from './tables';

const { maximumPayeeCount } = POLICY.bills;
const VISIBLE_CHARACTER_COUNT = 4;

/** Shows at most half of a short number. */
function maskAccountNumber(accountNumber: string): string {
  const visibleCount = Math.min(VISIBLE_CHARACTER_COUNT, Math.floor(accountNumber.length / 2));
  return `··${accountNumber.slice(-visibleCount)}`;
}

export function serializePayee({ payee, biller }: { payee: PayeeRow; biller: BillerRow }): Payee {
  return {
    id: payee.id,
    userId: payee.userId,
    billerId: biller.id,
    billerName: biller.name,
    category: biller.category,
    nickname: payee.nickname,
    name: payee.nickname ?? biller.name,
    accountAtBiller: payee.maskedAccount,
    isRemoved: payee.removedAt !== null,
  };
}

function selectPayees(db: Database) {
  return db
    .select({ payee: payees, biller: billers })
    .from(payees)
    .innerJoin(billers, eq(billers.id, payees.billerId));
}

export async function listPayees(db: Database, params: { userId: string }): Promise<Payee[]> {
  const rows = await selectPayees(db).where(
    and(eq(payees.userId, params.userId), isNull(payees.removedAt)),
  );
  return rows.map(serializePayee).sort((first, second) => first.name.localeCompare(second.name));
}

/** Finds a removed payee too, because its payments stay in the history. */
export async function getPayeeRows(
  db: Database,
  params: { userId: string; id: string },
): Promise<{ payee: PayeeRow; biller: BillerRow }> {
  const [rows] = await selectPayees(db).where(
    and(eq(payees.userId, params.userId), eq(payees.id, params.id)),
  );
  return requireFound(rows, 'payee', params.id);
}

/** Adding the same account at the same biller again returns the existing payee. */
export async function createPayee(
  transaction: OwnerTransaction,
  { billerId, accountAtBiller, nickname }: PayeeInput,
): Promise<Payee> {
  const { db, config, userId, now } = transaction;
  await requireInternalAccount(transaction);
  const [listedBiller] = await db
    .select()
    .from(billers)
    .where(and(eq(billers.id, billerId), eq(billers.isListed, true)));
  const biller = requireFound(listedBiller, 'biller', billerId);

  const payeeCount = await db.$count(
    payees,
    and(eq(payees.userId, userId), isNull(payees.removedAt)),
  );
  if (payeeCount >= maximumPayeeCount) {
    throw createRefusal({
      code: 'too_many_payees',
      detail: `userId ${userId} already has ${maximumPayeeCount} payees`,
      userMessage: `You can have up to ${maximumPayeeCount} payees. Remove one to add another.`,
    });
  }

  const payee = getOnlyRow(
    await db
      .insert(payees)
      .values({
        userId,
        billerId,
        encryptedAccount: await encryptText(config.keys.payeeAccount, accountAtBiller),
        accountHash: signText(config.keys.hash, `payee:${userId}:${accountAtBiller}`),
        maskedAccount: maskAccountNumber(accountAtBiller),
        nickname: nickname || null,
        createdAt: now,
      })
      .onConflictDoUpdate({
        target: [payees.userId, payees.billerId, payees.accountHash],
        targetWhere: isNull(payees.removedAt),
        set: { nickname: nickname || payees.nickname },
      })
      .returning(),
  );
  return serializePayee({ payee, biller });
}

export async function removePayee(transaction: OwnerTransaction, payeeId: string): Promise<void> {
  const { db, userId, now } = transaction;
  await getPayeeRows(db, { userId, id: payeeId });
  const scheduledCount = await db.$count(
    billPayments,
    and(
      eq(billPayments.userId, userId),
      eq(billPayments.payeeId, payeeId),
      eq(billPayments.status, 'scheduled'),
    ),
  );
  if (scheduledCount > 0) {
    throw createConflict({
      code: 'payee_has_scheduled_payments',
      detail: `payeeId ${payeeId} has ${scheduledCount} scheduled payments`,
      userMessage: "Cancel this payee's scheduled payments first.",
    });
  }
  await db.update(payees).set({ removedAt: now }).where(eq(payees.id, payeeId));
}
