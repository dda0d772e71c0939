import type { Language } from '@/domain/language';

/** The names of a star that has an international name but no story. */
export interface OtherStarNames {
  /** For the languages that do not use Latin script. They are spellings, not heritage names. */
  nameByLanguage: Partial<Record<Language, string>>;
  searchText: string;
}

/** Returns the names by Hipparcos number. */
export function loadOtherStarNames(): Readonly<Record<number, OtherStarNames>> {
  return require('@assets/data/other-star-names.json') as Record<number, OtherStarNames>;
}
