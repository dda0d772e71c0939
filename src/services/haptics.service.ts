import * as Haptics from 'expo-haptics';

export interface HapticsService {
  signalSuccess: () => void;
}

export const deviceHaptics: HapticsService = {
  signalSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
