import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { movePositionNorth } from '@dev/settings';
import { pressButton, pressControl } from '@tests/phone/interactions';
import { renderStudentApp } from '@tests/phone/renderStudentApp';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => undefined),
}));

describe('Home', () => {
  test('counts down to the start of the shift', async () => {
    await renderStudentApp();
    expect(await screen.findByText('Starts in 8 min')).toBeOnTheScreen();
  });

  test('checks in with one tap and a haptic', async () => {
    await renderStudentApp();

    await pressButton('Check in');

    expect(await screen.findByText('Checked in at 7:52 AM')).toBeOnTheScreen();
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('checks out with the elapsed duration', async () => {
    const app = await renderStudentApp();
    await pressButton('Check in');
    await screen.findByText('Synced');
    await app.setTime('09 15:23');
    await screen.findByText(/^7 h 3[01] min$/);

    await pressButton('Check out');

    await app.expectCheckIns([{ status: 'closed', flagged: false }]);
    expect(await screen.findByText('7.5 h awaiting sign-off')).toBeOnTheScreen();
  });

  test('makes one record for a double tap', async () => {
    const app = await renderStudentApp();
    const button = await screen.findByLabelText('Check in');

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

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
    await pressControl('radio', 'Forgot to check out');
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
