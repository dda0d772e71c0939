import { RADIANS_PER_DEGREE } from '@/domain/astronomy/angles';
import type { EquatorialCoordinates } from '@/domain/astronomy/coordinates';
import { toUnitVector } from '@/domain/astronomy/vector';

import { getConstellation } from './load-constellations';
import { loadStarCatalog, loadStarColumns } from './load-star-catalog';
import { findStarIndex, loadStarHips } from './load-star-hips';

/** A catalogue star. Its coordinates are J2000. */
export interface Star extends EquatorialCoordinates {
  /** The index into the arrays of `StarCatalog`. */
  index: number;
  hip: number;
  magnitude: number;
  /** B-V. */
  colorIndex: number;
  /** Includes the factor cos(declination). */
  properMotionRaMasPerYear: number;
  properMotionDecMasPerYear: number;
  parallaxMas: number | null;
  /** The Bayer letter or Flamsteed number, such as "γ¹" or "27". */
  designation: string | null;
  constellationId: string;
  /** The international name. */
  properName: string | null;
}

export type StarColorClass =
  'blueWhite' | 'white' | 'yellowWhite' | 'yellow' | 'orange' | 'orangeRed';

/**
 * The B-V at which each class ends: about the limits of the spectral types B, A, F, G and early K.
 * B-V hardly changes from late K to M, so those types share the last class.
 */
const COLOR_CLASS_LIMITS: readonly (readonly [StarColorClass, number])[] = [
  ['blueWhite', -0.02],
  ['white', 0.3],
  ['yellowWhite', 0.58],
  ['yellow', 0.97],
  ['orange', 1.45],
];

const LIGHT_YEARS_PER_KILOPARSEC = 3261.6;

/** Hipparcos parallaxes err by about 1 mas, so a smaller one gives no distance worth showing. */
const MIN_RELIABLE_PARALLAX_MAS = 5;

export function getStar(index: number): Star {
  const hip = loadStarHips()[index];
  if (hip === undefined) throw new RangeError(`index must be a star index, received ${index}`);
  const columns = loadStarColumns();
  return {
    index,
    hip,
    rightAscensionDeg: columns.rightAscensionDeg[index]!,
    declinationDeg: columns.declinationDeg[index]!,
    magnitude: columns.magnitude[index]!,
    colorIndex: columns.colorIndex[index]!,
    properMotionRaMasPerYear: columns.properMotionRaMasPerYear[index]!,
    properMotionDecMasPerYear: columns.properMotionDecMasPerYear[index]!,
    parallaxMas: columns.parallaxMas[index] ?? null,
    designation: columns.designation[index] ?? null,
    constellationId: columns.constellationId[index]!,
    properName: columns.properNameByHip[hip] ?? null,
  };
}

export function getStarIndex(hip: number): number {
  const index = findStarIndex(hip);
  if (index === null) throw new RangeError(`hip must be in the catalogue, received ${hip}`);
  return index;
}

export function getStarByHip(hip: number): Star {
  return getStar(getStarIndex(hip));
}

/** Stars are sorted by brightness, so those to `limitingMagnitude` have the indices below the count. */
export function countStarsToMagnitude(limitingMagnitude: number): number {
  const magnitudes = loadStarColumns().magnitude;
  let lowIndex = 0;
  let highIndex = magnitudes.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (magnitudes[middleIndex]! <= limitingMagnitude) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns the stars within `radiusDeg` of the J2000 direction `center`, brightest first. */
export function findStarIndicesWithin(center: EquatorialCoordinates, radiusDeg: number): number[] {
  const { unitVectors, starCount } = loadStarCatalog();
  const { x, y, z } = toUnitVector(center.rightAscensionDeg, center.declinationDeg);
  const minCosine = Math.cos(radiusDeg * RADIANS_PER_DEGREE);
  const starIndices: number[] = [];
  for (let index = 0, offset = 0; index < starCount; index++, offset += 3) {
    const cosine =
      x * unitVectors[offset]! + y * unitVectors[offset + 1]! + z * unitVectors[offset + 2]!;
    if (cosine >= minCosine) starIndices.push(index);
  }
  return starIndices;
}

/** Returns the stars of a constellation's figure that lie inside its boundary, brightest first. */
export function listConstellationStars(constellationId: string): Star[] {
  const { brightestStarHip, lineStarIndices } = getConstellation(constellationId);
  return [...new Set([getStarIndex(brightestStarHip), ...lineStarIndices])]
    .sort((firstIndex, secondIndex) => firstIndex - secondIndex)
    .map(getStar)
    .filter((star) => star.constellationId === constellationId);
}

export function getStarDistanceLightYears({
  parallaxMas,
}: Pick<Star, 'parallaxMas'>): number | null {
  if (parallaxMas === null || parallaxMas < MIN_RELIABLE_PARALLAX_MAS) return null;
  return LIGHT_YEARS_PER_KILOPARSEC / parallaxMas;
}

export function getStarColorClass(colorIndex: number): StarColorClass {
  return COLOR_CLASS_LIMITS.find(([, limit]) => colorIndex < limit)?.[0] ?? 'orangeRed';
}

/** Returns "η Tauri" or "27 Tauri", or "HIP 1234" for a star with neither designation. */
export function formatStarDesignation(
  star: Pick<Star, 'hip' | 'designation' | 'constellationId'>,
): string {
  if (star.designation === null) return `HIP ${star.hip}`;
  return `${star.designation} ${getConstellation(star.constellationId).genitive}`;
}
