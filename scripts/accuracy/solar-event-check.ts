import { createSolarDays, findMeanNoonMs } from '@/domain/prayer/solar-day';
import {
  calculateTransitMs,
  EVENING,
  findAltitudeMs,
  findAsrMs,
  MORNING,
  STANDARD_HORIZON_DEG,
} from '@/domain/prayer/solar-events';
import { toEpochDay } from '@/domain/time/civil-date';
import { MS_PER_SECOND } from '@/domain/time/units';

import type { AccuracyCheck, ReferenceRow } from './check';
import { measureErrors, measureShare } from './check';
import {
  readCivilDate,
  readDeltaTSeconds,
  readInstantMs,
  readNumber,
  readText,
} from './reference-row';

const TOLERANCE_SECONDS = 1;
const DEPRESSIONS_DEG = [15, 17, 17.5, 18, 18.5, 19.5];
const QUANTITIES = ['Solar transit', 'Sunrise and sunset', 'Twilight', 'Asr'] as const;

interface EventComparison {
  quantity: (typeof QUANTITIES)[number];
  actualMs: number | null;
  expectedMs: number | null;
}

function compareEvents(row: ReferenceRow): EventComparison[] {
  const latitudeDeg = readNumber(row, 'latitude_deg');
  const meanNoonMs = findMeanNoonMs(
    toEpochDay(readCivilDate(row, 'local_date')),
    readNumber(row, 'longitude_deg'),
    readText(row, 'time_zone'),
  );
  const day = createSolarDays([meanNoonMs], readDeltaTSeconds(row))[0]!;

  const findMorningMs = (altitudeDeg: number) =>
    findAltitudeMs(day, latitudeDeg, altitudeDeg, MORNING);
  const findEveningMs = (altitudeDeg: number) =>
    findAltitudeMs(day, latitudeDeg, altitudeDeg, EVENING);
  const compareEvent = (
    quantity: EventComparison['quantity'],
    column: string,
    actualMs: number | null,
  ) => ({
    quantity,
    actualMs,
    expectedMs: row[column] === '' ? null : readInstantMs(row, column),
  });

  return [
    compareEvent('Solar transit', 'transit_utc', calculateTransitMs(day)),
    compareEvent('Sunrise and sunset', 'sunrise_utc', findMorningMs(STANDARD_HORIZON_DEG)),
    compareEvent('Sunrise and sunset', 'sunset_utc', findEveningMs(STANDARD_HORIZON_DEG)),
    compareEvent('Asr', 'asr_factor_1_utc', findAsrMs(day, latitudeDeg, 1)),
    compareEvent('Asr', 'asr_factor_2_utc', findAsrMs(day, latitudeDeg, 2)),
    ...DEPRESSIONS_DEG.flatMap((depressionDeg) => {
      const suffix = `${String(depressionDeg).replace('.', '_')}_utc`;
      return [
        compareEvent('Twilight', `morning_${suffix}`, findMorningMs(-depressionDeg)),
        compareEvent('Twilight', `evening_${suffix}`, findEveningMs(-depressionDeg)),
      ];
    }),
  ];
}

function listErrorsSeconds(comparisons: EventComparison[]): number[] {
  return comparisons.flatMap(({ actualMs, expectedMs }) =>
    actualMs === null || expectedMs === null ? [] : (actualMs - expectedMs) / MS_PER_SECOND,
  );
}

export const SOLAR_EVENT_CHECK: AccuracyCheck = {
  path: 'astronomy/solar_events.csv',
  measure(rows) {
    const comparisons = rows.flatMap(compareEvents);
    const timeMeasurements = QUANTITIES.map((quantity) => {
      const errors = listErrorsSeconds(comparisons.filter((event) => event.quantity === quantity));
      return measureErrors(quantity, 's', TOLERANCE_SECONDS, errors);
    });
    const existenceMatches = comparisons.map(
      ({ actualMs, expectedMs }) => (actualMs === null) === (expectedMs === null),
    );
    return [...timeMeasurements, measureShare('Solar event occurs or not', existenceMatches)];
  },
};
