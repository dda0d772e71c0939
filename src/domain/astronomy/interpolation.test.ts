import { interpolateCubic } from './interpolation';

const evaluateCubic = (x: number) => 2 * x ** 3 - 5 * x ** 2 + x - 7;

it.each([-0.5, 0, 0.3, 2.5, 4.9, 5, 5.5])('reproduces a cubic at index %f', (index) => {
  expect(interpolateCubic([0, 1, 2, 3, 4, 5].map(evaluateCubic), index)).toBeCloseTo(
    evaluateCubic(index),
    9,
  );
});

it('uses only the four nearest samples', () => {
  expect(interpolateCubic([99, 1, 1, 1, 1, 99], 2.5)).toBe(1);
});
