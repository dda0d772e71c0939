// Hermes has no Intl.PluralRules, without which i18next gives Arabic two plural forms of its six.
import 'intl-pluralrules';

import type { PostProcessorModule } from 'i18next';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { getDirection } from '@/domain/language';

import { markBaseDirection } from './bidi';
import { createDateFormatter } from './date-formatter';
import { convertDigits } from './digits';
import { loadAppStrings } from './load-app-strings';
import type { Locale } from './locale';
import { createNumberFormatter } from './number-formatter';

export const i18n = createInstance();

function createFormatter(locale: Locale) {
  const t = i18n.getFixedT(locale.language);
  return { locale, ...createNumberFormatter(locale, t), ...createDateFormatter(locale, t) };
}

export type Formatter = ReturnType<typeof createFormatter>;

let activeFormatter = createFormatter({
  language: 'en',
  numberingSystem: 'latin',
  uses24HourClock: true,
});

/** Locale files hold ASCII digits, because Arabic's digits depend on the phone's region. */
const localeProcessor: PostProcessorModule = {
  type: 'postProcessor',
  name: 'locale',
  process: (text) => {
    const { language, numberingSystem } = activeFormatter.locale;
    return markBaseDirection(convertDigits(text, numberingSystem), getDirection(language));
  },
};

void i18n
  .use(initReactI18next)
  .use(localeProcessor)
  .init({
    resources: {},
    // Every language has every key, so no second language is ever loaded.
    fallbackLng: false,
    initAsync: false,
    postProcess: localeProcessor.name,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });

export function applyLocale(locale: Locale): void {
  if (!i18n.hasResourceBundle(locale.language, 'translation')) {
    i18n.addResourceBundle(locale.language, 'translation', loadAppStrings(locale.language));
  }
  activeFormatter = createFormatter(locale);
  void i18n.changeLanguage(locale.language);
}

export function getFormatter(): Formatter {
  return activeFormatter;
}

/** Calls `listener` after each `applyLocale`. Returns the function that unsubscribes. */
export function subscribeToLocale(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}
