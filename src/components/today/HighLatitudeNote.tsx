import { useTranslation } from 'react-i18next';

import { POLAR_FALLBACK_LATITUDE_DEG } from '@/domain/prayer/prayer-times';
import { useFormatter } from '@/hooks/useFormatter';
import type { PrayerSchedule } from '@/hooks/usePrayerSchedule';

import { InlineNotice } from '../InlineNotice';
import { TimetableNote } from './TimetableNote';

/** Explains the times that are marked as adjusted, if there are any. */
export function HighLatitudeNote({ schedule }: { schedule: PrayerSchedule }) {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatter();

  if (schedule.day.isPolarEstimate) {
    return (
      <InlineNotice
        tone="info"
        icon="theme-light-dark"
        title={t('today.polar.title')}
        message={t('today.polar.message', { latitude: formatDegrees(POLAR_FALLBACK_LATITUDE_DEG) })}
        className="mx-2 mb-3 mt-1"
      />
    );
  }
  if (!schedule.rows.some((row) => row.isAdjusted)) return null;
  return <TimetableNote icon="theme-light-dark" text={t('today.adjustedNote')} />;
}
