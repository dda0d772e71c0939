import { smoothHeadingDeg } from './heading-filter';

const filterSamples = (samplesDeg, elapsedMs) =>
  samplesDeg.reduce(
    (previousDeg, sampleDeg) => smoothHeadingDeg(previousDeg, sampleDeg, elapsedMs),
    null,
  );

describe('smoothHeadingDeg', () => {
  it('starts at the first sample', () => {
    expect(smoothHeadingDeg(null, 212, 0)).toBe(212);
  });

  it('crosses north the short way in both directions', () => {
    expect(filterSamples([359, 1], 5000)).toBeCloseTo(361, 6);
    expect(filterSamples([1, 359], 5000)).toBeCloseTo(-1, 6);
  });

  it('accumulates whole turns', () => {
    expect(filterSamples([0, 120, 240, 0, 120, 240, 0], 5000)).toBeCloseTo(720, 6);
  });

  it('attenuates noise that alternates across north', () => {
    const samplesDeg = Array.from({ length: 40 }, (_, index) => (index % 2 ? 356 : 4));
    expect(Math.abs(filterSamples(samplesDeg, 50))).toBeLessThan(1);
  });

  it('responds equally at 5 Hz and 20 Hz', () => {
    expect(filterSamples([0, 90, 90, 90, 90], 50)).toBeCloseTo(filterSamples([0, 90], 200), 9);
  });

  it('holds its value when the clock steps backwards', () => {
    expect(smoothHeadingDeg(10, 20, -60_000)).toBe(10);
  });
});
