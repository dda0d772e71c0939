import { createContext, use } from 'react';

import type { Formatter } from '@/i18n/i18n';
import { getFormatter, subscribeToLocale } from '@/i18n/i18n';
import { useActiveSnapshot } from '@/stores/screen-activity';

export const FormatterContext = createContext<Formatter | null>(null);

/** Subscribes to the locale. Only components outside an `AppearanceScope` need it. */
export function useCurrentFormatter(): Formatter {
  return useActiveSnapshot(subscribeToLocale, getFormatter);
}

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useFormatter must be called inside AppearanceScope');
  return formatter;
}
