import type { HorizontalCoordinates } from '@/domain/astronomy/coordinates';
import type { Observer } from '@/domain/astronomy/observer';

import { findBestDarkMoment, isDark } from './darkness';
import { isLuminary, type SkyObject } from './sky-object';
import { findNextTransit, type PassEvent } from './sky-object-pass';
import { calculateObjectPosition, isAboveHorizon } from './sky-object-position';

/** Why the object cannot be seen at the requested instant. Twilight counts as daylight. */
export type TimeShiftReason = 'belowHorizon' | 'low' | 'daylight';

/** The map's time moves to `instantMs`, when the object stands at `position`. */
export interface TimeShiftDecision {
  /** `instantMs` is the next transit for every status except `bestDarkMoment`. */
  status: 'staysLow' | 'bestDarkMoment' | 'lostInDaylight' | 'nextTransit';
  instantMs: number;
  position: HorizontalCoordinates;
  reason: TimeShiftReason;
}

export type ShowOnMapDecision =
  | { status: 'neverRises' }
  | { status: 'upNow'; position: HorizontalCoordinates }
  | TimeShiftDecision;

/** Below this, haze and buildings hide most stars. */
export const MIN_VIEWING_ALTITUDE_DEG = 10;

function getTimeShiftReason(object: SkyObject, altitudeDeg: number): TimeShiftReason {
  if (!isAboveHorizon(object, altitudeDeg)) return 'belowHorizon';
  return altitudeDeg < MIN_VIEWING_ALTITUDE_DEG ? 'low' : 'daylight';
}

/**
 * Chooses the instant at which the map shows `object`. The Sun and the Moon need neither darkness
 * nor height, so the time stays whenever they are up: a young crescent is low and in twilight.
 */
export function decideShowOnMap(
  object: SkyObject,
  instantMs: number,
  observer: Observer,
): ShowOnMapDecision {
  const position = calculateObjectPosition(object, instantMs, observer);
  if (isLuminary(object) && isAboveHorizon(object, position.altitudeDeg)) {
    return { status: 'upNow', position };
  }

  const shiftTime = (status: TimeShiftDecision['status'], event: PassEvent): TimeShiftDecision => ({
    status,
    instantMs: event.instantMs,
    position: { altitudeDeg: event.altitudeDeg, azimuthDeg: event.azimuthDeg },
    reason: getTimeShiftReason(object, position.altitudeDeg),
  });

  const transit = findNextTransit(object, instantMs, observer);
  if (transit.altitudeDeg <= 0) return { status: 'neverRises' };
  if (transit.altitudeDeg < MIN_VIEWING_ALTITUDE_DEG) return shiftTime('staysLow', transit);
  if (position.altitudeDeg >= MIN_VIEWING_ALTITUDE_DEG && isDark(instantMs, observer)) {
    return { status: 'upNow', position };
  }

  const darkMoment = findBestDarkMoment(object, instantMs, observer);
  if (darkMoment && darkMoment.altitudeDeg >= MIN_VIEWING_ALTITUDE_DEG) {
    return shiftTime('bestDarkMoment', darkMoment);
  }
  return shiftTime(isLuminary(object) ? 'nextTransit' : 'lostInDaylight', transit);
}
