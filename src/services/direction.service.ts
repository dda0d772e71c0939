import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { Direction } from '@/domain/language';

export interface DirectionService {
  /** Sets the layout direction. When it differs from the current one, the app reloads. */
  applyDirection: (direction: Direction) => Promise<void>;
}

/** Holds the direction of the last reload, so that a phone which ignores it cannot reload forever. */
const RELOAD_MARKER_KEY = 'samt.directionReload';

async function reloadOnChange(direction: Direction): Promise<void> {
  // isRTL keeps its start-up value until the next reload.
  const currentDirection = I18nManager.isRTL ? 'rtl' : 'ltr';
  if (direction === currentDirection) {
    await AsyncStorage.removeItem(RELOAD_MARKER_KEY);
  } else if ((await AsyncStorage.getItem(RELOAD_MARKER_KEY)) !== direction) {
    await AsyncStorage.setItem(RELOAD_MARKER_KEY, direction);
    await reloadAppAsync('Layout direction changed');
  }
}

export const deviceDirection: DirectionService = {
  applyDirection: async (direction) => {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
    // A storage fault must not stop the launch: the direction then applies at the next one.
    await Promise.allSettled([reloadOnChange(direction)]);
  },
};
