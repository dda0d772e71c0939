import type { EquatorialCoordinates } from '@/domain/astronomy/coordinates';

import type { ArabicName } from './arabic-names';

/** One of the 88 constellations. Its coordinates are J2000. */
export interface Constellation extends ArabicName {
  /** The IAU abbreviation, such as "Ori". */
  id: string;
  genitive: string;
  /** 1 for the best known. */
  rank: 1 | 2 | 3;
  labelPosition: EquatorialCoordinates;
  /** The figure lies within `radiusDeg` of `center`. */
  center: EquatorialCoordinates;
  radiusDeg: number;
  brightestStarHip: number;
  /** Two star indices for each line segment. */
  lineStarIndices: number[];
  searchText: string;
}

let constellationById: Map<string, Constellation> | undefined;

/** Returns the constellations, best known first. */
export function loadConstellations(): readonly Constellation[] {
  return require('@assets/data/constellations.json') as Constellation[];
}

export function findConstellation(id: string): Constellation | null {
  constellationById ??= new Map(loadConstellations().map((entry) => [entry.id, entry]));
  return constellationById.get(id) ?? null;
}

export function getConstellation(id: string): Constellation {
  const constellation = findConstellation(id);
  if (!constellation) throw new RangeError(`id must be an IAU abbreviation, received "${id}"`);
  return constellation;
}
