import { NORMAL_COLORS, RED_COLORS } from './colors';

const TEXT_TOKENS = [
  'textPrimary',
  'textSecondary',
  'textTertiary',
  'accent',
  'heritage',
  'warning',
  'danger',
];
const BACKGROUND_TOKENS = ['canvas', 'surface', 'surfaceRaised', 'accentSubtle', 'heritageSubtle'];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['normal', NORMAL_COLORS],
  ['red', RED_COLORS],
])('the %s palette', (_name, colors) => {
  it.each(BACKGROUND_TOKENS)('gives all text a contrast of 4.5 on %s', (backgroundToken) => {
    const calculateContrast = (textToken) =>
      (calculateLuminance(colors[textToken]) + 0.05) /
      (calculateLuminance(colors[backgroundToken]) + 0.05);

    expect(TEXT_TOKENS.filter((textToken) => calculateContrast(textToken) < 4.5)).toEqual([]);
  });
});
