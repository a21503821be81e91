import type { Page } from '@playwright/test';

import { DEMO_SITE_COORDINATES } from '@dev/logins';

import { listPeople } from '../../support/invites';
import { getDateFromToday } from '../../support/testProgram';
import { getPastTime } from '../checkIn/support';
import { expect, getButton, getField, getText, test } from '../fixtures';
import { addCohort, addSite, createProgram, saveSite } from '../program/steps';
import { signUpNewUser } from '../signUp';
import { chooseRosterFile, INVITE_CODE_PATTERN, openRedeemForm, submitInviteCode } from './steps';

const GROUP_COUNT = 12;
const TERM = { startDate: getDateFromToday(-7), endDate: getDateFromToday(60) };

async function importStudents(page: Page) {
  const rows = listPeople(120).map(({ name, email }) => `${name},${email}`);
  await getButton(page, 'Invite people').click();
  await getButton(page, /^Import a roster/).click();
  await chooseRosterFile(page, 'class.csv', ['Name,Email', ...rows].join('\r\n'));
  await getButton(page, 'Confirm 120 invites').click();
  await getButton(page, /^Place them in/).click();
}

async function placeStudentsInGroups(page: Page) {
  await getField(page, 'Name').fill('Group 1');
  await getField(page, 'Start date').fill(TERM.startDate);
  for (const weekday of await page.getByRole('checkbox').all()) await weekday.check();
  await page.getByRole('tab', { name: 'Chosen students' }).click();
  for (let groupNumber = 1; groupNumber <= GROUP_COUNT; groupNumber += 1) {
    const isLast = groupNumber === GROUP_COUNT;
    const unplacedCount = (GROUP_COUNT - groupNumber + 1) * 10;
    await getButton(page, `Choose students, 0 chosen · ${unplacedCount} not placed yet`).click();
    await getButton(page, isLast ? 'Select all shown' : 'Add 10').click();
    await getButton(page, 'Done (10)').click();
    await getButton(page, isLast ? /^Save .*rotation$/ : 'Save and add the next group').click();
  }
}

async function addLectureSeries(page: Page) {
  await getButton(page, /^Add a lecture/).click();
  await getField(page, 'Title').fill('Pharmacology');
  await getButton(page, 'Add a classroom').click();
  await saveSite(page, { name: 'Hall B', lat: 41.9, lng: -87.63 });
  await getField(page, 'Site').selectOption({ label: 'Hall B' });
  await getField(page, 'Date').fill(getDateFromToday(2));
  await getField(page, 'Repeat weekly').click();
  await getField(page, 'Last date').fill(getDateFromToday(51));
  await getButton(page, 'Add series').click();
  await getText(page, '8 lectures added').waitFor();
}

async function findInviteCode(page: Page, name: string) {
  await page.getByRole('link', { name: 'People' }).click();
  await getButton(page, 'Invites, 120 waiting to join').click();
  await getField(page, 'Search invites').fill(name);
  await getText(page, /^1 pending invite$/).waitFor();
  return getText(page, INVITE_CODE_PATTERN).innerText();
}

test('a coordinator sets up a term of 120 students, and one checks in', async ({ openApp }) => {
  test.slow();
  const page = await openApp({ surface: 'website' });
  await signUpNewUser(page);
  await createProgram(page);
  await addSite(page, { name: 'Riverside General', ...DEMO_SITE_COORDINATES });
  await addCohort(page, { name: 'Spring cohort', ...TERM });
  await importStudents(page);
  await placeStudentsInGroups(page);
  await addLectureSeries(page);
  // Groups fill in name order, so the ten students named Chloé are the third.
  const code = await findInviteCode(page, 'Chloé Ellis');

  const now = getPastTime('07:00');
  const studentPage = await openApp({ now, settings: { location: 'located' } });
  await openRedeemForm(studentPage);
  await submitInviteCode(studentPage, code, 'Chloé Ellis');
  await expect(getText(studentPage, 'Group 3')).toBeVisible();
  await expect(studentPage.getByText(/Group (?!3)/)).toHaveCount(0);
  await getButton(studentPage, 'Check in').click();

  await expect(getButton(studentPage, 'Check out')).toBeVisible();
  await page.getByRole('radio', { name: 'Used' }).click();
  await expect(getButton(page, /^Chloé Ellis/)).toBeVisible();
});
