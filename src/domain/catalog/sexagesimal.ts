import { normalizeDegrees } from '@/domain/astronomy/angles';

const SECONDS_PER_UNIT = 3600;
const DEGREES_PER_HOUR = 15;

/** Rounds before it splits, so that no field reads 60. */
function splitSexagesimal(value: number) {
  const totalSeconds = Math.round(value * SECONDS_PER_UNIT);
  return {
    units: Math.floor(totalSeconds / SECONDS_PER_UNIT),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

export function splitRightAscension(rightAscensionDeg: number) {
  const { units, minutes, seconds } = splitSexagesimal(
    normalizeDegrees(rightAscensionDeg) / DEGREES_PER_HOUR,
  );
  return { hours: units % 24, minutes, seconds };
}

/** The sign is separate, because `degrees` is 0 on both sides of the equator. */
export function splitDeclination(declinationDeg: number) {
  const { units, minutes, seconds } = splitSexagesimal(Math.abs(declinationDeg));
  return { isNegative: declinationDeg < 0, degrees: units, minutes, seconds };
}
