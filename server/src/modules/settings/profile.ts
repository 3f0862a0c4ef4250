import { eq } from 'drizzle-orm';
import { getOnlyRow, type Database } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import type { Upload } from '@/http/upload';
import type { User } from '@/modules/users/schemas';
import { logos, users } from '@/modules/users/tables';
import { assertKnownTimeZone, serializeUser } from '@/modules/users/users';
import type { Logo, ProfileChanges } from './schemas';

/** The legal name and date of birth passed the identity check, so only support changes them. */
export async function updateProfile(
  db: Database,
  userId: string,
  changes: ProfileChanges,
): Promise<User> {
  if (changes.timeZone) await assertKnownTimeZone(db, changes.timeZone);
  const businessName = changes.businessName === '' ? null : changes.businessName;
  const rows = await db
    .update(users)
    // Drizzle rejects an empty SET list, which `id` prevents when the body has no fields.
    .set({ ...changes, businessName, id: userId })
    .where(eq(users.id, userId))
    .returning();
  return serializeUser(getOnlyRow(rows));
}

function serializeLogo({ contentType, content }: { contentType: string; content: Buffer }): Logo {
  return { dataUri: `data:${contentType};base64,${content.toString('base64')}` };
}

export async function getLogo(db: Database, params: { userId: string }): Promise<Logo> {
  const [logo] = await db.select().from(logos).where(eq(logos.userId, params.userId));
  return logo ? serializeLogo(logo) : { dataUri: null };
}

export async function saveLogo(
  { db, clock }: Dependencies,
  userId: string,
  { contentType, content }: Upload,
): Promise<Logo> {
  const values = { contentType, content, updatedAt: clock.now() };
  await db
    .insert(logos)
    .values({ userId, ...values })
    .onConflictDoUpdate({ target: logos.userId, set: values });
  return serializeLogo(values);
}

export async function removeLogo(db: Database, params: { userId: string }): Promise<void> {
  await db.delete(logos).where(eq(logos.userId, params.userId));
}
