import type { Place } from '../places/place';
import type { CivilDate } from '../time/civil-date';
import { formatIsoDate, fromEpochDay, toEpochDay } from '../time/civil-date';
import { MS_PER_MINUTE } from '../time/units';
import type { MethodTimes } from './method-times';
import { calculateMethodTimes } from './method-times';
import { PRAYER_METHODS } from './prayer-methods';
import type { PrayerSettings } from './prayer-settings';
import { mapPrayers } from './prayer-settings';
import { createSolarDays, findMeanNoonMs } from './solar-day';
import type { DayParameters } from './twilight';

export type PrayerPlace = Pick<Place, 'lat' | 'lon' | 'elevationM' | 'timeZone'>;
export type CalculationSettings = Pick<
  PrayerSettings,
  'method' | 'asrSchool' | 'highLatRule' | 'offsets'
>;

/** The times of one civil date, including the user's offsets. */
export interface PrayerDay extends MethodTimes {
  date: CivilDate;
  /** Whether all six times come from a lower latitude because of polar day or night. */
  isPolarEstimate: boolean;
}

/** Up to this latitude every method has six ordered times at sea level on every day. */
export const POLAR_FALLBACK_LATITUDE_DEG = 65;

function estimatePolarTimes(parameters: DayParameters): MethodTimes {
  const { latitudeDeg, date } = parameters;
  const estimate = calculateMethodTimes({
    ...parameters,
    latitudeDeg:
      Math.sign(latitudeDeg) * Math.min(Math.abs(latitudeDeg), POLAR_FALLBACK_LATITUDE_DEG),
    dipDeg: 0,
  });
  if (estimate === null) {
    throw new RangeError(
      `Prayer times are undefined for latitude ${latitudeDeg} on ${formatIsoDate(date)}`,
    );
  }
  return { timesMs: estimate.timesMs, isAdjusted: mapPrayers(() => true) };
}

/** Returns `dayCount` consecutive civil dates. One call is faster than one call per day. */
export function calculatePrayerDays(
  place: PrayerPlace,
  startDate: CivilDate,
  dayCount: number,
  settings: CalculationSettings,
): PrayerDay[] {
  if (!Number.isInteger(dayCount) || dayCount < 1) {
    throw new RangeError(`dayCount must be a positive integer, received ${dayCount}`);
  }
  const { asrSchool, highLatRule, offsets } = settings;
  const method = PRAYER_METHODS[settings.method];
  const latitudeDeg = place.lat;
  const dipDeg = method.dipCoefficient * Math.sqrt(Math.max(0, place.elevationM));

  const startEpochDay = toEpochDay(startDate);
  const meanNoonsMs: number[] = [];
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    meanNoonsMs.push(findMeanNoonMs(startEpochDay + dayIndex, place.lon, place.timeZone));
  }

  return createSolarDays(meanNoonsMs).map((solarDay, dayIndex) => {
    const date = fromEpochDay(startEpochDay + dayIndex);
    const parameters = { date, solarDay, latitudeDeg, dipDeg, method, asrSchool, highLatRule };
    const localTimes = calculateMethodTimes(parameters);
    const { timesMs, isAdjusted } = localTimes ?? estimatePolarTimes(parameters);
    return {
      date,
      timesMs: mapPrayers((name) => timesMs[name] + offsets[name] * MS_PER_MINUTE),
      isAdjusted,
      isPolarEstimate: localTimes === null,
    };
  });
}

export function calculatePrayerDay(
  place: PrayerPlace,
  date: CivilDate,
  settings: CalculationSettings,
): PrayerDay {
  return calculatePrayerDays(place, date, 1, settings)[0]!;
}
