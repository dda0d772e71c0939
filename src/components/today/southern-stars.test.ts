import {
  computeReferencePosition,
  defineReferenceStar,
  RIYADH,
} from '../../../tests/reference-sky';
import { projectSouthernStars } from './southern-stars';

const SIZE = 400;
const SIRIUS = { rightAscensionDeg: 101.287, declinationDeg: -16.716 };

function projectSirius(instantMs: number) {
  return projectSouthernStars(RIYADH, instantMs, SIZE, SIZE).find((star) => star.starIndex === 0);
}

test('a star on the meridian stands in the middle, at its stereographic height', () => {
  const transitMs = Date.parse('2027-01-18T22:47+03:00');
  const { altitudeDeg } = computeReferencePosition(defineReferenceStar(SIRIUS), transitMs, RIYADH);

  const sirius = projectSirius(transitMs)!;

  expect(Math.abs(sirius.x - SIZE / 2)).toBeLessThan(3);
  expect(SIZE - sirius.y).toBeCloseTo(SIZE * Math.tan((altitudeDeg * Math.PI) / 360), 0);
});

test('a star in the east is on the left', () => {
  expect(projectSirius(Date.parse('2027-01-18T21:00+03:00'))!.x).toBeLessThan(SIZE / 3);
});

test('a star below the horizon is left out', () => {
  expect(projectSirius(Date.parse('2027-07-18T23:00+03:00'))).toBeUndefined();
});
