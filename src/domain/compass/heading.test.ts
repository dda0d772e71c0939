import fc from 'fast-check';

import { normalizeSignedDegrees, RADIANS_PER_DEGREE } from '../astronomy/angles';
import { calculateMagneticHeadingDeg, convertIosAcceleration, isFieldPlausible } from './heading';

/** World vectors as (east, magnetic north, up). The field is Amman's: 45 µT, dipping 49°. */
const AMMAN_FIELD = { x: 0, y: 29.5, z: -34 };
const UP = { x: 0, y: 0, z: 1 };
const DOWN = { x: 0, y: 0, z: -1 };

function rotatePair(first, second, angleDeg) {
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  return [first * cosine - second * sine, first * sine + second * cosine];
}

/** Expresses a world vector in the axes of a phone that is turned, then raised, then rolled. */
function createSample(vector, { headingDeg, pitchDeg = 0, rollDeg = 0 }) {
  const [right, ahead] = rotatePair(vector.x, vector.y, headingDeg);
  const [y, outward] = rotatePair(ahead, vector.z, -pitchDeg);
  const [x, z] = rotatePair(right, outward, rollDeg);
  return { x, y, z };
}

const measureAndroidHeadingDeg = (pose) =>
  calculateMagneticHeadingDeg(createSample(AMMAN_FIELD, pose), createSample(UP, pose));
const measureIosHeadingDeg = (pose) =>
  calculateMagneticHeadingDeg(
    createSample(AMMAN_FIELD, pose),
    convertIosAcceleration(createSample(DOWN, pose)),
  );

const createAngleArbitrary = (min, max) => fc.integer({ min, max });

describe.each([
  ['Android', measureAndroidHeadingDeg],
  ['iOS', measureIosHeadingDeg],
])('the heading from %s samples', (_platform, measureHeadingDeg) => {
  function expectPoseHeading(pose) {
    expect(normalizeSignedDegrees(measureHeadingDeg(pose) - pose.headingDeg)).toBeCloseTo(0, 6);
  }

  it('follows the top edge of a tilted phone', () => {
    const poses = fc.record({
      headingDeg: createAngleArbitrary(0, 359),
      pitchDeg: createAngleArbitrary(-40, 40),
      rollDeg: createAngleArbitrary(-30, 30),
    });
    fc.assert(fc.property(poses, expectPoseHeading));
  });

  it('is constant while the phone is raised from flat through upright to overhead', () => {
    for (let pitchDeg = 0; pitchDeg <= 180; pitchDeg++)
      expectPoseHeading({ headingDeg: 161, pitchDeg });
  });

  it('has no jump while a rolled phone is raised', () => {
    for (let pitchDeg = 0; pitchDeg < 180; pitchDeg++) {
      const beforeDeg = measureHeadingDeg({ headingDeg: 161, pitchDeg, rollDeg: 10 });
      const afterDeg = measureHeadingDeg({ headingDeg: 161, pitchDeg: pitchDeg + 1, rollDeg: 10 });
      expect(Math.abs(afterDeg - beforeDeg)).toBeLessThan(1);
    }
  });

  it.each([359, 359.9, 0.1, 1])('reads %d° beside north', (headingDeg) => {
    expect(measureHeadingDeg({ headingDeg, pitchDeg: 30 })).toBeCloseTo(headingDeg, 6);
  });
});

describe('calculateMagneticHeadingDeg', () => {
  it('faces east when north is to the left of a flat phone', () => {
    expect(calculateMagneticHeadingDeg({ x: -30, y: 0, z: -34 }, UP)).toBe(90);
  });

  it('follows the back of a phone standing on its side', () => {
    expect(calculateMagneticHeadingDeg({ x: -34, y: 0, z: 30 }, { x: 9.81, y: 0, z: 0 })).toBe(180);
  });

  it.each([
    ['a zero field', { x: 0, y: 0, z: 0 }, UP],
    ['a vertical field', { x: 0, y: 0, z: -55 }, UP],
    ['free fall', AMMAN_FIELD, { x: 0, y: 0, z: 0 }],
    ['a NaN sample', { x: NaN, y: 30, z: 0 }, UP],
  ])('returns null for %s', (_description, magneticField, acceleration) => {
    expect(calculateMagneticHeadingDeg(magneticField, acceleration)).toBeNull();
  });
});

describe('isFieldPlausible', () => {
  it('accepts the 45 µT of Amman', () => {
    expect(isFieldPlausible(AMMAN_FIELD)).toBe(true);
  });

  it.each([0, 200])('rejects %d µT', (strengthMicrotesla) => {
    expect(isFieldPlausible({ x: 0, y: strengthMicrotesla, z: 0 })).toBe(false);
  });
});
