import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { enterText, pressButton, pressControl } from '@tests/phone/interactions';
import { renderStudentApp } from '@tests/phone/renderStudentApp';
import { matchMinute } from '@tests/support/matchMinute';
import { parseMarchTime, saveDocuments } from '@tests/support/testProgram';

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

    await pressControl('radio', 'Medical-Surgical I');
    await screen.findByText('Preceptor · signs off your hours');
    await pressButton('Check in');

    await app.expectCheckIns([{ kind: 'rotation' }]);
  });

  test('opens outside the radius, and checks in with the chosen reason', async () => {
    const app = await renderStudentApp({ distanceM: 800 });

    await pressButton('Check in');
    await screen.findByText('You are 800 m from the site');
    await pressControl('radio', 'Sent to another unit');
    await enterText('Reason', 'Outpatients');
    await pressButton('Check in with reason');

    await app.expectCheckIns([
      { flags: ['out_of_radius'], flagReason: 'Sent to another unit: Outpatients' },
    ]);
    expect(await screen.findByLabelText('Check out')).toBeOnTheScreen();
  });

  test('requires a description for the reason Other', async () => {
    const app = await renderStudentApp({ path: 'check-in', distanceM: 800 });

    await pressControl('radio', 'Other');
    await pressButton('Check in with reason');

    expect(await screen.findByText('Choose a reason, or describe what happened')).toBeOnTheScreen();
    expect(app.listCheckIns()).toEqual([]);
  });

  test('clears the missing-reason error when a reason is chosen', async () => {
    await renderStudentApp({ path: 'check-in', distanceM: 800 });
    await pressButton('Check in with reason');
    const errorText = await screen.findByText('Choose a reason, or describe what happened');

    await pressControl('radio', 'Weak signal');

    await waitFor(() => expect(errorText).not.toBeOnTheScreen());
  });

  test('checks in flagged with a reason after a timeout', async () => {
    const app = await renderStudentApp({ path: 'check-in', settings: { location: 'timeout' } });

    await pressControl('radio', 'Weak signal');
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
    await enterText('Reason', 'My placement was changed');
    await pressButton('Send request');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    expect(app.database.find({ collection: 'corrections', where: [] })).toMatchObject([
      { checkInId: null, proposedInAt: matchMinute(parseMarchTime('09 07:52')) },
    ]);
  });

  test('discards a refused tap after a confirmation', async () => {
    await renderRefusedTap();

    await pressButton('Discard');
    await pressButton('Discard entry');

    expect(await screen.findByText('Nothing to sync')).toBeOnTheScreen();
  });
});
