import {
  Body,
  GeoVector,
  Illumination,
  RotateVector,
  Rotation_EQJ_ECL,
  SetDeltaTFunction,
  SphereFromVector,
} from 'astronomy-engine';
import fc from 'fast-check';

import { MS_PER_DAY } from '@/domain/time/units';

import { anyInstantMs } from '../../../tests/reference-sky';
import {
  calculateVisitPhase,
  findCurrentMansionIndex,
  findCurrentVisit,
  findFollowingVisit,
  findMansionVisit,
  listMansionVisits,
} from './visits';

const INSTANT_MS = Date.parse('2027-01-18T16:30Z');

// The observed value. astronomy-engine's own prediction for 2027 is six seconds larger.
SetDeltaTFunction(() => 69.1);

function computeReferenceIndex(body, instantMs) {
  const vector = RotateVector(Rotation_EQJ_ECL(), GeoVector(body, new Date(instantMs), true));
  return Math.floor(((SphereFromVector(vector).lon + 332.5) % 360) / (360 / 28)) + 1;
}

describe('findCurrentMansionIndex', () => {
  it.each([
    ['1930-06-01T00:00Z', 8],
    ['2000-01-01T12:00Z', 16],
    ['2026-02-18T18:00Z', 25],
    ['2027-01-18T06:00Z', 3],
    ['2027-08-02T00:00Z', 8],
    ['2120-03-01T00:00Z', 26],
  ])('puts the Moon of %s in mansion %d', (instant, expectedIndex) => {
    expect(findCurrentMansionIndex('moon', Date.parse(instant))).toBe(expectedIndex);
  });
});

describe.each([
  { body: 'moon', referenceBody: Body.Moon, toleranceMs: 10_000, periodDays: 27.32 },
  { body: 'sun', referenceBody: Body.Sun, toleranceMs: 60_000, periodDays: 365.26 },
] as const)('visits of the $body', ({ body, referenceBody, toleranceMs, periodDays }) => {
  it(`start within ${toleranceMs} ms of the entry by astronomy-engine`, () => {
    for (const { index, startMs } of listMansionVisits(body, INSTANT_MS)) {
      expect(computeReferenceIndex(referenceBody, startMs - toleranceMs)).not.toBe(index);
      expect(computeReferenceIndex(referenceBody, startMs + toleranceMs)).toBe(index);
    }
  });

  it('have exactly one current mansion', () => {
    fc.assert(
      fc.property(anyInstantMs, (instantMs) => {
        const currentIndices = listMansionVisits(body, instantMs)
          .filter(({ startMs, endMs }) => startMs <= instantMs && instantMs < endMs)
          .map(({ index }) => index);
        expect(currentIndices).toEqual([findCurrentMansionIndex(body, instantMs)]);
      }),
    );
  });

  it('join without a gap, from 28 to 1 too', () => {
    fc.assert(
      fc.property(anyInstantMs, (instantMs) => {
        const visits = listMansionVisits(body, instantMs);
        expect(visits).toHaveLength(28);
        expect(visits.slice(1)).toMatchObject(
          visits
            .slice(0, -1)
            .map(({ index, endMs }) => ({ index: (index % 28) + 1, startMs: endMs })),
        );
      }),
    );
  });

  it('contain the instant even within milliseconds of a boundary', () => {
    for (const { endMs: boundaryMs } of listMansionVisits(body, INSTANT_MS)) {
      for (const offsetMs of [-50, -1, 0, 1, 50]) {
        const visit = findCurrentVisit(body, boundaryMs + offsetMs);
        expect(visit.startMs).toBeLessThanOrEqual(boundaryMs + offsetMs);
        expect(visit.endMs).toBeGreaterThan(boundaryMs + offsetMs);
      }
    }
  });

  it('are the same for a single mansion as in the list', () => {
    fc.assert(
      fc.property(anyInstantMs, fc.nat(27), (instantMs, offset) => {
        const listedVisit = listMansionVisits(body, instantMs)[offset];
        const visit = findMansionVisit(body, listedVisit.index, instantMs);
        expect(Math.abs(visit.startMs - listedVisit.startMs)).toBeLessThan(1000);
        expect(Math.abs(visit.endMs - listedVisit.endMs)).toBeLessThan(1000);
      }),
    );
  });

  it('recur after one sidereal period', () => {
    const visit = findMansionVisit(body, 3, INSTANT_MS);
    const { startMs } = findFollowingVisit(body, visit);
    expect((startMs - visit.startMs) / MS_PER_DAY).toBeCloseTo(periodDays, 0);
    expect(computeReferenceIndex(referenceBody, startMs - toleranceMs)).toBe(2);
    expect(computeReferenceIndex(referenceBody, startMs + toleranceMs)).toBe(3);
  });
});

describe('findMansionVisit', () => {
  it('rejects an index outside 1..28', () => {
    expect(() => findMansionVisit('moon', 29, INSTANT_MS)).toThrow(RangeError);
  });
});

describe('calculateVisitPhase', () => {
  it('gives the illumination at the middle of each visit', () => {
    for (const visit of listMansionVisits('moon', INSTANT_MS)) {
      const expected = Illumination(Body.Moon, new Date((visit.startMs + visit.endMs) / 2));
      expect(calculateVisitPhase(visit).illuminatedFraction).toBeCloseTo(
        expected.phase_fraction,
        2,
      );
    }
  });
});
