import { createFakes } from '@dev/fakes/fakes';
import { createFakeKit } from '@dev/fakes/kit';
import { createFakeSchema } from '@dev/fakes/store';
import { systemClock } from '@/clock';
import { createDatabase } from '@/db/database';
import { createLogger } from '@/logger';

/** A PROVIDERS_MODULE whose adapters are the fakes. */
export async function createProviders() {
  const db = createDatabase(process.env.DATABASE_URL, createLogger('silent'), 2);
  await createFakeSchema(db);
  const url = process.env.PUBLIC_URL;
  return createFakes(createFakeKit(db, { clock: systemClock, publicUrl: url, partnerUrl: url }));
}
