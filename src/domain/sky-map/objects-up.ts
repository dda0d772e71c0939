import { BODY_IDS } from '@/domain/astronomy/bodies';
import { getLatitudeDeg } from '@/domain/astronomy/vector';
import { loadConstellations } from '@/domain/catalog/load-constellations';
import { loadNamedStars } from '@/domain/catalog/load-named-stars';
import type { SkyObject } from '@/domain/catalog/sky-object';
import { isAboveHorizon } from '@/domain/catalog/sky-object-position';
import { loadMansions } from '@/domain/mansions/load-mansions';

import { getObjectDirection } from './highlight';
import type { SkyFrame } from './sky-frame';

/** Includes Polaris. */
const MAX_STAR_MAGNITUDE = 2.05;

/** Lists the bodies, bright stars, best-known constellations and mansions above the horizon. */
export function listObjectsUp(frame: SkyFrame): SkyObject[] {
  return [
    BODY_IDS.map((body): SkyObject => ({ kind: 'planet', body })),
    loadNamedStars()
      .filter(({ magnitude }) => magnitude <= MAX_STAR_MAGNITUDE)
      .map(({ hip }): SkyObject => ({ kind: 'star', hip })),
    loadConstellations()
      .filter(({ rank }) => rank === 1)
      .map(({ id }): SkyObject => ({ kind: 'constellation', constellationId: id })),
    loadMansions().map(({ index }): SkyObject => ({ kind: 'mansion', index })),
  ]
    .flat()
    .filter((object) => isAboveHorizon(object, getLatitudeDeg(getObjectDirection(object, frame))));
}
