import { getConstellation } from '@/domain/catalog/load-constellations';
import { type CatalogObject, isLuminary } from '@/domain/catalog/sky-object';
import { calculateDirectionJ2000, getSkyTarget } from '@/domain/catalog/sky-object-position';
import { getStarIndex } from '@/domain/catalog/stars';

import { type ChartBody, listChartBodies, projectBody } from './chart-bodies';
import { type ChartFrame, fitProjection } from './projection';
import type { Disc } from './shapes';
import type { StarField, StarFigure } from './star-field';
import {
  createStarField,
  getStarDirection,
  projectConstellationLines,
  projectStar,
} from './star-field';

export interface ObjectChartLayout {
  field: StarField;
  /** The object's own stars and lines. Empty for the Sun, the Moon and the planets. */
  figure: StarFigure;
  bodies: ChartBody[];
  /** Marks an object that could be taken for its neighbours. */
  reticle: Disc | null;
}

const NORTH_CELESTIAL_POLE = { x: 0, y: 0, z: 1 };
const MIN_FIELD_WIDTH_DEG = 28;
const MARGINS = { side: 36, top: 4, bottom: 44 };
const STAR_RETICLE_RADIUS = 17;
const PLANET_RETICLE_RADIUS = 28;

function listOwnStarIndices(object: CatalogObject): number[] {
  if (object.kind === 'planet') return [];
  if (object.kind === 'star') return [getStarIndex(object.hip)];
  const { lineStarIndices } = getConstellation(object.constellationId);
  return [...new Set(lineStarIndices)].sort((firstIndex, secondIndex) => firstIndex - secondIndex);
}

function getReticleRadius(object: CatalogObject): number | null {
  if (object.kind === 'star') return STAR_RETICLE_RADIUS;
  if (object.kind === 'constellation' || isLuminary(object)) return null;
  return PLANET_RETICLE_RADIUS;
}

/** Centres `object` among its neighbours, with celestial north up. */
export function layOutObjectChart(
  object: CatalogObject,
  instantMs: number,
  frame: ChartFrame,
): ObjectChartLayout {
  const centerAxis = calculateDirectionJ2000(getSkyTarget(object), instantMs);
  const starIndices = listOwnStarIndices(object);
  const projection = fitProjection({
    centerAxis,
    pole: NORTH_CELESTIAL_POLE,
    directions: [centerAxis, ...starIndices.map(getStarDirection)],
    box: {
      left: MARGINS.side,
      top: frame.headerBottom + MARGINS.top,
      right: frame.width - MARGINS.side,
      bottom: frame.height - MARGINS.bottom,
    },
    maxPointsPerDegree: frame.width / MIN_FIELD_WIDTH_DEG,
  });
  const field = createStarField(projection, frame);
  const ownBody =
    object.kind === 'planet' ? projectBody(projection, object.body, instantMs, 'subject') : null;
  const otherBodies = listChartBodies(field, instantMs).filter((body) => body.id !== ownBody?.id);
  const reticleRadius = getReticleRadius(object);

  return {
    field,
    figure: {
      stars: starIndices.map((starIndex) => projectStar(projection, starIndex)),
      lines:
        object.kind === 'constellation'
          ? projectConstellationLines(projection, getConstellation(object.constellationId))
          : [],
    },
    bodies: ownBody ? [...otherBodies, ownBody] : otherBodies,
    reticle: reticleRadius === null ? null : { ...projection.origin, radius: reticleRadius },
  };
}
