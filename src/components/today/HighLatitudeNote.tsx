import { useTranslation } from 'react-i18next';

import type { PrayerDay } from '@/domain/prayer/prayer-times';
import { POLAR_FALLBACK_LATITUDE_DEG } from '@/domain/prayer/prayer-times';
import { useFormatter } from '@/hooks/useFormatter';

import { InlineNotice } from '../InlineNotice';
import { TimetableNote } from './TimetableNote';

/** Explains the times that are marked as adjusted, if there are any. */
export function HighLatitudeNote({ day }: { day: PrayerDay }) {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatter();

  if (day.isPolarEstimate) {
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
  if (!Object.values(day.isAdjusted).includes(true)) return null;
  return <TimetableNote icon="theme-light-dark" text={t('today.adjustedNote')} />;
}
