import type { TextProps } from 'react-native';
import { Text } from 'react-native';

import { getScript } from '@/domain/language';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import type { ColorToken } from '@/theme/colors';
import type { FontWeight } from '@/theme/fonts';
import { detectScript, getFontFamily } from '@/theme/fonts';
import type { TextVariant } from '@/theme/typography';
import { getMaxFontScale, getTypeStyle } from '@/theme/typography';

/** React Native swaps left and right in a right-to-left layout. */
const ALIGN_CLASSES = { start: 'text-left', center: 'text-center', end: 'text-right' };

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorToken;
  align?: keyof typeof ALIGN_CLASSES;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'textPrimary',
  align = 'start',
  className = '',
  style,
  children,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const languageScript = getScript(useLanguage());
  const textScript =
    typeof children === 'string' ? detectScript(children, languageScript) : languageScript;
  const { fontSize, lineHeight, weight: variantWeight } = getTypeStyle(variant, textScript);
  const fontFamily = getFontFamily(textScript, weight ?? variantWeight);

  return (
    <Text
      className={`${ALIGN_CLASSES[align]} ${className}`}
      style={[{ color: colors[color], fontFamily, fontSize, lineHeight }, style]}
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      {...textProps}
    >
      {children}
    </Text>
  );
}
