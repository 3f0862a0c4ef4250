import { eq } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { createRefusal } from '@/http/problem';
import type { NotificationKind, Preference, PreferenceChanges } from './schemas';
import { NOTIFICATION_KINDS, notificationPreferences } from './tables';

/** Someone who takes over an account must not be able to hide their sign-ins from its owner. */
function isEmailRequired(kind: NotificationKind): boolean {
  return kind === 'security';
}

export async function listPreferences(
  db: Database,
  params: { userId: string },
): Promise<Preference[]> {
  const rows = await db
    .select()
    .from(notificationPreferences)
    .where(eq(notificationPreferences.userId, params.userId));
  return NOTIFICATION_KINDS.map((kind) => {
    const { email = true, push = true } = rows.find((row) => row.kind === kind) ?? {};
    return { kind, email, push, isEmailRequired: isEmailRequired(kind) };
  });
}

export async function updatePreference(
  db: Database,
  { userId, kind }: { userId: string; kind: NotificationKind },
  changes: PreferenceChanges,
): Promise<void> {
  if (changes.email === false && isEmailRequired(kind)) {
    throw createRefusal({
      code: 'email_required',
      detail: `email cannot be false for kind ${kind}`,
      userMessage: 'Security emails keep your account safe, so they stay on.',
      field: 'email',
    });
  }
  await db
    .insert(notificationPreferences)
    .values({ userId, kind, ...changes })
    .onConflictDoUpdate({
      target: [notificationPreferences.userId, notificationPreferences.kind],
      set: { kind, ...changes },
    });
}
