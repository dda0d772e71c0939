import { type BodyId, isBodyId } from '@/domain/astronomy/bodies';
import { MANSION_COUNT } from '@/domain/mansions/sectors';

import { findConstellation } from './load-constellations';
import { findStarIndex } from './load-star-hips';

export const SKY_OBJECT_KINDS = ['star', 'planet', 'constellation', 'mansion'] as const;

export type SkyObjectKind = (typeof SKY_OBJECT_KINDS)[number];

/** A reference to anything that can be opened or shown on the map. The Sun and Moon are planets. */
export type SkyObject =
  | { kind: 'star'; hip: number }
  | { kind: 'planet'; body: BodyId }
  | { kind: 'constellation'; constellationId: string }
  | { kind: 'mansion'; index: number };

/** Any sky object except a mansion. */
export type CatalogObject = Exclude<SkyObject, { kind: 'mansion' }>;

/** Numbers have no sign or leading zero, so that each object has exactly one id. */
const ID_PATTERN = /^([a-z]+)-([A-Za-z]+|[1-9]\d*)$/;

export function isBody(object: SkyObject, body: BodyId): boolean {
  return object.kind === 'planet' && object.body === body;
}

export function isLuminary(object: SkyObject): boolean {
  return isBody(object, 'sun') || isBody(object, 'moon');
}

/** Returns the id used in routes and favourites, such as "star-21421" or "planet-moon". */
export function formatSkyObjectId(object: SkyObject): string {
  switch (object.kind) {
    case 'star':
      return `star-${object.hip}`;
    case 'planet':
      return `planet-${object.body}`;
    case 'constellation':
      return `constellation-${object.constellationId}`;
    case 'mansion':
      return `mansion-${object.index}`;
  }
}

/** Returns null unless `id` names an object that is bundled. */
export function parseSkyObjectId(id: string): SkyObject | null {
  const [, kind, key = ''] = ID_PATTERN.exec(id) ?? [];
  if (kind === 'star' && findStarIndex(Number(key)) !== null) return { kind, hip: Number(key) };
  if (kind === 'planet' && isBodyId(key)) return { kind, body: key };
  if (kind === 'constellation' && findConstellation(key)) return { kind, constellationId: key };
  if (kind === 'mansion' && Number(key) <= MANSION_COUNT) return { kind, index: Number(key) };
  return null;
}
