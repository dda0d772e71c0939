import { useTranslation } from 'react-i18next';

import type { PrayerName } from '@/domain/prayer/prayer-settings';
import { mapPrayers } from '@/domain/prayer/prayer-settings';
import type { CalculationSettings } from '@/domain/prayer/prayer-times';
import { calculatePrayerDay } from '@/domain/prayer/prayer-times';
import { toCivilDate } from '@/domain/time/time-zone';
import { usePrayerSettingsStore } from '@/stores/prayer-settings.store';

import { useActivePlace } from './useActivePlace';
import { useFormatter } from './useFormatter';
import { useNow } from './useNow';

interface PrayerTimePreview {
  /** Names the day and place of the times. */
  title: string;
  timeTexts: Record<PrayerName, string>;
}

/** Returns today's times under the user's settings with `overrides`, or null without a place. */
export function usePrayerTimePreview(
  overrides: Partial<CalculationSettings> = {},
): PrayerTimePreview | null {
  const { t } = useTranslation();
  const { formatTime, isolateValue } = useFormatter();
  const place = useActivePlace();
  const settings = usePrayerSettingsStore((store) => store.settings);
  const nowMs = useNow();
  if (!place) return null;

  const { timesMs } = calculatePrayerDay(place, toCivilDate(nowMs, place.timeZone), {
    ...settings,
    ...overrides,
  });
  return {
    title: t('settings.todayInPlace', { place: isolateValue(place.name) }),
    timeTexts: mapPrayers((name) => formatTime(timesMs[name], place.timeZone)),
  };
}
