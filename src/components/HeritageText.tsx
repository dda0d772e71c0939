import { HERITAGE_FONT_FAMILY } from '@/theme/fonts';

import type { AppTextProps } from './AppText';
import { AppText } from './AppText';

/** Amiri's own line height. Phones clip its vowel marks in a shorter line; use negative margins. */
const LINE_HEIGHT_EM = 1.76;

interface HeritageTextProps extends Omit<AppTextProps, 'variant' | 'weight'> {
  fontSize: number;
}

/** Classical Arabic, set in Amiri and brass. */
export function HeritageText({ fontSize, style, ...textProps }: HeritageTextProps) {
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_EM);
  return (
    <AppText
      color="heritage"
      accessibilityLanguage="ar"
      style={[{ fontFamily: HERITAGE_FONT_FAMILY, fontSize, lineHeight }, style]}
      {...textProps}
    />
  );
}
