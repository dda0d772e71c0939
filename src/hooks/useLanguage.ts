import type { Direction, Language } from '@/domain/language';
import { getDirection } from '@/domain/language';

import { useFormatter } from './useFormatter';

export function useLanguage(): Language {
  return useFormatter().locale.language;
}

export function useDirection(): Direction {
  return getDirection(useLanguage());
}
