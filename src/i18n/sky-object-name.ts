import type { ArabicName } from '@/domain/catalog/arabic-names';
import type { SkyObject } from '@/domain/catalog/sky-object';
import { formatStarDesignation, getStarByHip } from '@/domain/catalog/stars';
import type { Language } from '@/domain/language';
import { getScript } from '@/domain/language';

import { i18n } from './i18n';
import { loadConstellationText, loadMansionText, loadStarText } from './load-heritage-texts';

function getStarName(hip: number, language: Language): string {
  const text = loadStarText(hip, language);
  if (text) return text.name;
  const star = getStarByHip(hip);
  return star.properName ?? formatStarDesignation(star);
}

/** Returns the name in the interface `language`. An unnamed star goes by its designation. */
export function getSkyObjectName(object: SkyObject, language: Language): string {
  switch (object.kind) {
    case 'star':
      return getStarName(object.hip, language);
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
