import type { Language } from '@/domain/language';

const LOADERS: Record<Language, () => object> = {
  en: () => require('@assets/locales/en/app.json') as object,
  ar: () => require('@assets/locales/ar/app.json') as object,
  fr: () => require('@assets/locales/fr/app.json') as object,
  he: () => require('@assets/locales/he/app.json') as object,
  tr: () => require('@assets/locales/tr/app.json') as object,
  fa: () => require('@assets/locales/fa/app.json') as object,
};

export function loadAppStrings(language: Language): object {
  return LOADERS[language]();
}
