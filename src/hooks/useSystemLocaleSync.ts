import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';

import { applyLocale, getFormatter } from '@/i18n/i18n';
import { createLocale } from '@/i18n/locale';

import { useServices } from './useServices';

/** Follows the phone's region and 12- or 24-hour setting, which can change while the app is open. */
export function useSystemLocaleSync(): void {
  const { appState, systemLocale } = useServices();

  useEffect(
    () =>
      appState.subscribeToForeground(() => {
        const activeLocale = getFormatter().locale;
        const locale = createLocale(activeLocale.language, systemLocale.getSystemLocale());
        if (!shallow(locale, activeLocale)) applyLocale(locale);
      }),
    [appState, systemLocale],
  );
}
