/** A cos(φ + ωT + αT²), with T in Julian centuries. */
interface Term {
  amplitude: number;
  phase: number;
  frequency: number;
  acceleration: number;
}

/**
 * A Poisson series: Σ Tⁿ Σ A cos(φ + ωT + αT²). Element n lists the terms of power n, in descending
 * order of the positive amplitude A. Hermes reads their properties faster than array elements.
 */
export type Series = readonly (readonly Term[])[];

/** A series as it is stored: element n lists A, φ, ω, α for each term of power n. */
export type PackedSeries = readonly (readonly number[])[];

/** Spherical coordinates about the central body, referred to the mean ecliptic of date. */
export interface OrbitSeries {
  longitudeArcsec: Series;
  latitudeArcsec: Series;
  distanceKm: Series;
}

export type PackedOrbitSeries = Record<keyof OrbitSeries, PackedSeries>;

export function unpackSeries(packedSeries: PackedSeries): Series {
  return packedSeries.map((values) =>
    Array.from({ length: values.length / 4 }, (_, termIndex) => ({
      amplitude: values[4 * termIndex]!,
      phase: values[4 * termIndex + 1]!,
      frequency: values[4 * termIndex + 2]!,
      acceleration: values[4 * termIndex + 3]!,
    })),
  );
}

/** Sums the terms whose amplitude exceeds `minAmplitude`; zero selects all of them. */
export function evaluateSeries(series: Series, centuries: number, minAmplitude: number): number {
  // This loop dominates every calculation, and Hermes would look Math.cos up on each iteration.
  const cos = Math.cos;
  let total = 0;
  for (let power = series.length - 1; power >= 0; power--) {
    const terms = series[power]!;
    const termCount = terms.length;
    total *= centuries;
    for (let index = 0; index < termCount; index++) {
      const { amplitude, phase, frequency, acceleration } = terms[index]!;
      if (amplitude <= minAmplitude) break;
      total += amplitude * cos(phase + centuries * (frequency + centuries * acceleration));
    }
  }
  return total;
}
