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

/** The platforms return a trigger in different forms, so `version` in the data detects a change. */
function getVersion({ firesAt, title, body }: LocalNotification): string {
  return JSON.stringify([firesAt, title, body]);
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, firesAt, title, body, target } = notification;
  const { DATE } = Notifications.SchedulableTriggerInputTypes;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { ...target, version: getVersion(notification) } },
    trigger:
      firesAt === null
        ? { channelId: CHANNEL_ID }
        : { channelId: CHANNEL_ID, type: DATE, date: firesAt },
  });
}

async function replaceAll(notifications: readonly LocalNotification[]): Promise<void> {
  await createChannel();
  const unscheduled = new Map(notifications.map((notification) => [notification.id, notification]));
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    const planned = unscheduled.get(identifier);
    if (planned && getVersion(planned) === content.data?.version) unscheduled.delete(identifier);
    else await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  await Promise.all([...unscheduled.values()].map(scheduleNotification));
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
