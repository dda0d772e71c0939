/** The Qibla relative to the Sun, which lets the user verify it without a compass. */
import { normalizeDegrees } from '../astronomy/angles';
import { findAzimuthCrossingsMs } from '../astronomy/events';
import type { Observer } from '../astronomy/observer';
import { computePosition } from '../astronomy/positions';
import { addDays } from '../time/civil-date';
import { getDayInterval, toCivilDate } from '../time/time-zone';
import type { TimeInterval } from '../time/units';
import type { Turn } from './alignment';
import { calculateTurn } from './alignment';

export interface QiblaFromSun {
  sunAzimuthDeg: number;
  /** From facing the Sun to facing the Qibla. */
  turn: Turn;
}

export interface SunAlignment {
  /** `sun`: the Sun stands over the Qibla. `shadow`: it is opposite, so shadows point there. */
  kind: 'sun' | 'shadow';
  instantMs: number;
}

export interface SunCheck {
  position: QiblaFromSun | null;
  nextAlignment: (SunAlignment & { day: 'today' | 'tomorrow' }) | null;
}

/** Returns null while the Sun is below the horizon. */
export function locateQiblaFromSun(
  observer: Observer,
  bearingDeg: number,
  nowMs: number,
): QiblaFromSun | null {
  const { altitudeDeg, azimuthDeg } = computePosition('sun', nowMs, observer);
  if (altitudeDeg <= 0) return null;
  return { sunAzimuthDeg: azimuthDeg, turn: calculateTurn(azimuthDeg, bearingDeg) };
}

function findDaytimeCrossingMs(
  observer: Observer,
  azimuthDeg: number,
  interval: TimeInterval,
): number | undefined {
  return findAzimuthCrossingsMs('sun', azimuthDeg, interval, observer).find(
    (instantMs) => computePosition('sun', instantMs, observer).altitudeDeg > 0,
  );
}

/** Returns when the Sun, or failing that its shadow, lines up with the Qibla during daylight. */
export function findSunAlignment(
  observer: Observer,
  bearingDeg: number,
  interval: TimeInterval,
): SunAlignment | null {
  const sunMs = findDaytimeCrossingMs(observer, bearingDeg, interval);
  if (sunMs !== undefined) return { kind: 'sun', instantMs: sunMs };

  const shadowMs = findDaytimeCrossingMs(observer, normalizeDegrees(bearingDeg + 180), interval);
  return shadowMs === undefined ? null : { kind: 'shadow', instantMs: shadowMs };
}

/** Returns the Sun's position now, and its alignment in the rest of today or else tomorrow. */
export function calculateSunCheck(
  observer: Observer,
  bearingDeg: number,
  nowMs: number,
  timeZone: string,
): SunCheck {
  const position = locateQiblaFromSun(observer, bearingDeg, nowMs);
  const tomorrow = getDayInterval(addDays(toCivilDate(nowMs, timeZone), 1), timeZone);
  const restOfToday = { startMs: nowMs, endMs: tomorrow.startMs };

  const todayAlignment = findSunAlignment(observer, bearingDeg, restOfToday);
  if (todayAlignment) return { position, nextAlignment: { ...todayAlignment, day: 'today' } };

  const tomorrowAlignment = findSunAlignment(observer, bearingDeg, tomorrow);
  return {
    position,
    nextAlignment: tomorrowAlignment && { ...tomorrowAlignment, day: 'tomorrow' },
  };
}
