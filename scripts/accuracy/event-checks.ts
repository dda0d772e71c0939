import { findNearestConjunctionMs } from '@/domain/astronomy/conjunction';
import { findRiseTransitSet } from '@/domain/astronomy/events';
import { MS_PER_HOUR } from '@/domain/time/units';

import type { AccuracyCheck, Measurement, ReferenceRow } from './check';
import { measureErrors, measureShare } from './check';
import {
  computeTimeErrorSeconds,
  readDeltaTSeconds,
  readInstantMs,
  readNumber,
  readObserver,
} from './reference-row';
import { readBodyId, readCatalogStar } from './reference-targets';

const HIGH_LATITUDE_DEG = 50;

function compareRiseTransitSet(row: ReferenceRow) {
  const target = row.hip ? readCatalogStar(row) : readBodyId(row);
  const startMs = readInstantMs(row, 'utc');
  const interval = { startMs, endMs: startMs + readNumber(row, 'day_length_h') * MS_PER_HOUR };
  const observer = readObserver(row);
  const actual = findRiseTransitSet(target, interval, observer, readDeltaTSeconds(row));
  const events = Object.entries({
    rise: actual.risesMs,
    transit: actual.transitsMs,
    set: actual.setsMs,
  });
  return {
    isHighLatitude: Math.abs(observer.latitudeDeg) >= HIGH_LATITUDE_DEG,
    isMatch:
      actual.status === row.status &&
      events.every(([name, instantsMs]) => instantsMs.length === readNumber(row, `${name}_count`)),
    errorsSeconds: events
      .filter(([name]) => row[`${name}_utc`])
      .map(([name, instantsMs]) => computeTimeErrorSeconds(instantsMs[0], row, `${name}_utc`)),
  };
}

function measureRiseTransitSet(rows: ReferenceRow[]): Measurement[] {
  const comparisons = rows.map(compareRiseTransitSet);
  const selectErrors = (isHighLatitude: boolean) =>
    comparisons
      .filter((comparison) => comparison.isHighLatitude === isHighLatitude)
      .flatMap((comparison) => comparison.errorsSeconds);
  const matches = comparisons.map((comparison) => comparison.isMatch);
  return [
    measureErrors('Rise, transit and set, below 50° latitude', 's', 2, selectErrors(false)),
    measureErrors('Rise, transit and set, above 50° latitude', 's', 5, selectErrors(true)),
    measureShare('Rise, transit and set, status and counts', matches),
  ];
}

function measureConjunctions(rows: ReferenceRow[]): Measurement[] {
  const errors = rows.map((row) => {
    const actualMs = findNearestConjunctionMs(readInstantMs(row, 'utc'), readDeltaTSeconds(row));
    return computeTimeErrorSeconds(actualMs, row, 'utc');
  });
  return [measureErrors('Conjunction', 's', 4, errors)];
}

export const EVENT_CHECKS: AccuracyCheck[] = [
  { path: 'astronomy/rise_set.csv', measure: measureRiseTransitSet },
  { path: 'astronomy/conjunctions.csv', measure: measureConjunctions },
];
