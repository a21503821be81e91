import { Platform } from 'react-native';

import type { LocalNotification } from '@domain/reminders/notificationPlan';
import {
  notificationCenter,
  resetNotificationCenter,
  tapNotification,
} from '@tests/phone/expoNotificationsMock';

import { createNotificationScheduler } from './createNotificationScheduler';

const NOTICE: LocalNotification = {
  id: 'notice',
  firesAt: 4_000_000_000_000,
  title: 'BLS expires soon',
  body: 'Renew it.',
  target: { screen: 'wallet' },
};

beforeEach(resetNotificationCenter);

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  // Android 13 before its first prompt.
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  // Android 13 with the permission held and the app's notifications turned off.
  ['denied', { status: 'denied', granted: true, canAskAgain: true }],
])('reports %s for %j', async (expected, response) => {
  notificationCenter.permission = response;
  expect(await createNotificationScheduler().getPermission()).toBe(expected);
});

test('creates the Android channel before it prompts', async () => {
  notificationCenter.permission = { status: 'undetermined', granted: false, canAskAgain: true };
  expect(await createNotificationScheduler().requestPermission()).toBe('granted');
  expect(notificationCenter.channelIds).toEqual(Platform.OS === 'android' ? ['reminders'] : []);
});

test('shows a notification that fires in the foreground', async () => {
  createNotificationScheduler();
  const behavior = await notificationCenter.handler?.handleNotification({} as never);
  expect(behavior).toMatchObject({ shouldShowBanner: true });
});

test('sets the alarm of an unchanged notification again, without a duplicate', async () => {
  const scheduler = createNotificationScheduler();
  await scheduler.replaceAll([NOTICE]);
  const [request] = notificationCenter.pending;
  await scheduler.replaceAll([NOTICE]);
  expect(notificationCenter.pending).toEqual([request]);
  expect(notificationCenter.pending[0]).not.toBe(request);
});

test('reschedules a changed notification and cancels an omitted one', async () => {
  const scheduler = createNotificationScheduler();
  await scheduler.replaceAll([NOTICE, { ...NOTICE, id: 'omitted' }]);
  await scheduler.replaceAll([{ ...NOTICE, firesAt: 4_000_000_060_000 }]);
  expect(notificationCenter.pending).toMatchObject([
    { identifier: 'notice', trigger: { type: 'date', date: 4_000_000_060_000 } },
  ]);
});

test('delivers at once when firesAt is null', async () => {
  await createNotificationScheduler().replaceAll([{ ...NOTICE, firesAt: null }]);
  expect(notificationCenter.delivered).toMatchObject([{ trigger: { channelId: 'reminders' } }]);
});

test('reports the tap that launched the app to one subscriber only', () => {
  const scheduler = createNotificationScheduler();
  const listener = jest.fn();
  tapNotification({ screen: 'checkIn', rotationId: 'medical', version: '' });
  scheduler.subscribeToTaps(listener)();
  scheduler.subscribeToTaps(listener)();
  expect(listener.mock.calls).toEqual([[{ screen: 'checkIn', rotationId: 'medical' }]]);
});
