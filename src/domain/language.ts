export const LANGUAGES = ['en', 'ar', 'fr', 'he', 'tr', 'fa'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Direction = 'ltr' | 'rtl';
export type Script = 'latin' | 'arabic' | 'hebrew';

const SCRIPTS: Record<Language, Script> = {
  en: 'latin',
  ar: 'arabic',
  fr: 'latin',
  he: 'hebrew',
  tr: 'latin',
  fa: 'arabic',
};

export function getScript(language: Language): Script {
  return SCRIPTS[language];
}

export function getDirection(language: Language): Direction {
  return getScript(language) === 'latin' ? 'ltr' : 'rtl';
}

/** Returns the first supported language among the system's `languageCodes`, or English. */
export function chooseLanguage(languageCodes: readonly string[]): Language {
  for (const languageCode of languageCodes) {
    // Android can report Hebrew by its withdrawn ISO 639 code.
    const currentCode = languageCode === 'iw' ? 'he' : languageCode;
    const language = LANGUAGES.find((candidate) => candidate === currentCode);
    if (language) return language;
  }
  return 'en';
}
