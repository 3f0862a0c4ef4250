import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Lowers the case of `text` and removes its accents, so that "lodz" matches "Łódź". */
export function normalizeText(text: SQLWrapper | string): SQL {
  return sql`lower(unaccent(${text}))`;
}

/** True when `normalizedText` contains `query`. LIKE wildcards in `query` match only themselves. */
export function containsText(normalizedText: SQLWrapper, query: string): SQL {
  // Escaping comes second, because unaccent turns full-width forms such as "％" into wildcards.
  const escapedQuery = sql`regexp_replace(${normalizeText(query)}, ${'[\\\\%_]'}, ${'\\\\\\&'}, 'g')`;
  return sql`${normalizedText} like '%' || ${escapedQuery} || '%'`;
}
