import { useTranslation } from 'react-i18next';

import type { PlaceDraft } from '@/domain/places/place';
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

/** Returns a function that formats today's times for any place and settings, saved or not. */
export function usePreviewFormatter() {
  const { t } = useTranslation();
  const { formatTime, isolateValue } = useFormatter();
  const nowMs = useNow();

  return (place: PlaceDraft, settings: CalculationSettings): PrayerTimePreview => {
    const { timesMs } = calculatePrayerDay(place, toCivilDate(nowMs, place.timeZone), settings);
    return {
      title: t('settings.todayInPlace', { place: isolateValue(place.name) }),
      timeTexts: mapPrayers((name) => formatTime(timesMs[name], place.timeZone)),
    };
  };
}

/** Returns today's times under the user's settings with `overrides`, or null without a place. */
export function usePrayerTimePreview(
  overrides: Partial<CalculationSettings> = {},
): PrayerTimePreview | null {
  const formatPreview = usePreviewFormatter();
  const place = useActivePlace();
  const settings = usePrayerSettingsStore((store) => store.settings);

  return place && formatPreview(place, { ...settings, ...overrides });
}
