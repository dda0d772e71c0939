import {
  computeSeparationDeg,
  createMatrix,
  rotateAboutZ,
  toUnitVector,
  transformVector,
} from './vector';

it('computes the separation of Arcturus and Spica (Meeus, example 17.a)', () => {
  expect(
    computeSeparationDeg(toUnitVector(213.9154, 19.1825), toUnitVector(201.2983, -11.1614)),
  ).toBeCloseTo(32.793, 3);
});

it('resolves a separation of a microdegree', () => {
  expect(computeSeparationDeg(toUnitVector(10, 0), toUnitVector(10.000001, 0))).toBeCloseTo(
    1e-6,
    10,
  );
});

it('creates the matrix of a rotation', () => {
  const matrix = createMatrix((vector) => rotateAboutZ(vector, Math.PI / 2));

  expect(transformVector(matrix, { x: 1, y: 2, z: 3 })).toEqual({
    x: expect.closeTo(-2),
    y: expect.closeTo(1),
    z: 3,
  });
});
