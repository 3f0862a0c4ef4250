import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';
import moment from 'moment';
import { formatAmount } from '@shared/amounts';
import { LIMITS } from '@shared/limits';
import type { Config } from '@/config';
import { formatLongInstant } from '@/dates';
import { createId } from '@/db/columns';
import type { Database } from '@/db/database';
import { createConflict, requireFound } from '@/http/problem';
import { INTERVAL_UNITS } from '@/intervals';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { createLinkToken, isLinkToken } from '@/link-tokens';
import { requirePayoutAccount } from '@/modules/accounts/accounts';
import { getClientRow } from '@/modules/clients/clients';
import { clients } from '@/modules/clients/tables';
import { users } from '@/modules/users/tables';
import { getBusinessName } from '@/modules/users/users';
import { POLICY } from '@/policy';
import { mailClient } from './receipts';
import type { PaymentRequest, PaymentRequestInput } from './schemas';
import { matchOpenRequests, paymentRequests, type PaymentRequestRow } from './tables';

/** An `OwnerTransaction` is one. */
interface OwnerScope {
  db: Database;
  config: Config;
  userId: string;
  now: Date;
}

function deriveStatus(row: PaymentRequestRow, now: Date): PaymentRequest['status'] {
  if (row.completedAt) return 'completed';
  if (row.cancelledAt) return 'cancelled';
  return row.expiresAt <= now ? 'expired' : 'open';
}

async function selectRequests(
  { db, config, userId, now }: OwnerScope,
  condition: SQL | undefined,
): Promise<PaymentRequest[]> {
  const results = await db
    .select({ row: paymentRequests, clientName: clients.name, clientEmail: clients.email })
    .from(paymentRequests)
    .innerJoin(clients, eq(clients.id, paymentRequests.clientId))
    .where(and(eq(paymentRequests.userId, userId), condition))
    .orderBy(desc(paymentRequests.expiresAt), desc(paymentRequests.id))
    .limit(LIMITS.pageRowCount);
  return results.map(({ row, ...client }) => {
    const { userId: _userId, token, completedAt, cancelledAt, ...request } = row;
    const url = `${config.publicUrl}/pay/requests/${token}`;
    return { ...request, ...client, url, status: deriveStatus(row, now) };
  });
}

export async function getPaymentRequest(scope: OwnerScope, id: string): Promise<PaymentRequest> {
  const [request] = await selectRequests(scope, eq(paymentRequests.id, id));
  return requireFound(request, 'payment link', id);
}

/** Lists the newest links that still wait for the client. */
export function listOpenPaymentRequests(scope: OwnerScope): Promise<PaymentRequest[]> {
  return selectRequests(scope, matchOpenRequests(scope.now));
}

/** Accepts any text from a URL. The links of a deleted owner are not found. */
export async function findPaymentRequestByToken(
  db: Database,
  token: string,
): Promise<PaymentRequestRow | undefined> {
  if (!isLinkToken(token)) return undefined;
  const [result] = await db
    .select({ row: paymentRequests })
    .from(paymentRequests)
    .innerJoin(users, eq(users.id, paymentRequests.userId))
    .where(and(eq(paymentRequests.token, token), isNull(users.deletedAt)));
  return result?.row;
}

export async function updatePaymentRequest(
  { db }: OwnerTransaction,
  id: string,
  changes: Partial<PaymentRequestRow>,
): Promise<void> {
  await db.update(paymentRequests).set(changes).where(eq(paymentRequests.id, id));
}

function describeRequest({ amountCents, interval }: PaymentRequest): string {
  if (amountCents === null) return 'asks you to save a payment method';
  const amount = formatAmount(amountCents);
  if (!interval) return `requests ${amount}`;
  return `asks you to approve ${amount} every ${INTERVAL_UNITS[interval]}`;
}

function mailRequest(transaction: OwnerTransaction, request: PaymentRequest): Promise<void> {
  const { owner } = transaction;
  const subject = `${getBusinessName(owner)} ${describeRequest(request)}`;
  const expiry = `This link works until ${formatLongInstant(request.expiresAt, owner.timeZone)}.`;
  return mailClient(transaction, request.clientId, {
    subject,
    heading: subject,
    paragraphs: request.description ? [request.description, expiry] : [expiry],
    action: { label: request.amountCents ? 'Review and pay' : 'Continue', url: request.url },
  });
}

export async function createPaymentRequest(
  transaction: OwnerTransaction,
  { sendEmail, ...input }: PaymentRequestInput,
): Promise<PaymentRequest> {
  const { db, userId, now } = transaction;
  await getClientRow(db, { userId, id: input.clientId });
  await requirePayoutAccount(transaction);

  const id = createId();
  await db.insert(paymentRequests).values({
    ...input,
    id,
    userId,
    token: createLinkToken(),
    createdAt: now,
    emailedAt: sendEmail ? now : null,
    expiresAt: moment.utc(now).add(POLICY.paymentRequests.lifetimeDays, 'days').toDate(),
  });
  const request = await getPaymentRequest(transaction, id);
  if (sendEmail) await mailRequest(transaction, request);
  return request;
}

export async function cancelPaymentRequest(
  transaction: OwnerTransaction,
  id: string,
): Promise<PaymentRequest> {
  const request = await getPaymentRequest(transaction, id);
  if (request.status === 'completed') {
    throw createConflict({
      code: 'request_completed',
      detail: `paymentRequestId ${id} is completed`,
      userMessage: `${request.clientName} has already used this link.`,
    });
  }
  await updatePaymentRequest(transaction, id, { cancelledAt: transaction.now });
  return { ...request, status: 'cancelled' };
}
