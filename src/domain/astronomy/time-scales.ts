/** Unix time is treated as UT1. They differ by under 0.9 s, which an offline app cannot know. */
import { MS_PER_DAY, MS_PER_SECOND } from '../time/units';
import { estimateDeltaTSeconds } from './delta-t';

export const J2000_MS = Date.UTC(2000, 0, 1, 12);
export const MS_PER_CENTURY = 36_525 * MS_PER_DAY;

/** Returns Julian centuries of Terrestrial Time since J2000, the argument of every series. */
export function toCenturiesTt(
  instantMs: number,
  deltaTSeconds = estimateDeltaTSeconds(instantMs),
): number {
  if (!Number.isFinite(instantMs)) {
    throw new RangeError(`instantMs must be finite, received ${instantMs}`);
  }
  return (instantMs + deltaTSeconds * MS_PER_SECOND - J2000_MS) / MS_PER_CENTURY;
}
