import type { SkParagraphBuilder, SkTypeface } from '@shopify/react-native-skia';
import { Skia, TextAlign, TextDirection } from '@shopify/react-native-skia';

import type { Direction } from '@/domain/language';

import type { LabelFont } from './label-text';

/** Returns a builder of centred lines. Unlike Skia's Text, a paragraph joins and orders letters. */
export function createParagraphBuilder(
  typefaces: Record<LabelFont, SkTypeface>,
  direction: Direction,
): SkParagraphBuilder {
  const fontProvider = Skia.TypefaceFontProvider.Make();
  for (const [font, typeface] of Object.entries(typefaces))
    fontProvider.registerFont(typeface, font);
  const textDirection = direction === 'rtl' ? TextDirection.RTL : TextDirection.LTR;
  return Skia.ParagraphBuilder.Make({ textAlign: TextAlign.Center, textDirection }, fontProvider);
}
