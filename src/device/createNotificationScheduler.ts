import type { NotificationScheduler } from './NotificationScheduler';

// SCAFFOLD
export function createNotificationScheduler(): NotificationScheduler {
  return {
    cancelAll: async () => undefined,
    getPermission: async () => 'denied',
  } as unknown as NotificationScheduler;
}
