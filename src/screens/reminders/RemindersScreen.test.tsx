import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { buildCredential } from '@dev/seed/factories';
import { getLocalDate, getLocalTime } from '@domain/time/zonedTime';
import { setBackendAccount } from '@tests/phone/backend';
import {
  deliverDueNotifications,
  notificationCenter,
  resetNotificationCenter,
  tapNotification,
} from '@tests/phone/expoNotificationsMock';
import { pressButton } from '@tests/phone/interactions';
import { renderApp } from '@tests/phone/renderApp';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import {
  createTestProgram,
  parseLocalTime,
  saveDocuments,
  TEST_TIME_ZONE,
  type TestProgram,
} from '@tests/support/testProgram';

import { createNotificationScheduler } from '@/device/createNotificationScheduler';

/** 15 weeks, Monday to Friday, across the clock change on 14 March. */
const TERM = { startDate: '2027-01-11', endDate: '2027-04-23' };
const WEEKDAYS = [1, 2, 3, 4, 5];

let database: InMemoryDatabase;
let fixture: TestProgram;

beforeEach(async () => {
  resetNotificationCenter();
  jest.mocked(AppState.addEventListener).mockClear();
  database = new InMemoryDatabase();
  fixture = await createTestProgram(database, { term: TERM, rotation: { weekdays: WEEKDAYS } });
});

/** Uses the production scheduler, over the mock of expo-notifications. */
function launchApp(localTime: string, path = 'reminders') {
  const now = parseLocalTime(localTime);
  deliverDueNotifications(now);
  const device = { notifications: createNotificationScheduler() };
  return renderApp({ database, user: fixture.student, path, now, device });
}

function saveReminder() {
  const { student, rotation } = fixture;
  return saveDocuments(database, 'reminders', {
    id: 'reminder',
    programId: student.programId,
    userId: student.id,
    rotationId: rotation.id,
    weekdays: WEEKDAYS,
    time: null,
    leadMin: 30,
    enabled: true,
    mutationId: 'initial',
  });
}

function waitForPendingCount(expectedCount: number) {
  return waitFor(() => expect(notificationCenter.pending).toHaveLength(expectedCount));
}

function returnToForeground() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () =>
    calls.forEach(([type, listener]) => type === 'change' && listener('active')),
  );
}

test('Home opens the editor directly for the first reminder', async () => {
  await launchApp('2027-01-11 18:00', '');
  await pressButton(/^Set a reminder/);
  expect(await screen.findByRole('button', { name: 'Save reminder' })).toBeVisible();
});

test('a 15-week, five-day reminder fires 75 times across launches and a clock change', async () => {
  const firstLaunch = await launchApp('2027-01-10 18:00');
  await pressButton('Set a reminder');
  await pressButton('Save reminder');
  await waitForPendingCount(60);
  firstLaunch.unmount();
  for (const [localTime, pendingCount] of [
    ['2027-01-25 12:00', 60],
    ['2027-03-15 12:00', 29],
    ['2027-04-26 06:00', 0],
  ] as const) {
    const { unmount } = await launchApp(localTime);
    await screen.findByText('7:30 AM');
    await waitForPendingCount(pendingCount);
    unmount();
  }

  const instants = notificationCenter.delivered.map(({ trigger }) => trigger.date ?? 0);
  const dates = instants.map((instant) => getLocalDate(instant, TEST_TIME_ZONE)).sort();
  const times = instants.map((instant) => getLocalTime(instant, TEST_TIME_ZONE));
  expect([dates.length, new Set(dates).size]).toEqual([75, 75]);
  expect([dates[0], dates.at(-1)]).toEqual(['2027-01-11', '2027-04-23']);
  expect([...new Set(times)]).toEqual(['07:30']);
  expect(notificationCenter.maxPendingCount).toBe(60);
});

test('refills the pending set on foreground', async () => {
  await saveReminder();
  const { setClock } = await launchApp('2027-01-10 18:00');
  await waitForPendingCount(60);
  deliverDueNotifications(parseLocalTime('2027-01-15 12:00'));
  await setClock(parseLocalTime('2027-01-15 12:00'));
  await returnToForeground();
  await waitForPendingCount(60);
});

test('follows a change to the rotation’s dates', async () => {
  await saveReminder();
  await launchApp('2027-01-10 18:00');
  await waitForPendingCount(60);
  const rotation = { ...fixture.rotation, endDate: '2027-01-12' };
  await act(() => saveDocuments(database, 'rotations', rotation));
  await waitForPendingCount(2);
});

test('cancels the notifications of a reminder that is turned off', async () => {
  await saveReminder();
  await launchApp('2027-04-22 18:00');
  await waitForPendingCount(1);
  await fireEventAsync(screen.getByLabelText(/^Remind at 7:30 AM/), 'valueChange', false);
  await waitForPendingCount(0);
});

test('cancels every notification at sign-out', async () => {
  await saveReminder();
  await launchApp('2027-04-22 18:00');
  await waitForPendingCount(1);
  await act(async () => setBackendAccount(null));
  await waitForPendingCount(0);
});

test('shows a blocked reminder with a link, and schedules it on return from Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  notificationCenter.permission = { status: 'denied', granted: false, canAskAgain: false };
  await saveReminder();
  await launchApp('2027-04-22 18:00');
  expect(await screen.findByText('off – notifications blocked')).toBeVisible();
  await pressButton('Open settings');
  expect(openSettings).toHaveBeenCalled();

  notificationCenter.permission = { status: 'granted', granted: true, canAskAgain: true };
  await returnToForeground();
  await waitForPendingCount(1);
  expect(screen.getByText('Tomorrow at 7:30 AM')).toBeVisible();
});

test('asks for permission when the first reminder is saved', async () => {
  notificationCenter.permission = { status: 'undetermined', granted: false, canAskAgain: true };
  await launchApp('2027-04-22 18:00', 'reminders/edit');
  await pressButton('Save reminder');
  await waitForPendingCount(1);
});

test('shows the next reminder on Home', async () => {
  await saveReminder();
  await launchApp('2027-01-15 18:00', '');
  expect(await screen.findByText('Monday at 7:30 AM')).toBeVisible();
});

test('opens Check-in when a tap on a reminder launches the app', async () => {
  tapNotification({ screen: 'checkIn', rotationId: fixture.rotation.id });
  await launchApp('2027-01-11 07:31', '');
  expect(await screen.findByRole('heading', { name: 'Check in' })).toBeVisible();
});

test('opens the wallet on a tap on an expiry notice', async () => {
  await launchApp('2027-01-11 09:00');
  await screen.findByText('Never miss a check-in');
  await act(async () => tapNotification({ screen: 'wallet' }));
  expect(await screen.findByRole('heading', { name: 'Clinical wallet' })).toBeVisible();
});

test('sends one expiry notice across launches', async () => {
  const credential = buildCredential(fixture.student, { expiresOn: '2027-01-30' });
  await saveDocuments(database, 'credentials', credential);
  const { unmount } = await launchApp('2027-01-10 18:00');
  await waitFor(() => expect(notificationCenter.delivered).toHaveLength(1));
  unmount();
  await saveReminder();
  await launchApp('2027-01-10 19:00');
  await waitForPendingCount(60);
  expect(notificationCenter.delivered).toHaveLength(1);
});
