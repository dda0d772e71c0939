import type { SkParagraphBuilder } from '@shopify/react-native-skia';
import { useTypeface } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { createParagraphBuilder } from '@/components/sky-map/rendering/paragraph-builder';
import { getScript } from '@/domain/language';
import { FONT_ASSETS, getFontFamily, HERITAGE_FONT_FAMILY } from '@/theme/fonts';

import { useDirection, useLanguage } from '../useLanguage';

/** Returns null until the fonts of the interface language have loaded. */
export function useParagraphBuilder(): SkParagraphBuilder | null {
  const script = getScript(useLanguage());
  const direction = useDirection();
  const regular = useTypeface(FONT_ASSETS[getFontFamily(script, 'regular')]);
  const semibold = useTypeface(FONT_ASSETS[getFontFamily(script, 'semibold')]);
  const heritage = useTypeface(FONT_ASSETS[HERITAGE_FONT_FAMILY]);
  // Only the Latin font has the Greek letters of star designations.
  const fallback = useTypeface(FONT_ASSETS[getFontFamily('latin', 'regular')]);

  return useMemo(() => {
    if (!regular || !semibold || !heritage || !fallback) return null;
    return createParagraphBuilder({ regular, semibold, heritage, fallback }, direction);
  }, [regular, semibold, heritage, fallback, direction]);
}
