import fc from 'fast-check';

import { fromEpochDay, parseIsoDate } from '../time/civil-date';
import { toCivilDateTime } from '../time/time-zone';
import { MS_PER_MINUTE } from '../time/units';
import type { EvaluatedEvening, MidMonthEvening, NotPossibleEvening } from './evening';
import { evaluateCrescentEvening, findFirstCrescentDate } from './evening';

const createPlace = (latitudeDeg: number, longitudeDeg: number, timeZone: string) => ({
  observer: { latitudeDeg, longitudeDeg, elevationM: 0 },
  timeZone,
});

const AMMAN = createPlace(31.95, 35.93, 'Asia/Amman');
const ISTANBUL = createPlace(41.01, 28.98, 'Europe/Istanbul');
const TROMSO = createPlace(69.6492, 18.9553, 'Europe/Oslo');
const REYKJAVIK = createPlace(64.15, -21.94, 'Atlantic/Reykjavik');

const evaluateDate = (isoDate: string, { observer, timeZone }: typeof AMMAN) =>
  evaluateCrescentEvening(parseIsoDate(isoDate)!, observer, timeZone);

// Expected figures: astronomy-engine 2.1.19, and the Swiss Ephemeris for Istanbul.
describe('an evaluated evening', () => {
  it('gives Yallop the geocentric arc of vision and Odeh the topocentric one', () => {
    const { yallop, odeh } = evaluateDate('2027-10-01', AMMAN) as EvaluatedEvening;

    expect(yallop).toMatchObject({
      arcOfVisionDeg: expect.closeTo(7.62, 1),
      q: expect.closeTo(0.184, 2),
      visibilityClass: 'B',
    });
    expect(odeh).toMatchObject({
      arcOfVisionDeg: expect.closeTo(6.65, 1),
      v: expect.closeTo(5.37, 1),
      zone: 'B',
    });
  });

  it('gives sunset, lag and both scores', () => {
    const evening = evaluateDate('2027-02-07', AMMAN) as EvaluatedEvening;

    expect(Math.abs(evening.sunsetMs - Date.parse('2027-02-07T18:15+03:00'))).toBeLessThan(
      MS_PER_MINUTE,
    );
    expect(Math.abs(evening.lagMinutes - 49)).toBeLessThan(1);
    expect(evening.yallop.q).toBeCloseTo(0.063, 2);
    expect(evening.odeh.v).toBeCloseTo(4.14, 1);
  });

  it('labels the geometry at sunset and at best time with its own instant', () => {
    const { sunsetMs, moonsetMs, atSunset, atBestTime } = evaluateDate(
      '2027-02-07',
      AMMAN,
    ) as EvaluatedEvening;

    expect(atSunset.instantMs).toBe(sunsetMs);
    expect(atSunset.sun.altitudeDeg).toBeCloseTo(-(34 + 16.2) / 60, 2);
    expect(atBestTime.instantMs).toBe(Math.round((5 * sunsetMs + 4 * moonsetMs) / 9));
    expect(atBestTime.moon.altitudeDeg).toBeLessThan(atSunset.moon.altitudeDeg);
    expect(atBestTime.ageHours - atSunset.ageHours).toBeCloseTo((49 / 60) * (4 / 9), 1);
  });

  it('moves the Moon to the right as it sets in the northern hemisphere', () => {
    const evening = evaluateDate('2027-02-07', AMMAN) as EvaluatedEvening;

    expect(evening.atBestTime.moon.azimuthDeg).toBeGreaterThan(evening.atSunset.moon.azimuthDeg);
    expect(evening.moonsetAzimuthDeg).toBeGreaterThan(evening.atBestTime.moon.azimuthDeg);
  });
});

describe('an evening on which a sighting is not possible', () => {
  it('reports a moonset before sunset with a negative lag', () => {
    expect(evaluateDate('1990-08-20', ISTANBUL)).toMatchObject({
      status: 'not_possible',
      reasons: ['moonset_before_sunset'],
      lagMinutes: expect.closeTo(-9.442, 1),
      atSunset: { ageHours: expect.closeTo(4.2837, 2) },
    });
  });

  it('reports both reasons and a negative age on the day before the conjunction', () => {
    const { reasons, atSunset } = evaluateDate('2027-02-05', AMMAN) as NotPossibleEvening;

    expect(reasons).toEqual(['before_conjunction', 'moonset_before_sunset']);
    expect(atSunset.ageHours).toBeLessThan(-24);
  });
});

describe('a mid-month evening', () => {
  it('begins four days after the conjunction of 2027-02-06 at 15:56 UTC', () => {
    expect(evaluateDate('2027-02-10', AMMAN).status).toBe('evaluated');
    expect(evaluateDate('2027-02-11', AMMAN).status).toBe('mid_month');
  });

  it('gives the phase and skips 2027-03-08, when the Moon is six hours old', () => {
    expect(evaluateDate('2027-02-20', AMMAN)).toMatchObject({
      status: 'mid_month',
      phase: { name: 'full' },
      nextCrescentDate: { year: 2027, month: 3, day: 9 },
    });
  });
});

describe('extreme places', () => {
  it.each([
    ['2027-06-05', true],
    ['2027-12-28', false],
  ])('reports no sunset in Tromsø on %s', (isoDate, isSunUp) => {
    expect(evaluateDate(isoDate, TROMSO)).toEqual({ status: 'no_sunset', isSunUp });
  });

  it('reports no moonset when the young Moon is circumpolar', () => {
    expect(evaluateDate('2025-04-30', TROMSO).status).toBe('no_moonset');
  });

  it('finds a first crescent on the fourth date after the conjunction', () => {
    const { observer, timeZone } = createPlace(59.91, 10.75, 'Europe/Oslo');
    const conjunctionMs = Date.parse('2028-09-18T18:24Z');

    expect(findFirstCrescentDate(conjunctionMs, observer, timeZone)).toEqual(
      parseIsoDate('2028-09-22'),
    );
  });

  it('falls back to the day after the conjunction when no evening allows a sighting', () => {
    const conjunctionMs = Date.parse('2027-06-04T19:40Z');

    expect(findFirstCrescentDate(conjunctionMs, TROMSO.observer, TROMSO.timeZone)).toEqual({
      year: 2027,
      month: 6,
      day: 5,
    });
  });

  it('assigns a sunset just after midnight to the day that it ends', () => {
    const { sunsetMs } = evaluateDate('2027-06-21', REYKJAVIK) as MidMonthEvening;

    expect(toCivilDateTime(sunsetMs, REYKJAVIK.timeZone)).toMatchObject({ day: 22, hour: 0 });
  });

  it('uses the requested civil date in a zone across the date line', () => {
    const kiritimati = createPlace(1.87, -157.43, 'Pacific/Kiritimati');
    const { sunsetMs } = evaluateDate('2027-06-21', kiritimati) as MidMonthEvening;

    expect(toCivilDateTime(sunsetMs, kiritimati.timeZone)).toMatchObject({ day: 21, hour: 18 });
  });

  it('returns only finite numbers for any place and date', () => {
    const listNumbers = (value: unknown): number[] => {
      if (typeof value === 'number') return [value];
      return value && typeof value === 'object' ? Object.values(value).flatMap(listNumbers) : [];
    };
    fc.assert(
      fc.property(
        fc.integer({ min: -90, max: 90 }),
        fc.integer({ min: -180, max: 180 }),
        fc.integer({ min: -16_000, max: 58_000 }),
        (latitudeDeg, longitudeDeg, epochDay) => {
          const { observer, timeZone } = createPlace(latitudeDeg, longitudeDeg, 'Asia/Riyadh');
          const evening = evaluateCrescentEvening(fromEpochDay(epochDay), observer, timeZone);
          expect(listNumbers(evening).every(Number.isFinite)).toBe(true);
        },
      ),
    );
  });
});
