import { desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { LIMITS } from '@shared/limits';
import { createParsedField } from './fields';

const DEFAULT_PAGE_ROW_COUNT = 30;

/** A cursor is `<sort value>_<id>` of the previous page's last row. */
const cursorPartsSchema = z.tuple([
  z.union([z.iso.date(), z.iso.datetime()]).refine((value) => value >= '1900'),
  z.uuid(),
]);

function parseCursor(cursor: string): string | null {
  return cursorPartsSchema.safeParse(cursor.split('_')).success ? cursor : null;
}

export const pageQuerySchema = z.object({
  cursor: createParsedField(parseCursor, "This page isn't available.").optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageRowCount).default(DEFAULT_PAGE_ROW_COUNT),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/**
 * Returns the clauses of a newest-first keyset page on a date or instant column. The table needs an
 * ascending index that ends in `(sortColumn, idColumn)`, which PostgreSQL scans backward.
 */
export function buildKeyset(
  sortColumn: PgColumn,
  idColumn: PgColumn,
  page: PageQuery,
): { where: SQL | undefined; orderBy: SQL[]; limit: number } {
  const [sortValue, id] = page.cursor?.split('_') ?? [];
  return {
    where: id ? sql`(${sortColumn}, ${idColumn}) < (${sortValue}, ${id})` : undefined,
    orderBy: [desc(sortColumn), desc(idColumn)],
    // The extra row shows whether another page exists.
    limit: page.limit + 1,
  };
}

/** Turns the rows of a `buildKeyset` query into a page. */
export function buildPage<Item extends { id: string }>(
  rows: Item[],
  page: PageQuery,
  getSortValue: (item: Item) => Date | string,
): Page<Item> {
  const items = rows.slice(0, page.limit);
  const lastItem = items.at(-1);
  if (!lastItem || rows.length <= page.limit) return { items, nextCursor: null };
  const sortValue = getSortValue(lastItem);
  const sortText = sortValue instanceof Date ? sortValue.toISOString() : sortValue;
  return { items, nextCursor: `${sortText}_${lastItem.id}` };
}
