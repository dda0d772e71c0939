import type { ColorStop } from './color-math';
import { interpolateColor } from './color-math';

/** Stars brighter than this magnitude glow, out to `STAR_GLOW_SCALE` radii. */
export const STAR_GLOW_MAGNITUDE = 2;
export const STAR_GLOW_SCALE = 4.5;

/** The falloff of every glow, from its centre to its edge. */
export const GLOW_STOPS = [
  { offset: 0, opacity: 1 },
  { offset: 0.2, opacity: 0.62 },
  { offset: 0.42, opacity: 0.26 },
  { offset: 0.7, opacity: 0.06 },
  { offset: 1, opacity: 0 },
];

const COLORS_BY_COLOR_INDEX: ColorStop[] = [
  [-0.3, '#9DB8FF'],
  [0, '#C9D8FF'],
  [0.4, '#F8F7FF'],
  [0.8, '#FFEBC8'],
  [1.2, '#FFD097'],
  [1.6, '#FFAE70'],
];

export function getStarRadius(magnitude: number, zoom = 1): number {
  'worklet';
  return (0.38 + 0.13 * Math.max(0, 6 - magnitude) ** 1.55) * zoom ** 0.35;
}

export function getStarOpacity(magnitude: number, zoom = 1): number {
  'worklet';
  return Math.min(1, Math.max(0.3, 1.55 - 0.22 * magnitude + 0.1 * Math.log2(zoom)));
}

/** `colorIndex` is B−V. Pass the result through the theme's `adaptColor`. */
export function getStarColor(colorIndex: number): string {
  return interpolateColor(COLORS_BY_COLOR_INDEX, colorIndex);
}
