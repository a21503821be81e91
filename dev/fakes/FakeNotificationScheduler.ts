import type { NotificationPermission, NotificationScheduler } from '@/device/NotificationScheduler';

import type { SettingsStore } from '../settings';

/** Answers permission checks from the settings. The real scheduler still delivers. */
export function createFakeNotificationScheduler(
  settings: SettingsStore,
  real: NotificationScheduler,
): NotificationScheduler {
  async function getPermission(): Promise<NotificationPermission> {
    const { notifications } = settings.get();
    return notifications === 'real' ? real.getPermission() : notifications;
  }

  return {
    ...real,
    getPermission,
    async requestPermission() {
      const { notifications } = settings.get();
      if (notifications === 'real') return real.requestPermission();
      if (notifications === 'undetermined') settings.update({ notifications: 'granted' });
      return getPermission();
    },
    // The system fires by its own clock, so the fake clock's times are converted to it.
    replaceAll: (notifications) =>
      real.replaceAll(
        notifications.map(({ firesAt, ...content }) => ({
          ...content,
          firesAt: firesAt === null ? null : firesAt - settings.get().clockOffsetMs,
        })),
      ),
  };
}
