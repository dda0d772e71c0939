import { useTranslation } from 'react-i18next';

import type { Place } from '@/domain/places/place';
import { getUtcOffsetMinutes } from '@/domain/time/time-zone';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

import { formatUtcOffset } from './format-utc-offset';
import { TimetableNote } from './TimetableNote';

/** Names the clock that the times follow, when the phone's own clock differs from it. */
export function ClockNote({ place, nowMs }: { place: Place; nowMs: number }) {
  const { t } = useTranslation();
  const { isolateValue } = useFormatter();
  const { clock } = useServices();
  const offsetMinutes = getUtcOffsetMinutes(nowMs, place.timeZone);
  if (offsetMinutes === clock.getDeviceUtcOffsetMinutes(nowMs)) return null;

  const offset = isolateValue(formatUtcOffset(offsetMinutes));
  return (
    <TimetableNote
      icon="clock-outline"
      text={t('today.clockNote', { place: isolateValue(place.name), offset })}
    />
  );
}
