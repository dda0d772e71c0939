import type { Scenario } from '../scenario/scenario';

export function createNotificationsStandIn(_scenario: Scenario) {
  return { cancelAllNotifications: () => Promise.resolve() };
}
