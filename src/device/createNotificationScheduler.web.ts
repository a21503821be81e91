import type { NotificationScheduler } from './NotificationScheduler';

/** Only students get notifications, and the website serves none. */
export function createNotificationScheduler(): NotificationScheduler {
  return {
    getPermission: async () => 'denied',
    requestPermission: async () => 'denied',
    replaceAll: async () => undefined,
    cancelAll: async () => undefined,
    subscribeToTaps: () => () => undefined,
  };
}
