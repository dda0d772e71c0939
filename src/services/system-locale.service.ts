import { getCalendars, getLocales } from 'expo-localization';

export interface SystemLocale {
  /** ISO 639 codes in the user's order of preference. */
  languageCodes: string[];
  regionCode: string | null;
  uses24HourClock: boolean;
  timeZone: string | null;
}

export interface SystemLocaleService {
  getSystemLocale: () => SystemLocale;
}

export const deviceSystemLocale: SystemLocaleService = {
  getSystemLocale: () => {
    const locales = getLocales();
    const [calendar] = getCalendars();
    return {
      languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
      regionCode: locales[0].regionCode,
      uses24HourClock: calendar.uses24hourClock ?? true,
      timeZone: calendar.timeZone,
    };
  },
};
