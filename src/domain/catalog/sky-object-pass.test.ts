import { Body, SearchHourAngle, SearchRiseSet } from 'astronomy-engine';
import fc from 'fast-check';

import { getDayInterval } from '@/domain/time/time-zone';

import {
  anyInstantMs,
  anyObserver,
  anySkyObject,
  computeReferencePosition,
  defineReferenceStar,
  LONDON,
  RIYADH,
  toReferenceObserver,
  TROMSO,
} from '../../../tests/reference-sky';
import { parseSkyObjectId } from './sky-object';
import { findObjectPass, isDayWithoutMoonrise } from './sky-object-pass';

const findPass = (id, instant, observer) =>
  findObjectPass(parseSkyObjectId(id), Date.parse(instant), observer);

describe('findObjectPass', () => {
  it.each([
    ['next pass before the rise', '2027-01-18T09:00+03:00', '2027-01-18'],
    ['current pass before the transit', '2027-01-18T19:30+03:00', '2027-01-18'],
    ['current pass after midnight', '2027-01-19T02:00+03:00', '2027-01-18'],
    ['next pass after the set', '2027-01-19T03:30+03:00', '2027-01-19'],
  ])("gives Aldebaran's %s", (_description, instant, expectedRiseDate) => {
    const star = defineReferenceStar({ rightAscensionDeg: 68.98, declinationDeg: 16.509 });
    const observer = toReferenceObserver(RIYADH);
    const expectedRise = SearchRiseSet(star, observer, 1, new Date(expectedRiseDate), 1).date;
    const expectedTransit = SearchHourAngle(star, observer, 0, expectedRise).time.date;
    const expectedSet = SearchRiseSet(star, observer, -1, expectedRise, 1).date;

    expect(findPass('star-21421', instant, RIYADH)).toMatchObject({
      status: 'crossesHorizon',
      rise: { instantMs: expect.closeTo(expectedRise.getTime(), -4) },
      transit: { instantMs: expect.closeTo(expectedTransit.getTime(), -4) },
      set: { instantMs: expect.closeTo(expectedSet.getTime(), -4) },
    });
  });

  it.each([
    ['Polaris in Riyadh', 'neverSets', 'star-11767', '2027-01-18T12:00Z', RIYADH],
    ['Canopus in London', 'neverRises', 'star-30438', '2027-01-18T12:00Z', LONDON],
    [
      'Canopus, which transits at −0.2°,',
      'neverRises',
      'star-30438',
      '2027-01-18T12:00Z',
      { ...RIYADH, latitudeDeg: 37.5 },
    ],
    ['the midnight Sun', 'neverSets', 'planet-sun', '2027-06-21T12:00Z', TROMSO],
    ['the Sun in the polar night', 'neverRises', 'planet-sun', '2027-12-21T12:00Z', TROMSO],
  ])('reports %s as %s', (_description, expectedStatus, id, instant, observer) => {
    expect(findPass(id, instant, observer).status).toBe(expectedStatus);
  });

  it('is in progress exactly while astronomy-engine has the Moon up', () => {
    fc.assert(
      fc.property(anyInstantMs, anyObserver, (instantMs, observer) => {
        const limbAltitudeDeg =
          computeReferencePosition(Body.Moon, instantMs, observer).altitudeDeg + 50 / 60;
        fc.pre(Math.abs(limbAltitudeDeg) > 0.05);

        const { status, rise } = findObjectPass(
          { kind: 'planet', body: 'moon' },
          instantMs,
          observer,
        );
        const isInProgress = status !== 'neverRises' && (!rise || rise.instantMs <= instantMs);
        expect(isInProgress).toBe(limbAltitudeDeg > 0);
      }),
      {
        examples: [
          [Date.parse('2029-12-10T05:31Z'), { latitudeDeg: 81, longitudeDeg: 0, elevationM: 0 }],
        ],
      },
    );
  });

  it('orders rise, transit and set, and has not ended, for any object, instant and observer', () => {
    fc.assert(
      fc.property(anySkyObject, anyInstantMs, anyObserver, (object, instantMs, observer) => {
        const { rise, transit, set } = findObjectPass(object, instantMs, observer);
        expect(transit.instantMs).toBeGreaterThanOrEqual(rise?.instantMs ?? -Infinity);
        expect(set?.instantMs ?? Infinity).toBeGreaterThan(Math.max(instantMs, transit.instantMs));
      }),
    );
  });
});

describe('isDayWithoutMoonrise', () => {
  it('finds the one day of January 2027 on which the Moon does not rise in Riyadh', () => {
    const days = Array.from({ length: 31 }, (_, offset) =>
      getDayInterval({ year: 2027, month: 1, day: offset + 1 }, 'Asia/Riyadh'),
    );
    const expectedDays = days.filter(
      ({ startMs }) =>
        !SearchRiseSet(Body.Moon, toReferenceObserver(RIYADH), 1, new Date(startMs), 1),
    );
    expect(expectedDays).toHaveLength(1);
    expect(days.filter((day) => isDayWithoutMoonrise(day, RIYADH))).toEqual(expectedDays);
  });
});
