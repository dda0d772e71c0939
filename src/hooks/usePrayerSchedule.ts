import { useMemo } from 'react';

import type { Place } from '@/domain/places/place';
import type { PrayerDay } from '@/domain/prayer/prayer-times';
import { calculatePrayerDay } from '@/domain/prayer/prayer-times';
import type { TimetableRow } from '@/domain/prayer/timetable-rows';
import { listTimetableRows } from '@/domain/prayer/timetable-rows';
import type { PrayerTime } from '@/domain/prayer/upcoming-prayers';
import { findNextPrayer } from '@/domain/prayer/upcoming-prayers';
import { fromEpochDay, toEpochDay } from '@/domain/time/civil-date';
import { toCivilDate } from '@/domain/time/time-zone';
import { usePrayerSettingsStore } from '@/stores/prayer-settings.store';

export interface PrayerSchedule {
  /** Keeps its identity until the place, its date or the settings change. */
  day: PrayerDay;
  nextPrayer: PrayerTime;
  rows: TimetableRow[];
}

/** Returns the times of the date that it is in `place` at `nowMs`. */
export function usePrayerSchedule(place: Place, nowMs: number): PrayerSchedule {
  const settings = usePrayerSettingsStore((store) => store.settings);
  const epochDay = toEpochDay(toCivilDate(nowMs, place.timeZone));
  const day = useMemo(
    () => calculatePrayerDay(place, fromEpochDay(epochDay), settings),
    [place, epochDay, settings],
  );

  return useMemo(() => {
    const nextPrayer = findNextPrayer(place, nowMs, settings);
    return { day, nextPrayer, rows: listTimetableRows(day, nextPrayer, nowMs, place.timeZone) };
  }, [day, nowMs, place, settings]);
}
