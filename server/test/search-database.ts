import { sql } from 'drizzle-orm';

/** Returns the `schema.table` names that hold `text` in any column, ignoring case. */
export async function searchDatabase(db, text: string): Promise<string[]> {
  const { rows: tables } = await db.execute(sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by 1, 2`);
  const matchingTables = [];
  for (const { schemaname, tablename } of tables) {
    const { rowCount } = await db.execute(sql`
      select from ${sql.identifier(schemaname)}.${sql.identifier(tablename)} searched_row
      where strpos(lower(searched_row::text), lower(${text})) > 0 limit 1`);
    if (rowCount) matchingTables.push(`${schemaname}.${tablename}`);
  }
  return matchingTables;
}
