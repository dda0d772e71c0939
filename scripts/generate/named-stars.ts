import type { NamedStar } from '@/domain/catalog/load-named-stars';
import type { Star } from '@/domain/catalog/stars';
import { createSearchText } from '@/domain/search/search-index';

import { formatTransliteration } from './format-transliteration';
import { readSourceTable, splitList } from './sky-sources';
import { getSourceStar } from './stars';
import { writeDataFile } from './write-data-file';

type Column =
  | 'hip'
  | 'name'
  | 'name_ar'
  | 'name_ar_transliteration'
  | 'source_phrase_ar'
  | 'source_transliteration'
  | 'mansion_index'
  | 'search_aliases';

function createNamedStar(row: Record<Column, string>, star: Star): NamedStar {
  const hasOwnSourcePhrase = row.source_phrase_ar !== '' && row.source_phrase_ar !== row.name_ar;
  return {
    hip: star.hip,
    name: row.name,
    nameArabic: row.name_ar || null,
    translit: formatTransliteration(row.name_ar_transliteration) || null,
    magnitude: star.magnitude,
    colorIndex: star.colorIndex,
    designation: star.designation,
    constellationId: star.constellationId,
    mansionIndex: row.mansion_index === '' ? null : Number(row.mansion_index),
    sourcePhrase: hasOwnSourcePhrase
      ? {
          nameArabic: row.source_phrase_ar,
          translit: formatTransliteration(row.source_transliteration),
        }
      : null,
    searchText: createSearchText([
      row.name,
      row.name_ar,
      row.name_ar_transliteration,
      row.source_phrase_ar,
      row.source_transliteration,
      ...splitList(row.search_aliases),
    ]),
  };
}

export function generateNamedStars(stars: readonly Star[]): void {
  const namedStars = readSourceTable<Column>('named-stars.csv')
    .map((row) => createNamedStar(row, getSourceStar(stars, row.hip)))
    .sort((first, second) => first.magnitude - second.magnitude);
  writeDataFile('named-stars.json', namedStars);
}
