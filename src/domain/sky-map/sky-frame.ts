import type { Observer } from '@/domain/astronomy/observer';
import type { SkyBody } from '@/domain/astronomy/sky-snapshot';
import { computeSkySnapshot } from '@/domain/astronomy/sky-snapshot';
import type { Matrix3 } from '@/domain/astronomy/vector';
import { getLatitudeDeg } from '@/domain/astronomy/vector';
import { loadStarCatalog } from '@/domain/catalog/load-star-catalog';
import { isAboveHorizon } from '@/domain/catalog/sky-object-position';

import type { Point } from './plane';
import type { PackedPoints } from './projection';
import { projectDirection, projectVectors } from './projection';

export interface MapBody extends Pick<
  SkyBody,
  'id' | 'direction' | 'magnitude' | 'illuminatedFraction'
> {
  point: Point;
  /** From its rise to its set. The `point` of the Sun or Moon can then be just outside the disc. */
  isUp: boolean;
}

export interface SkyFrame {
  horizonMatrix: Matrix3;
  /** By star index. Stars below the horizon are not projected. */
  starPoints: PackedPoints;
  /** In the order of BODY_IDS. */
  bodies: MapBody[];
}

/** Projects every star and body. Stars get no proper motion or aberration, which a map cannot show. */
export function computeSkyFrame(instantMs: number, observer: Observer): SkyFrame {
  const { horizonMatrix, bodies } = computeSkySnapshot(instantMs, observer);
  return {
    horizonMatrix,
    starPoints: projectVectors(loadStarCatalog().unitVectors, horizonMatrix, 0),
    bodies: bodies.map(({ id, direction, magnitude, illuminatedFraction }) => ({
      id,
      direction,
      magnitude,
      illuminatedFraction,
      point: projectDirection(direction),
      isUp: isAboveHorizon({ kind: 'planet', body: id }, getLatitudeDeg(direction)),
    })),
  };
}

export function getBody(frame: SkyFrame, id: MapBody['id']): MapBody {
  return frame.bodies.find((body) => body.id === id)!;
}
