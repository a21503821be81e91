import * as Notifications from 'expo-notifications';

import {
  type LocalNotification,
  type NotificationTarget,
  notificationTargetSchema,
} from '@domain/reminders/notificationPlan';

import type { NotificationPermission, NotificationScheduler } from './NotificationScheduler';

const CHANNEL_ID = 'reminders';

/** Android 13 prompts only once a channel exists. On iOS the call does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    description: 'Check-in reminders and credential expiry notices',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android 13 reports `denied` before its first prompt, so `canAskAgain` decides. */
function convertPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.status === 'granted') return 'granted';
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, firesAt, title, body, target } = notification;
  const { DATE } = Notifications.SchedulableTriggerInputTypes;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: target },
    trigger:
      firesAt === null
        ? { channelId: CHANNEL_ID }
        : { channelId: CHANNEL_ID, type: DATE, date: firesAt },
  });
}

/**
 * Schedules an unchanged notification again, under the same id. After a force stop, Android still
 * lists a notification whose alarm it has deleted.
 */
async function replaceAll(notifications: readonly LocalNotification[]): Promise<void> {
  await createChannel();
  const plannedIds = new Set(notifications.map(({ id }) => id));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!plannedIds.has(identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  await Promise.all(notifications.map(scheduleNotification));
}

function subscribeToTaps(listener: (target: NotificationTarget) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const target = notificationTargetSchema.safeParse(response.notification.request.content.data);
    if (target.success) listener(target.data);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createNotificationScheduler(): NotificationScheduler {
  // Without a handler, a notification that fires while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    replaceAll,
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps,
  };
}
