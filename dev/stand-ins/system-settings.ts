export function createSystemSettingsStandIn() {
  const openedPages: ('app' | 'exactAlarm')[] = [];

  return {
    openAppSettings: () => Promise.resolve(void openedPages.push('app')),
    openExactAlarmSettings: () => Promise.resolve(void openedPages.push('exactAlarm')),
    getOpenedPages: () => openedPages,
  };
}
