import { useMemo } from 'react';

import type { HorizontalCoordinates } from '@/domain/astronomy/coordinates';
import { toHorizontalCoordinates } from '@/domain/astronomy/coordinates';
import type { SkyObject } from '@/domain/catalog/sky-object';
import type { Language } from '@/domain/language';
import { getMansion } from '@/domain/mansions/load-mansions';
import { searchEntries } from '@/domain/search/search-index';
import { createSkyObjectSearchIndex } from '@/domain/search/sky-search';
import { getObjectDirection } from '@/domain/sky-map/highlight';
import { listObjectsUp } from '@/domain/sky-map/objects-up';
import { computeSkyFrame } from '@/domain/sky-map/sky-frame';
import { i18n } from '@/i18n/i18n';
import { getSkyObjectName } from '@/i18n/sky-object-name';

import { useLanguage } from '../useLanguage';
import { useViewpoint } from '../useViewpoint';
import { useMapTime } from './useMapTime';

interface SkySearch {
  objects: readonly SkyObject[];
  /** At the map's displayed time. */
  getPosition: (object: SkyObject) => HorizontalCoordinates;
}

function listLocalNames(object: SkyObject, language: Language): string[] {
  const name = getSkyObjectName(object, language);
  const clusterId = object.kind === 'mansion' ? getMansion(object.index).clusterId : null;
  return clusterId ? [name, i18n.t(`skyMap.clusters.${clusterId}`, { lng: language })] : [name];
}

/** Returns the named objects that match `query`, or what is above the horizon when it is empty. */
export function useSkySearch(query: string): SkySearch {
  const language = useLanguage();
  const { observer } = useViewpoint();
  const { instantMs } = useMapTime();
  const frame = useMemo(() => computeSkyFrame(instantMs, observer), [instantMs, observer]);
  const searchIndex = useMemo(
    () => createSkyObjectSearchIndex((object) => listLocalNames(object, language)),
    [language],
  );
  const objects = useMemo(
    () => (query === '' ? listObjectsUp(frame) : searchEntries(searchIndex, query)),
    [frame, query, searchIndex],
  );

  return {
    objects,
    getPosition: (object) => toHorizontalCoordinates(getObjectDirection(object, frame)),
  };
}
