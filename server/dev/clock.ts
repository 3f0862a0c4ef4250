import type { Database } from '@/db/database';
import { createFakeSchema, openCollection } from './fakes/store';
import type { MovableClock } from './sandbox';

/** A running clock whose offset from system time survives a restart. */
export async function createOffsetClock(db: Database): Promise<MovableClock> {
  await createFakeSchema(db);
  const settings = openCollection<{ offsetMs: number }>(db, 'clock');
  let { offsetMs } = await settings.insert('offset', { offsetMs: 0 });
  return {
    now: () => new Date(Date.now() + offsetMs),
    async moveTo(instant) {
      offsetMs = instant.getTime() - Date.now();
      await settings.update('offset', { offsetMs });
    },
  };
}

/** A clock that changes only when it is moved. */
export function createFrozenClock(startInstant: Date): MovableClock {
  let currentInstant = startInstant;
  return {
    now: () => currentInstant,
    moveTo(instant) {
      currentInstant = instant;
      return Promise.resolve();
    },
  };
}
