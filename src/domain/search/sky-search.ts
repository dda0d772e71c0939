import { BODY_IDS } from '@/domain/astronomy/bodies';
import { BODY_ARABIC_NAMES } from '@/domain/catalog/arabic-names';
import { getConstellation, loadConstellations } from '@/domain/catalog/load-constellations';
import { findNamedStar, loadNamedStars, type NamedStar } from '@/domain/catalog/load-named-stars';
import { loadOtherStarNames } from '@/domain/catalog/load-other-star-names';
import type { SkyObject } from '@/domain/catalog/sky-object';
import { getMansion, loadMansions } from '@/domain/mansions/load-mansions';

import { createSearchIndex, createSearchText, type SearchIndex } from './search-index';

/** In the order that breaks ties between equal matches. Stars without a story come last. */
function listNamedObjects(): SkyObject[] {
  const otherHips = Object.keys(loadOtherStarNames()).map(Number);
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

/** Returns the names that are searched in every interface language. */
function getSearchText(object: SkyObject): string {
  switch (object.kind) {
    case 'star':
      return (findNamedStar(object.hip) ?? loadOtherStarNames()[object.hip]!).searchText;
    case 'planet': {
      const { nameArabic, translit } = BODY_ARABIC_NAMES[object.body];
      return createSearchText([object.body, nameArabic, translit]);
    }
    case 'constellation':
      return getConstellation(object.constellationId).searchText;
    case 'mansion':
      return getMansion(object.index).searchText;
  }
}

/** Indexes `stars` by their Arabic, transliterated, international and local names. */
export function createStarSearchIndex(
  stars: readonly NamedStar[],
  getLocalNames: (star: NamedStar) => readonly string[],
): SearchIndex<NamedStar> {
  return createSearchIndex(stars, {
    getNames: getLocalNames,
    getSearchText: (star) => star.searchText,
  });
}

/** Indexes every object that has a name. `getLocalNames` also receives stars that have no story. */
export function createSkyObjectSearchIndex(
  getLocalNames: (object: SkyObject) => readonly string[],
): SearchIndex<SkyObject> {
  return createSearchIndex(listNamedObjects(), { getNames: getLocalNames, getSearchText });
}
