import type { ChartProjection } from '@/domain/star-chart/projection';
import { trimSegment } from '@/domain/star-chart/shapes';
import type { ChartStar, StarFigure } from '@/domain/star-chart/star-field';
import { getStarColor, getStarOpacity, getStarRadius } from '@/theme/star-style';

import { createCirclePath, createLinePath } from '../graphics/svg-path';

interface StarPath {
  color: string;
  opacity: number;
  path: string;
}

const ZOOM_PER_POINT_PER_DEGREE = 0.6;
const COLOR_INDEX_STEP = 0.7;
const MAX_OPAQUE_MAGNITUDE = 4;
const LINE_GAP = 3.5;

/** Returns the map zoom at which stars have the size that suits the chart's scale. */
export function getChartZoom({ pointsPerDegree }: ChartProjection): number {
  return pointsPerDegree * ZOOM_PER_POINT_PER_DEGREE;
}

/** Each line stops short of its two stars. */
export function createFigureLinesPath(lines: StarFigure['lines'], zoom: number): string {
  const getGap = (star: ChartStar) => getStarRadius(star.magnitude, zoom) + LINE_GAP;
  return lines
    .flatMap((line) => trimSegment(line, getGap(line.start), getGap(line.end)) ?? [])
    .map(({ start, end }) => createLinePath(start, end))
    .join('');
}

/** Joins stars of similar colour and brightness, so that hundreds share about ten paths. */
export function createStarPaths(stars: readonly ChartStar[], zoom: number): StarPath[] {
  const pathByStyle = new Map<string, StarPath>();
  for (const star of stars) {
    const colorStep = Math.round(star.colorIndex / COLOR_INDEX_STEP);
    const magnitudeStep = Math.max(MAX_OPAQUE_MAGNITUDE, Math.round(star.magnitude));
    const styleKey = `${colorStep} ${magnitudeStep}`;
    const starPath = pathByStyle.get(styleKey) ?? {
      color: getStarColor(colorStep * COLOR_INDEX_STEP),
      opacity: getStarOpacity(magnitudeStep, zoom),
      path: '',
    };
    starPath.path += createCirclePath(star, getStarRadius(star.magnitude, zoom));
    pathByStyle.set(styleKey, starPath);
  }
  return [...pathByStyle.values()];
}
