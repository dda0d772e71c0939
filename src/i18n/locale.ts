import type { Language } from '@/domain/language';

export type NumberingSystem = 'latin' | 'arabic' | 'persian';

/** Everything that decides how text, numbers and times are written. */
export interface Locale {
  language: Language;
  numberingSystem: NumberingSystem;
  uses24HourClock: boolean;
}

/** The Maghreb writes Arabic with Latin digits. */
const LATIN_DIGIT_REGIONS = ['MA', 'DZ', 'TN', 'LY', 'MR'];

function getNumberingSystem(language: Language, regionCode: string | null): NumberingSystem {
  if (language === 'fa') return 'persian';
  if (language === 'ar' && !LATIN_DIGIT_REGIONS.includes(regionCode ?? '')) return 'arabic';
  return 'latin';
}

export function createLocale(
  language: Language,
  { regionCode, uses24HourClock }: { regionCode: string | null; uses24HourClock: boolean },
): Locale {
  return { language, numberingSystem: getNumberingSystem(language, regionCode), uses24HourClock };
}
