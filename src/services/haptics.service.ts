import * as Haptics from 'expo-haptics';

export interface HapticsService {
  signalSuccess: () => void;
}

export const deviceHaptics: HapticsService = {
  signalSuccess: () => {
    // A haptic only repeats what the screen shows, so a phone that cannot play it loses nothing.
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => undefined);
  },
};
