import type { TextProps } from 'react-native';
import { PixelRatio, Platform, StyleSheet, Text } from 'react-native';

import { getScript } from '@/domain/language';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import type { ColorToken } from '@/theme/colors';
import type { FontWeight } from '@/theme/fonts';
import { detectScript, getFontFamily } from '@/theme/fonts';
import type { TextVariant } from '@/theme/typography';
import { getMaxFontScale, getTypeStyle } from '@/theme/typography';

/** React Native swaps left and right in a right-to-left layout. */
const TEXT_ALIGNS = { start: 'left', center: 'center', end: 'right' } as const;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorToken;
  align?: keyof typeof TEXT_ALIGNS;
  'aria-live'?: 'polite';
}

export function AppText({
  variant = 'body',
  weight,
  color = 'textPrimary',
  align = 'start',
  className,
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier,
  children,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const languageScript = getScript(useLanguage());
  const textScript =
    typeof children === 'string' ? detectScript(children, languageScript) : languageScript;
  const { fontSize, lineHeight, weight: variantWeight } = getTypeStyle(variant, textScript);
  const fontFamily = getFontFamily(textScript, weight ?? variantWeight);
  const textStyle = {
    color: colors[color],
    fontFamily,
    fontSize,
    lineHeight,
    textAlign: TEXT_ALIGNS[align],
    ...StyleSheet.flatten(style),
  };
  const maxScale = maxFontSizeMultiplier ?? getMaxFontScale(textStyle.fontSize);
  // Android applies maxFontSizeMultiplier to fontSize but not to lineHeight.
  const isScaleClamped =
    allowFontScaling && Platform.OS === 'android' && PixelRatio.getFontScale() > maxScale;
  const clampedStyle = isScaleClamped && {
    fontSize: textStyle.fontSize * maxScale,
    lineHeight: textStyle.lineHeight * maxScale,
  };

  return (
    <Text
      // Most text has no class, and on a phone NativeWind's wrapper is costly even then.
      cssInterop={className !== undefined}
      className={className}
      style={[textStyle, clampedStyle]}
      allowFontScaling={allowFontScaling && !isScaleClamped}
      maxFontSizeMultiplier={maxScale}
      // Unlike View, Text does not translate aria-live into the native prop.
      accessibilityLiveRegion={textProps['aria-live']}
      {...textProps}
    >
      {children}
    </Text>
  );
}
