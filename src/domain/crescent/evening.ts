import { findNearestConjunctionMs, findNextConjunctionMs } from '../astronomy/conjunction';
import { toHorizontalCoordinates } from '../astronomy/coordinates';
import { findRiseTransitSet, findSetsMs } from '../astronomy/events';
import type { MoonPhase } from '../astronomy/moon-phase';
import { computeMoonPhase } from '../astronomy/moon-phase';
import type { Observer } from '../astronomy/observer';
import type { Track } from '../astronomy/track';
import { createTrack } from '../astronomy/track';
import { findMeanNoonMs } from '../prayer/solar-day';
import type { CivilDate } from '../time/civil-date';
import { addDays, toEpochDay } from '../time/civil-date';
import { getDayInterval, toCivilDate } from '../time/time-zone';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../time/units';
import type { OdehResult, YallopResult } from './criteria';
import { evaluateOdeh, evaluateYallop, isSightingPossible } from './criteria';
import type { CrescentGeometry } from './geometry';
import { computeCrescentGeometry } from './geometry';

type NotPossibleReason = 'before_conjunction' | 'moonset_before_sunset';

interface ConjunctionEveningBase {
  sunsetMs: number;
  /** The conjunction nearest to sunset, before or after it. */
  conjunctionMs: number;
  atSunset: CrescentGeometry;
}

export interface EvaluatedEvening extends ConjunctionEveningBase {
  status: 'evaluated';
  moonsetMs: number;
  moonsetAzimuthDeg: number;
  lagMinutes: number;
  /** Both criteria are evaluated at this instant. */
  atBestTime: CrescentGeometry;
  yallop: YallopResult;
  odeh: OdehResult;
}

export interface NotPossibleEvening extends ConjunctionEveningBase {
  status: 'not_possible';
  reasons: NotPossibleReason[];
  /** Null when the Moon does not set. */
  lagMinutes: number | null;
}

/** At high latitude the Moon stays above or below the horizon, so there is no best time. */
export interface NoMoonsetEvening extends ConjunctionEveningBase {
  status: 'no_moonset';
}

export interface MidMonthEvening {
  status: 'mid_month';
  sunsetMs: number;
  /** At sunset. */
  phase: MoonPhase;
  nextConjunctionMs: number;
  nextCrescentDate: CivilDate;
}

export interface NoSunsetEvening {
  status: 'no_sunset';
  /** True under the midnight sun, and false in the polar night. */
  isSunUp: boolean;
}

export type ConjunctionEvening = EvaluatedEvening | NotPossibleEvening | NoMoonsetEvening;
export type CrescentEvening = ConjunctionEvening | MidMonthEvening | NoSunsetEvening;

interface Sunset {
  sunsetMs: number;
  sunTrack: Track;
}

/** The criteria apply within this many days of a conjunction. */
const CRESCENT_WINDOW_DAYS = 4;

/** Half the interval between moonsets, with a margin. */
const MAX_LAG_MS = 13 * MS_PER_HOUR;

/** The Sun transits at most 17 minutes from mean noon. */
const MAX_EQUATION_OF_TIME_MS = 17 * MS_PER_MINUTE;

/** Yallop (1997): best time = sunset + 4/9 × lag. */
const BEST_TIME_LAG_FRACTION = 4 / 9;

/** Finds the sunset that ends the daylight of `date`. Near the polar circles it can follow midnight. */
function findSunset(
  date: CivilDate,
  observer: Observer,
  timeZone: string,
  deltaTSeconds?: number,
): Sunset | null {
  const meanNoonMs = findMeanNoonMs(toEpochDay(date), observer.longitudeDeg, timeZone);
  const startMs = meanNoonMs - MAX_EQUATION_OF_TIME_MS;
  const endMs = meanNoonMs + MS_PER_DAY / 2 + MAX_EQUATION_OF_TIME_MS;
  const trackInterval = { startMs, endMs: endMs + MAX_LAG_MS * BEST_TIME_LAG_FRACTION };
  const sunTrack = createTrack('sun', trackInterval, observer, deltaTSeconds);
  const sunsetMs = findSetsMs(sunTrack, { startMs, endMs })[0];
  return sunsetMs === undefined ? null : { sunsetMs, sunTrack };
}

function isInCrescentWindow({ sunsetMs }: Sunset, conjunctionMs: number): boolean {
  return Math.abs(sunsetMs - conjunctionMs) <= CRESCENT_WINDOW_DAYS * MS_PER_DAY;
}

function selectNearestMs(candidatesMs: number[], instantMs: number): number | null {
  return candidatesMs.sort((a, b) => Math.abs(a - instantMs) - Math.abs(b - instantMs))[0] ?? null;
}

function evaluateNearConjunction(
  { sunsetMs, sunTrack }: Sunset,
  conjunctionMs: number,
  observer: Observer,
  deltaTSeconds?: number,
): ConjunctionEvening {
  const interval = { startMs: sunsetMs - MAX_LAG_MS, endMs: sunsetMs + MAX_LAG_MS };
  const moonTrack = createTrack('moon', interval, observer, deltaTSeconds);
  const moonsetMs = selectNearestMs(findSetsMs(moonTrack, interval), sunsetMs);
  const atSunset = computeCrescentGeometry(sunTrack, moonTrack, sunsetMs, conjunctionMs);

  const reasons: NotPossibleReason[] = [];
  if (sunsetMs < conjunctionMs) reasons.push('before_conjunction');
  if (moonsetMs !== null && moonsetMs < sunsetMs) reasons.push('moonset_before_sunset');
  if (reasons.length > 0) {
    const lagMinutes = moonsetMs === null ? null : (moonsetMs - sunsetMs) / MS_PER_MINUTE;
    return { status: 'not_possible', reasons, sunsetMs, lagMinutes, conjunctionMs, atSunset };
  }
  if (moonsetMs === null) return { status: 'no_moonset', sunsetMs, conjunctionMs, atSunset };

  const lagMs = moonsetMs - sunsetMs;
  const bestTimeMs = Math.round(sunsetMs + lagMs * BEST_TIME_LAG_FRACTION);
  const atBestTime = computeCrescentGeometry(sunTrack, moonTrack, bestTimeMs, conjunctionMs);
  return {
    status: 'evaluated',
    sunsetMs,
    moonsetMs,
    moonsetAzimuthDeg: toHorizontalCoordinates(moonTrack.getTopocentricVector(moonsetMs))
      .azimuthDeg,
    lagMinutes: lagMs / MS_PER_MINUTE,
    conjunctionMs,
    atSunset,
    atBestTime,
    yallop: evaluateYallop(atBestTime.geocentric),
    odeh: evaluateOdeh(atBestTime.topocentric),
  };
}

/**
 * Returns the first evening after `conjunctionMs` on which either criterion allows a sighting. At
 * high latitude there may be none; the result is then the day after the conjunction.
 */
export function findFirstCrescentDate(
  conjunctionMs: number,
  observer: Observer,
  timeZone: string,
  deltaTSeconds?: number,
): CivilDate {
  const conjunctionDate = toCivilDate(conjunctionMs, timeZone);
  for (let dayOffset = 0; dayOffset <= CRESCENT_WINDOW_DAYS; dayOffset++) {
    const date = addDays(conjunctionDate, dayOffset);
    const sunset = findSunset(date, observer, timeZone, deltaTSeconds);
    if (!sunset || !isInCrescentWindow(sunset, conjunctionMs)) continue;
    const evening = evaluateNearConjunction(sunset, conjunctionMs, observer, deltaTSeconds);
    if (evening.status === 'evaluated' && isSightingPossible(evening.yallop, evening.odeh)) {
      return date;
    }
  }
  return addDays(conjunctionDate, 1);
}

/** Evaluates the crescent at the sunset of the civil `date` in `timeZone`. */
export function evaluateCrescentEvening(
  date: CivilDate,
  observer: Observer,
  timeZone: string,
  deltaTSeconds?: number,
): CrescentEvening {
  const sunset = findSunset(date, observer, timeZone, deltaTSeconds);
  if (!sunset) {
    const day = getDayInterval(date, timeZone);
    const { status } = findRiseTransitSet('sun', day, observer, deltaTSeconds);
    return { status: 'no_sunset', isSunUp: status !== 'always_below' };
  }

  const { sunsetMs } = sunset;
  const conjunctionMs = findNearestConjunctionMs(sunsetMs, deltaTSeconds);
  if (isInCrescentWindow(sunset, conjunctionMs)) {
    return evaluateNearConjunction(sunset, conjunctionMs, observer, deltaTSeconds);
  }

  const nextConjunctionMs = findNextConjunctionMs(sunsetMs, deltaTSeconds);
  return {
    status: 'mid_month',
    sunsetMs,
    phase: computeMoonPhase(sunsetMs, deltaTSeconds),
    nextConjunctionMs,
    nextCrescentDate: findFirstCrescentDate(nextConjunctionMs, observer, timeZone, deltaTSeconds),
  };
}
