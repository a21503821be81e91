import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  keepFiredNotices,
  type NoticeHistory,
  noticeHistorySchema,
  type NotificationSources,
  planNotifications,
} from '@domain/reminders/notificationPlan';

import type { DeviceServices } from '@/device/deviceServices';

/** It outlasts a sign-out, so that signing in again repeats no notice. It holds only ids. */
const HISTORY_KEY = 'wardmark/expiry-notices/v1';

type Device = Pick<DeviceServices, 'clock' | 'notifications'>;

let lastUpdate: Promise<void> = Promise.resolve();

/** Two updates that overlapped could both send one notice. A failed one is repeated on foreground. */
function runInOrder(update: () => Promise<void>): Promise<void> {
  lastUpdate = lastUpdate.then(update).catch((error: unknown) => {
    console.warn('Updating the scheduled notifications failed', error);
  });
  return lastUpdate;
}

async function loadHistory(): Promise<NoticeHistory> {
  const stored: unknown = JSON.parse((await AsyncStorage.getItem(HISTORY_KEY)) ?? '{}');
  return noticeHistorySchema.safeParse(stored).data ?? {};
}

function saveHistory(history: NoticeHistory): Promise<void> {
  return AsyncStorage.setItem(HISTORY_KEY, JSON.stringify(history));
}

/** Replaces the pending notifications with the next ones for `sources`. */
export function rebuildNotifications(device: Device, sources: NotificationSources): Promise<void> {
  return runInOrder(async () => {
    const plan = planNotifications(sources, await loadHistory(), device.clock.now());
    await saveHistory(plan.history);
    await device.notifications.replaceAll(plan.notifications);
  });
}

/** For sign-out or a withdrawn permission. An expiry notice that has not fired stays due. */
export function cancelNotifications(device: Device): Promise<void> {
  return runInOrder(async () => {
    await device.notifications.cancelAll();
    const storedHistory = await loadHistory();
    if (Object.keys(storedHistory).length === 0) return;
    await saveHistory(keepFiredNotices(storedHistory, device.clock.now()));
  });
}
