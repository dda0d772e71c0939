import { HERITAGE_FONT_FAMILY } from '@/theme/fonts';
import { HERITAGE_LINE_HEIGHT_EM } from '@/theme/typography';

import type { AppTextProps } from './AppText';
import { AppText } from './AppText';

interface HeritageTextProps extends Omit<AppTextProps, 'variant' | 'weight'> {
  fontSize: number;
}

/** Classical Arabic, set in Amiri and brass. */
export function HeritageText({ fontSize, style, ...textProps }: HeritageTextProps) {
  const lineHeight = Math.round(fontSize * HERITAGE_LINE_HEIGHT_EM);
  return (
    <AppText
      color="heritage"
      accessibilityLanguage="ar"
      style={[{ fontFamily: HERITAGE_FONT_FAMILY, fontSize, lineHeight }, style]}
      {...textProps}
    />
  );
}
