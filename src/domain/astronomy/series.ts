/**
 * A Poisson series: Σ Tⁿ Σ A cos(φ + ωT + αT²), with T in Julian centuries. Element n lists
 * A, φ, ω, α for each term of power n, in descending order of the positive amplitude A.
 */
export type Series = readonly (readonly number[])[];

/** Spherical coordinates about the central body, referred to the mean ecliptic of date. */
export interface OrbitSeries {
  longitudeArcsec: Series;
  latitudeArcsec: Series;
  distanceKm: Series;
}

/** Sums the terms whose amplitude exceeds `minAmplitude`; zero selects all of them. */
export function evaluateSeries(series: Series, centuries: number, minAmplitude: number): number {
  // This loop dominates every calculation, and Hermes would look Math.cos up on each iteration.
  const cos = Math.cos;
  let total = 0;
  for (let power = series.length - 1; power >= 0; power--) {
    const terms = series[power]!;
    const length = terms.length;
    total *= centuries;
    for (let index = 0; index < length; index += 4) {
      const amplitude = terms[index]!;
      if (amplitude <= minAmplitude) break;
      total +=
        amplitude *
        cos(terms[index + 1]! + centuries * (terms[index + 2]! + centuries * terms[index + 3]!));
    }
  }
  return total;
}
