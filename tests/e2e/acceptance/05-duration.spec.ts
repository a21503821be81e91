import { HOUR_MS } from '@domain/time/dates';

import { expectCheckIns, getLocationSettings, getPastTime, listCheckIns } from '../checkIn/support';
import { createCurrentProgram, expect, getButton, getText, setClock, test } from '../fixtures';

test('a verified shift from 08:00 to 15:30 is 7.5 h on every screen', async ({ openApp }) => {
  const { student, evaluator, coordinator, site } = await createCurrentProgram();
  const studentPage = await openApp({
    user: student,
    now: getPastTime('08:00'),
    settings: getLocationSettings(site, 30),
  });

  // The clock runs, so the check-out is set from the stored check-in to be exactly 7.5 h later.
  await getButton(studentPage, 'Check in').click();
  await expectCheckIns(student, [{ status: 'open' }]);
  const [{ inAt }] = await listCheckIns(student);
  await setClock(studentPage, inAt + 7.5 * HOUR_MS);
  await getButton(studentPage, 'Check out').click();
  await expectCheckIns(student, [{ status: 'closed', durationMin: 450, flagged: false }]);
  await expect(
    getButton(studentPage, 'Hours this term, 0.0 of 135, 7.5 h awaiting sign-off'),
  ).toBeVisible();

  // The taps reach the server a day after the phone's clock, so the row starts deselected.
  const evaluatorPage = await openApp({ user: evaluator });
  await getButton(evaluatorPage, 'Review and verify').click();
  await evaluatorPage.getByRole('checkbox', { name: / 7\.5 h$/ }).click();
  await getButton(evaluatorPage, 'Verify 1 shift').click();
  await getButton(evaluatorPage, 'Maya Reyes').click();
  await expect(evaluatorPage.getByRole('group', { name: 'Hours, 7.5 of 135 h' })).toBeVisible();

  await getButton(studentPage, 'Hours this term, 7.5 of 135, None awaiting sign-off').click();
  await expect(getText(studentPage, 'Verified hours this term').locator('..')).toContainText('7.5');

  const reportsPage = await openApp({ user: coordinator, surface: 'website', path: 'reports' });
  await expect(getButton(reportsPage, /^Maya Reyes, .* 7\.5 h/s)).toBeVisible();
});
