import type { CrescentEvening, EvaluatedEvening } from '@/domain/crescent/evening';
import { evaluateCrescentEvening } from '@/domain/crescent/evening';

import type { AccuracyCheck, Measurement, ReferenceRow } from './check';
import { measureErrors, measureShare } from './check';
import {
  computeTimeErrorSeconds,
  readCivilDate,
  readDeltaTSeconds,
  readNumber,
  readObserver,
} from './reference-row';

const CRITERIA = ['yallop', 'odeh'] as const;

/** The papers give no time zone. The names of the nautical zones count hours west of Greenwich. */
function getNauticalTimeZone(longitudeDeg: number): string {
  const hoursWest = Math.round(-longitudeDeg / 15);
  return `Etc/GMT${hoursWest < 0 ? '-' : '+'}${Math.abs(hoursWest)}`;
}

function evaluateRow(row: ReferenceRow): CrescentEvening {
  const observer = readObserver(row);
  const timeZone = row.time_zone ?? getNauticalTimeZone(observer.longitudeDeg);
  return evaluateCrescentEvening(
    readCivilDate(row, 'local_date'),
    observer,
    timeZone,
    readDeltaTSeconds(row),
  );
}

function formatStatus(evening: CrescentEvening): string {
  return evening.status === 'not_possible' ? evening.reasons.join('_and_') : evening.status;
}

/** A row that the app does not evaluate contributes NaN, which fails the measurement. */
function collectErrors(
  rows: ReferenceRow[],
  computeErrors: (evening: EvaluatedEvening, row: ReferenceRow) => number | number[],
): number[] {
  return rows.flatMap((row) => {
    const evening = evaluateRow(row);
    return evening.status === 'evaluated' ? computeErrors(evening, row) : NaN;
  });
}

function measureStatuses(rows: ReferenceRow[]): Measurement[] {
  const matches = rows.map((row) => {
    const evening = evaluateRow(row);
    if (evening.status !== 'evaluated') return formatStatus(evening) === row.status;
    return (
      evening.yallop.visibilityClass === row.yallop_class && evening.odeh.zone === row.odeh_zone
    );
  });
  return [measureShare('Crescent, status, class and zone', matches)];
}

function measureCriteria(allRows: ReferenceRow[]): Measurement[] {
  const rows = allRows.filter((row) => row.status === 'evaluated');
  const timeErrors = collectErrors(rows, (evening, row) => [
    computeTimeErrorSeconds(evening.sunsetMs, row, 'sunset_utc'),
    computeTimeErrorSeconds(evening.moonsetMs, row, 'moonset_utc'),
    computeTimeErrorSeconds(evening.atBestTime.instantMs, row, 'best_time_utc'),
  ]);
  const arcErrors = collectErrors(rows, (evening, row) =>
    CRITERIA.flatMap((name) => [
      evening[name].elongationDeg - readNumber(row, `${name}_arcl_deg`),
      evening[name].arcOfVisionDeg - readNumber(row, `${name}_arcv_deg`),
      evening[name].relativeAzimuthDeg - readNumber(row, `${name}_daz_deg`),
    ]),
  );
  const widthErrors = collectErrors(rows, (evening, row) =>
    CRITERIA.map((name) => evening[name].widthArcmin - readNumber(row, `${name}_width_arcmin`)),
  );
  const qErrors = collectErrors(rows, ({ yallop }, row) => yallop.q - readNumber(row, 'yallop_q'));
  const vErrors = collectErrors(rows, ({ odeh }, row) => odeh.v - readNumber(row, 'odeh_v'));
  return [
    measureErrors('Crescent, sunset, moonset and best time', 's', 2, timeErrors),
    measureErrors('Crescent, ARCL, ARCV and DAZ', '°', 0.002, arcErrors),
    measureErrors('Crescent, width', '′', 0.001, widthErrors),
    measureErrors('Crescent, Yallop q', '', 0.0005, qErrors),
    measureErrors('Crescent, Odeh V', '', 0.01, vErrors),
  ];
}

function measureYallopTable(rows: ReferenceRow[]): Measurement[] {
  const errors = collectErrors(rows, ({ yallop }, row) => yallop.q - readNumber(row, 'printed_q'));
  return [measureErrors('Crescent, q printed by Yallop (1997)', '', 0.003, errors)];
}

function measureOdehTable(rows: ReferenceRow[]): Measurement[] {
  const errors = collectErrors(rows, ({ odeh }, row) => odeh.v - readNumber(row, 'printed_v'));
  return [measureErrors('Crescent, V printed by Odeh (2004)', '', 0.07, errors)];
}

export const CRESCENT_CHECKS: AccuracyCheck[] = [
  { path: 'astronomy/crescent.csv', measure: measureStatuses },
  { path: 'astronomy/crescent.csv', measure: measureCriteria },
  { path: 'astronomy/yallop_1997.csv', measure: measureYallopTable },
  { path: 'astronomy/odeh_2004.csv', measure: measureOdehTable },
];
