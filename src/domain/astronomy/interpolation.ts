/**
 * Evaluates the cubic through the four of the equally spaced `samples` nearest to
 * `fractionalIndex`, by Newton's forward differences. `samples` must have at least four elements.
 */
export function interpolateCubic(samples: readonly number[], fractionalIndex: number): number {
  // `| 0` and comparisons replace Math.floor, min and max, which are native calls in Hermes.
  const lastStartIndex = samples.length - 4;
  let startIndex = (fractionalIndex | 0) - 1;
  if (startIndex > lastStartIndex) startIndex = lastStartIndex;
  if (startIndex < 0) startIndex = 0;

  const y0 = samples[startIndex]!;
  const y1 = samples[startIndex + 1]!;
  const y2 = samples[startIndex + 2]!;
  const y3 = samples[startIndex + 3]!;
  const secondDifference = y2 - 2 * y1 + y0;
  const thirdDifference = y3 - 3 * (y2 - y1) - y0;
  const x = fractionalIndex - startIndex;
  return y0 + x * (y1 - y0 + ((x - 1) / 2) * (secondDifference + ((x - 2) / 3) * thirdDifference));
}
