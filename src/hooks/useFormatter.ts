import { useSyncExternalStore } from 'react';

import type { Formatter } from '@/i18n/i18n';
import { getFormatter, subscribeToLocale } from '@/i18n/i18n';

export function useFormatter(): Formatter {
  return useSyncExternalStore(subscribeToLocale, getFormatter);
}
