/** Star figures as seen from the ground: north is up (negative y) and east is on the left. */
import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '@/domain/astronomy/angles';
import { equatorialToEclipticJ2000 } from '@/domain/astronomy/coordinates';
import type { Vector3 } from '@/domain/astronomy/vector';
import { rotateAboutX, rotateAboutZ, toUnitVector } from '@/domain/astronomy/vector';
import type { Constellation } from '@/domain/catalog/load-constellations';
import { STAR_CLUSTERS } from '@/domain/catalog/star-clusters';
import { getStar } from '@/domain/catalog/stars';
import type { Mansion, MansionStar } from '@/domain/mansions/load-mansions';
import type { Point } from '@/domain/sky-map/plane';
import { EMPTY_FIELD_RADIUS_DEG } from '@/domain/star-chart/mansion-chart';

export interface AsterismStar extends Point {
  hip: number;
  magnitude: number;
  emphasis: 'prominent' | 'normal' | 'context';
}

/** A marker that is an area of sky. */
export interface AsterismField extends Point {
  type: 'cluster' | 'empty';
  radius: number;
}

export interface Asterism {
  stars: AsterismStar[];
  lines: [startHip: number, endHip: number][];
  field: AsterismField | null;
}

type Projection = (direction: Vector3) => Point;

const PROMINENT_MAGNITUDE = 1.7;

/** Returns the orthographic projection about a direction, with coordinates in degrees. */
function createProjection(longitudeDeg: number, latitudeDeg: number): Projection {
  return (direction) => {
    const { x, z } = rotateAboutX(
      rotateAboutZ(direction, (90 - longitudeDeg) * RADIANS_PER_DEGREE),
      -latitudeDeg * RADIANS_PER_DEGREE,
    );
    return { x: x * DEGREES_PER_RADIAN, y: -z * DEGREES_PER_RADIAN };
  };
}

/** The Pleiades need no field, because the eye resolves their stars. */
function createMansionField(mansion: Mansion, project: Projection): AsterismField | null {
  if (mansion.markerType === 'emptyField') {
    return { type: 'empty', x: 0, y: 0, radius: EMPTY_FIELD_RADIUS_DEG };
  }
  if (mansion.clusterId !== 'M44') return null;
  const { rightAscensionDeg, declinationDeg, diameterDeg } = STAR_CLUSTERS.M44;
  const direction = equatorialToEclipticJ2000(toUnitVector(rightAscensionDeg, declinationDeg));
  return { type: 'cluster', ...project(direction), radius: diameterDeg / 2 };
}

/** Returns the marker stars and the context stars that a line joins, with ecliptic north up. */
export function createMansionAsterism(mansion: Mansion): Asterism {
  const project = createProjection(mansion.centroid.longitudeDeg, mansion.centroid.latitudeDeg);
  const joinedHips = mansion.contextLines.flat();
  const isProminent = (star: MansionStar) =>
    mansion.markerType === 'singleStar' || star.magnitude < PROMINENT_MAGNITUDE;
  const projectStar = (star: MansionStar, emphasis: AsterismStar['emphasis']): AsterismStar => ({
    ...project(toUnitVector(star.longitudeDeg, star.latitudeDeg)),
    hip: star.hip,
    magnitude: star.magnitude,
    emphasis,
  });

  return {
    stars: [
      ...mansion.stars.map((star) => projectStar(star, isProminent(star) ? 'prominent' : 'normal')),
      ...mansion.contextStars
        .filter((star) => joinedHips.includes(star.hip))
        .map((star) => projectStar(star, 'context')),
    ],
    lines: [...mansion.lines, ...mansion.contextLines],
    field: createMansionField(mansion, project),
  };
}

/** Returns the constellation's figure, with celestial north up. It loads the star catalogue. */
export function createConstellationAsterism({ center, lineStarIndices }: Constellation): Asterism {
  const project = createProjection(center.rightAscensionDeg, center.declinationDeg);
  const getLineHip = (offset: number) => getStar(lineStarIndices[offset]!).hip;

  return {
    stars: Array.from(new Set(lineStarIndices), (starIndex) => {
      const { hip, magnitude, rightAscensionDeg, declinationDeg } = getStar(starIndex);
      return {
        ...project(toUnitVector(rightAscensionDeg, declinationDeg)),
        hip,
        magnitude,
        emphasis: 'normal',
      };
    }),
    lines: Array.from({ length: lineStarIndices.length / 2 }, (_, lineIndex) => [
      getLineHip(2 * lineIndex),
      getLineHip(2 * lineIndex + 1),
    ]),
    field: null,
  };
}
