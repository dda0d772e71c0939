import { getVerdict } from './verdict';

it.each([
  ['A', 'A', 'easy'],
  ['B', 'A', 'clear_sky'],
  ['B', 'B', 'clear_sky'],
  ['C', 'B', 'binoculars'],
  ['D', 'C', 'optical_only'],
  ['E', 'C', 'marginal'],
  ['F', 'C', 'marginal'],
  ['F', 'D', 'not_visible'],
])(
  'combines class %s and zone %s into the verdict %s',
  (visibilityClass, zone, expectedVerdict) => {
    expect(getVerdict({ yallop: { visibilityClass }, odeh: { zone } })).toBe(expectedVerdict);
  },
);
