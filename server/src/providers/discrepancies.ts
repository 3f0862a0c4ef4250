import type { Database } from '@/db/database';
import { discrepancies } from './tables';

type Discrepancy = Pick<typeof discrepancies.$inferInsert, 'key' | 'kind' | 'userId' | 'detail'>;

export async function reportDiscrepancy(
  { db, now }: { db: Database; now: Date },
  discrepancy: Discrepancy,
): Promise<void> {
  await db
    .insert(discrepancies)
    .values({ ...discrepancy, createdAt: now })
    .onConflictDoNothing();
}
