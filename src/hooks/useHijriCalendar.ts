import { useMemo } from 'react';

import type { HijriCalendar } from '@/domain/hijri/hijri-calendar';
import { createHijriCalendar } from '@/domain/hijri/hijri-calendar';
import { useFeedStore } from '@/stores/feed.store';
import { usePrayerSettingsStore } from '@/stores/prayer-settings.store';

import { useActivePlace } from './useActivePlace';

/** Returns the calendar of the active place's region, with the user's adjustment. */
export function useHijriCalendar(): HijriCalendar {
  const declarations = useFeedStore((feed) => feed.declarations);
  const hijriAdjustDays = usePrayerSettingsStore((store) => store.settings.hijriAdjustDays);
  const countryCode = useActivePlace()?.countryCode ?? null;

  return useMemo(
    () => createHijriCalendar({ declarations, countryCode, hijriAdjustDays }),
    [declarations, countryCode, hijriAdjustDays],
  );
}
