/** A CSV row by column name. */
export type ReferenceRow = Record<string, string>;

export type Measurement =
  | { kind: 'error'; quantity: string; unit: string; errors: number[]; tolerance: number }
  | { kind: 'share'; quantity: string; matches: boolean[]; minimumShare: number };

export interface AccuracyCheck {
  /** A CSV file or a directory of them, relative to the reference directory. */
  path: string;
  measure: (rows: ReferenceRow[]) => Measurement[];
}

/** Passes when the absolute value of every error is at most `tolerance`. */
export function measureErrors(
  quantity: string,
  unit: string,
  tolerance: number,
  errors: number[],
): Measurement {
  return { kind: 'error', quantity, unit, errors, tolerance };
}

/** Passes when the fraction of true `matches` is at least `minimumShare`. */
export function measureShare(quantity: string, matches: boolean[], minimumShare = 1): Measurement {
  return { kind: 'share', quantity, matches, minimumShare };
}
