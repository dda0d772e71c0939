import fc from 'fast-check';

import { anyInstantMs, anyObserver, LONDON, RIYADH } from '../../../tests/reference-sky';
import { decideShowOnMap } from './show-on-map';
import { parseSkyObjectId } from './sky-object';
import { calculateViewingOutlook } from './viewing-outlook';

const JANUARY_EVENING = '2027-01-18T19:30+03:00';

function getAdvice(id, isoInstant = JANUARY_EVENING, observer = RIYADH) {
  return calculateViewingOutlook(parseSkyObjectId(id), Date.parse(isoInstant), observer).advice;
}

describe('the advice of calculateViewingOutlook', () => {
  it.each([
    ['Sirius, which is up', 'star-32349', 'now'],
    ['Spica, which rises at midnight', 'star-65474', 'later'],
    ['the mansion that holds the Sun', 'mansion-21', 'daylightOnly'],
    ['Acrux, which culminates 2° up', 'star-60718', 'low'],
  ])('on a January evening in Riyadh, for %s', (_name, id, expectedStatus) => {
    expect(getAdvice(id).status).toBe(expectedStatus);
  });

  it('says that Canopus never rises in London', () => {
    expect(getAdvice('star-30438', JANUARY_EVENING, LONDON)).toEqual({ status: 'neverRises' });
  });

  it('gives no direction for the Sun', () => {
    expect(getAdvice('planet-sun', '2027-01-18T12:00+03:00')).toEqual({ status: 'unsafe' });
  });

  it('points to a gibbous Moon in daylight', () => {
    expect(getAdvice('planet-moon', '2027-01-18T16:00+03:00').status).toBe('now');
  });

  it('gives no direction for the Moon during the solar eclipse of 2 August 2027', () => {
    expect(getAdvice('planet-moon', '2027-08-02T13:00+03:00')).toEqual({ status: 'daylightOnly' });
  });

  it('waits for darkness before it points to a thin crescent', () => {
    expect(getAdvice('planet-moon', '2027-01-10T12:00+03:00').moment.sunAltitudeDeg).toBeCloseTo(
      -12,
      1,
    );
  });

  it.each([
    ['the faint Pleiades beside a gibbous Moon', 'mansion-3', 'moonGlare'],
    ['bright Aldebaran near the Moon', 'star-21421', 'moonNearby'],
    ['Neptune', 'planet-neptune', 'needsOpticalAid'],
    ['Sirius, far from the Moon', 'star-32349', undefined],
  ])('chooses the hint for %s', (_name, id, expectedType) => {
    expect(getAdvice(id).hint?.type).toBe(expectedType);
  });

  it('names the daytime transit of al-Na‘ā’im, which is only low before dawn', () => {
    expect(getAdvice('mansion-20')).toMatchObject({
      status: 'highestInDaylight',
      transit: { azimuthDeg: expect.closeTo(180, 1) },
    });
  });

  it('names for a mansion no instant but the one to which Show on map moves', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 28 }),
        anyInstantMs,
        anyObserver,
        (index, instantMs, observer) => {
          const object = { kind: 'mansion', index };
          const { advice } = calculateViewingOutlook(object, instantMs, observer);
          const event = advice.moment ?? advice.transit;
          fc.pre(event !== undefined);

          const decision = decideShowOnMap(object, instantMs, observer);
          expect(event.instantMs).toBe(decision.instantMs ?? instantMs);
        },
      ),
      { examples: [[20, Date.parse(JANUARY_EVENING), RIYADH]] },
    );
  });
});
