import { and, desc, eq, isNotNull, like, lte, or, sql, type SQL } from 'drizzle-orm';
import { BILLER_RESULT_COUNT } from '@shared/bills';
import type { Database } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { ensureDirectory } from './directory';
import type { Biller, BillerQuery } from './schemas';
import { normalizeBillerName } from './biller-names';
import { billers } from './tables';

/** From 0, a name that contains the query, to 1, nothing in common. One typo scores below this. */
const MAXIMUM_WORD_DISTANCE = 0.7;

const BILLER_COLUMNS = {
  id: billers.id,
  name: billers.name,
  category: billers.category,
  region: billers.region,
};

/** `searchText` is normalized, so it holds no LIKE wildcard. Nationwide billers break ties. */
function listByWordPrefix(db: Database, searchText: string, filter?: SQL): Promise<Biller[]> {
  const matchesFirstWord = like(billers.searchName, `${searchText}%`);
  const matchesLaterWord = like(billers.searchName, `% ${searchText}%`);
  return db
    .select(BILLER_COLUMNS)
    .from(billers)
    .where(and(filter, or(matchesFirstWord, matchesLaterWord)))
    .orderBy(desc(matchesFirstWord), isNotNull(billers.region), billers.searchName)
    .limit(BILLER_RESULT_COUNT);
}

function listBySimilarity(db: Database, searchText: string, filter?: SQL): Promise<Biller[]> {
  const wordDistance = sql<number>`${searchText} <<-> ${billers.searchName}`;
  const nearest = db
    .select({
      ...BILLER_COLUMNS,
      searchName: billers.searchName,
      wordDistance: wordDistance.as('word_distance'),
    })
    .from(billers)
    .where(filter)
    .orderBy(wordDistance)
    .limit(BILLER_RESULT_COUNT)
    .as('nearest');
  const { id, name, category, region, searchName } = nearest;
  // Ranking compares whole words, so that "ceder" is nearer to "cedar" than to the end of "alder".
  const wholeWordDistance = sql`${searchText} <<<-> ${searchName}`;
  return db
    .select({ id, name, category, region })
    .from(nearest)
    .where(lte(nearest.wordDistance, MAXIMUM_WORD_DISTANCE))
    .orderBy(wholeWordDistance, isNotNull(region), name);
}

/** Returns the best matches: names with a word that starts with the query, then the most similar names. */
export async function searchBillers(
  dependencies: Dependencies,
  { query = '', category }: BillerQuery,
): Promise<Biller[]> {
  await ensureDirectory(dependencies);
  const searchText = normalizeBillerName(query);
  const filter = and(eq(billers.isListed, true), category && eq(billers.category, category));

  const prefixMatches = await listByWordPrefix(dependencies.db, searchText, filter);
  if (searchText === '' || prefixMatches.length === BILLER_RESULT_COUNT) return prefixMatches;

  const similarMatches = await listBySimilarity(dependencies.db, searchText, filter);
  const matchesById = new Map(
    [...prefixMatches, ...similarMatches].map((match) => [match.id, match]),
  );
  return [...matchesById.values()].slice(0, BILLER_RESULT_COUNT);
}
