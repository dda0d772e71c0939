import { measureErrors, measureShare } from './check';
import { summarizeMeasurement } from './summary';

it('reports the 95th percentile and the maximum of the absolute errors', () => {
  const errors = Array.from({ length: 20 }, (_, index) => index - 20);

  expect(summarizeMeasurement(measureErrors('Sunset', 's', 20, errors))).toEqual({
    quantity: 'Sunset',
    rowCount: 20,
    percentile95: '19 s',
    result: '20 s',
    tolerance: '20 s',
    isPassing: true,
  });
});

it('passes a share equal to its minimum', () => {
  expect(summarizeMeasurement(measureShare('Exact', [true, false], 0.5))).toMatchObject({
    result: '50%',
    isPassing: true,
  });
});

it.each([
  ['a negative error past the tolerance', measureErrors('Sunset', 's', 1, [0, -1.01])],
  ['a NaN error', measureErrors('Sunset', 's', 1, [NaN, 0])],
  ['no errors', measureErrors('Sunset', 's', 1, [])],
  ['one mismatch', measureShare('Status', [true, false])],
  ['no matches', measureShare('Status', [])],
])('fails a measurement with %s', (_name, measurement) => {
  expect(summarizeMeasurement(measurement).isPassing).toBe(false);
});
