import type { Observer } from '@/domain/astronomy/observer';
import { computeHorizonMatrix } from '@/domain/astronomy/sky-snapshot';
import { toUnitVector, transformVector } from '@/domain/astronomy/vector';
import { loadStarColumns } from '@/domain/catalog/load-star-catalog';
import type { Point } from '@/domain/sky-map/plane';

export interface ProjectedStar extends Point {
  starIndex: number;
  magnitude: number;
  colorIndex: number;
}

const LIMITING_MAGNITUDE = 4.6;

/**
 * Projects the sky stereographically about the south point of the horizon, so that east is on the
 * left, as on the Sun's path. The horizon is the bottom edge; the zenith lies `width` above it.
 */
export function projectSouthernStars(
  observer: Observer,
  instantMs: number,
  width: number,
  height: number,
): ProjectedStar[] {
  const { rightAscensionDeg, declinationDeg, magnitude, colorIndex } = loadStarColumns();
  const horizonMatrix = computeHorizonMatrix(instantMs, observer);
  const stars: ProjectedStar[] = [];

  // The catalogue is sorted by magnitude.
  for (let starIndex = 0; magnitude[starIndex]! <= LIMITING_MAGNITUDE; starIndex++) {
    const equatorial = toUnitVector(rightAscensionDeg[starIndex]!, declinationDeg[starIndex]!);
    const direction = transformVector(horizonMatrix, equatorial);
    const scale = width / (1 - direction.y);
    const x = width / 2 - scale * direction.x;
    const y = height - scale * direction.z;
    if (x > 0 && x < width && y > 0 && y < height) {
      stars.push({
        starIndex,
        x,
        y,
        magnitude: magnitude[starIndex]!,
        colorIndex: colorIndex[starIndex]!,
      });
    }
  }
  return stars;
}
