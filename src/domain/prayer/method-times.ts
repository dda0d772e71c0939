/** One day's six times as a method defines them, before the polar fallback and user offsets. */
import { isComputedRamadan } from '../hijri/computed-calendar';
import { toEpochDay } from '../time/civil-date';
import { MS_PER_DAY, MS_PER_MINUTE } from '../time/units';
import type { AsrSchool, PrayerName } from './prayer-settings';
import { applySunEpoch } from './solar-day';
import { calculateTransitMs, EVENING, findAltitudeMs, findAsrMs, MORNING } from './solar-events';
import type { Daylight, DayParameters, ResolvedTime } from './twilight';
import { resolveTwilight } from './twilight';

export interface MethodTimes {
  /** Whole minutes. A time can fall on an adjacent civil date. */
  timesMs: Record<PrayerName, number>;
  /** Whether a high-latitude rule replaced the method's own definition of each time. */
  isAdjusted: Record<PrayerName, boolean>;
}

interface EveningTimes {
  maghrib: ResolvedTime;
  isha: ResolvedTime;
}

export const ASR_SHADOW_FACTORS: Record<AsrSchool, number> = { shafi: 1, hanafi: 2 };

function roundToMinute(instantMs: number, adjustmentMinutes: number): number {
  return Math.round(instantMs / MS_PER_MINUTE + adjustmentMinutes) * MS_PER_MINUTE;
}

function findDaylight({ solarDay, latitudeDeg, dipDeg, method }: DayParameters): Daylight | null {
  const altitudeDeg = method.horizonDeg - dipDeg;
  const sunriseDay = applySunEpoch(solarDay, method.sunEpochs.sunrise);
  const sunsetDay = applySunEpoch(solarDay, method.sunEpochs.maghrib);
  const sunriseMs = findAltitudeMs(sunriseDay, latitudeDeg, altitudeDeg, MORNING);
  const sunsetMs = findAltitudeMs(sunsetDay, latitudeDeg, altitudeDeg, EVENING);
  if (sunriseMs === null || sunsetMs === null) return null;
  return { sunriseMs, sunsetMs, nightDurationMs: MS_PER_DAY - (sunsetMs - sunriseMs) };
}

/** A Maghrib angle that is not reached before Isha divides twilight in the ratio of the angles. */
function resolveMaghrib(
  sunsetMs: number,
  ishaMs: number,
  ishaAngleDeg: number,
  parameters: DayParameters,
): ResolvedTime {
  const angleDeg = parameters.method.maghribAngleDeg;
  if (angleDeg === undefined) return { instantMs: sunsetMs, isAdjusted: false };

  const solarDay = applySunEpoch(parameters.solarDay, parameters.method.sunEpochs.maghrib);
  const eventMs = findAltitudeMs(solarDay, parameters.latitudeDeg, -angleDeg, EVENING);
  if (eventMs !== null && ishaMs - eventMs > MS_PER_MINUTE)
    return { instantMs: eventMs, isAdjusted: false };
  return {
    instantMs: sunsetMs + ((ishaMs - sunsetMs) * angleDeg) / ishaAngleDeg,
    isAdjusted: true,
  };
}

function calculateEveningByAngle(
  ishaAngleDeg: number,
  daylight: Daylight,
  parameters: DayParameters,
): EveningTimes {
  const { adjustmentMinutes } = parameters.method;
  const isha = resolveTwilight('isha', ishaAngleDeg, daylight, parameters);
  const maghrib = resolveMaghrib(daylight.sunsetMs, isha.instantMs, ishaAngleDeg, parameters);
  maghrib.instantMs = roundToMinute(maghrib.instantMs, adjustmentMinutes.maghrib);
  isha.instantMs = roundToMinute(isha.instantMs, adjustmentMinutes.isha);
  return { maghrib, isha };
}

/** The interval counts from the rounded Maghrib and is limited to half the night. */
function calculateEveningByInterval(
  intervalMinutes: number,
  daylight: Daylight,
  parameters: DayParameters,
): EveningTimes {
  const maghribMs = roundToMinute(daylight.sunsetMs, parameters.method.adjustmentMinutes.maghrib);
  const limitMinutes = Math.floor(daylight.nightDurationMs / 2 / MS_PER_MINUTE);
  return {
    maghrib: { instantMs: maghribMs, isAdjusted: false },
    isha: {
      instantMs: maghribMs + Math.min(intervalMinutes, limitMinutes) * MS_PER_MINUTE,
      isAdjusted: intervalMinutes > limitMinutes,
    },
  };
}

function calculateEvening(daylight: Daylight, parameters: DayParameters): EveningTimes {
  const rule = parameters.method.isha;
  if (rule.kind === 'angle') return calculateEveningByAngle(rule.angleDeg, daylight, parameters);

  // Printed timetables follow the Umm al-Qura table, whatever date is declared later.
  const isRamadan = isComputedRamadan(toEpochDay(parameters.date));
  return calculateEveningByInterval(
    isRamadan ? rule.ramadanMinutes : rule.minutes,
    daylight,
    parameters,
  );
}

function isStrictlyIncreasing(timesMs: Record<PrayerName, number>): boolean {
  const { fajr, sunrise, dhuhr, asr, maghrib, isha } = timesMs;
  return fajr < sunrise && sunrise < dhuhr && dhuhr < asr && asr < maghrib && maghrib < isha;
}

/** Returns null in or near polar day and night, when a time is undefined or out of order. */
export function calculateMethodTimes(parameters: DayParameters): MethodTimes | null {
  const { solarDay, latitudeDeg, method } = parameters;
  const { adjustmentMinutes, sunEpochs } = method;

  const daylight = findDaylight(parameters);
  const shadowFactor = ASR_SHADOW_FACTORS[parameters.asrSchool];
  const asrMs = findAsrMs(applySunEpoch(solarDay, sunEpochs.asr), latitudeDeg, shadowFactor);
  if (daylight === null || asrMs === null) return null;

  const transitMs = calculateTransitMs(applySunEpoch(solarDay, sunEpochs.dhuhr));
  const fajr = resolveTwilight('fajr', method.fajrAngleDeg, daylight, parameters);
  const { maghrib, isha } = calculateEvening(daylight, parameters);
  const timesMs = {
    fajr: roundToMinute(fajr.instantMs, adjustmentMinutes.fajr),
    sunrise: roundToMinute(daylight.sunriseMs, adjustmentMinutes.sunrise),
    dhuhr: roundToMinute(transitMs, adjustmentMinutes.dhuhr),
    asr: roundToMinute(asrMs, adjustmentMinutes.asr),
    maghrib: maghrib.instantMs,
    isha: isha.instantMs,
  };
  if (!isStrictlyIncreasing(timesMs)) return null;

  return {
    timesMs,
    isAdjusted: {
      fajr: fajr.isAdjusted,
      sunrise: false,
      dhuhr: false,
      asr: false,
      maghrib: maghrib.isAdjusted,
      isha: isha.isAdjusted,
    },
  };
}
