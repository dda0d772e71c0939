import { Body } from 'astronomy-engine';
import fc from 'fast-check';

import { MS_PER_HOUR } from '@/domain/time/units';

import {
  anyInstantMs,
  anyObserver,
  anySkyObject,
  computeReferencePosition,
  LONDON,
  RIYADH,
  TROMSO,
} from '../../../tests/reference-sky';
import { decideShowOnMap } from './show-on-map';
import { parseSkyObjectId } from './sky-object';
import { calculateObjectPosition } from './sky-object-position';

const getDecision = (id, instant, observer = RIYADH) =>
  decideShowOnMap(parseSkyObjectId(id), Date.parse(instant), observer);

describe('decideShowOnMap', () => {
  it('reports that Canopus never rises in London', () => {
    expect(getDecision('star-30438', '2027-01-18T22:00Z', LONDON)).toEqual({
      status: 'neverRises',
    });
  });

  it('shows al-Shawlah, which stays low in London, at its transit', () => {
    expect(getDecision('mansion-19', '2027-07-01T12:00Z', LONDON)).toMatchObject({
      status: 'staysLow',
      position: {
        altitudeDeg: expect.closeTo(90 - 51.5 - 37.2, 1),
        azimuthDeg: expect.closeTo(180, 1),
      },
    });
  });

  it('keeps the time for an object that is high in a dark sky', () => {
    expect(getDecision('mansion-3', '2027-01-18T19:30+03:00').status).toBe('upNow');
  });

  it.each([
    ['belowHorizon', '2027-01-18T09:00+03:00'],
    ['daylight', '2027-01-18T16:00+03:00'],
    ['low', '2027-01-18T02:15+03:00'],
  ])('moves to the dark transit of al-Thurayya with the reason %s', (expectedReason, instant) => {
    expect(getDecision('mansion-3', instant)).toMatchObject({
      status: 'bestDarkMoment',
      reason: expectedReason,
      instantMs: expect.closeTo(Date.parse('2027-01-18T19:50+03:00'), -5.5),
    });
  });

  it('moves to the end of darkness for an object that transits after dawn', () => {
    const { status, instantMs } = getDecision('mansion-18', '2027-01-18T19:30+03:00');
    expect(status).toBe('bestDarkMoment');
    expect(computeReferencePosition(Body.Sun, instantMs, RIYADH).altitudeDeg).toBeCloseTo(-12, 2);
  });

  it("reports the Sun's own mansion as lost in daylight, at its transit", () => {
    expect(getDecision('mansion-22', '2027-01-25T19:30+03:00')).toMatchObject({
      status: 'lostInDaylight',
      position: { azimuthDeg: expect.closeTo(180, 1) },
    });
  });

  it('reports a star as lost in daylight under the midnight Sun', () => {
    expect(getDecision('star-91262', '2027-06-21T22:00Z', TROMSO).status).toBe('lostInDaylight');
  });

  it.each([
    ['the Sun just after sunrise', 'planet-sun', '2027-01-18T07:00+03:00'],
    ['the Sun two minutes before sunset', 'planet-sun', '2027-01-18T17:26+03:00'],
    ['the Moon by day', 'planet-moon', '2027-01-18T15:00+03:00'],
    ['a young crescent low in twilight', 'planet-moon', '2027-01-09T18:05+03:00'],
  ])('keeps the time for %s', (_description, id, instant) => {
    expect(getDecision(id, instant).status).toBe('upNow');
  });

  it.each(['planet-sun', 'planet-moon'])(
    'moves to the next transit of %s on the night of a new Moon',
    (id) => {
      expect(getDecision(id, '2027-01-07T23:00+03:00')).toMatchObject({
        status: 'nextTransit',
        reason: 'belowHorizon',
        position: { azimuthDeg: expect.closeTo(180, 1) },
      });
    },
  );

  it('shows any object that rises above the horizon, within 26 hours', () => {
    fc.assert(
      fc.property(anySkyObject, anyInstantMs, anyObserver, (object, instantMs, observer) => {
        const decision = decideShowOnMap(object, instantMs, observer);
        fc.pre(decision.status !== 'neverRises');
        const shownMs = decision.instantMs ?? instantMs;
        expect(calculateObjectPosition(object, shownMs, observer).altitudeDeg).toBeGreaterThan(0);
        expect(shownMs).toBeGreaterThanOrEqual(instantMs);
        expect(shownMs).toBeLessThan(instantMs + 26 * MS_PER_HOUR);
      }),
    );
  });

  it('does not load the star catalogue for a mansion', () => {
    jest.isolateModules(() => {
      const loadCatalog = jest.fn();
      jest.doMock('@assets/data/stars.json', loadCatalog);
      jest.requireActual('./show-on-map').decideShowOnMap({ kind: 'mansion', index: 3 }, 0, RIYADH);
      jest.dontMock('@assets/data/stars.json');
      expect(loadCatalog).not.toHaveBeenCalled();
    });
  });
});
