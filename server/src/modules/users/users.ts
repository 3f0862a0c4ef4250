import { eq, sql } from 'drizzle-orm';
import moment from 'moment-timezone';
import { getOnlyRow, type Database } from '@/db/database';
import { createRefusal } from '@/http/problem';
import type { User } from './schemas';
import { users, type UserRow } from './tables';

export function serializeUser(row: UserRow): User {
  const { ssnToken, identityRef, deletedAt, ...user } = row;
  return user;
}

export async function getUserRow(db: Database, userId: string): Promise<UserRow> {
  return getOnlyRow(await db.select().from(users).where(eq(users.id, userId)));
}

/** The name that clients see on invoices, pages and e-mails. */
export function getBusinessName(owner: Pick<UserRow, 'businessName' | 'legalName'>): string {
  return owner.businessName ?? owner.legalName ?? 'A Paidwick customer';
}

/** Both moment and PostgreSQL must know the zone: due-work queries convert instants with it. */
export async function assertKnownTimeZone(db: Database, timeZone: string): Promise<void> {
  const { rowCount } = await db.execute(
    sql`select from pg_timezone_names where name = ${timeZone} limit 1`,
  );
  if (rowCount && moment.tz.zone(timeZone)) return;
  throw createRefusal({
    code: 'invalid_input',
    detail: `timeZone ${timeZone} is not an IANA time zone`,
    userMessage: "We don't recognize that time zone.",
    field: 'timeZone',
  });
}
