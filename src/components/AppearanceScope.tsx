import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { FormatterContext, useCurrentFormatter } from '@/hooks/useFormatter';
import { ThemeContext, useCurrentTheme } from '@/hooks/useTheme';
import { i18n } from '@/i18n/i18n';

import { ThemeScope } from './ThemeScope';

interface AppearanceScopeProps {
  /** Lays out the view that holds `children`. */
  className?: string;
  /** Keeps the previous values when a navigator renders a screen that is out of focus. */
  isPaused?: boolean;
  children: ReactNode;
}

/** Returns `value`, or while `isPaused` the value from before the pause. */
function usePausableValue<Value>(value: Value, isPaused: boolean): Value {
  const [lastValue, setLastValue] = useState(value);
  if (!isPaused && value !== lastValue) setLastValue(value);
  return isPaused ? lastValue : value;
}

/**
 * Provides the theme, the formatter and the strings. It must not enclose a navigator, because a
 * change of context would then render the screens that are out of focus.
 */
export function AppearanceScope({ className, isPaused = false, children }: AppearanceScopeProps) {
  const theme = usePausableValue(useCurrentTheme(), isPaused);
  const formatter = usePausableValue(useCurrentFormatter(), isPaused);
  // `useTranslation` subscribes to its instance, and a clone never changes its language.
  const fixedI18n = useMemo(
    () => i18n.cloneInstance({ lng: formatter.locale.language }),
    [formatter],
  );

  return (
    <ThemeContext value={theme}>
      <FormatterContext value={formatter}>
        <I18nextProvider i18n={fixedI18n}>
          <ThemeScope className={className}>{children}</ThemeScope>
        </I18nextProvider>
      </FormatterContext>
    </ThemeContext>
  );
}
