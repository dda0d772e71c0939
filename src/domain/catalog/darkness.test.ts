import { Body, SearchAltitude } from 'astronomy-engine';

import { loadMansions } from '@/domain/mansions/load-mansions';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/domain/time/units';

import {
  computeReferencePosition,
  defineReferenceStar,
  RIYADH,
  toReferenceObserver,
  TROMSO,
} from '../../../tests/reference-sky';
import { findBestDarkMoment, findDarkIntervals } from './darkness';

const createDayInterval = (start) => ({
  startMs: Date.parse(start),
  endMs: Date.parse(start) + MS_PER_DAY,
});

describe('findDarkIntervals', () => {
  it('splits a day from midnight at nautical dawn and dusk', () => {
    const day = createDayInterval('2027-01-18T00:00+03:00');
    const [dawnMs, duskMs] = [1, -1].map((direction) =>
      SearchAltitude(
        Body.Sun,
        toReferenceObserver(RIYADH),
        direction,
        new Date(day.startMs),
        1,
        -12,
      ).date.getTime(),
    );
    expect(findDarkIntervals(day, RIYADH)).toEqual([
      { startMs: day.startMs, endMs: expect.closeTo(dawnMs, -4) },
      { startMs: expect.closeTo(duskMs, -4), endMs: day.endMs },
    ]);
  });

  it('finds none under the midnight Sun', () => {
    expect(findDarkIntervals(createDayInterval('2027-06-21T00:00Z'), TROMSO)).toEqual([]);
  });

  it('returns the whole day at the pole in winter', () => {
    const day = createDayInterval('2027-12-21T00:00Z');
    expect(findDarkIntervals(day, { ...TROMSO, latitudeDeg: 90 })).toEqual([day]);
  });
});

describe('findBestDarkMoment', () => {
  it('finds the greatest dark altitude of a scan by the minute, for each mansion', () => {
    const startMs = Date.parse('2027-01-18T12:00+03:00');
    const darkInstantsMs = Array.from(
      { length: 1440 },
      (_, minute) => startMs + minute * MS_PER_MINUTE,
    ).filter(
      (instantMs) => computeReferencePosition(Body.Sun, instantMs, RIYADH).altitudeDeg <= -12,
    );
    for (const { index, centroid } of loadMansions()) {
      const star = defineReferenceStar(centroid);
      const expectedDeg = Math.max(
        ...darkInstantsMs.map(
          (instantMs) => computeReferencePosition(star, instantMs, RIYADH).altitudeDeg,
        ),
      );
      expect(findBestDarkMoment({ kind: 'mansion', index }, startMs, RIYADH)).toEqual(
        expectedDeg > 0
          ? expect.objectContaining({ altitudeDeg: expect.closeTo(expectedDeg, 0) })
          : null,
      );
    }
  });
});
