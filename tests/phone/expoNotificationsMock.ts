import type { NotificationContentInput, NotificationHandler } from 'expo-notifications';
import { Platform } from 'react-native';

/* The parts of expo-notifications that the app uses, with the behavior of its native modules. */

const IOS_PENDING_LIMIT = 64;

interface Request {
  identifier: string;
  content: NotificationContentInput;
  trigger: { channelId: string; type?: 'date'; date?: number };
}

interface Response {
  notification: { request: Request };
}

function createInitialState() {
  return {
    permission: { status: 'granted', granted: true, canAskAgain: true },
    promptResult: { status: 'granted', granted: true, canAskAgain: true },
    channelIds: [] as string[],
    handler: null as NotificationHandler | null,
    pending: [] as Request[],
    maxPendingCount: 0,
    delivered: [] as Request[],
    lastResponse: null as Response | null,
  };
}

/** The operating system's side, which outlasts a launch of the app. */
export const notificationCenter = createInitialState();
const responseListeners = new Set<(response: Response) => void>();

export function resetNotificationCenter() {
  Object.assign(notificationCenter, createInitialState());
}

export function deliverDueNotifications(now: number) {
  const { pending, delivered } = notificationCenter;
  const isDue = ({ trigger }: Request) => (trigger.date ?? now) <= now;
  delivered.push(...pending.filter(isDue));
  notificationCenter.pending = pending.filter((request) => !isDue(request));
}

export function tapNotification(data: Record<string, unknown>) {
  const request = { identifier: 'tapped', content: { data }, trigger: { channelId: 'reminders' } };
  const response = { notification: { request } };
  notificationCenter.lastResponse = response;
  responseListeners.forEach((listener) => listener(response));
}

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export function setNotificationHandler(handler: NotificationHandler) {
  notificationCenter.handler = handler;
}

export async function setNotificationChannelAsync(channelId: string) {
  if (Platform.OS === 'android') notificationCenter.channelIds.push(channelId);
}

export async function getPermissionsAsync() {
  return notificationCenter.permission;
}

export async function requestPermissionsAsync() {
  const { channelIds, permission, promptResult } = notificationCenter;
  const hasChannel = Platform.OS === 'ios' || channelIds.length > 0;
  if (hasChannel && permission.canAskAgain) notificationCenter.permission = promptResult;
  return notificationCenter.permission;
}

export async function scheduleNotificationAsync(request: Request) {
  if (request.trigger.type === undefined) {
    notificationCenter.delivered.push(request);
    return request.identifier;
  }
  const others = notificationCenter.pending.filter((it) => it.identifier !== request.identifier);
  const pending = [...others, request];
  notificationCenter.maxPendingCount = Math.max(notificationCenter.maxPendingCount, pending.length);
  notificationCenter.pending = Platform.OS === 'ios' ? pending.slice(-IOS_PENDING_LIMIT) : pending;
  return request.identifier;
}

export async function getAllScheduledNotificationsAsync() {
  return notificationCenter.pending;
}

export async function cancelScheduledNotificationAsync(identifier: string) {
  notificationCenter.pending = notificationCenter.pending.filter(
    (request) => request.identifier !== identifier,
  );
}

export async function cancelAllScheduledNotificationsAsync() {
  notificationCenter.pending = [];
}

export async function dismissAllNotificationsAsync() {
  notificationCenter.delivered = [];
}

export function getLastNotificationResponse() {
  return notificationCenter.lastResponse;
}

export function clearLastNotificationResponse() {
  notificationCenter.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener: (response: Response) => void) {
  responseListeners.add(listener);
  return { remove: () => responseListeners.delete(listener) };
}
