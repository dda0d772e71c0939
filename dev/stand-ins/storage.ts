import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Scenario } from '../scenario/scenario';

/** AsyncStorage with the faults of a locked or full disk. */
export function createStorageStandIn(scenario: Scenario) {
  let mode = scenario.storage;

  return {
    getItem: (key: string) =>
      mode === 'unreadable'
        ? Promise.reject(new Error(`Could not read key "${key}"`))
        : AsyncStorage.getItem(key),
    setItem: (key: string, value: string) =>
      mode === 'unwritable'
        ? Promise.reject(new Error(`Could not write key "${key}"`))
        : AsyncStorage.setItem(key, value),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    getAllKeys: () => AsyncStorage.getAllKeys(),
    setMode: (nextMode: Scenario['storage']) => {
      mode = nextMode;
    },
  };
}
