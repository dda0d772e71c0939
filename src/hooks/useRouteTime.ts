import { useLocalSearchParams } from 'expo-router';

import { getTimeLimits } from '@/domain/sky-map/map-time';

import { useNow } from './useNow';
import { useViewpoint } from './useViewpoint';

export interface DisplayedTime {
  instantMs: number;
  /** Whether `instantMs` follows the clock. */
  isLive: boolean;
}

const INTEGER_PATTERN = /^-?\d+$/;

/**
 * Returns the instant in the route's `at` parameter, or the present when that is absent, malformed
 * or beyond the limits of the sky map.
 */
export function useRouteTime(): DisplayedTime {
  const { at } = useLocalSearchParams();
  const { timeZone } = useViewpoint();
  const nowMs = useNow();

  const { minMs, maxMs } = getTimeLimits(nowMs, timeZone);
  const requestedMs = Number(at);
  const isValid = INTEGER_PATTERN.test(String(at)) && requestedMs >= minMs && requestedMs <= maxMs;
  return { instantMs: isValid ? requestedMs : nowMs, isLive: !isValid };
}
