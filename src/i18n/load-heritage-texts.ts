/** Each file is parsed on first use. Its digits are ASCII: show text through `localizeDigits`. */
import type { Language } from '@/domain/language';

export interface MansionText {
  name: string;
  meaning: string;
  /** What its dawn rising marked for the classical Arabs. */
  tradition: string;
  figure: string;
  season: string;
  /** The weather that central Arabian almanacs give for its period. */
  weather: string;
  /** The sense of its classical saying, where one is shown. */
  saying?: string;
  story: string;
}

export interface StarText {
  name: string;
  meaning: string;
  story: string;
}

export interface ConstellationText {
  name: string;
  meaning: string;
}

type MansionTexts = Record<number, MansionText>;
type StarTexts = Record<number, StarText>;
type ConstellationTexts = Record<string, ConstellationText>;

const MANSION_LOADERS: Record<Language, () => MansionTexts> = {
  en: () => require('@assets/locales/en/mansions.json') as MansionTexts,
  ar: () => require('@assets/locales/ar/mansions.json') as MansionTexts,
  fr: () => require('@assets/locales/fr/mansions.json') as MansionTexts,
  he: () => require('@assets/locales/he/mansions.json') as MansionTexts,
  tr: () => require('@assets/locales/tr/mansions.json') as MansionTexts,
  fa: () => require('@assets/locales/fa/mansions.json') as MansionTexts,
};

const STAR_LOADERS: Record<Language, () => StarTexts> = {
  en: () => require('@assets/locales/en/stars.json') as StarTexts,
  ar: () => require('@assets/locales/ar/stars.json') as StarTexts,
  fr: () => require('@assets/locales/fr/stars.json') as StarTexts,
  he: () => require('@assets/locales/he/stars.json') as StarTexts,
  tr: () => require('@assets/locales/tr/stars.json') as StarTexts,
  fa: () => require('@assets/locales/fa/stars.json') as StarTexts,
};

const CONSTELLATION_LOADERS: Record<Language, () => ConstellationTexts> = {
  en: () => require('@assets/locales/en/constellations.json') as ConstellationTexts,
  ar: () => require('@assets/locales/ar/constellations.json') as ConstellationTexts,
  fr: () => require('@assets/locales/fr/constellations.json') as ConstellationTexts,
  he: () => require('@assets/locales/he/constellations.json') as ConstellationTexts,
  tr: () => require('@assets/locales/tr/constellations.json') as ConstellationTexts,
  fa: () => require('@assets/locales/fa/constellations.json') as ConstellationTexts,
};

export function loadMansionText(index: number, language: Language): MansionText {
  const text = MANSION_LOADERS[language]()[index];
  if (!text) throw new RangeError(`index must be within 1..28, received ${index}`);
  return text;
}

/** Returns null for a star that has no story. */
export function loadStarText(hip: number, language: Language): StarText | null {
  return STAR_LOADERS[language]()[hip] ?? null;
}

export function loadConstellationText(
  constellationId: string,
  language: Language,
): ConstellationText {
  const text = CONSTELLATION_LOADERS[language]()[constellationId];
  if (!text) {
    throw new RangeError(
      `constellationId must be an IAU abbreviation, received "${constellationId}"`,
    );
  }
  return text;
}
