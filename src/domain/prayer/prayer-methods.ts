import type { MethodId, PrayerName } from './prayer-settings';
import { mapPrayers } from './prayer-settings';
import type { SunEpoch } from './solar-day';
import { STANDARD_HORIZON_DEG } from './solar-events';

/** Isha is either a depression of the Sun or a number of minutes after Maghrib. */
type IshaRule =
  | { kind: 'angle'; angleDeg: number }
  | { kind: 'interval'; minutes: number; ramadanMinutes: number };

export interface PrayerMethod {
  /** The Sun's depression at Fajr. */
  fajrAngleDeg: number;
  isha: IshaRule;
  /** The Sun's depression at Maghrib, where that is not sunset. */
  maghribAngleDeg?: number;
  /** Added before rounding to the nearest minute, so 0.5 rounds up and −0.5 rounds down. */
  adjustmentMinutes: Record<PrayerName, number>;
  /** The Sun's altitude at sunrise and sunset, at sea level. */
  horizonDeg: number;
  /** The horizon drops by this many degrees times the square root of the elevation in metres. */
  dipCoefficient: number;
  /** Whether the dip of the horizon is also added to the Fajr and Isha angles. */
  hasTwilightDip: boolean;
  /** Whether seasonal limits on Fajr and Isha replace the user's high-latitude rule. */
  hasSeasonalTwilight: boolean;
  sunEpochs: Record<PrayerName, SunEpoch>;
}

const DEFAULTS: Omit<PrayerMethod, 'fajrAngleDeg' | 'isha'> = {
  adjustmentMinutes: mapPrayers(() => 0),
  horizonDeg: STANDARD_HORIZON_DEG,
  dipCoefficient: 0,
  hasTwilightDip: false,
  hasSeasonalTwilight: false,
  sunEpochs: mapPrayers(() => 'event'),
};

/**
 * MWL and ISNA use their conventional parameters. The others are fitted to the timetables that
 * each authority prints, with one parameter set for the whole country.
 */
export const PRAYER_METHODS: Record<MethodId, PrayerMethod> = {
  MWL: {
    ...DEFAULTS,
    fajrAngleDeg: 18,
    isha: { kind: 'angle', angleDeg: 17 },
    adjustmentMinutes: { fajr: 0, sunrise: 0, dhuhr: 1, asr: 0, maghrib: 0, isha: 0 },
  },
  ISNA: {
    ...DEFAULTS,
    fajrAngleDeg: 15,
    isha: { kind: 'angle', angleDeg: 15 },
    adjustmentMinutes: { fajr: 0, sunrise: 0, dhuhr: 1, asr: 0, maghrib: 0, isha: 0 },
  },
  Egypt: {
    ...DEFAULTS,
    fajrAngleDeg: 19.5,
    isha: { kind: 'angle', angleDeg: 17.5 },
    horizonDeg: -0.845,
  },
  UmmAlQura: {
    ...DEFAULTS,
    fajrAngleDeg: 18.5,
    isha: { kind: 'interval', minutes: 90, ramadanMinutes: 120 },
    adjustmentMinutes: { fajr: 0.5, sunrise: -0.5, dhuhr: 0.5, asr: 0.5, maghrib: 0.5, isha: 0 },
    sunEpochs: { ...DEFAULTS.sunEpochs, fajr: 'endOfDay' },
  },
  Karachi: {
    ...DEFAULTS,
    fajrAngleDeg: 18,
    isha: { kind: 'angle', angleDeg: 18 },
    adjustmentMinutes: { fajr: 0, sunrise: 0, dhuhr: 1, asr: 0, maghrib: 0, isha: 0 },
  },
  Dubai: {
    ...DEFAULTS,
    fajrAngleDeg: 18,
    isha: { kind: 'angle', angleDeg: 18 },
    adjustmentMinutes: { fajr: -0.7, sunrise: -3.3, dhuhr: 2.3, asr: 0.4, maghrib: 2.8, isha: 0.3 },
  },
  Kuwait: {
    ...DEFAULTS,
    fajrAngleDeg: 18,
    isha: { kind: 'angle', angleDeg: 17.5 },
  },
  Qatar: {
    ...DEFAULTS,
    fajrAngleDeg: 18,
    isha: { kind: 'interval', minutes: 90, ramadanMinutes: 90 },
    adjustmentMinutes: { fajr: -1, sunrise: 0, dhuhr: 0, asr: 0, maghrib: 2, isha: 0 },
  },
  Tehran: {
    ...DEFAULTS,
    fajrAngleDeg: 17.7,
    isha: { kind: 'angle', angleDeg: 14 },
    maghribAngleDeg: 4.5,
  },
  Turkey: {
    ...DEFAULTS,
    fajrAngleDeg: 18,
    isha: { kind: 'angle', angleDeg: 17 },
    adjustmentMinutes: { fajr: 0, sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7, isha: 0 },
    sunEpochs: mapPrayers(() => 'utcMidnight'),
  },
  Singapore: {
    ...DEFAULTS,
    fajrAngleDeg: 20,
    isha: { kind: 'angle', angleDeg: 18 },
    adjustmentMinutes: { fajr: 0.5, sunrise: 0.5, dhuhr: 1.5, asr: 0.5, maghrib: 0.5, isha: 0.5 },
  },
  MoonsightingCommittee: {
    ...DEFAULTS,
    fajrAngleDeg: 18,
    isha: { kind: 'angle', angleDeg: 18 },
    adjustmentMinutes: { fajr: 0, sunrise: 0, dhuhr: 5, asr: 0, maghrib: 3, isha: 0 },
    hasSeasonalTwilight: true,
  },
  Morocco: {
    ...DEFAULTS,
    fajrAngleDeg: 19,
    isha: { kind: 'angle', angleDeg: 17 },
    adjustmentMinutes: { fajr: -0.5, sunrise: -2.8, dhuhr: 5, asr: 0.2, maghrib: 3.6, isha: 0 },
    dipCoefficient: 0.022,
  },
  Algeria: {
    ...DEFAULTS,
    fajrAngleDeg: 18,
    isha: { kind: 'angle', angleDeg: 17 },
    adjustmentMinutes: { fajr: 0.5, sunrise: 0.5, dhuhr: 0.5, asr: 0.5, maghrib: 3.5, isha: 0.5 },
  },
  Tunisia: {
    ...DEFAULTS,
    fajrAngleDeg: 18,
    isha: { kind: 'angle', angleDeg: 18 },
    adjustmentMinutes: { fajr: 0, sunrise: 0, dhuhr: 7, asr: 0, maghrib: 2, isha: 0 },
    dipCoefficient: 0.032,
    hasTwilightDip: true,
    sunEpochs: { ...DEFAULTS.sunEpochs, dhuhr: 'utcMidnight', asr: 'utcMidnight' },
  },
  Jordan: {
    ...DEFAULTS,
    fajrAngleDeg: 18,
    isha: { kind: 'angle', angleDeg: 18 },
    adjustmentMinutes: { fajr: -0.8, sunrise: -2, dhuhr: 0, asr: 0.3, maghrib: 2.7, isha: 0 },
    dipCoefficient: 0.028,
  },
  Oman: {
    ...DEFAULTS,
    fajrAngleDeg: 18,
    isha: { kind: 'angle', angleDeg: 18 },
    adjustmentMinutes: { fajr: 0, sunrise: 0, dhuhr: 5, asr: 5, maghrib: 5, isha: 0 },
  },
  Iraq: {
    ...DEFAULTS,
    fajrAngleDeg: 18,
    isha: { kind: 'angle', angleDeg: 17 },
    adjustmentMinutes: { fajr: 0, sunrise: -1, dhuhr: 5, asr: 3, maghrib: 3, isha: 0 },
  },
  Palestine: {
    ...DEFAULTS,
    fajrAngleDeg: 18,
    isha: { kind: 'angle', angleDeg: 18 },
    adjustmentMinutes: { fajr: -1, sunrise: -3, dhuhr: -0.5, asr: -0.5, maghrib: 6, isha: 0 },
  },
  Bahrain: {
    ...DEFAULTS,
    fajrAngleDeg: 18,
    isha: { kind: 'angle', angleDeg: 18 },
    adjustmentMinutes: { fajr: -1, sunrise: -1, dhuhr: 1, asr: 0, maghrib: 0.5, isha: -1 },
  },
};
