import type { AltitudeCurve, AltitudeSample } from '@/domain/catalog/altitude-curve';
import type { Point, Size } from '@/domain/sky-map/plane';
import { toCivilDateTime } from '@/domain/time/time-zone';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/time/units';

export interface HorizontalRange {
  left: number;
  right: number;
}

export interface AltitudePlot extends Size {
  horizonY: number;
  points: Point[];
  darkRanges: HorizontalRange[];
  marker: Point;
  ticks: { x: number; instantMs: number }[];
}

interface AltitudePlotOptions {
  width: number;
  timeZone: string;
  tickStepHours: number;
}

const POINTS_PER_DEGREE = 0.92;
const TOP_MARGIN = 30;
const BOTTOM_MARGIN = 40;
/** Altitudes below the horizon are compressed into this height, without a kink at the horizon. */
const MAX_DEPTH = 14;

/** Returns the instants in the curve at which the clock shows a multiple of `tickStepHours`. */
function listTickInstants(
  { interval }: AltitudeCurve,
  { timeZone, tickStepHours }: AltitudePlotOptions,
): number[] {
  const startMinuteMs = Math.floor(interval.startMs / MS_PER_MINUTE) * MS_PER_MINUTE;
  const startHourMs =
    startMinuteMs - toCivilDateTime(startMinuteMs, timeZone).minute * MS_PER_MINUTE;
  const instantsMs: number[] = [];
  for (let hourMs = startHourMs + MS_PER_HOUR; hourMs < interval.endMs; hourMs += MS_PER_HOUR) {
    if (toCivilDateTime(hourMs, timeZone).hour % tickStepHours === 0) instantsMs.push(hourMs);
  }
  return instantsMs;
}

/** Time increases to the right. All plots share one altitude scale, so a low pass looks low. */
export function layOutAltitudePlot(
  curve: AltitudeCurve,
  present: AltitudeSample,
  options: AltitudePlotOptions,
): AltitudePlot {
  const { startMs, endMs } = curve.interval;
  const peakAltitudeDeg = Math.max(0, ...curve.samples.map((sample) => sample.altitudeDeg));
  const horizonY = TOP_MARGIN + Math.round(peakAltitudeDeg * POINTS_PER_DEGREE);
  const getX = (instantMs: number) => (options.width * (instantMs - startMs)) / (endMs - startMs);

  function getPoint({ instantMs, altitudeDeg }: AltitudeSample): Point {
    const height = altitudeDeg * POINTS_PER_DEGREE;
    return {
      x: getX(instantMs),
      y: horizonY - (height >= 0 ? height : MAX_DEPTH * Math.tanh(height / MAX_DEPTH)),
    };
  }

  return {
    width: options.width,
    height: horizonY + BOTTOM_MARGIN,
    horizonY,
    points: curve.samples.map(getPoint),
    darkRanges: curve.darkIntervals.map((interval) => ({
      left: getX(interval.startMs),
      right: getX(interval.endMs),
    })),
    marker: getPoint(present),
    ticks: listTickInstants(curve, options).map((instantMs) => ({ x: getX(instantMs), instantMs })),
  };
}
