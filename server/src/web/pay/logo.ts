import { eq } from 'drizzle-orm';
import type { Response } from 'express';
import type { Database } from '@/db/database';
import { requireFound } from '@/http/problem';
import { logos } from '@/modules/users/tables';

/** A logo is served under its page's link, so that only a holder of the link can read it. */
export async function findLogoPath(
  db: Database,
  { userId, pagePath }: { userId: string; pagePath: string },
): Promise<string | undefined> {
  const logoCount = await db.$count(logos, eq(logos.userId, userId));
  return logoCount > 0 ? `${pagePath}/logo` : undefined;
}

export async function sendLogo(db: Database, response: Response, userId: string): Promise<void> {
  const [row] = await db.select().from(logos).where(eq(logos.userId, userId));
  const { contentType, content } = requireFound(row, 'logo', 'of this link');
  response.set('Cache-Control', 'private, max-age=3600').type(contentType).send(content);
}
