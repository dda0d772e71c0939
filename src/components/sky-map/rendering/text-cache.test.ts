import { NORMAL_COLORS } from '@/theme/colors';

import { createTestParagraphBuilder, readPicturePixels } from '../../../../tests/skia-fixtures';
import { createTextLine } from './label-text';
import { createTextSprite } from './text-cache';

const SIZE = 160;
const CONTEXT = { language: 'en', fontScale: 1 };
const ARABIC_LINE = createTextLine('الثريا', 'selectedMansion', CONTEXT);
const LATIN_LINE = createTextLine('Pleiades 3', 'selectedHeritageCaption', CONTEXT);

const createSprite = (lines, direction = 'ltr') =>
  createTextSprite(createTestParagraphBuilder(direction), lines, NORMAL_COLORS, false);

/** Returns the box of the painted pixels, relative to the sprite's centre. */
function measureInk(lines, direction) {
  const { picture } = createSprite(lines, direction);
  const pixels = readPicturePixels(
    picture,
    { width: SIZE, height: SIZE },
    { x: SIZE / 2, y: SIZE / 2 },
  );
  const inkIndices = [...Array(SIZE * SIZE).keys()].filter((index) => pixels[4 * index + 3] > 64);
  const xs = inkIndices.map((index) => (index % SIZE) - SIZE / 2);
  const ys = inkIndices.map((index) => Math.floor(index / SIZE) - SIZE / 2);
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs) + 1,
    bottom: Math.max(...ys) + 1,
  };
}

describe.each(['ltr', 'rtl'])(
  'a label of Arabic and Latin lines, in a %s interface',
  (direction) => {
    const arabicInk = measureInk([ARABIC_LINE, { ...LATIN_LINE, text: ' ' }], direction);
    const latinInk = measureInk([{ ...ARABIC_LINE, text: ' ' }, LATIN_LINE], direction);

    it('joins the Arabic letters', () => {
      const unjoinedLine = { ...ARABIC_LINE, text: [...ARABIC_LINE.text].join('\u200C') };

      expect(createSprite([ARABIC_LINE], direction).width).toBeLessThan(
        0.6 * createSprite([unjoinedLine], direction).width,
      );
    });

    it('keeps the lines apart', () => {
      expect(arabicInk.bottom).toBeLessThanOrEqual(latinInk.top);
    });

    it('centres both lines on the anchor', () => {
      const offsets = [arabicInk, latinInk].map(({ left, right }) => Math.abs(left + right) / 2);

      expect(Math.max(...offsets)).toBeLessThanOrEqual(1.5);
    });
  },
);
