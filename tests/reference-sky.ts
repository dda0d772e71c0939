/** Inputs, and expected positions from astronomy-engine, for the tests of sky objects. */
import {
  Body,
  DefineStar,
  Equator,
  Horizon,
  Observer as ReferenceObserver,
} from 'astronomy-engine';
import fc from 'fast-check';

import type { EquatorialCoordinates } from '@/domain/astronomy/coordinates';
import type { Observer } from '@/domain/astronomy/observer';
import { parseSkyObjectId } from '@/domain/catalog/sky-object';

export const RIYADH = { latitudeDeg: 24.7, longitudeDeg: 46.7, elevationM: 0 };
export const LONDON = { latitudeDeg: 51.5, longitudeDeg: -0.1, elevationM: 0 };
export const TROMSO = { latitudeDeg: 69.65, longitudeDeg: 18.96, elevationM: 0 };

export const anyInstantMs = fc.noBias(
  fc.integer({ min: Date.UTC(1927, 0), max: Date.UTC(2127, 0) }),
);

export const anyObserver = fc.record({
  latitudeDeg: fc.integer({ min: -900, max: 900 }).map((tenths) => tenths / 10),
  longitudeDeg: fc.integer({ min: -180, max: 180 }),
  elevationM: fc.constant(0),
});

export const anySkyObject = fc
  .constantFrom(
    'planet-moon',
    'planet-sun',
    'planet-mercury',
    'star-11767',
    'star-30438',
    'constellation-Ori',
    'mansion-19',
  )
  .map(parseSkyObjectId);

export function toReferenceObserver({ latitudeDeg, longitudeDeg, elevationM }: Observer) {
  return new ReferenceObserver(latitudeDeg, longitudeDeg, elevationM);
}

/** The returned body is valid until the next call. */
export function defineReferenceStar({ rightAscensionDeg, declinationDeg }: EquatorialCoordinates) {
  DefineStar(Body.Star1, rightAscensionDeg / 15, declinationDeg, 1000);
  return Body.Star1;
}

export function computeReferencePosition(body: Body, instantMs: number, observer: Observer) {
  const date = new Date(instantMs);
  const { ra, dec } = Equator(body, date, toReferenceObserver(observer), true, true);
  const { altitude, azimuth } = Horizon(date, toReferenceObserver(observer), ra, dec);
  return { altitudeDeg: altitude, azimuthDeg: azimuth };
}
