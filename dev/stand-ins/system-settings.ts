export function createSystemSettingsStandIn() {
  const openedPages: string[] = [];

  return {
    openAppSettings: () => Promise.resolve(void openedPages.push('app')),
    getOpenedPages: () => openedPages,
  };
}
