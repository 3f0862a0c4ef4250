import type { Database } from '@/db/database';
import { sql } from 'drizzle-orm';

/** JSON records of one kind, kept in the fakes' own schema so that a restart loses nothing. */
export interface Collection<Value> {
  find(key: string): Promise<Value | null>;
  get(key: string): Promise<Value>;
  /** Stores `value` unless `key` exists. Returns the stored value either way. */
  insert(key: string, value: Value): Promise<Value>;
  /** Merges `changes` into the record, if it contains `expected`. Returns whether it did. */
  update(key: string, changes: Partial<Value>, expected?: Partial<Value>): Promise<boolean>;
  /** Returns the deleted value. Of two concurrent callers, only one receives it. */
  delete(key: string): Promise<Value | null>;
  /** Lists the records that contain `filter`, oldest first. */
  list(filter?: Partial<Value>): Promise<{ key: string; value: Value }[]>;
}

export async function createFakeSchema(db: Database): Promise<void> {
  await db.execute(sql`create schema if not exists fakes`);
  await db.execute(sql`
    create table if not exists fakes.records (
      collection text, key text, value jsonb not null,
      sequence bigint generated always as identity,
      primary key (collection, key)
    )`);
}

export function openCollection<Value extends object>(
  db: Database,
  collection: string,
): Collection<Value> {
  type Row = { key: string; value: Value };
  const matchKey = (key: string) => sql`collection = ${collection} and key = ${key}`;

  async function findValue(key: string): Promise<Value | null> {
    const { rows } = await db.execute<Row>(
      sql`select value from fakes.records where ${matchKey(key)}`,
    );
    return rows[0]?.value ?? null;
  }

  async function getValue(key: string): Promise<Value> {
    const value = await findValue(key);
    if (!value) throw new Error(`fake collection ${collection} has no key ${key}`);
    return value;
  }

  return {
    find: findValue,
    get: getValue,
    async insert(key, value) {
      const { rows } = await db.execute<Row>(sql`
        insert into fakes.records values (${collection}, ${key}, ${JSON.stringify(value)})
        on conflict do nothing returning value`);
      return rows[0]?.value ?? getValue(key);
    },
    async update(key, changes, expected = {}) {
      const { rowCount } = await db.execute(sql`
        update fakes.records set value = value || ${JSON.stringify(changes)}
        where ${matchKey(key)} and value @> ${JSON.stringify(expected)}`);
      return rowCount === 1;
    },
    async delete(key) {
      const { rows } = await db.execute<Row>(
        sql`delete from fakes.records where ${matchKey(key)} returning value`,
      );
      return rows[0]?.value ?? null;
    },
    async list(filter = {}) {
      const { rows } = await db.execute<Row>(sql`
        select key, value from fakes.records
        where collection = ${collection} and value @> ${JSON.stringify(filter)} order by sequence`);
      return rows;
    },
  };
}
