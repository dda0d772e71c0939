import type { Ref } from 'react';
import type { TextInputProps } from 'react-native';
import { Platform, TextInput } from 'react-native';

import { getDirection, getScript } from '@/domain/language';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import { applyOpacity } from '@/theme/color-math';
import { detectScript, getFontFamily } from '@/theme/fonts';
import { getMaxFontScale, getTypeStyle } from '@/theme/typography';

/** iOS makes the highlight translucent. Android does not, which would hide red text on red. */
const SELECTION_OPACITY = Platform.OS === 'android' ? 0.35 : 1;

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A borderless input in the app's type and colours, to be placed in a row. */
export function AppTextInput(inputProps: AppTextInputProps) {
  const { colors } = useTheme();
  const language = useLanguage();
  const script = detectScript(inputProps.value ?? '', getScript(language));
  const { fontSize } = getTypeStyle('body', script);

  return (
    <TextInput
      autoCorrect={false}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      selectionColor={applyOpacity(colors.accent, SELECTION_OPACITY)}
      className="min-h-12 min-w-0 flex-1 p-0"
      style={{
        color: colors.textPrimary,
        fontFamily: getFontFamily(script, 'regular'),
        fontSize,
        // Unlike Text, TextInput does not swap left and right in a right-to-left layout.
        textAlign: getDirection(language) === 'rtl' ? 'right' : 'left',
      }}
      {...inputProps}
    />
  );
}
