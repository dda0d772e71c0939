import { Body } from 'astronomy-engine';
import fc from 'fast-check';

import {
  anyInstantMs,
  anyObserver,
  anySkyObject,
  computeReferencePosition,
  RIYADH,
} from '../../../tests/reference-sky';
import { calculateAltitudeCurve } from './altitude-curve';
import { findObjectPass } from './sky-object-pass';

describe('calculateAltitudeCurve', () => {
  const moon = { kind: 'planet', body: 'moon' } as const;
  const eveningMs = Date.parse('2027-01-18T19:30+03:00');
  const { samples, darkIntervals } = calculateAltitudeCurve(
    moon,
    findObjectPass(moon, eveningMs, RIYADH),
    eveningMs,
    RIYADH,
  );

  it("follows the Moon's altitude", () => {
    expect(samples.length).toBeGreaterThan(100);
    for (const { instantMs, altitudeDeg } of samples) {
      expect(altitudeDeg).toBeCloseTo(
        computeReferencePosition(Body.Moon, instantMs, RIYADH).altitudeDeg,
        2,
      );
    }
  });

  it('marks as dark the samples with the Sun 12° below the horizon', () => {
    for (const { instantMs } of samples) {
      expect(
        darkIntervals.some(({ startMs, endMs }) => startMs <= instantMs && instantMs <= endMs),
      ).toBe(computeReferencePosition(Body.Sun, instantMs, RIYADH).altitudeDeg <= -12);
    }
  });

  it('spans the instant and every event of the pass', () => {
    fc.assert(
      fc.property(anySkyObject, anyInstantMs, anyObserver, (object, instantMs, observer) => {
        const pass = findObjectPass(object, instantMs, observer);
        const { interval } = calculateAltitudeCurve(object, pass, instantMs, observer);
        for (const event of [{ instantMs }, pass.rise, pass.transit, pass.set].filter(Boolean)) {
          expect(event.instantMs).toBeGreaterThanOrEqual(interval.startMs);
          expect(event.instantMs).toBeLessThan(interval.endMs);
        }
      }),
    );
  });
});
