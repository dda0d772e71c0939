/** The Qibla relative to the Sun, which lets the user verify it without a compass. */
import { normalizeDegrees } from '../astronomy/angles';
import { findAzimuthCrossingsMs } from '../astronomy/events';
import type { Observer } from '../astronomy/observer';
import { computePosition } from '../astronomy/positions';
import { STANDARD_HORIZON_DEG } from '../prayer/solar-events';
import { addDays } from '../time/civil-date';
import { getDayInterval, toCivilDate } from '../time/time-zone';
import type { TimeInterval } from '../time/units';
import type { Turn } from './alignment';
import { calculateTurn } from './alignment';

/** `turn` is from facing the Sun to facing the Qibla. */
type SunPosition =
  { kind: 'azimuth'; azimuthDeg: number; turn: Turn } | { kind: 'down' | 'overhead' };

interface SunAlignment {
  /** `sun`: the Sun is at the Qibla's azimuth. `shadow`: it is opposite, so shadows point there. */
  kind: 'sun' | 'shadow';
  instantMs: number;
}

export interface SunCheck {
  position: SunPosition;
  nextAlignment: (SunAlignment & { day: 'today' | 'tomorrow' }) | null;
}

/** Above this altitude the azimuth changes by degrees per minute, and shadows are too short. */
const MAX_ALTITUDE_DEG = 85;

function calculateSunPosition(observer: Observer, bearingDeg: number, nowMs: number): SunPosition {
  const { altitudeDeg, azimuthDeg } = computePosition('sun', nowMs, observer);
  if (altitudeDeg <= STANDARD_HORIZON_DEG) return { kind: 'down' };
  if (altitudeDeg >= MAX_ALTITUDE_DEG) return { kind: 'overhead' };
  return { kind: 'azimuth', azimuthDeg, turn: calculateTurn(azimuthDeg, bearingDeg) };
}

/** Returns the first crossing with the whole disc above the horizon and below `MAX_ALTITUDE_DEG`. */
function findObservableCrossingMs(
  observer: Observer,
  azimuthDeg: number,
  interval: TimeInterval,
): number | undefined {
  return findAzimuthCrossingsMs('sun', azimuthDeg, interval, observer).find((instantMs) => {
    const { altitudeDeg } = computePosition('sun', instantMs, observer);
    return altitudeDeg > 0 && altitudeDeg < MAX_ALTITUDE_DEG;
  });
}

/** Returns when the Sun, or failing that its shadow, lines up with the Qibla during daylight. */
function findSunAlignment(
  observer: Observer,
  bearingDeg: number,
  interval: TimeInterval,
): SunAlignment | null {
  const sunMs = findObservableCrossingMs(observer, bearingDeg, interval);
  if (sunMs !== undefined) return { kind: 'sun', instantMs: sunMs };

  const shadowMs = findObservableCrossingMs(observer, normalizeDegrees(bearingDeg + 180), interval);
  return shadowMs === undefined ? null : { kind: 'shadow', instantMs: shadowMs };
}

/** Returns the Sun's position now, and its alignment in the rest of today or else tomorrow. */
export function calculateSunCheck(
  observer: Observer,
  bearingDeg: number,
  nowMs: number,
  timeZone: string,
): SunCheck {
  const position = calculateSunPosition(observer, bearingDeg, nowMs);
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
