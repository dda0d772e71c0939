/** Fajr and Isha by the Sun's depression, and their limits where twilight is long or never ends. */
import type { CivilDate } from '../time/civil-date';
import { MS_PER_MINUTE } from '../time/units';
import type { PrayerMethod } from './prayer-methods';
import type { AsrSchool, HighLatitudeRule } from './prayer-settings';
import type { TwilightName } from './seasonal-twilight';
import { calculateSeasonalTwilightMinutes, SEASONAL_LIMIT_LATITUDE_DEG } from './seasonal-twilight';
import type { SolarDay } from './solar-day';
import { applySunEpoch } from './solar-day';
import { EVENING, findAltitudeMs, MORNING } from './solar-events';

/** The inputs of one day's calculation. */
export interface DayParameters {
  date: CivilDate;
  solarDay: SolarDay;
  latitudeDeg: number;
  /** The dip of the horizon that the method applies at the place's elevation. */
  dipDeg: number;
  method: PrayerMethod;
  asrSchool: AsrSchool;
  highLatRule: HighLatitudeRule;
}

export interface Daylight {
  sunriseMs: number;
  sunsetMs: number;
  nightDurationMs: number;
}

export interface ResolvedTime {
  instantMs: number;
  /** Whether a high-latitude rule replaced the method's own definition. */
  isAdjusted: boolean;
}

/** The time from Fajr to sunrise, or from sunset to Isha. */
interface Twilight {
  durationMs: number;
  isAdjusted: boolean;
}

/** At midsummer the Sun sinks this many degrees, minus the latitude, below the horizon. */
const POLAR_CIRCLE_LATITUDE_DEG = 66.5;

function getNightFraction(rule: HighLatitudeRule, angleDeg: number): number {
  switch (rule) {
    case 'angle':
      return angleDeg / 60;
    case 'middle':
      return 1 / 2;
    case 'seventh':
      return 1 / 7;
  }
}

/**
 * At latitudes where the Fajr angle is not reached at midsummer, the rule also limits twilight on
 * the other days. Otherwise Fajr would jump by an hour or more on the day the rule took over.
 */
function applyHighLatitudeRule(
  durationMs: number,
  angleDeg: number,
  daylight: Daylight,
  parameters: DayParameters,
): Twilight {
  const limitMs = getNightFraction(parameters.highLatRule, angleDeg) * daylight.nightDurationMs;
  const isHighLatitude =
    Math.abs(parameters.latitudeDeg) >= POLAR_CIRCLE_LATITUDE_DEG - parameters.method.fajrAngleDeg;
  const isAdjusted = durationMs === Infinity || (isHighLatitude && durationMs > limitMs);
  return { durationMs: isAdjusted ? limitMs : durationMs, isAdjusted };
}

/** From the limit latitude, a seventh of the night replaces the duration given by the angle. */
function applySeasonalRule(
  durationMs: number,
  name: TwilightName,
  daylight: Daylight,
  parameters: DayParameters,
): Twilight {
  const { date, latitudeDeg } = parameters;
  const limitMs = calculateSeasonalTwilightMinutes(name, date, latitudeDeg) * MS_PER_MINUTE;
  const isAdjusted = Math.abs(latitudeDeg) >= SEASONAL_LIMIT_LATITUDE_DEG;
  const unlimitedMs = isAdjusted ? daylight.nightDurationMs / 7 : durationMs;
  return { durationMs: Math.min(unlimitedMs, limitMs), isAdjusted };
}

/** Returns the unrounded time of Fajr or Isha at the depression `angleDeg`. */
export function resolveTwilight(
  name: TwilightName,
  angleDeg: number,
  daylight: Daylight,
  parameters: DayParameters,
): ResolvedTime {
  const { method } = parameters;
  const side = name === 'fajr' ? MORNING : EVENING;
  const horizonMs = name === 'fajr' ? daylight.sunriseMs : daylight.sunsetMs;

  const solarDay = applySunEpoch(parameters.solarDay, method.sunEpochs[name]);
  const depressionDeg = method.hasTwilightDip ? angleDeg + parameters.dipDeg : angleDeg;
  const eventMs = findAltitudeMs(solarDay, parameters.latitudeDeg, -depressionDeg, side);
  const durationMs = eventMs === null ? Infinity : side * (eventMs - horizonMs);

  const twilight = method.hasSeasonalTwilight
    ? applySeasonalRule(durationMs, name, daylight, parameters)
    : applyHighLatitudeRule(durationMs, angleDeg, daylight, parameters);
  return { instantMs: horizonMs + side * twilight.durationMs, isAdjusted: twilight.isAdjusted };
}
