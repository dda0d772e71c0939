import { normalizeSignedDegrees } from '../astronomy/angles';

const TIME_CONSTANT_MS = 150;

/**
 * Applies one step of a first-order low-pass filter whose response does not depend on the sample
 * rate. The result is unwrapped (359° is followed by 361°, not 1°), so an animation that follows
 * it never takes the long way round.
 *
 * @param previousDeg The previous result, or null for the first sample.
 * @param elapsedMs The time since the previous sample.
 */
export function smoothHeadingDeg(
  previousDeg: number | null,
  sampleDeg: number,
  elapsedMs: number,
): number {
  if (previousDeg === null) return sampleDeg;
  const sampleWeight = 1 - Math.exp(-Math.max(0, elapsedMs) / TIME_CONSTANT_MS);
  return previousDeg + sampleWeight * normalizeSignedDegrees(sampleDeg - previousDeg);
}
