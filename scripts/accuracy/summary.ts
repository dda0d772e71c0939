import type { Measurement } from './check';

/** One row of the report, formatted for printing. */
export interface Summary {
  quantity: string;
  rowCount: number;
  percentile95: string;
  /** The maximum error, or the share of matching rows. */
  result: string;
  tolerance: string;
  isPassing: boolean;
}

const formatPercentage = (share: number) => `${Number((share * 100).toFixed(2))}%`;

/** A measurement with no rows, or with a NaN error, fails. */
export function summarizeMeasurement(measurement: Measurement): Summary {
  const { quantity } = measurement;
  if (measurement.kind === 'share') {
    const { matches, minimumShare } = measurement;
    const share = matches.filter(Boolean).length / matches.length;
    return {
      quantity,
      rowCount: matches.length,
      percentile95: '',
      result: formatPercentage(share),
      tolerance: minimumShare === 1 ? 'all' : `≥ ${formatPercentage(minimumShare)}`,
      isPassing: share >= minimumShare,
    };
  }

  // A typed array sorts numerically and puts NaN last.
  const errors = Float64Array.from(measurement.errors, Math.abs).sort();
  const maximum = errors.at(-1) ?? NaN;
  const separator = /^[a-z]/.test(measurement.unit) ? ' ' : '';
  const formatError = (error: number) =>
    `${Number(error.toPrecision(2))}${separator}${measurement.unit}`;
  return {
    quantity,
    rowCount: errors.length,
    percentile95: formatError(errors[Math.ceil(errors.length * 0.95) - 1] ?? NaN),
    result: formatError(maximum),
    tolerance: `${measurement.tolerance}${separator}${measurement.unit}`,
    isPassing: maximum <= measurement.tolerance,
  };
}
