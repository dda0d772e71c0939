/**
 * The Milky Way is painted once into a texture, which a shader samples for any time and place. The
 * texture is the map's projection about the north galactic pole: there the band is a ring with no
 * seam, and an even-odd fill is correct because both poles are outside it.
 */
import type { Matrix3, Vector3 } from '@/domain/astronomy/vector';
import {
  computeDotProduct,
  createMatrix,
  getLatitudeDeg,
  getLongitudeDeg,
  toUnitVector,
  transformVector,
} from '@/domain/astronomy/vector';
import { loadMilkyWay, NORTH_GALACTIC_POLE } from '@/domain/catalog/load-milky-way';

import type { PackedPoints } from './projection';
import { projectVectors } from './projection';

/** No coordinate of a projected outline exceeds this. */
export const MILKY_WAY_EXTENT = 1.5;

const POLE_RIGHT_ASCENSION_DEG = getLongitudeDeg(NORTH_GALACTIC_POLE);
const X_AXIS = toUnitVector(POLE_RIGHT_ASCENSION_DEG + 90, 0);
const Y_AXIS = toUnitVector(POLE_RIGHT_ASCENSION_DEG, getLatitudeDeg(NORTH_GALACTIC_POLE) + 90);

/** Returns the rings of each brightness level in the texture's projection, the faintest first. */
export function projectMilkyWayLevels(): PackedPoints[][] {
  const textureMatrix = createMatrix((vector) => ({
    x: computeDotProduct(vector, X_AXIS),
    y: computeDotProduct(vector, Y_AXIS),
    z: computeDotProduct(vector, NORTH_GALACTIC_POLE),
  }));
  return loadMilkyWay().map(({ rings }) =>
    rings.map((ring) => projectVectors(ring, textureMatrix, -1)),
  );
}

/** Returns the x, y and z axes of the texture's projection, in the horizon frame. */
export function computeMilkyWayAxes(horizonMatrix: Matrix3): Vector3[] {
  return [X_AXIS, Y_AXIS, NORTH_GALACTIC_POLE].map((axis) => transformVector(horizonMatrix, axis));
}
