/** The dots and glows of the stars and bodies, as data. */
import { listIndexedPoints, listPoints } from '@/domain/sky-map/projection';
import type { MapBody } from '@/domain/sky-map/sky-frame';
import {
  getBrightStarMagnitude,
  getLimitingMagnitude,
  isBodyDrawn,
} from '@/domain/sky-map/visibility';
import {
  getStarOpacity,
  getStarRadius,
  STAR_GLOW_MAGNITUDE,
  STAR_GLOW_SCALE,
} from '@/theme/star-style';

import { getBodyRadius } from './body-radius';
import type { LayerInput } from './layer-input';
import type { DotBatch, Glow } from './skia-drawing';

/** A selected mansion's stars glow as a star of this magnitude does. */
const HIGHLIGHT_MAGNITUDE = 2.5;

/** Lists the stars whose magnitude is above `minMagnitude` and at most `maxMagnitude`. */
function listStarBatches(
  input: LayerInput,
  minMagnitude: number,
  maxMagnitude: number,
): DotBatch[] {
  'worklet';
  const { scene, style, radius, detailZoom } = input;
  const batches: DotBatch[] = [];
  for (const { magnitude, color, starIndices } of style.starGroups) {
    // The groups are sorted by magnitude.
    if (magnitude > maxMagnitude) break;
    if (magnitude <= minMagnitude) continue;
    const centers = listIndexedPoints(scene.starPoints, starIndices, radius);
    if (centers.length === 0) continue;
    batches.push({
      centers,
      radius: getStarRadius(magnitude, detailZoom),
      color,
      opacity: getStarOpacity(magnitude, detailZoom),
    });
  }
  return batches;
}

export function listBrightStars(input: LayerInput): DotBatch[] {
  'worklet';
  return listStarBatches(input, -Infinity, getBrightStarMagnitude(input.detailZoom));
}

export function listFaintStars(input: LayerInput): DotBatch[] {
  'worklet';
  const { detailZoom } = input;
  return listStarBatches(
    input,
    getBrightStarMagnitude(detailZoom),
    getLimitingMagnitude(detailZoom),
  );
}

function listStarGlows(input: LayerInput): Glow[] {
  'worklet';
  return listStarBatches(input, -Infinity, STAR_GLOW_MAGNITUDE).flatMap(
    ({ centers, radius, color }) =>
      centers.map((center) => ({ center, radius: radius * STAR_GLOW_SCALE, color, opacity: 0.45 })),
  );
}

function listHighlightGlows({ scene, style, radius, detailZoom }: LayerInput): Glow[] {
  'worklet';
  const centers = scene.highlight ? listPoints(scene.highlight.stars, radius) : [];
  return centers.map((center) => ({
    center,
    radius: getStarRadius(HIGHLIGHT_MAGNITUDE, detailZoom) * STAR_GLOW_SCALE,
    color: style.colors.mapStarLabel,
    // The glows of a cluster add up, and would otherwise hide its stars.
    opacity: 0.7 / Math.sqrt(centers.length),
  }));
}

function createBodyGlow(body: MapBody, { style, radius, detailZoom }: LayerInput): Glow {
  'worklet';
  const { bodyColors } = style;
  const center = { x: body.point.x * radius, y: body.point.y * radius };
  const bodyRadius = getBodyRadius(body.id, detailZoom);
  if (body.id === 'sun') {
    return { center, radius: 4 * bodyRadius, color: bodyColors.sunGlow, opacity: 0.9 };
  }
  if (body.id === 'moon') {
    const opacity = 0.8 * body.illuminatedFraction;
    return { center, radius: 3 * bodyRadius, color: bodyColors.moonGlow, opacity };
  }
  return { center, radius: 2 * bodyRadius, color: bodyColors[body.id], opacity: 0.35 };
}

export function listGlows(input: LayerInput): Glow[] {
  'worklet';
  const bodyGlows = input.scene.bodies
    .filter((body) => isBodyDrawn(body, input.detailZoom))
    .map((body) => createBodyGlow(body, input));
  return listHighlightGlows(input).concat(listStarGlows(input), bodyGlows);
}
