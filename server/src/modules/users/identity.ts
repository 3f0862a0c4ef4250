import { eq } from 'drizzle-orm';
import { isAdult } from '@shared/identity';
import { getLocalDate } from '@/dates';
import type { Dependencies } from '@/dependencies';
import { createConflict, createRefusal } from '@/http/problem';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { notifyOwner } from '@/modules/notifications/notifications';
import { defineOperation } from '@/providers/operations';
import type { IdentityInput, User } from './schemas';
import { users, type UserRow } from './tables';
import { assertKnownTimeZone, getUserRow, serializeUser } from './users';

export const identityCheckOperation = defineOperation({
  kind: 'identity_check',
  async send({ db, providers }, operation) {
    const { legalName, dob, ssnToken, address } = await getUserRow(db, operation.userId);
    if (!legalName || !dob || !ssnToken || !address) {
      throw new Error(`userId ${operation.userId} has no identity details`);
    }
    return providers.identityVerifier.startCheck({
      operationId: operation.id,
      legalName,
      dob,
      ssnToken,
      address,
    });
  },
  find: ({ providers }, operation) => providers.identityVerifier.findCheck(operation.id),
  async apply(transaction, _operation, result) {
    if (result.status === 'processing') return;
    const isApproved = result.status === 'succeeded';
    await transaction.db
      .update(users)
      .set({ kycStatus: isApproved ? 'approved' : 'rejected', identityRef: result.providerRef })
      .where(eq(users.id, transaction.userId));
    await notifyOwner(transaction, {
      kind: 'account',
      title: isApproved ? "You're verified" : "We couldn't verify your identity",
      body: isApproved
        ? 'You can now open your account or link a bank.'
        : 'Contact support and we will look into it with you.',
    });
  },
});

function assertNotSubmitted(user: UserRow): void {
  if (!user.identitySubmittedAt) return;
  throw createConflict({
    code: 'identity_already_submitted',
    detail: `identity of userId ${user.id} is already submitted`,
    userMessage: 'We already have your details.',
  });
}

export async function submitIdentity(
  dependencies: Dependencies,
  userId: string,
  input: IdentityInput,
): Promise<User> {
  const { db, clock, providers } = dependencies;
  const { ssn, businessName, ...details } = input;
  await assertKnownTimeZone(db, input.timeZone);
  if (!isAdult(input.dob, getLocalDate(clock.now(), input.timeZone))) {
    throw createRefusal({
      code: 'under_minimum_age',
      detail: 'dob is less than 18 years ago',
      userMessage: 'You must be 18 or older to use Paidwick.',
      field: 'dob',
    });
  }
  // Checked before the lock too, so that a repeated request leaves no tax id in the vault.
  assertNotSubmitted(await getUserRow(db, userId));

  const ssnToken = await providers.vault.storeTaxId(ssn);
  await runOwnerTransaction(dependencies, userId, async (transaction) => {
    assertNotSubmitted(transaction.owner);
    await transaction.db
      .update(users)
      .set({
        ...details,
        ssnToken,
        businessName: businessName || null,
        identitySubmittedAt: transaction.now,
      })
      .where(eq(users.id, userId));
    await identityCheckOperation.create(transaction, { subjectId: userId });
  });
  await identityCheckOperation.runForSubject(dependencies, userId);
  return serializeUser(await getUserRow(db, userId));
}
