import type { OtherStarNames } from '@/domain/catalog/load-other-star-names';
import { createSearchText } from '@/domain/search/search-index';

import { readSourceTable } from './sky-sources';
import { writeDataFile } from './write-data-file';

type Column = 'hip' | 'name' | 'name_ar' | 'name_fa' | 'name_he';

function createOtherStarNames(row: Record<Column, string>): OtherStarNames {
  const nameByLanguage = { ar: row.name_ar, fa: row.name_fa, he: row.name_he };
  return {
    nameByLanguage,
    searchText: createSearchText([row.name, ...Object.values(nameByLanguage)]),
  };
}

export function generateOtherStarNames(): void {
  const rows = readSourceTable<Column>('other-star-names.csv');
  writeDataFile(
    'other-star-names.json',
    Object.fromEntries(rows.map((row) => [row.hip, createOtherStarNames(row)])),
  );
}
