import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Linking, Platform } from 'react-native';

import { buildLecture } from '@dev/seed/factories';
import { movePositionNorth, type Settings } from '@dev/settings';
import type { Rotation } from '@domain/schemas/rotations';
import { renderApp } from '@tests/phone/renderApp';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { createTestProgram, parseLocalTime, saveDocuments } from '@tests/support/testProgram';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => undefined),
}));

interface Scenario {
  /** `DD HH:mm` in March 2027. */
  time?: string;
  distanceM?: number;
  rotation?: Partial<Rotation>;
  lectureTimes?: string[];
  path?: string;
  settings?: Partial<Settings>;
}

const getSystemTime = Date.now;

function getInstant(time: string) {
  return parseLocalTime(`2027-03-${time}`);
}

/** Moves the system time, so that `sentAt` agrees with the server's clock. */
function setSystemTime(time: string) {
  const offsetMs = getInstant(time) - getSystemTime();
  Date.now = () => getSystemTime() + offsetMs;
}

afterEach(() => {
  Date.now = getSystemTime;
  jest.clearAllMocks();
});

async function renderStudentApp(scenario: Scenario = {}) {
  const { time = '09 07:52', distanceM = 30, lectureTimes = [], path } = scenario;
  setSystemTime(time);
  const database = new InMemoryDatabase();
  const testProgram = await createTestProgram(database, {
    rotation: { id: 'rotation', ...scenario.rotation },
  });
  const { student, site, cohort, classroom } = testProgram;
  const lectures = lectureTimes.map((startTime, index) =>
    buildLecture(cohort, {
      title: `Lecture ${index + 1}`,
      siteId: classroom.id,
      startsAt: getInstant(startTime),
    }),
  );
  await saveDocuments(database, 'lectures', ...lectures);
  const settings = { position: movePositionNorth(site, distanceM), ...scenario.settings };
  const app = await renderApp({ database, user: student, path, settings });
  const listCheckIns = () =>
    database.find({ collection: 'checkins', where: [], orderBy: ['inAt', 'asc'] });
  return {
    ...app,
    ...testProgram,
    database,
    listCheckIns,
    expectCheckIns: (expected: object[]) =>
      waitFor(() => expect(listCheckIns()).toMatchObject(expected)),
    async setTime(newTime: string) {
      setSystemTime(newTime);
      await app.updateSettings({});
    },
  };
}

async function pressButton(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
}

describe('Home', () => {
  test('checks in with one tap and a haptic, and checks out with the duration', async () => {
    const app = await renderStudentApp();
    expect(await screen.findByText('Starts in 8 min')).toBeOnTheScreen();

    await pressButton('Check in');
    await screen.findByText('Checked in at 7:52 AM');
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
    await app.setTime('09 15:23');
    expect(await screen.findByText(/^7 h 3[01] min$/)).toBeOnTheScreen();
    await pressButton('Check out');

    await app.expectCheckIns([{ status: 'closed', flagged: false }]);
    expect(await screen.findByText('7.5 h awaiting sign-off')).toBeOnTheScreen();
  });

  test('makes one record for a double tap', async () => {
    const app = await renderStudentApp();
    const button = await screen.findByLabelText('Check in');

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('Synced');
    expect(app.listCheckIns()).toHaveLength(1);
  });

  test('checks in with low accuracy, and explains the flag', async () => {
    const app = await renderStudentApp();
    await app.updateSettings({ position: { ...movePositionNorth(app.site, 30), accuracyM: 150 } });

    await pressButton('Check in');

    expect(await screen.findByText('The location was only accurate to 150 m.')).toBeOnTheScreen();
    await app.expectCheckIns([{ flags: ['low_accuracy'] }]);
  });

  test('checks out, flagged, when the location is denied', async () => {
    const app = await renderStudentApp();
    await pressButton('Check in');
    await screen.findByText('Synced');
    await app.updateSettings({ location: 'denied' });
    await app.setTime('09 15:30');

    await pressButton('Check out');

    await app.expectCheckIns([{ status: 'closed', flags: ['check_out_location_invalid'] }]);
  });

  test('shows the opening time of a lecture until it opens', async () => {
    const app = await renderStudentApp({ time: '09 15:50', lectureTimes: ['09 16:30'] });

    await pressButton('Check in');
    expect(await screen.findByText('Check-in opens at 4:15 PM.')).toBeOnTheScreen();

    await app.setTime('09 16:15');
    expect(screen.queryByText('Check-in opens at 4:15 PM.')).toBeNull();
  });

  test('switches between back-to-back lectures with one tap', async () => {
    const app = await renderStudentApp({
      time: '09 16:00',
      lectureTimes: ['09 16:00', '09 17:00'],
    });
    await pressButton('Check in');
    await screen.findByText('Synced');
    await app.setTime('09 16:55');

    await pressButton('Check out of Lecture 1 and check in to Lecture 2');

    await app.expectCheckIns([{ status: 'closed' }, { sessionName: 'Lecture 2', status: 'open' }]);
    const [first, second] = app.listCheckIns();
    expect(first?.outAt).toBe(second?.inAt);
  });

  test('keeps an overnight shift open after midnight', async () => {
    const rotation = { dailyStart: '19:00', dailyEnd: '07:00' };
    const app = await renderStudentApp({ time: '09 19:00', rotation });
    await pressButton('Check in');
    await screen.findByText('Synced');

    await app.setTime('10 07:10');
    await pressButton('Check out');

    await app.expectCheckIns([{ date: '2027-03-09', status: 'closed' }]);
  });

  test('prompts for a correction once a shift has auto-closed', async () => {
    const app = await renderStudentApp();
    await pressButton('Check in');
    await screen.findByText('Synced');

    await app.setTime('10 07:30');

    expect(await screen.findByText('You didn’t check out of Medical-Surgical I')).toBeOnTheScreen();
    expect(screen.getByLabelText('Check in')).toBeOnTheScreen();
  });

  test('stops prompting once a correction is queued offline', async () => {
    const app = await renderStudentApp();
    await pressButton('Check in');
    await screen.findByText('Synced');
    await app.updateSettings({ isOffline: true });
    await app.setTime('10 07:30');

    await pressButton('Request a correction');
    await pressButton('Forgot to check out');
    await pressButton('Send request');

    await screen.findByText('Good morning, Maya');
    expect(screen.queryByText(/You didn’t check out/)).toBeNull();
  });

  test('offers an unscheduled day as an extra day', async () => {
    const app = await renderStudentApp({ rotation: { weekdays: [1] } });
    expect(await screen.findByText('Extra day')).toBeOnTheScreen();

    await pressButton('Check in');

    await app.expectCheckIns([{ isExtraDay: true }]);
  });
});

describe('the Check-in screen', () => {
  test('opens for a notification’s rotation, and shows the distance', async () => {
    const path = 'check-in?rotationId=rotation';
    await renderStudentApp({ path, time: '09 11:50', lectureTimes: ['09 12:00'], distanceM: 49 });

    expect(await screen.findByText('49 m from the center · accurate to 20 m')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Medical-Surgical I' })).toBeChecked();
  });

  test('checks in to the session that the student chooses', async () => {
    const app = await renderStudentApp({
      path: 'check-in',
      time: '09 11:50',
      lectureTimes: ['09 12:00'],
    });

    fireEvent.press(await screen.findByRole('radio', { name: 'Medical-Surgical I' }));
    await screen.findByText('Preceptor · signs off your hours');
    await pressButton('Check in');

    await app.expectCheckIns([{ kind: 'rotation' }]);
  });

  test('opens outside the radius, and checks in with the chosen reason', async () => {
    const app = await renderStudentApp({ distanceM: 800 });

    await pressButton('Check in');
    await screen.findByText('You are 800 m from the site');
    await pressButton('Sent to another unit');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Outpatients');
    await pressButton('Check in with reason');

    await app.expectCheckIns([
      { flags: ['out_of_radius'], flagReason: 'Sent to another unit: Outpatients' },
    ]);
    expect(await screen.findByLabelText('Check out')).toBeOnTheScreen();
  });

  test('requires a description for the reason Other', async () => {
    const app = await renderStudentApp({ path: 'check-in', distanceM: 800 });

    await pressButton('Other');
    await pressButton('Check in with reason');

    expect(await screen.findByText('Choose a reason, or describe what happened')).toBeOnTheScreen();
    expect(app.listCheckIns()).toEqual([]);
  });

  test('clears the missing-reason error when a reason is chosen', async () => {
    await renderStudentApp({ path: 'check-in', distanceM: 800 });
    await pressButton('Check in with reason');
    const errorText = await screen.findByText('Choose a reason, or describe what happened');

    await pressButton('Weak signal');

    await waitFor(() => expect(errorText).not.toBeOnTheScreen());
  });

  test('checks in flagged with a reason after a timeout', async () => {
    const app = await renderStudentApp({ path: 'check-in', settings: { location: 'timeout' } });

    await pressButton('Weak signal');
    await pressButton('Check in with reason');

    await app.expectCheckIns([{ flags: ['no_position'], flagReason: 'Weak signal' }]);
  });

  test.each([
    ['denied', 'Location is needed to check in'],
    ['approximate', 'Precise location is needed to check in'],
    ['services_off', 'Location is turned off on this phone'],
  ] as const)('offers only Settings when the location is %s', async (location, text) => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
    await renderStudentApp({ path: 'check-in', settings: { location } });

    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Check in')).toBeNull();
    await pressButton('Open settings');

    const opensSystemSwitch = location === 'services_off' && Platform.OS === 'android';
    expect(opensSystemSwitch ? sendIntent : openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('the Sync screen', () => {
  async function renderRefusedTap() {
    const app = await renderStudentApp();
    await screen.findByLabelText('Check in');
    await app.updateSettings({ isOffline: true });
    await pressButton('Check in');
    await screen.findByText('Pending');
    await saveDocuments(app.database, 'rotations', { ...app.rotation, placements: [] });
    await app.updateSettings({ isOffline: false });
    await pressButton('1 entry couldn’t be saved.');
    await screen.findByText('That day isn’t part of the placement on Medical-Surgical I.');
    return app;
  }

  test('syncs a refused tap with its original time on a retry', async () => {
    const app = await renderRefusedTap();
    await app.setTime('09 12:00');
    await saveDocuments(app.database, 'rotations', app.rotation);

    await pressButton('Try again');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    expect(screen.getByText('Tue, Mar 9, 7:52 AM')).toBeOnTheScreen();
  });

  test('sends a refused tap as a correction with its time', async () => {
    const app = await renderRefusedTap();
    await app.setTime('09 16:00');

    await pressButton('Send as a correction');
    fireEvent.changeText(await screen.findByLabelText('Reason'), 'My placement was changed');
    await pressButton('Send request');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    expect(app.database.find({ collection: 'corrections', where: [] })).toMatchObject([
      { checkInId: null, proposedInAt: getInstant('09 07:52') },
    ]);
  });

  test('discards a refused tap after a confirmation', async () => {
    await renderRefusedTap();

    await pressButton('Discard');
    await pressButton('Discard entry');

    expect(await screen.findByText('Nothing to sync')).toBeOnTheScreen();
  });
});
