import { BODY_IDS } from '@/domain/astronomy/bodies';
import { BODY_ARABIC_NAMES } from '@/domain/catalog/arabic-names';
import { getConstellation, loadConstellations } from '@/domain/catalog/load-constellations';
import { findNamedStar, loadNamedStars, type NamedStar } from '@/domain/catalog/load-named-stars';
import { loadStarColumns } from '@/domain/catalog/load-star-catalog';
import type { SkyObject } from '@/domain/catalog/sky-object';
import { getMansion, loadMansions } from '@/domain/mansions/load-mansions';

import { createSearchIndex, type SearchIndex } from './search-index';

/** In the order that breaks ties between equal matches. Stars without a story come last. */
function listNamedObjects(): SkyObject[] {
  const otherHips = Object.keys(loadStarColumns().properNameByHip)
    .map(Number)
    .filter((hip) => !findNamedStar(hip));
  return [
    BODY_IDS.map((body): SkyObject => ({ kind: 'planet', body })),
    loadNamedStars().map(({ hip }): SkyObject => ({ kind: 'star', hip })),
    loadMansions().map(({ index }): SkyObject => ({ kind: 'mansion', index })),
    loadConstellations().map(({ id }): SkyObject => ({
      kind: 'constellation',
      constellationId: id,
    })),
    otherHips.map((hip): SkyObject => ({ kind: 'star', hip })),
  ].flat();
}

function getGeneratedSearchText(object: SkyObject): string {
  switch (object.kind) {
    case 'star':
      return findNamedStar(object.hip)?.searchText ?? '';
    case 'planet':
      return '';
    case 'constellation':
      return getConstellation(object.constellationId).searchText;
    case 'mansion':
      return getMansion(object.index).searchText;
  }
}

/** Returns the language-independent names of an object that has no generated search text. */
function listUnindexedNames(object: SkyObject): string[] {
  if (object.kind === 'planet') {
    const { nameArabic, translit } = BODY_ARABIC_NAMES[object.body];
    return [object.body, nameArabic, translit];
  }
  if (object.kind === 'star' && !findNamedStar(object.hip)) {
    return [loadStarColumns().properNameByHip[object.hip]!];
  }
  return [];
}

/** Indexes the named stars by their Arabic, transliterated, international and local names. */
export function createStarSearchIndex(
  getLocalNames: (star: NamedStar) => readonly string[],
): SearchIndex<NamedStar> {
  return createSearchIndex(loadNamedStars(), {
    getNames: getLocalNames,
    getSearchText: (star) => star.searchText,
  });
}

/** Indexes every object that has a name. `getLocalNames` also receives stars that have no story. */
export function createSkyObjectSearchIndex(
  getLocalNames: (object: SkyObject) => readonly string[],
): SearchIndex<SkyObject> {
  return createSearchIndex(listNamedObjects(), {
    getNames: (object) => listUnindexedNames(object).concat(getLocalNames(object)),
    getSearchText: getGeneratedSearchText,
  });
}
