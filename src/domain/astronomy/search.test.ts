import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../time/units';
import { findCrossings, findZeroNearMs } from './search';

const DAY = { startMs: 0, endMs: MS_PER_DAY };
const STEP_MS = 3 * MS_PER_HOUR;

/** A daily sinusoid that is positive within `halfWidthMs` of `peakMs`. */
const createSinusoid = (peakMs: number, halfWidthMs: number) => (instantMs: number) =>
  Math.cos((2 * Math.PI * (instantMs - peakMs)) / MS_PER_DAY) -
  Math.cos((2 * Math.PI * halfWidthMs) / MS_PER_DAY);

describe('findCrossings', () => {
  it.each([
    ['well separated', 700, 310],
    ['within one step', 610, 2],
    ['within the first step', 10, 2],
    ['within the last step', 1430, 2],
  ])('finds two zeros that are %s', (_name, peakMinutes, halfWidthMinutes) => {
    const [peakMs, halfWidthMs] = [peakMinutes * MS_PER_MINUTE, halfWidthMinutes * MS_PER_MINUTE];

    expect(findCrossings(createSinusoid(peakMs, halfWidthMs), DAY, STEP_MS)).toEqual([
      { instantMs: expect.closeTo(peakMs - halfWidthMs, -2), isAscending: true },
      { instantMs: expect.closeTo(peakMs + halfWidthMs, -2), isAscending: false },
    ]);
  });

  it('finds nothing when the maximum is just below zero', () => {
    const getValue = (instantMs: number) => createSinusoid(10 * MS_PER_HOUR, 0)(instantMs) - 1e-9;

    expect(findCrossings(getValue, DAY, STEP_MS)).toEqual([]);
  });

  it.each([1, -1])('reports a zero on a sample once, for slope %i', (slope) => {
    expect(findCrossings((instantMs) => slope * (instantMs - STEP_MS), DAY, STEP_MS)).toEqual([
      { instantMs: STEP_MS, isAscending: slope > 0 },
    ]);
  });

  it.each([
    [1, 0],
    [-1, 0],
    [1, -0.2],
  ])('assigns a zero on a boundary to one interval (slope %i, offset %f ms)', (slope, offsetMs) => {
    const getValue = (instantMs: number) => slope * (instantMs - MS_PER_DAY - offsetMs);
    const nextDay = { startMs: MS_PER_DAY, endMs: 2 * MS_PER_DAY };

    expect([DAY, nextDay].flatMap((day) => findCrossings(getValue, day, STEP_MS))).toHaveLength(1);
  });
});

describe('findZeroNearMs', () => {
  it('converges when the rate differs from the mean rate', () => {
    expect(findZeroNearMs((instantMs) => 1.15 * (instantMs - MS_PER_DAY), 0, 1)).toBe(MS_PER_DAY);
  });

  it('returns an estimate that is already the zero', () => {
    expect(findZeroNearMs((instantMs) => instantMs - 5000, 5000, 1)).toBe(5000);
  });

  it('throws when there is no zero', () => {
    expect(() => findZeroNearMs(() => MS_PER_DAY, 0, 1)).toThrow('getValue has no zero');
  });
});
