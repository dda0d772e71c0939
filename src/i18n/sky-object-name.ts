import type { ArabicName } from '@/domain/catalog/arabic-names';
import { loadOtherStarNames } from '@/domain/catalog/load-other-star-names';
import type { SkyObject } from '@/domain/catalog/sky-object';
import { formatStarDesignation, getStarByHip } from '@/domain/catalog/stars';
import type { Language } from '@/domain/language';
import { getScript } from '@/domain/language';

import { i18n } from './i18n';
import { loadConstellationText, loadMansionText, loadStarText } from './load-heritage-texts';

/** Returns null for a star that has only a designation. */
export function findStarName(hip: number, language: Language): string | null {
  return (
    loadStarText(hip, language)?.name ??
    loadOtherStarNames()[hip]?.nameByLanguage[language] ??
    getStarByHip(hip).properName
  );
}

/** Returns the name in the interface `language`. An unnamed star goes by its designation. */
export function getSkyObjectName(object: SkyObject, language: Language): string {
  switch (object.kind) {
    case 'star':
      return findStarName(object.hip, language) ?? formatStarDesignation(getStarByHip(object.hip));
    case 'planet':
      return i18n.t(`bodies.${object.body}`, { lng: language });
    case 'constellation':
      return loadConstellationText(object.constellationId, language).name;
    case 'mansion':
      return loadMansionText(object.index, language).name;
  }
}

/** Returns an Arabic name as it is written inside a sentence in `language`. */
export function spellArabicName({ nameArabic, translit }: ArabicName, language: Language): string {
  return getScript(language) === 'arabic' ? nameArabic : translit;
}
