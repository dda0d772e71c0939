import type { PackedSeries } from '@/domain/astronomy/series';

/** Coefficient rows, indexed by the power of time that multiplies them. */
export type SourceSeries = Record<number, number[][]>;

/** amplitude × cos(phase + frequency × T + acceleration × T²), with T in Julian centuries. */
export interface Term {
  amplitude: number;
  phase: number;
  frequency: number;
  acceleration: number;
}

export type RowConverter = (row: number[], power: number) => Term;

/** A term is kept when it can move the geocentric direction by this much. */
const THRESHOLD_ARCSEC = 0.05;

/** The largest effect of the last decimal place of a coefficient. */
const RESOLUTION_ARCSEC = 0.005;

/** The largest |T| at which terms are weighed: the year 2129. */
const MAX_CENTURIES = 1.29;

function roundToResolution(value: number, resolution: number): number {
  return Number(value.toFixed(Math.max(0, Math.ceil(-Math.log10(resolution)))));
}

function encodeTerm(term: Term, arcsecPerUnit: number): number[] {
  const amplitude = Math.abs(term.amplitude);
  const phase = term.amplitude < 0 ? term.phase + Math.PI : term.phase;
  const angleResolution = RESOLUTION_ARCSEC / (amplitude * arcsecPerUnit);
  return [
    roundToResolution(amplitude, RESOLUTION_ARCSEC / arcsecPerUnit),
    roundToResolution(phase, angleResolution),
    roundToResolution(term.frequency, angleResolution),
    roundToResolution(term.acceleration, angleResolution),
  ];
}

/** `arcsecPerUnit` is the largest geocentric effect of one unit of amplitude. */
export function truncateSeries(
  source: SourceSeries,
  convertRow: RowConverter,
  arcsecPerUnit: number,
): PackedSeries {
  const series = Object.values(source).map((rows, power) => {
    const weight = arcsecPerUnit * MAX_CENTURIES ** power;
    return (
      rows
        .map((row) => convertRow(row, power))
        // The comparison also drops the NaN rows of astronomia's Uranus and Neptune tables.
        .filter((term) => Math.abs(term.amplitude) * weight >= THRESHOLD_ARCSEC)
        .sort((a, b) => Math.abs(b.amplitude) - Math.abs(a.amplitude))
        .flatMap((term) => encodeTerm(term, weight))
    );
  });
  return series.slice(0, series.findLastIndex((terms) => terms.length > 0) + 1);
}
