import { sql } from 'drizzle-orm';

import { bulkInsert, type Database, runTransaction } from '../db/database.js';
import { cities, cityNames } from '../db/schema.js';
import type { GazetteerCity } from './gazetteer.js';
import { normalizeSearchText } from './normalize-search-text.js';
import { toNativeSpelling } from './spellings.js';

function listNameRows({ id, population, searchNames }: GazetteerCity) {
  const spellingsByKey = new Map<string, Set<string>>();
  for (const name of searchNames) {
    const searchKey = normalizeSearchText(name);
    if (searchKey === '') continue;
    const spellings = spellingsByKey.get(searchKey) ?? new Set();
    const spelling = toNativeSpelling(name);
    if (spelling !== null) spellings.add(spelling);
    spellingsByKey.set(searchKey, spellings);
  }
  return [...spellingsByKey].map(([searchKey, spellings]) => ({
    searchKey,
    cityId: id,
    population,
    // Code point order puts Arabic letters before their Persian variants, which decides ties.
    spellings: [...spellings].sort(),
  }));
}

/** Replaces every city in one transaction, during which searches read the previous rows. */
export async function replaceCities(database: Database, gazetteer: GazetteerCity[]): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await transaction.execute(sql`lock table ${cities} in exclusive mode`);
    await transaction.delete(cities);
    await transaction.delete(cityNames);
    await bulkInsert(transaction, cities, gazetteer);
    await bulkInsert(transaction, cityNames, gazetteer.flatMap(listNameRows));
  });
  // Index-only scans need a current visibility map.
  await database.execute(sql`vacuum analyze ${cities}, ${cityNames}`);
}
