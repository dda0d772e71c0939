import type { Matrix3, Vector3 } from '@/domain/astronomy/vector';
import { toUnitVector } from '@/domain/astronomy/vector';
import type { Constellation } from '@/domain/catalog/load-constellations';
import { loadConstellations } from '@/domain/catalog/load-constellations';
import { loadStarCatalog } from '@/domain/catalog/load-star-catalog';

import type { PackedPoints } from './projection';
import { packVectors, projectFigure } from './projection';

/** Line segments of the best-known constellations, and of the others. */
export interface ConstellationLines {
  major: PackedPoints;
  minor: PackedPoints;
}

let vectors: Record<'major' | 'minor' | 'centers', Float32Array> | undefined;

function getStarVector(starIndex: number): Vector3 {
  const { unitVectors } = loadStarCatalog();
  const offset = 3 * starIndex;
  return { x: unitVectors[offset]!, y: unitVectors[offset + 1]!, z: unitVectors[offset + 2]! };
}

export function packStarVectors(starIndices: readonly number[]): Float32Array {
  return packVectors(starIndices.map(getStarVector));
}

function packLineVectors(isIncluded: (constellation: Constellation) => boolean): Float32Array {
  const constellations = loadConstellations().filter(isIncluded);
  return packStarVectors(constellations.flatMap(({ lineStarIndices }) => lineStarIndices));
}

function getVectors() {
  vectors ??= {
    major: packLineVectors(({ rank }) => rank === 1),
    minor: packLineVectors(({ rank }) => rank > 1),
    centers: packVectors(
      loadConstellations().map(({ center }) =>
        toUnitVector(center.rightAscensionDeg, center.declinationDeg),
      ),
    ),
  };
  return vectors;
}

export function projectConstellationLines(horizonMatrix: Matrix3): ConstellationLines {
  const { major, minor } = getVectors();
  return {
    major: projectFigure(major, horizonMatrix),
    minor: projectFigure(minor, horizonMatrix),
  };
}

/** Projects the centre of each figure, in the order of `loadConstellations`. */
export function projectConstellationCenters(horizonMatrix: Matrix3): PackedPoints {
  return projectFigure(getVectors().centers, horizonMatrix);
}
