export function createAppStateStandIn() {
  const listeners = new Set<() => void>();

  return {
    subscribeToForeground: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitForeground: () => [...listeners].forEach((listener) => listener()),
  };
}
