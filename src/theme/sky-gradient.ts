import type { ColorStop } from './color-math';
import { interpolateColor, mixColors } from './color-math';
import type { Theme } from './theme';

/** Fractions of the distance from the top of the sky to the horizon. */
const KEY_OFFSETS = [0, 0.64, 0.86, 1];

const KEY_COLORS_BY_SUN_ALTITUDE_DEG: [number, string[]][] = [
  [-18, ['#03060F', '#070E22', '#0C1734', '#16264A']],
  [-12, ['#050A1E', '#0C1838', '#1B2C58', '#45446C']],
  [-5, ['#0A1433', '#1F3263', '#6B5578', '#E58A55']],
  [3, ['#10244F', '#304E86', '#7C6582', '#FBB570']],
  [12, ['#123B7A', '#20549A', '#3F6FAA', '#D9D9CF']],
  [30, ['#0F4491', '#1A58A8', '#2D70BE', '#A9D0F0']],
];

const STOP_COUNT = 25;
const SMOOTHING_PASS_COUNT = 6;

type GradientColors = [string, string, ...string[]];

/** Blends each inner colour with its neighbours, so that no key offset shows as a band. */
function smoothColors(colors: string[]): string[] {
  return colors.map((color, index) => {
    const previousColor = colors[index - 1];
    const nextColor = colors[index + 1];
    if (!previousColor || !nextColor) return color;
    return mixColors(color, mixColors(previousColor, nextColor, 0.5), 0.5);
  });
}

/** Returns evenly spaced colours from the top of the sky to the horizon. Red mode's sky is black. */
export function getSkyGradientColors(sunAltitudeDeg: number, theme: Theme): GradientColors {
  if (theme.isRedMode) return [theme.colors.canvas, theme.colors.canvas];

  const keyStops = KEY_OFFSETS.map((offset, keyIndex): ColorStop => {
    const altitudeStops = KEY_COLORS_BY_SUN_ALTITUDE_DEG.map(
      ([altitudeDeg, keyColors]): ColorStop => [altitudeDeg, keyColors[keyIndex]!],
    );
    return [offset, interpolateColor(altitudeStops, sunAltitudeDeg)];
  });

  let colors = Array.from({ length: STOP_COUNT }, (_, index) =>
    interpolateColor(keyStops, index / (STOP_COUNT - 1)),
  );
  for (let passIndex = 0; passIndex < SMOOTHING_PASS_COUNT; passIndex++) {
    colors = smoothColors(colors);
  }
  return colors as GradientColors;
}
