import { toUnitVector } from '@/domain/astronomy/vector';

import { loadStarHips } from './load-star-hips';
import { packUnitVectors } from './unit-vectors';

/** The catalogue as it is stored: one array for each field of `Star`, by star index. */
export interface StarColumns {
  rightAscensionDeg: number[];
  declinationDeg: number[];
  magnitude: number[];
  colorIndex: number[];
  properMotionRaMasPerYear: number[];
  properMotionDecMasPerYear: number[];
  parallaxMas: (number | null)[];
  designation: (string | null)[];
  constellationId: string[];
  properNameByHip: Record<number, string>;
}

/** What is needed to draw every star. Star index 0 is the brightest. */
export interface StarCatalog {
  starCount: number;
  hips: readonly number[];
  magnitudes: Float32Array;
  /** B-V. */
  colorIndices: Float32Array;
  /** x, y, z of each star in the J2000 equatorial frame. */
  unitVectors: Float32Array;
}

let catalog: StarCatalog | undefined;

export function loadStarColumns(): StarColumns {
  return require('@assets/data/stars.json') as StarColumns;
}

export function loadStarCatalog(): StarCatalog {
  if (!catalog) {
    const { rightAscensionDeg, declinationDeg, magnitude, colorIndex } = loadStarColumns();
    catalog = {
      starCount: magnitude.length,
      hips: loadStarHips(),
      magnitudes: new Float32Array(magnitude),
      colorIndices: new Float32Array(colorIndex),
      unitVectors: packUnitVectors(magnitude.length, (index) =>
        toUnitVector(rightAscensionDeg[index]!, declinationDeg[index]!),
      ),
    };
  }
  return catalog;
}
