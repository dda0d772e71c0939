import { Body } from 'astronomy-engine';

import { normalizeSignedDegrees, RADIANS_PER_DEGREE } from '@/domain/astronomy/angles';

import { computeReferencePosition, RIYADH } from '../../../tests/reference-sky';
import { ALL_LAYERS, EVENING_MS } from '../../../tests/sky-map-fixtures';
import { computeSkyScene } from './sky-scene';

const NO_LAYERS = { constellationLines: false, names: false, mansions: false, milkyWay: false };

/** The initial great-circle course, measured from the zenith towards increasing azimuth. */
function computeCourseDeg(start, end) {
  const [startAltitude, endAltitude, azimuthDifference] = [
    start.altitudeDeg,
    end.altitudeDeg,
    end.azimuthDeg - start.azimuthDeg,
  ].map((angleDeg) => angleDeg * RADIANS_PER_DEGREE);
  const courseRad = Math.atan2(
    Math.sin(azimuthDifference),
    Math.cos(startAltitude) * Math.tan(endAltitude) -
      Math.sin(startAltitude) * Math.cos(azimuthDifference),
  );
  return courseRad / RADIANS_PER_DEGREE;
}

describe('computeSkyScene', () => {
  it.each(['2027-01-18T23:30+03:00', '2027-02-09T18:30+03:00', '2027-02-01T05:00+03:00'])(
    'turns the Moon’s bright limb towards the Sun at %s',
    (isoInstant) => {
      const instantMs = Date.parse(isoInstant);
      const moon = computeReferencePosition(Body.Moon, instantMs, RIYADH);
      const sun = computeReferencePosition(Body.Sun, instantMs, RIYADH);
      // The projection keeps angles, and on it the zenith lies at 90° minus the azimuth.
      const expectedAngleDeg = 90 - moon.azimuthDeg + computeCourseDeg(moon, sun);

      const { brightLimbDeg } = computeSkyScene(instantMs, RIYADH, ALL_LAYERS).moonAngles;

      expect(normalizeSignedDegrees(brightLimbDeg - expectedAngleDeg)).toBeCloseTo(0, 0);
    },
  );

  it('omits the layers that are off', () => {
    const scene = computeSkyScene(EVENING_MS, RIYADH, { layers: NO_LAYERS, selectedObject: null });

    expect(scene).toMatchObject({
      constellationLines: null,
      mansionBand: null,
      milkyWayAxes: null,
    });
  });

  it('adds the band for a selected mansion although its layer is off', () => {
    const selectedObject = { kind: 'mansion', index: 3 };

    const scene = computeSkyScene(EVENING_MS, RIYADH, { layers: NO_LAYERS, selectedObject });

    expect(scene.mansionBand.sectorCenters).toHaveLength(2 * 28);
  });
});
