import { useCallback, useMemo } from 'react';

import type { TimeLimits, TimeUnit } from '@/domain/sky-map/map-time';
import { clampInstant, getTimeLimits, shiftInstant } from '@/domain/sky-map/map-time';
import { useSkyMapStore } from '@/stores/sky-map.store';

import { useNow } from '../useNow';
import { useViewpoint } from '../useViewpoint';

export interface MapTime {
  instantMs: number;
  timeZone: string;
  isLive: boolean;
  limits: TimeLimits;
  /** Stops at the limits. It keeps its identity while the displayed time changes. */
  shiftTime: (unit: TimeUnit, amount: number) => void;
}

/** Returns the time that the map displays. */
export function useMapTime(): MapTime {
  const nowMs = useNow();
  const { timeZone } = useViewpoint();
  const fixedInstantMs = useSkyMapStore((store) => store.fixedInstantMs);
  const limits = useMemo(() => getTimeLimits(nowMs, timeZone), [nowMs, timeZone]);

  const shiftTime = useCallback(
    (unit: TimeUnit, amount: number) => {
      const store = useSkyMapStore.getState();
      const shiftedMs = shiftInstant(store.fixedInstantMs ?? nowMs, unit, amount, timeZone);
      store.setFixedInstant(clampInstant(shiftedMs, limits));
    },
    [limits, nowMs, timeZone],
  );

  const isLive = fixedInstantMs === null;
  return { instantMs: fixedInstantMs ?? nowMs, timeZone, isLive, limits, shiftTime };
}
