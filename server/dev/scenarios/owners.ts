import { randomUUID } from 'node:crypto';
import { openAccount } from '@/modules/accounts/opening';
import { submitIdentity } from '@/modules/users/identity';
import type { IdentityInput } from '@/modules/users/schemas';
import { startSession } from '@/modules/users/sessions';
import { runUntilIdle, type Sandbox } from '../sandbox';
import { getAccountRef } from './banking';

export const SAMPLE_IDENTITY: IdentityInput = {
  legalName: 'Nora Vega',
  dob: '1990-04-12',
  ssn: '123456789',
  address: { line1: '418 Alder Street', city: 'Portland', state: 'OR', zip: '97205' },
  businessType: 'sole_proprietor',
  businessName: 'Vega Studio',
  timeZone: 'America/New_York',
};

export interface OwnerOptions extends Partial<IdentityInput> {
  email?: string;
}

export interface ApprovedOwner {
  userId: string;
  email: string;
  accessToken: string;
  refreshToken: string;
}

/** Creates an owner who has passed the identity check and has no account. */
export async function createApprovedOwner(
  { dependencies }: Sandbox,
  { email = `owner-${randomUUID().slice(0, 13)}@example.com`, ...identity }: OwnerOptions = {},
): Promise<ApprovedOwner> {
  const { user, accessToken, refreshToken } = await startSession(dependencies, {
    email,
    deviceName: 'iPhone 16',
  });
  await submitIdentity(dependencies, user.id, { ...SAMPLE_IDENTITY, ...identity });
  return { userId: user.id, email, accessToken, refreshToken };
}

/** Has the partner bank report a deposit, and runs the jobs that it causes. */
export async function postDeposit(
  sandbox: Sandbox,
  deposit: { accountId: string; amountCents: number; reference?: string; senderName?: string },
): Promise<void> {
  const { accountId, amountCents, reference, senderName = 'Direct deposit' } = deposit;
  await sandbox.fakes.ledger.reportDeposit(
    { accountRef: await getAccountRef(sandbox, accountId), amountCents, senderName },
    reference,
  );
  await runUntilIdle(sandbox);
}

export async function createOwnerWithAccount(
  sandbox: Sandbox,
  { availableCents = 0, ...options }: OwnerOptions & { availableCents?: number } = {},
): Promise<ApprovedOwner & { accountId: string }> {
  const owner = await createApprovedOwner(sandbox, options);
  const { id: accountId } = await openAccount(sandbox.dependencies, owner.userId);
  if (availableCents > 0) await postDeposit(sandbox, { accountId, amountCents: availableCents });
  return { ...owner, accountId };
}
