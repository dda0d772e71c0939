import { useEffect } from 'react';

import { rescheduleNotifications } from '@/actions/reschedule-notifications';
import { MS_PER_DAY } from '@/domain/time/units';
import { subscribeToLocale } from '@/i18n/i18n';
import { resetNotificationStatus } from '@/stores/notification-status.store';
import { usePlacesStore } from '@/stores/places.store';
import { usePrayerSettingsStore } from '@/stores/prayer-settings.store';

import { useServices } from './useServices';

/**
 * Reschedules the notifications on launch, on return to the foreground, on any change of place,
 * settings or locale, and daily on a device that never leaves the app.
 */
export function useNotificationSync(): void {
  const services = useServices();

  useEffect(() => {
    const requestReschedule = () => void rescheduleNotifications(services);

    requestReschedule();
    const timer = setInterval(requestReschedule, MS_PER_DAY);
    const unsubscribeCallbacks = [
      services.appState.subscribeToForeground(requestReschedule),
      usePlacesStore.subscribe(requestReschedule),
      usePrayerSettingsStore.subscribe(requestReschedule),
      subscribeToLocale(requestReschedule),
    ];

    return () => {
      clearInterval(timer);
      for (const unsubscribe of unsubscribeCallbacks) unsubscribe();
      resetNotificationStatus();
    };
  }, [services]);
}
