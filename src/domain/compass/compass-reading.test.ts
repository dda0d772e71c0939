import { updateCompassReading } from './compass-reading';

/** A phone that lies face up with its top edge to the east, in a horizontal field. */
function createSample(strengthMicrotesla: number) {
  return {
    magneticField: { x: -strengthMicrotesla, y: 0, z: 0 },
    acceleration: { x: 0, y: 0, z: 1 },
  };
}

describe('updateCompassReading', () => {
  it.each([
    [0, true],
    [45, false],
    [200, true],
  ])('gives a field of %i µT the low accuracy flag %s', (strengthMicrotesla, isAccuracyLow) => {
    expect(updateCompassReading(null, createSample(strengthMicrotesla), 0)).toMatchObject({
      isAccuracyLow,
    });
  });

  it('has no heading while the magnetometer reports zeros', () => {
    expect(updateCompassReading(null, createSample(0), 0).magneticHeadingDeg).toBeNull();
  });

  it('keeps the last heading through a sample that defines none', () => {
    const reading = updateCompassReading(null, createSample(45), 0);

    expect(updateCompassReading(reading, createSample(0), 50).magneticHeadingDeg).toBeCloseTo(90);
  });

  it.each([
    [1400, true],
    [1500, false],
  ])('%i ms after interference ends, the low accuracy flag is %s', (instantMs, isAccuracyLow) => {
    const reading = updateCompassReading(null, createSample(200), 0);

    expect(updateCompassReading(reading, createSample(45), instantMs)).toMatchObject({
      isAccuracyLow,
    });
  });

  it('does not report low accuracy when the clock is set back', () => {
    const reading = updateCompassReading(null, createSample(45), 60_000);

    expect(updateCompassReading(reading, createSample(45), 0).isAccuracyLow).toBe(false);
  });
});
