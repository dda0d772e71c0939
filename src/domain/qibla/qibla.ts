import type { Place } from '../places/place';
import type { GeographicPoint } from './great-circle';
import { calculateBearingDeg, calculateDistanceKm } from './great-circle';

/** At the Kaaba and its antipode every direction is equally short; a pole has no north. */
export type SingularityKind = 'kaaba' | 'antipode' | 'pole';

export type Qibla =
  | { kind: 'bearing'; bearingDeg: number; distanceKm: number }
  | { kind: SingularityKind; distanceKm: number };

const KAABA: GeographicPoint = { latitudeDeg: 21.4225, longitudeDeg: 39.8262 };

const SINGULARITIES: (GeographicPoint & { kind: SingularityKind })[] = [
  { kind: 'kaaba', ...KAABA },
  { kind: 'antipode', latitudeDeg: -KAABA.latitudeDeg, longitudeDeg: KAABA.longitudeDeg - 180 },
  { kind: 'pole', latitudeDeg: 90, longitudeDeg: 0 },
  { kind: 'pole', latitudeDeg: -90, longitudeDeg: 0 },
];

/** Inside this radius, a position error of a few metres turns the bearing by several degrees. */
const SINGULARITY_RADIUS_KM = 0.1;

/**
 * A user can be 10 km from the centre of a listed city, or 500 m from saved coordinates. Inside
 * these distances from the Kaaba, that displacement turns the bearing by about 3° or more.
 */
const POSITION_SENSITIVE_RADII_KM: Record<Place['source'], number> = {
  search: 200,
  gps: 10,
  manual: 10,
};

export function isBearingPositionSensitive(distanceKm: number, source: Place['source']): boolean {
  return distanceKm < POSITION_SENSITIVE_RADII_KM[source];
}

export function calculateQibla(point: GeographicPoint): Qibla {
  const distanceKm = calculateDistanceKm(point, KAABA);
  const singularity = SINGULARITIES.find(
    (candidate) => calculateDistanceKm(point, candidate) < SINGULARITY_RADIUS_KM,
  );
  if (singularity) return { kind: singularity.kind, distanceKm };
  return { kind: 'bearing', bearingDeg: calculateBearingDeg(point, KAABA), distanceKm };
}
