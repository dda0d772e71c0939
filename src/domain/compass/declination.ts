import { magvar, MODEL_EPOCH, MODEL_VALID_UNTIL } from 'magvar';

import type { Observer } from '../astronomy/observer';

const METRES_PER_KM = 1000;

/**
 * Returns the angle to add to a magnetic heading to obtain a true one, from the World Magnetic
 * Model. Returns null when `instantMs` is outside the five years that the model covers.
 */
export function calculateMagneticDeclinationDeg(
  observer: Observer,
  instantMs: number,
): number | null {
  const date = new Date(instantMs);
  const year = date.getUTCFullYear();
  if (year < MODEL_EPOCH || year >= MODEL_VALID_UNTIL) return null;
  return magvar(
    observer.latitudeDeg,
    observer.longitudeDeg,
    observer.elevationM / METRES_PER_KM,
    date,
  );
}
