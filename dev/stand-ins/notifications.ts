import type { NotificationPermission } from '@/domain/notifications/notification-permission';
import type { NotificationRequest } from '@/services/notifications.service';

import type { Scenario } from '../scenario/scenario';

const IOS_PENDING_LIMIT = 64;

const INITIAL_PERMISSIONS: Record<Scenario['notificationPermission'], NotificationPermission> = {
  granted: 'granted',
  willGrant: 'undetermined',
  willDeny: 'undetermined',
  denied: 'denied',
};

/** The system's notification schedule, in memory. Like iOS, it silently keeps only the first 64. */
export function createNotificationsStandIn(scenario: Scenario) {
  let permission = INITIAL_PERMISSIONS[scenario.notificationPermission];
  let pendingRequests: NotificationRequest[] = [];
  let channelName: string | null = null;
  let isSchedulingFailing = false;

  const excludeRequest = (id: string) => pendingRequests.filter((request) => request.id !== id);

  return {
    registerChannel: (name: string) => {
      channelName = name;
      return Promise.resolve();
    },
    getPermission: () => Promise.resolve(permission),
    requestPermission: () => {
      const canPrompt = scenario.operatingSystem === 'ios' || channelName !== null;
      if (permission === 'undetermined' && canPrompt) {
        permission = scenario.notificationPermission === 'willDeny' ? 'denied' : 'granted';
      }
      return Promise.resolve(permission);
    },
    listPendingIds: () => Promise.resolve(pendingRequests.map((request) => request.id)),
    scheduleNotification: (request: NotificationRequest) => {
      if (isSchedulingFailing) {
        return Promise.reject(new Error(`Failed to schedule notification "${request.id}"`));
      }
      pendingRequests = [...excludeRequest(request.id), request]
        .sort((a, b) => a.instantMs - b.instantMs)
        .slice(0, IOS_PENDING_LIMIT);
      return Promise.resolve();
    },
    cancelNotification: (id: string) => {
      pendingRequests = excludeRequest(id);
      return Promise.resolve();
    },
    removeAllNotifications: () => {
      pendingRequests = [];
      return Promise.resolve();
    },

    getChannelName: () => channelName,
    /** Returns the pending requests, earliest first. */
    getPendingRequests: () => pendingRequests,
    /** Removes and returns the requests that are due at `nowMs`. */
    deliverDueRequests: (nowMs: number) => {
      const dueRequests = pendingRequests.filter((request) => request.instantMs <= nowMs);
      pendingRequests = pendingRequests.slice(dueRequests.length);
      return dueRequests;
    },
    setPermission: (nextPermission: NotificationPermission) => {
      permission = nextPermission;
    },
    setSchedulingFailure: (isFailing: boolean) => {
      isSchedulingFailing = isFailing;
    },
  };
}
