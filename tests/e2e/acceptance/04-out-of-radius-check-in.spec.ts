import { expectCheckIns, getLocationSettings, listCheckIns } from '../checkIn/support';
import { createCurrentProgram, expect, getButton, getField, getText, test } from '../fixtures';

test('a check-in 800 m from the site is made, flagged, only with a reason', async ({ openApp }) => {
  const { student, site } = await createCurrentProgram();
  const page = await openApp({ user: student, settings: getLocationSettings(site, 800) });

  await getButton(page, 'Check in').click();
  await expect(getText(page, 'You are 800 m from the site')).toBeVisible();

  await getButton(page, 'Check in with reason').click();
  await expect(getText(page, 'Choose a reason, or describe what happened')).toBeVisible();
  expect(await listCheckIns(student)).toEqual([]);

  await getField(page, 'Reason').fill('Floated to the outpatient building.');
  await getButton(page, 'Check in with reason').click();

  await expect(getButton(page, 'Check out')).toBeVisible();
  await expectCheckIns(student, [
    {
      flagged: true,
      flags: ['out_of_radius'],
      distanceM: 800,
      flagReason: 'Floated to the outpatient building.',
    },
  ]);
});
