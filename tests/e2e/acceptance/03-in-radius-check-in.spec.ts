import { expectCheckIns, getLocationSettings } from '../checkIn/support';
import { createCurrentProgram, expect, getButton, test } from '../fixtures';

test('one tap 30 m from the site opens an unflagged check-in', async ({ openApp }) => {
  const { student, site } = await createCurrentProgram();
  const page = await openApp({ user: student, settings: getLocationSettings(site, 30) });

  await getButton(page, 'Check in').click();

  await expect(getButton(page, 'Check out')).toBeVisible();
  await expectCheckIns(student, [{ status: 'open', flagged: false, distanceM: 30 }]);
});
