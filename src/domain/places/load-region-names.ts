import type { Language } from '../language';

/** Names by ISO 3166-1 code, in the alphabetical order of their language. */
type RegionNames = Record<string, string>;

const LOADERS: Record<Language, () => unknown> = {
  en: (): unknown => require('@assets/data/regions-en.json'),
  ar: (): unknown => require('@assets/data/regions-ar.json'),
  fr: (): unknown => require('@assets/data/regions-fr.json'),
  he: (): unknown => require('@assets/data/regions-he.json'),
  tr: (): unknown => require('@assets/data/regions-tr.json'),
  fa: (): unknown => require('@assets/data/regions-fa.json'),
};

export function loadRegionNames(language: Language): RegionNames {
  return LOADERS[language]() as RegionNames;
}
