import { normalizeSignedDegrees } from '../astronomy/angles';

export interface Turn {
  direction: 'left' | 'right';
  /** 0..180. */
  angleDeg: number;
}

const ALIGN_THRESHOLD_DEG = 3;
const RELEASE_THRESHOLD_DEG = 5;

/** Returns the shorter turn between two azimuths, either of which may lie outside [0, 360). */
export function calculateTurn(fromDeg: number, toDeg: number): Turn {
  'worklet';
  const clockwiseDeg = normalizeSignedDegrees(toDeg - fromDeg);
  return { direction: clockwiseDeg < 0 ? 'left' : 'right', angleDeg: Math.abs(clockwiseDeg) };
}

/** Applies hysteresis, so that sensor noise at the threshold does not toggle the state. */
export function isAligned(turn: Turn, wasAligned: boolean): boolean {
  return turn.angleDeg <= (wasAligned ? RELEASE_THRESHOLD_DEG : ALIGN_THRESHOLD_DEG);
}
