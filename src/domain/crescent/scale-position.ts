/** Positions on a scale that gives each class an equal segment, from 0 (worst) to 1 (best). */
import { ODEH_BOUNDARIES, YALLOP_BOUNDARIES } from './criteria';

// The best and worst classes are unbounded, so each scale ends at an arbitrary score.
const YALLOP_SCALE_STOPS = [1, ...YALLOP_BOUNDARIES, -1].reverse();
const ODEH_SCALE_STOPS = [14, ...ODEH_BOUNDARIES, -6].reverse();

function getScalePosition(score: number, ascendingStops: number[]): number {
  const upperIndex = ascendingStops.findIndex((stop) => score <= stop);
  if (upperIndex === -1) return 1;
  if (upperIndex === 0) return 0;
  const lowerStop = ascendingStops[upperIndex - 1]!;
  const fraction = (score - lowerStop) / (ascendingStops[upperIndex]! - lowerStop);
  return (upperIndex - 1 + fraction) / (ascendingStops.length - 1);
}

export function getYallopScalePosition(q: number): number {
  return getScalePosition(q, YALLOP_SCALE_STOPS);
}

export function getOdehScalePosition(v: number): number {
  return getScalePosition(v, ODEH_SCALE_STOPS);
}
