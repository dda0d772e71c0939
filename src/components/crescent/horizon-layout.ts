/** Positions in the horizon diagram. Azimuth is to scale; heights are limited to stay legible. */
import { normalizeDegrees, normalizeSignedDegrees } from '@/domain/astronomy/angles';
import type { ConjunctionEvening } from '@/domain/crescent/evening';
import { isMoonUpAtSunset } from '@/domain/crescent/evening-summary';
import type { Point } from '@/domain/sky-map/plane';

export const HORIZON_Y = 144;
export const GROUND_HEIGHT = 84;
export const DIAGRAM_HEIGHT = HORIZON_Y + GROUND_HEIGHT;
export const MOON_RADIUS = 18;

const POINTS_PER_DEGREE = 13;
const LOWER_BODY_Y = HORIZON_Y + 64;
const MOON_HEIGHT_RANGE = { min: 30, max: 66 };
const TRACK_HEIGHT_RANGE = { min: 62, max: 114 };

/** The widths kept free for the labels beside the Moon and beside the start of its track. */
const MOON_LABEL_WIDTH = 178;
const TRACK_LABEL_WIDTH = 102;
const EDGE_MARGIN = 24;

const LABEL_STEPS_DEG = [5, 10, 30, 90];
const MIN_LABEL_SPACING = 48;
const TICKS_PER_LABEL = 5;

export interface AzimuthTick {
  x: number;
  azimuthDeg: number;
  isMajor: boolean;
}

export interface HorizonLayout {
  width: number;
  /** When true the upper body is the Moon and the lower one the Sun; otherwise the reverse. */
  isMoonUp: boolean;
  upperBody: Point;
  lowerBody: Point;
  /** The Moon's path from sunset to moonset. */
  track: { start: Point; end: Point } | null;
  /** 1 when the Moon sets toward the right, as in the northern hemisphere, and otherwise -1. */
  motionSign: 1 | -1;
  ticks: AzimuthTick[];
}

function getAltitudeY(altitudeDeg: number, { min, max }: { min: number; max: number }): number {
  return HORIZON_Y - Math.min(max, Math.max(min, altitudeDeg * POINTS_PER_DEGREE));
}

/** Returns the largest scale that has `origin` at its x and each mark within its margin. */
function createAzimuthAxis(
  width: number,
  origin: { x: number; azimuthDeg: number },
  marks: { azimuthDeg: number; margin: number }[],
) {
  const getOffsetDeg = (azimuthDeg: number) =>
    normalizeSignedDegrees(azimuthDeg - origin.azimuthDeg);
  const scale = Math.min(
    POINTS_PER_DEGREE,
    ...marks.map(({ azimuthDeg, margin }) => {
      const offsetDeg = getOffsetDeg(azimuthDeg);
      return ((offsetDeg < 0 ? origin.x : width - origin.x) - margin) / Math.abs(offsetDeg);
    }),
  );

  const labelStepDeg =
    LABEL_STEPS_DEG.find((stepDeg) => stepDeg * scale >= MIN_LABEL_SPACING) ?? 180;
  const tickStepDeg = labelStepDeg / TICKS_PER_LABEL;
  const leftAzimuthDeg = origin.azimuthDeg - origin.x / scale;
  const firstTickIndex = Math.ceil(leftAzimuthDeg / tickStepDeg);
  const ticks = Array.from(
    { length: Math.ceil(width / scale / tickStepDeg) },
    (_, index): AzimuthTick => {
      const tickIndex = firstTickIndex + index;
      return {
        x: (tickIndex * tickStepDeg - leftAzimuthDeg) * scale,
        azimuthDeg: normalizeDegrees(tickIndex * tickStepDeg),
        isMajor: tickIndex % TICKS_PER_LABEL === 0,
      };
    },
  );

  return { ticks, getX: (azimuthDeg: number) => origin.x + getOffsetDeg(azimuthDeg) * scale };
}

function createSunsetLayout(
  evening: ConjunctionEvening,
  width: number,
  originX: number,
): HorizonLayout {
  const { moon, sun } = evening.atSunset;
  const isMoonUp = isMoonUpAtSunset(evening);
  const [upper, lower] = isMoonUp ? [moon, sun] : [sun, moon];
  const x = isMoonUp ? originX : width / 2;
  const { ticks, getX } = createAzimuthAxis(width, { x, azimuthDeg: upper.azimuthDeg }, [
    { azimuthDeg: lower.azimuthDeg, margin: EDGE_MARGIN },
  ]);

  return {
    width,
    isMoonUp,
    upperBody: { x, y: isMoonUp ? getAltitudeY(moon.altitudeDeg, MOON_HEIGHT_RANGE) : HORIZON_Y },
    lowerBody: { x: getX(lower.azimuthDeg), y: LOWER_BODY_Y },
    track: null,
    motionSign: 1,
    ticks,
  };
}

/** Lays out the evening at its best time, or at sunset when it has none. */
export function createHorizonLayout(evening: ConjunctionEvening, width: number): HorizonLayout {
  const moonInset = Math.min(0.44 * width, width - MOON_LABEL_WIDTH);
  if (evening.status !== 'evaluated') return createSunsetLayout(evening, width, moonInset);

  const { moon, sun } = evening.atBestTime;
  const { moonsetAzimuthDeg } = evening;
  const sunsetMoon = evening.atSunset.moon;
  const motionSign = normalizeSignedDegrees(moon.azimuthDeg - sunsetMoon.azimuthDeg) >= 0 ? 1 : -1;
  const x = motionSign > 0 ? moonInset : width - moonInset;
  const { ticks, getX } = createAzimuthAxis(width, { x, azimuthDeg: moon.azimuthDeg }, [
    { azimuthDeg: sunsetMoon.azimuthDeg, margin: TRACK_LABEL_WIDTH },
    { azimuthDeg: moonsetAzimuthDeg, margin: EDGE_MARGIN },
    { azimuthDeg: sun.azimuthDeg, margin: EDGE_MARGIN },
  ]);

  return {
    width,
    isMoonUp: true,
    upperBody: { x, y: getAltitudeY(moon.altitudeDeg, MOON_HEIGHT_RANGE) },
    lowerBody: { x: getX(sun.azimuthDeg), y: LOWER_BODY_Y },
    track: {
      start: {
        x: getX(sunsetMoon.azimuthDeg),
        y: getAltitudeY(sunsetMoon.altitudeDeg, TRACK_HEIGHT_RANGE),
      },
      end: { x: getX(moonsetAzimuthDeg), y: HORIZON_Y },
    },
    motionSign,
    ticks,
  };
}
