export interface MonitoringService {
  /** Returns the time since the entry point ran. Only the first call does; later ones return null. */
  takeLaunchDurationMs: () => number | null;
  /** Calls `listener` with each uncaught error. Returns the function that unsubscribes. */
  subscribeToUncaughtErrors: (listener: (error: unknown) => Promise<void>) => () => void;
}

/** React Native's handler ends the app after a fatal error, so it waits this long for the listener. */
const LISTENER_TIMEOUT_MS = 2000;

function subscribeToUncaughtErrors(listener: (error: unknown) => Promise<void>): () => void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    const timeout = new Promise((resolve) => setTimeout(resolve, LISTENER_TIMEOUT_MS));
    const forwardError = () => defaultHandler(error, isFatal);
    Promise.race([listener(error), timeout]).then(forwardError, forwardError);
  });
  return () => ErrorUtils.setGlobalHandler(defaultHandler);
}

export function createDeviceMonitoring(): MonitoringService {
  let startMs: number | null = performance.now();

  return {
    takeLaunchDurationMs: () => {
      const durationMs = startMs === null ? null : performance.now() - startMs;
      startMs = null;
      return durationMs;
    },
    subscribeToUncaughtErrors,
  };
}
