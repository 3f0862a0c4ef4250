import { getLocalDate } from '@/dates';
import type { StatementLine } from '@/providers/provider';
import type { FakeKit } from './kit';
import type { Collection } from './store';

interface Movement {
  /** Defaults to the record's key. */
  operationId?: string;
  amountCents: number;
  /** Defaults to `succeeded`. */
  status?: StatementLine['status'];
}

interface Movements<Value> extends Collection<Value> {
  listLines(date: string, type?: StatementLine['type']): Promise<StatementLine[]>;
}

/** A collection of money movements that remembers the day of each one's last change. */
export function openMovements<Value extends Movement>(
  kit: FakeKit,
  name: string,
): Movements<Value> {
  const collection = kit.openCollection<Value>(name);
  const datedCollection = kit.openCollection<Movement & { changedOn: string }>(name);
  const getToday = () => getLocalDate(kit.clock.now(), 'UTC');
  return {
    ...collection,
    insert: (key, value) => collection.insert(key, { ...value, changedOn: getToday() }),
    update: (key, changes, expected) =>
      collection.update(key, { ...changes, changedOn: getToday() }, expected),
    async listLines(date, type = 'operation') {
      const records = await datedCollection.list({ changedOn: date });
      return records.map(
        ({ key, value: { operationId = key, amountCents, status = 'succeeded' } }) => ({
          type,
          ref: operationId,
          amountCents,
          status,
        }),
      );
    },
  };
}
