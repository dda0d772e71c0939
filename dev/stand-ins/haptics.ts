export function createHapticsStandIn() {
  let signalCount = 0;

  return {
    signalSuccess: () => {
      signalCount++;
    },
    getSignalCount: () => signalCount,
  };
}
