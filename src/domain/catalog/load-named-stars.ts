import type { ArabicName } from './arabic-names';
import type { Star } from './stars';

/** A star that has a story in the locale files. */
export interface NamedStar extends Pick<
  Star,
  'hip' | 'magnitude' | 'colorIndex' | 'designation' | 'constellationId'
> {
  /** The international name. */
  name: string;
  nameArabic: string | null;
  translit: string | null;
  /** The mansion that the star marks. */
  mansionIndex: number | null;
  /** The phrase from which `name` derives, where it is not `nameArabic`. */
  sourcePhrase: ArabicName | null;
  searchText: string;
}

let namedStarByHip: Map<number, NamedStar> | undefined;

/** Returns the named stars, brightest first. */
export function loadNamedStars(): readonly NamedStar[] {
  return require('@assets/data/named-stars.json') as NamedStar[];
}

export function findNamedStar(hip: number): NamedStar | null {
  namedStarByHip ??= new Map(loadNamedStars().map((star) => [star.hip, star]));
  return namedStarByHip.get(hip) ?? null;
}
