import { createDeviceMonitoring } from '@/services/monitoring.service';

type ErrorListener = (error: unknown) => Promise<void>;

/** The real launch timer. A browser lacks React Native's handler of uncaught errors. */
export function createMonitoringStandIn() {
  const listeners = new Set<ErrorListener>();

  return {
    ...createDeviceMonitoring(),
    subscribeToUncaughtErrors: (listener: ErrorListener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitUncaughtError: (error: unknown) =>
      Promise.all([...listeners].map((listener) => listener(error))),
  };
}
