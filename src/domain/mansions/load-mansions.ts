import type { EquatorialCoordinates } from '@/domain/astronomy/coordinates';
import type { ArabicName } from '@/domain/catalog/arabic-names';
import type { StarClusterId } from '@/domain/catalog/star-clusters';
import type { Star } from '@/domain/catalog/stars';

import { assertMansionIndex } from './sectors';

/** J2000 equatorial and ecliptic coordinates. */
export interface SkyPosition extends EquatorialCoordinates {
  longitudeDeg: number;
  latitudeDeg: number;
}

/** Copied from the catalogue, so that drawing a mansion does not load it. */
export type MansionStar = SkyPosition &
  Pick<Star, 'hip' | 'magnitude' | 'colorIndex' | 'designation' | 'constellationId'>;

export type MansionLine = [startHip: number, endHip: number];

export interface Mansion extends ArabicName {
  /** 1..28, in the classical order. */
  index: number;
  nameVocalized: string;
  /** A one-word Arabic name that fits a sector. */
  rimName: string;
  otherNames: ArabicName[];
  eclipticStartDeg: number;
  /** The mean direction of `stars`; for the empty field, a chosen point. */
  centroid: SkyPosition;
  markerType: 'asterism' | 'singleStar' | 'cluster' | 'emptyField';
  clusterId: StarClusterId | null;
  /** The marker stars, brightest first. */
  stars: MansionStar[];
  /** Related stars, and those that other sources count as markers. */
  contextStars: MansionStar[];
  principalHip: number | null;
  lines: MansionLine[];
  /** Lines that involve context stars. */
  contextLines: MansionLine[];
  /** The Arab sky figure to which the mansion belongs. */
  figureArabic: string | null;
  group: 'shami' | 'yamani';
  /** The mansion that sets as this one rises. */
  oppositeIndex: number;
  almanacNameArabic: string;
  /** The Gregorian date of the dawn rising in central Arabian almanacs. */
  almanacRising: { month: number; day: number };
  season: ArabicName & { id: string };
  sayingArabic: string | null;
  searchText: string;
}

export function loadMansions(): readonly Mansion[] {
  return require('@assets/data/mansions.json') as Mansion[];
}

export function getMansion(index: number): Mansion {
  assertMansionIndex(index);
  return loadMansions()[index - 1]!;
}

/** Returns the mansion that has the star among its markers. */
export function findMarkedMansionIndex(hip: number): number | null {
  return loadMansions().find(({ stars }) => stars.some((star) => star.hip === hip))?.index ?? null;
}
