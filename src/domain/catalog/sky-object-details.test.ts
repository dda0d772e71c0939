import { Body, Equator, Illumination } from 'astronomy-engine';

import { RIYADH, toReferenceObserver } from '../../../tests/reference-sky';
import { parseSkyObjectId } from './sky-object';
import { calculateObjectDetails } from './sky-object-details';

const DATE = new Date('2027-01-18T19:30+03:00');

const calculateDetails = (id) =>
  calculateObjectDetails(parseSkyObjectId(id), DATE.getTime(), RIYADH);

describe('calculateObjectDetails', () => {
  it('gives a star its catalogue values and the mansion that it marks', () => {
    expect(calculateDetails('star-21421')).toMatchObject({
      isUp: true,
      magnitude: 0.87,
      equinox: 'J2000',
      equatorial: { rightAscensionDeg: expect.closeTo(68.98, 2) },
      distance: { value: expect.closeTo(65, 0), unit: 'lightYear' },
      mansionIndex: 4,
    });
  });

  it('gives a planet its apparent position, magnitude and distance', () => {
    const { ra } = Equator(Body.Jupiter, DATE, toReferenceObserver(RIYADH), true, true);
    const illumination = Illumination(Body.Jupiter, DATE);
    expect(calculateDetails('planet-jupiter')).toMatchObject({
      equinox: 'ofDate',
      equatorial: { rightAscensionDeg: expect.closeTo(ra * 15, 2) },
      magnitude: expect.closeTo(illumination.mag, 0),
      distance: { value: expect.closeTo(illumination.geo_dist, 2), unit: 'au' },
    });
  });

  it('gives the Moon its distance in kilometres and its current mansion', () => {
    const expectedKm = Illumination(Body.Moon, DATE).geo_dist * 149_597_870.7;
    expect(calculateDetails('planet-moon')).toMatchObject({
      distance: { value: expect.closeTo(expectedKm, -2), unit: 'km' },
      mansionIndex: 3,
    });
  });

  it('gives a constellation no magnitude or distance', () => {
    expect(calculateDetails('constellation-Sco')).toMatchObject({
      isUp: false,
      magnitude: null,
      distance: null,
    });
  });
});
