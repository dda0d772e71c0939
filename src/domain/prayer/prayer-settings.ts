export const PRAYER_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type PrayerName = (typeof PRAYER_NAMES)[number];

export const METHOD_IDS = [
  'MWL',
  'ISNA',
  'Egypt',
  'UmmAlQura',
  'Karachi',
  'Dubai',
  'Kuwait',
  'Qatar',
  'Tehran',
  'Turkey',
  'Singapore',
  'MoonsightingCommittee',
  'Morocco',
  'Algeria',
  'Tunisia',
  'Jordan',
  'Oman',
  'Iraq',
  'Palestine',
  'Bahrain',
] as const;
export type MethodId = (typeof METHOD_IDS)[number];

export const ASR_SCHOOLS = ['shafi', 'hanafi'] as const;
export type AsrSchool = (typeof ASR_SCHOOLS)[number];

export const HIGH_LATITUDE_RULES = ['angle', 'middle', 'seventh'] as const;
export type HighLatitudeRule = (typeof HIGH_LATITUDE_RULES)[number];

export const MAX_OFFSET_MINUTES = 60;
export const MAX_HIJRI_ADJUST_DAYS = 2;

export interface PrayerSettings {
  method: MethodId;
  asrSchool: AsrSchool;
  highLatRule: HighLatitudeRule;
  /** The user's own minutes, added after the method's adjustments. */
  offsets: Record<PrayerName, number>;
  notify: Record<PrayerName, boolean>;
  hijriAdjustDays: number;
}

/** Builds a record with one value for each of the six times. */
export function mapPrayers<Value>(
  getValue: (name: PrayerName) => Value,
): Record<PrayerName, Value> {
  return {
    fajr: getValue('fajr'),
    sunrise: getValue('sunrise'),
    dhuhr: getValue('dhuhr'),
    asr: getValue('asr'),
    maghrib: getValue('maghrib'),
    isha: getValue('isha'),
  };
}

export const DEFAULT_PRAYER_SETTINGS: PrayerSettings = {
  method: 'MWL',
  asrSchool: 'shafi',
  highLatRule: 'angle',
  offsets: mapPrayers(() => 0),
  notify: mapPrayers(() => false),
  hijriAdjustDays: 0,
};
