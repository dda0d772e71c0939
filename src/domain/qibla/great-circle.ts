import { DEGREES_PER_RADIAN, normalizeDegrees, RADIANS_PER_DEGREE } from '../astronomy/angles';

export interface GeographicPoint {
  latitudeDeg: number;
  longitudeDeg: number;
}

const EARTH_RADIUS_KM = 6371;

/** Haversine formula (Sinnott, "Virtues of the Haversine", Sky & Telescope 68, 1984). */
export function calculateDistanceKm(from: GeographicPoint, to: GeographicPoint): number {
  const fromLatitudeRad = from.latitudeDeg * RADIANS_PER_DEGREE;
  const toLatitudeRad = to.latitudeDeg * RADIANS_PER_DEGREE;
  const longitudeDeltaRad = (to.longitudeDeg - from.longitudeDeg) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((toLatitudeRad - fromLatitudeRad) / 2) ** 2 +
    Math.cos(fromLatitudeRad) * Math.cos(toLatitudeRad) * Math.sin(longitudeDeltaRad / 2) ** 2;
  // Rounding can push the haversine of antipodal points above 1.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/**
 * Returns the initial bearing in [0, 360), clockwise from true north (Snyder, Map Projections: A
 * Working Manual, chapter 5).
 */
export function calculateBearingDeg(from: GeographicPoint, to: GeographicPoint): number {
  const fromLatitudeRad = from.latitudeDeg * RADIANS_PER_DEGREE;
  const toLatitudeRad = to.latitudeDeg * RADIANS_PER_DEGREE;
  const longitudeDeltaRad = (to.longitudeDeg - from.longitudeDeg) * RADIANS_PER_DEGREE;
  const east = Math.cos(toLatitudeRad) * Math.sin(longitudeDeltaRad);
  const north =
    Math.cos(fromLatitudeRad) * Math.sin(toLatitudeRad) -
    Math.sin(fromLatitudeRad) * Math.cos(toLatitudeRad) * Math.cos(longitudeDeltaRad);
  return normalizeDegrees(Math.atan2(east, north) * DEGREES_PER_RADIAN);
}
