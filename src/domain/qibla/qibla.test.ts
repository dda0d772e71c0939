import { Coordinates, Qibla as calculatePeerBearingDeg } from 'adhan';
import fc from 'fast-check';

import { normalizeSignedDegrees } from '../astronomy/angles';
import { calculateQibla } from './qibla';

describe('calculateQibla', () => {
  it('gives London 119.0° and 4,792 km from its coordinates alone', () => {
    expect(calculateQibla({ latitudeDeg: 51.5, longitudeDeg: -0.1 })).toEqual({
      kind: 'bearing',
      bearingDeg: expect.closeTo(119.011, 3),
      distanceKm: expect.closeTo(4791.693, 3),
    });
  });

  it('agrees with adhan across the globe', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -89, max: 89 }),
        fc.integer({ min: -180, max: 180 }),
        (latitudeDeg, longitudeDeg) => {
          const expectedDeg = calculatePeerBearingDeg(new Coordinates(latitudeDeg, longitudeDeg));
          const { bearingDeg } = calculateQibla({ latitudeDeg, longitudeDeg });
          expect(normalizeSignedDegrees(bearingDeg - expectedDeg)).toBeCloseTo(0, 1);
        },
      ),
    );
  });

  it.each([
    ['kaaba', 21.4225, 39.8262],
    ['kaaba', 21.4233, 39.8262],
    ['antipode', -21.4225, -140.1738],
    ['pole', 90, 12],
    ['pole', -89.9995, -70],
  ])('has no bearing at the %s (%d, %d)', (kind, latitudeDeg, longitudeDeg) => {
    expect(calculateQibla({ latitudeDeg, longitudeDeg })).toEqual({
      kind,
      distanceKm: expect.any(Number),
    });
  });

  it('points south from 111 m north of the Kaaba', () => {
    expect(calculateQibla({ latitudeDeg: 21.4235, longitudeDeg: 39.8262 })).toMatchObject({
      bearingDeg: 180,
    });
  });
});
