import type { BodyId } from '@/domain/astronomy/bodies';
import { isBodyId } from '@/domain/astronomy/bodies';
import type { FixedTarget } from '@/domain/astronomy/stars';
import { getStarByHip } from '@/domain/catalog/stars';

import type { ReferenceRow } from './check';
import { readNumber, readText } from './reference-row';

export function readBodyId(row: ReferenceRow): BodyId {
  const body = readText(row, 'body');
  if (!isBodyId(body)) throw new Error(`Column "body" must be a BodyId, received "${body}"`);
  return body;
}

/** Reads the star that the row's own catalogue columns describe. */
export function readAstrometry(row: ReferenceRow): FixedTarget {
  return {
    rightAscensionDeg: readNumber(row, 'catalog_right_ascension_deg'),
    declinationDeg: readNumber(row, 'catalog_declination_deg'),
    properMotionRaMasPerYear: readNumber(row, 'proper_motion_ra_mas_per_year'),
    properMotionDecMasPerYear: readNumber(row, 'proper_motion_dec_mas_per_year'),
  };
}

/** Looks the row's star up in the bundled catalogue. */
export function readCatalogStar(row: ReferenceRow): FixedTarget {
  return getStarByHip(readNumber(row, 'hip'));
}
