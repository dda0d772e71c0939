import { applyOpacity, convertToRed, interpolateColor } from './color-math';

const STOPS = [
  [0, '#000000'],
  [10, '#C86432'],
];

describe('interpolateColor', () => {
  it('mixes each channel between two stops', () => {
    expect(interpolateColor(STOPS, 5)).toBe('#643219');
  });

  it.each([
    [-1, '#000000'],
    [11, '#C86432'],
  ])('holds the end colour at position %d', (position, expectedColor) => {
    expect(interpolateColor(STOPS, position)).toBe(expectedColor);
  });
});

describe('applyOpacity', () => {
  it('appends the alpha channel', () => {
    expect(applyOpacity('#45CF82', 0.2)).toBe('#45CF8233');
  });
});

describe('convertToRed', () => {
  it('keeps the brightness of a grey', () => {
    expect(convertToRed('#808080')).toBe('#800000');
  });
});
