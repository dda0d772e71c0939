import { Body, GeoVector } from 'astronomy-engine';

import { computeSeparationDeg } from '@/domain/astronomy/vector';

import {
  computeReferencePosition,
  defineReferenceStar,
  RIYADH,
} from '../../../tests/reference-sky';
import { loadNamedStars } from './load-named-stars';
import { parseSkyObjectId } from './sky-object';
import {
  calculateDirectionJ2000,
  calculateObjectPosition,
  createIsUpPredicate,
} from './sky-object-position';
import { getStarByHip } from './stars';

const INSTANT_MS = Date.parse('2027-01-18T19:30+03:00');

describe('calculateObjectPosition', () => {
  it.each([
    ['star-21421', () => defineReferenceStar({ rightAscensionDeg: 68.98, declinationDeg: 16.509 })],
    [
      'mansion-10',
      () => defineReferenceStar({ rightAscensionDeg: 153.249, declinationDeg: 18.003 }),
    ],
    ['planet-saturn', () => Body.Saturn],
  ])('agrees with astronomy-engine for %s', (id, getReferenceBody) => {
    const expected = computeReferencePosition(getReferenceBody(), INSTANT_MS, RIYADH);
    expect(calculateObjectPosition(parseSkyObjectId(id), INSTANT_MS, RIYADH)).toEqual({
      altitudeDeg: expect.closeTo(expected.altitudeDeg, 1),
      azimuthDeg: expect.closeTo(expected.azimuthDeg, 1),
    });
  });
});

describe('createIsUpPredicate', () => {
  const isUp = createIsUpPredicate(INSTANT_MS, RIYADH);

  it('selects the sky of a January evening', () => {
    const upIds = ['planet-moon', 'constellation-Ori', 'mansion-3'];
    const downIds = ['planet-sun', 'constellation-Sco', 'mansion-17'];
    expect([...upIds, ...downIds].filter((id) => isUp(parseSkyObjectId(id)))).toEqual(upIds);
  });

  it('agrees with astronomy-engine for every named star', () => {
    const hips = loadNamedStars().map(({ hip }) => hip);
    const expectedHips = hips.filter(
      (hip) =>
        computeReferencePosition(defineReferenceStar(getStarByHip(hip)), INSTANT_MS, RIYADH)
          .altitudeDeg > 0,
    );
    expect(hips.filter((hip) => isUp({ kind: 'star', hip }))).toEqual(expectedHips);
  });
});

describe('calculateDirectionJ2000', () => {
  it.each([
    ['moon', Body.Moon],
    ['mars', Body.Mars],
  ])(
    'agrees with astronomy-engine for %s, despite 70 years of precession',
    (body, referenceBody) => {
      const date = new Date('1930-06-01T00:00Z');
      const direction = calculateDirectionJ2000(body, date.getTime());
      expect(computeSeparationDeg(direction, GeoVector(referenceBody, date, true))).toBeLessThan(
        0.01,
      );
    },
  );
});
