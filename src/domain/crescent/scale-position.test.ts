import { getOdehScalePosition, getYallopScalePosition } from './scale-position';

it('maps the middle of Yallop class B to the middle of the fifth of six segments', () => {
  expect(getYallopScalePosition((0.216 - 0.014) / 2)).toBeCloseTo(4.5 / 6);
});

it('maps the Odeh boundaries to the quarters of the scale', () => {
  expect([-0.96, 2, 5.65].map(getOdehScalePosition)).toEqual([0.25, 0.5, 0.75]);
});

it('clamps extreme scores to the ends of the scale', () => {
  expect([-5, 5].map(getYallopScalePosition)).toEqual([0, 1]);
});
