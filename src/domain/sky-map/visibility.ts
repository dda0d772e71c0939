import { loadStarCatalog } from '@/domain/catalog/load-star-catalog';

import type { MapBody } from './sky-frame';

/** Stars of one magnitude step and one colour step, which are drawn in one call. */
export interface StarGroup {
  /** No star of the group is fainter. */
  magnitude: number;
  colorIndex: number;
  starIndices: Uint16Array;
}

const MAGNITUDE_STEP = 0.25;
const COLOR_INDEX_STEP = 0.4;
const WHOLE_SKY_MAGNITUDE = 5;
const CATALOG_MAGNITUDE = 6;

let starGroups: StarGroup[] | undefined;

/** Returns the magnitude of the faintest stars drawn: 5 on the whole disc, 6 from twice its size. */
export function getLimitingMagnitude(detailZoom: number): number {
  'worklet';
  const magnitude = Math.min(CATALOG_MAGNITUDE, WHOLE_SKY_MAGNITUDE + Math.log2(detailZoom));
  return Math.round(magnitude / MAGNITUDE_STEP) * MAGNITUDE_STEP;
}

/**
 * Labels avoid stars down to this magnitude, about one below the faintest that is named. They mask
 * fainter ones, which inside an Arabic word would be read as the dot of a letter.
 */
export function getBrightStarMagnitude(detailZoom: number): number {
  'worklet';
  return Math.round((2.4 + 0.6 * Math.log2(detailZoom)) / MAGNITUDE_STEP) * MAGNITUDE_STEP;
}

export function isTelescopicBody(id: MapBody['id']): boolean {
  'worklet';
  return id === 'uranus' || id === 'neptune';
}

/** Uranus and Neptune appear together with the faintest stars. */
export function isBodyDrawn(body: MapBody, detailZoom: number): boolean {
  'worklet';
  return (
    body.isUp &&
    (!isTelescopicBody(body.id) || getLimitingMagnitude(detailZoom) === CATALOG_MAGNITUDE)
  );
}

function groupStars(): StarGroup[] {
  const { starCount, magnitudes, colorIndices } = loadStarCatalog();
  const groups = new Map<number, { magnitude: number; colorIndex: number; indices: number[] }>();
  for (let index = 0; index < starCount; index++) {
    const magnitudeStep = Math.ceil(magnitudes[index]! / MAGNITUDE_STEP);
    const colorStep = Math.round(colorIndices[index]! / COLOR_INDEX_STEP);
    const key = 100 * magnitudeStep + colorStep;
    if (!groups.has(key)) {
      const magnitude = magnitudeStep * MAGNITUDE_STEP;
      groups.set(key, { magnitude, colorIndex: colorStep * COLOR_INDEX_STEP, indices: [] });
    }
    groups.get(key)!.indices.push(index);
  }
  return Array.from(groups.values(), ({ magnitude, colorIndex, indices }) => ({
    magnitude,
    colorIndex,
    starIndices: new Uint16Array(indices),
  }));
}

/** Returns the catalogue in groups, brightest first. */
export function getStarGroups(): readonly StarGroup[] {
  starGroups ??= groupStars();
  return starGroups;
}
