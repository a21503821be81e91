import type { NotificationScheduler } from '@/device/NotificationScheduler';

import type { SettingsStore } from '../settings';

// SCAFFOLD
export function createFakeNotificationScheduler(
  _settings: SettingsStore,
  real: NotificationScheduler,
): NotificationScheduler {
  return real;
}
