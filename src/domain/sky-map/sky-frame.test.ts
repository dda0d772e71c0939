import { Body, Observer, SearchRiseSet } from 'astronomy-engine';
import fc from 'fast-check';

import { getStarIndex } from '@/domain/catalog/stars';

import {
  anyInstantMs,
  anyObserver,
  computeReferencePosition,
  RIYADH,
} from '../../../tests/reference-sky';
import {
  computeReferenceStarPosition,
  EVENING_MS,
  HIPS,
  toExpectedMapPoint,
} from '../../../tests/sky-map-fixtures';
import { getDistance } from './plane';
import { getPoint, isAboveHorizon } from './projection';
import { computeSkyFrame, getBody } from './sky-frame';

const AMMAN = { latitudeDeg: 31.95, longitudeDeg: 35.93, elevationM: 0 };

/** A sixth of a point on the whole disc. */
const TOLERANCE = 0.001;

const getStarPoint = (hip, instantMs, observer) =>
  getPoint(computeSkyFrame(instantMs, observer).starPoints, getStarIndex(hip));

describe('computeSkyFrame', () => {
  it('puts a star where astronomy-engine does, at any time and place', () => {
    fc.assert(
      fc.property(anyInstantMs, anyObserver, (instantMs, observer) => {
        const position = computeReferenceStarPosition(HIPS.aldebaran, instantMs, observer);
        fc.pre(position.altitudeDeg > 0.1);

        const point = getStarPoint(HIPS.aldebaran, instantMs, observer);

        expect(getDistance(point, toExpectedMapPoint(position))).toBeLessThan(TOLERANCE);
      }),
    );
  });

  it.each([
    ['moon', Body.Moon],
    ['jupiter', Body.Jupiter],
    ['saturn', Body.Saturn],
  ])('puts the body %s where astronomy-engine does', (id, body) => {
    const expectedPoint = toExpectedMapPoint(computeReferencePosition(body, EVENING_MS, RIYADH));

    const { point } = getBody(computeSkyFrame(EVENING_MS, RIYADH), id);

    expect(getDistance(point, expectedPoint)).toBeLessThan(TOLERANCE);
  });

  it('shows Polaris 32° above the north from Amman', () => {
    const { x, y } = getStarPoint(HIPS.polaris, EVENING_MS, AMMAN);
    const altitudeDeg = 90 - (Math.atan(-y) * 360) / Math.PI;

    expect(Math.abs(altitudeDeg - 32)).toBeLessThan(1);
    expect(x).toBeCloseTo(0, 1);
  });

  it('keeps the Sun up until its upper limb sets', () => {
    const observer = new Observer(RIYADH.latitudeDeg, RIYADH.longitudeDeg, 0);
    const sunsetMs = SearchRiseSet(Body.Sun, observer, -1, new Date(EVENING_MS), 1).date.getTime();

    const frames = [-30_000, 30_000].map((offsetMs) =>
      computeSkyFrame(sunsetMs + offsetMs, RIYADH),
    );

    expect(frames.map((frame) => getBody(frame, 'sun').isUp)).toEqual([true, false]);
  });

  it('leaves out a star below the horizon', () => {
    expect(isAboveHorizon(getStarPoint(HIPS.antares, EVENING_MS, RIYADH))).toBe(false);
  });
});
