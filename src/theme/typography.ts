import type { Script } from '@/domain/language';

import type { FontWeight } from './fonts';

interface TypeStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
}

const TYPE_STYLES = {
  display: { fontSize: 52, lineHeight: 58, weight: 'light' },
  headline: { fontSize: 34, lineHeight: 42, weight: 'regular' },
  title: { fontSize: 26, lineHeight: 32, weight: 'semibold' },
  metric: { fontSize: 22, lineHeight: 28, weight: 'regular' },
  heading: { fontSize: 18, lineHeight: 24, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  story: { fontSize: 16, lineHeight: 25, weight: 'regular' },
  subhead: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  mapLabel: { fontSize: 11, lineHeight: 15, weight: 'regular' },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_STYLES;

/** Amiri's own line height. Phones clip its vowel marks in a shorter line; use negative margins. */
export const HERITAGE_LINE_HEIGHT_EM = 1.76;

/** Phones clip glyphs to the line box, and Arabic letters rise and descend further than Latin. */
const MIN_ARABIC_LINE_HEIGHT_EM = 1.45;

/** The size in points up to which the system's text size setting enlarges text. */
const MAX_SCALED_FONT_SIZE = 36;

export function getTypeStyle(variant: TextVariant, script: Script): TypeStyle {
  const style = TYPE_STYLES[variant];
  if (script !== 'arabic') return style;

  const fontSize =
    style.fontSize <= TYPE_STYLES.body.fontSize ? style.fontSize + 1 : style.fontSize;
  const lineHeight = Math.max(
    style.lineHeight + 3,
    Math.round(fontSize * MIN_ARABIC_LINE_HEIGHT_EM),
  );
  return { fontSize, lineHeight, weight: style.weight };
}

/** Running text scales to 200%; text that is already large scales less, as system text does. */
export function getMaxFontScale(fontSize: number): number {
  return Math.min(2, Math.max(1, MAX_SCALED_FONT_SIZE / fontSize));
}
