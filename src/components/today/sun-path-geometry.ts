/** The Sun's altitude against time, in points from the top left corner of the drawing. */
import { RADIANS_PER_DEGREE } from '@/domain/astronomy/angles';
import type { Observer } from '@/domain/astronomy/observer';
import { createHorizontalTrack } from '@/domain/astronomy/track';
import type { PrayerName } from '@/domain/prayer/prayer-settings';
import { mapPrayers } from '@/domain/prayer/prayer-settings';
import type { PrayerDay } from '@/domain/prayer/prayer-times';
import type { Point } from '@/domain/sky-map/plane';

export interface SunPathGeometry {
  width: number;
  height: number;
  horizonY: number;
  hasLabels: boolean;
  /** From the left edge to the right edge. */
  curve: Point[];
  marks: Record<PrayerName, Point>;
  projectSun: (instantMs: number, altitudeDeg: number) => Point;
}

const MIN_HEIGHT = 48;
const MIN_LABELLED_HEIGHT = 96;
const MIN_HEIGHT_ABOVE_FOOTER = 128;
const MAX_HEIGHT = 184;

const GROUND_FRACTION = 0.36;
/** Fajr and Isha lie at most this far down the ground. */
const TWILIGHT_FRACTION = 0.7;
/** The share of the width from Dhuhr to the further of Fajr and Isha. */
const HALF_DAY_FRACTION = 0.42;
const MAX_NOON_HEIGHT = 82;
/** Room above noon for the Sun's disc, or for a label. */
const TOP_MARGINS = { plain: 10, labelled: 28 };
const CURVE_STEP_COUNT = 96;

/**
 * Returns the height of the drawing on a screen that has `freeHeight` points to spare. It leaves
 * `footerHeight` of them only when that costs the drawing little.
 */
export function getSunPathHeight(freeHeight: number, footerHeight: number): number {
  const heightAboveFooter = freeHeight - footerHeight;
  const height = heightAboveFooter >= MIN_HEIGHT_ABOVE_FOOTER ? heightAboveFooter : freeHeight;
  return Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, height));
}

/** The sine keeps the curve round where the Sun passes overhead; the angle has a corner there. */
function getRelativeHeight(altitudeDeg: number): number {
  return Math.sin(altitudeDeg * RADIANS_PER_DEGREE);
}

export function createSunPathGeometry(
  observer: Observer,
  { timesMs }: PrayerDay,
  width: number,
  height: number,
): SunPathGeometry {
  const halfDayMs = Math.max(timesMs.dhuhr - timesMs.fajr, timesMs.isha - timesMs.dhuhr);
  const durationMs = halfDayMs / HALF_DAY_FRACTION;
  const startMs = timesMs.dhuhr - durationMs / 2;
  const getSun = createHorizontalTrack('sun', { startMs, endMs: startMs + durationMs }, observer);
  const samples = Array.from({ length: CURVE_STEP_COUNT + 1 }, (_, index) => {
    const instantMs = startMs + (durationMs * index) / CURVE_STEP_COUNT;
    return { instantMs, altitudeDeg: getSun(instantMs).altitudeDeg };
  });
  const altitudesDeg = mapPrayers((name) => getSun(timesMs[name]).altitudeDeg);

  const hasLabels = height >= MIN_LABELLED_HEIGHT;
  const groundHeight = Math.round(height * GROUND_FRACTION);
  const horizonY = height - groundHeight;
  const topMargin = hasLabels ? TOP_MARGINS.labelled : TOP_MARGINS.plain;

  // Polar night has no altitude above the horizon, and polar day none below it.
  const peakDeg = Math.max(1, ...samples.map((sample) => sample.altitudeDeg));
  const depthDeg = Math.max(1, -altitudesDeg.fajr, -altitudesDeg.isha);
  const zenithHeight = Math.min(
    Math.min(MAX_NOON_HEIGHT, horizonY - topMargin) / getRelativeHeight(peakDeg),
    (groundHeight * TWILIGHT_FRACTION) / getRelativeHeight(depthDeg),
  );

  const projectSun = (instantMs: number, altitudeDeg: number) => ({
    x: (width * (instantMs - startMs)) / durationMs,
    y: horizonY - getRelativeHeight(altitudeDeg) * zenithHeight,
  });

  return {
    width,
    height,
    horizonY,
    hasLabels,
    curve: samples.map(({ instantMs, altitudeDeg }) => projectSun(instantMs, altitudeDeg)),
    marks: mapPrayers((name) => projectSun(timesMs[name], altitudesDeg[name])),
    projectSun,
  };
}
