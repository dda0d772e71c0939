/** Every colour here is `#RRGGBB`. */

type Channels = [red: number, green: number, blue: number];

/** A colour at a position on any ascending scale. */
export type ColorStop = readonly [position: number, color: string];

function parseColor(color: string): Channels {
  const value = Number.parseInt(color.slice(1, 7), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0').toUpperCase();
}

function formatColor(channels: number[]): string {
  return `#${channels.map(formatChannel).join('')}`;
}

/** Returns `startColor` at `fraction` 0 and `endColor` at 1. */
export function mixColors(startColor: string, endColor: string, fraction: number): string {
  const endChannels = parseColor(endColor);
  return formatColor(
    parseColor(startColor).map((start, index) => start + (endChannels[index]! - start) * fraction),
  );
}

/** Interpolates linearly between `stops`, and holds the end colours outside them. */
export function interpolateColor(stops: readonly ColorStop[], position: number): string {
  const upperIndex = stops.findIndex(([stopPosition]) => stopPosition >= position);
  if (upperIndex === 0) return stops[0]![1];
  if (upperIndex === -1) return stops[stops.length - 1]![1];

  const [lowerPosition, lowerColor] = stops[upperIndex - 1]!;
  const [upperPosition, upperColor] = stops[upperIndex]!;
  return mixColors(
    lowerColor,
    upperColor,
    (position - lowerPosition) / (upperPosition - lowerPosition),
  );
}

/** Returns `#RRGGBBAA`. */
export function applyOpacity(color: string, opacity: number): string {
  return formatColor([...parseColor(color), opacity * 255]);
}

/** Moves the Rec. 709 luma of `color` into the red channel. */
export function convertToRed(color: string): string {
  const [red, green, blue] = parseColor(color);
  return formatColor([0.2126 * red + 0.7152 * green + 0.0722 * blue, 0, 0]);
}
