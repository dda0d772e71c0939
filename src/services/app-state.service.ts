import { AppState } from 'react-native';

export interface AppStateService {
  /** Calls `listener` on each return to the foreground. Returns the function that unsubscribes. */
  subscribeToForeground: (listener: () => void) => () => void;
}

export const deviceAppState: AppStateService = {
  subscribeToForeground: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
