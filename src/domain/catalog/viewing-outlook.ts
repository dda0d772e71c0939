import { toHorizonVector } from '@/domain/astronomy/coordinates';
import { computeMoonPhase } from '@/domain/astronomy/moon-phase';
import type { Observer } from '@/domain/astronomy/observer';
import { computePosition } from '@/domain/astronomy/positions';
import { computeSeparationDeg } from '@/domain/astronomy/vector';

import { findBestDarkMoment, isDark } from './darkness';
import { MIN_VIEWING_ALTITUDE_DEG } from './show-on-map';
import { isBody, type SkyObject } from './sky-object';
import { calculateBrightestMagnitude } from './sky-object-details';
import {
  calculatePassEvent,
  findNextTransit,
  findObjectPass,
  type ObjectPass,
  type PassEvent,
} from './sky-object-pass';

export type ViewingHint =
  { type: 'needsOpticalAid' } | { type: 'moonGlare' | 'moonNearby'; separationDeg: number };

/** The object can be seen at `moment`: at once, later in the night, or only near the horizon. */
export interface ViewingOpportunity {
  status: 'now' | 'later' | 'low';
  moment: PassEvent;
  hint: ViewingHint | null;
}

export type ViewingAdvice =
  | ViewingOpportunity
  /** Too low to see while the sky is dark. `transit` is in daylight or twilight. */
  | { status: 'highestInDaylight'; transit: PassEvent }
  | { status: 'neverRises' | 'daylightOnly' | 'unsafe' };

/** When and where an object can be seen within 24 hours of `present`. */
export interface ViewingOutlook {
  present: PassEvent;
  pass: ObjectPass;
  bestDarkMoment: PassEvent | null;
  advice: ViewingAdvice;
}

const NAKED_EYE_LIMITING_MAGNITUDE = 5.5;
const MOON_GLARE_LIMITING_MAGNITUDE = 2.5;
/** The stars of the northernmost mansions are 26° from the ecliptic. */
const MAX_MOON_SEPARATION_DEG = 30;
const MIN_GLARE_ILLUMINATED_FRACTION = 0.5;

/** A thinner Moon is within 37° of the Sun. */
const MIN_DAYTIME_ILLUMINATED_FRACTION = 0.1;

function isMoonTooCloseToSun({ instantMs, sunAltitudeDeg }: PassEvent): boolean {
  const { name, illuminatedFraction } = computeMoonPhase(instantMs);
  return (
    name === 'new' || (sunAltitudeDeg > 0 && illuminatedFraction < MIN_DAYTIME_ILLUMINATED_FRACTION)
  );
}

function findHint(object: SkyObject, moment: PassEvent, observer: Observer): ViewingHint | null {
  if (isBody(object, 'moon')) return null;
  const magnitude = calculateBrightestMagnitude(object, moment.instantMs);
  const isFainterThan = (limitingMagnitude: number) =>
    magnitude !== null && magnitude > limitingMagnitude;
  if (isFainterThan(NAKED_EYE_LIMITING_MAGNITUDE)) return { type: 'needsOpticalAid' };

  const moon = computePosition('moon', moment.instantMs, observer);
  const separationDeg = computeSeparationDeg(toHorizonVector(moon), toHorizonVector(moment));
  if (moon.altitudeDeg <= 0 || separationDeg > MAX_MOON_SEPARATION_DEG) return null;

  const hasGlare =
    isFainterThan(MOON_GLARE_LIMITING_MAGNITUDE) &&
    computeMoonPhase(moment.instantMs).illuminatedFraction >= MIN_GLARE_ILLUMINATED_FRACTION;
  return { type: hasGlare ? 'moonGlare' : 'moonNearby', separationDeg };
}

function isInView(object: SkyObject, present: PassEvent, observer: Observer): boolean {
  if (isBody(object, 'moon')) return present.altitudeDeg > 0 && !isMoonTooCloseToSun(present);
  return present.altitudeDeg >= MIN_VIEWING_ALTITUDE_DEG && isDark(present.instantMs, observer);
}

/**
 * Gives no direction for the Sun, nor for a Moon that is close to it. For a fixed object, any
 * instant in the advice is the one that `decideShowOnMap` chooses.
 */
function chooseAdvice(
  object: SkyObject,
  { present, pass, bestDarkMoment }: Omit<ViewingOutlook, 'advice'>,
  observer: Observer,
): ViewingAdvice {
  const adviseMoment = (status: ViewingOpportunity['status'], moment: PassEvent) => ({
    status,
    moment,
    hint: findHint(object, moment, observer),
  });

  if (pass.status === 'neverRises') return { status: 'neverRises' };
  if (isBody(object, 'sun')) return { status: 'unsafe' };
  if (isInView(object, present, observer)) return adviseMoment('now', present);
  if (!bestDarkMoment) return { status: 'daylightOnly' };
  if (bestDarkMoment.altitudeDeg >= MIN_VIEWING_ALTITUDE_DEG) {
    return adviseMoment('later', bestDarkMoment);
  }
  // The Moon and the planets are bright enough to look for near the horizon at dusk or dawn.
  if (object.kind === 'planet') return adviseMoment('low', bestDarkMoment);

  const transit = findNextTransit(object, present.instantMs, observer);
  if (isDark(transit.instantMs, observer)) return adviseMoment('low', transit);
  return { status: 'highestInDaylight', transit };
}

export function calculateViewingOutlook(
  object: SkyObject,
  instantMs: number,
  observer: Observer,
): ViewingOutlook {
  const events = {
    present: calculatePassEvent(object, instantMs, observer),
    pass: findObjectPass(object, instantMs, observer),
    bestDarkMoment: findBestDarkMoment(object, instantMs, observer),
  };
  return { ...events, advice: chooseAdvice(object, events, observer) };
}
