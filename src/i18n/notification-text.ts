import type { PlannedNotification } from '@/domain/notifications/notification-plan';
import type { Place } from '@/domain/places/place';

import { getFormatter, i18n } from './i18n';

/** Writes a notification in the interface language. The title carries the time, in case it is late. */
export function formatNotificationText(
  { kind, instantMs }: PlannedNotification,
  place: Place,
): { title: string; body: string } {
  if (kind === 'reminder') {
    return {
      title: i18n.t('notifications.reminder.title'),
      body: i18n.t('notifications.reminder.body'),
    };
  }

  const { formatTime, isolateValue } = getFormatter();
  const bodyKey = kind === 'sunrise' ? 'notifications.sunriseBody' : 'notifications.prayerBody';
  return {
    title: i18n.t('notifications.title', {
      prayer: i18n.t(`prayers.${kind}`),
      time: formatTime(instantMs, place.timeZone),
    }),
    body: i18n.t(bodyKey, { place: isolateValue(place.name) }),
  };
}
