import { DEMO_SITE_COORDINATES } from '@dev/logins';

import { getDateFromToday } from '../../support/testProgram';
import { createCurrentProgram, expect, getButton, getText, test } from '../fixtures';
import { invitePerson, openRedeemForm, submitInviteCode } from '../members/steps';
import { addCohort, addSite, createProgram } from '../program/steps';
import { signUpNewUser } from '../signUp';

test('an invited student redeems the code and lands on Student home', async ({ openApp }) => {
  const coordinatorPage = await openApp();
  await signUpNewUser(coordinatorPage);
  await createProgram(coordinatorPage);
  await addSite(coordinatorPage, { name: 'Riverside General', ...DEMO_SITE_COORDINATES });
  const term = { startDate: getDateFromToday(-7), endDate: getDateFromToday(90) };
  await addCohort(coordinatorPage, { name: 'Spring cohort', ...term });
  await getButton(coordinatorPage, 'Invite people').click();
  const code = await invitePerson(coordinatorPage, 'Ana Silva');

  const studentPage = await openApp();
  await openRedeemForm(studentPage);
  await submitInviteCode(studentPage, code.toLowerCase().replace('-', ' '), 'Ana Silva');

  await expect(getText(studentPage, 'No rotation assigned yet')).toBeVisible();
});

test('an invited evaluator lands on Evaluator home after a mistyped code', async ({ openApp }) => {
  const { coordinator } = await createCurrentProgram();
  const coordinatorPage = await openApp({ user: coordinator, path: 'invite-form' });
  const code = await invitePerson(coordinatorPage, 'Nora Quinn', 'Preceptor');

  const page = await openApp();
  await openRedeemForm(page);
  await submitInviteCode(page, 'AAAAA-AAAAA', 'Nora Quinn');
  await expect(getText(page, 'That code doesn’t match an invite')).toBeVisible();
  await submitInviteCode(page, code, 'Nora Quinn');

  await expect(page.getByRole('tab', { name: 'Students' })).toBeVisible();
});
