import type { Direction, Language } from '@/domain/language';
import { getDirection } from '@/domain/language';
import { getFormatter, subscribeToLocale } from '@/i18n/i18n';
import { useActiveSnapshot } from '@/stores/screen-activity';

import { useFormatter } from './useFormatter';

export function useLanguage(): Language {
  return useFormatter().locale.language;
}

export function useDirection(): Direction {
  return getDirection(useLanguage());
}

/** For components outside an `AppearanceScope`. */
export function useCurrentDirection(): Direction {
  return useActiveSnapshot(subscribeToLocale, () => getDirection(getFormatter().locale.language));
}
