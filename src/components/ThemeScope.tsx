import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { useMemo } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { COLOR_TOKENS, getColorVariableName } from '@/theme/colors';

interface ThemeScopeProps {
  className?: string;
  children: ReactNode;
}

/** Gives the colour classes of its descendants the current theme's values. */
export function ThemeScope({ className, children }: ThemeScopeProps) {
  const { colors } = useTheme();
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          COLOR_TOKENS.map((token) => [getColorVariableName(token), colors[token]]),
        ),
      ),
    [colors],
  );

  return (
    <View className={className} style={variables}>
      {children}
    </View>
  );
}
