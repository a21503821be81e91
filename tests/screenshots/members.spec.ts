import { readFileSync } from 'node:fs';

import { buildUser, createRandomId } from '@dev/seed/factories';
import { DAY_MS } from '@domain/time/dates';
import { saveRotationHandler } from '@functions/members/handlers';

import {
  createCurrentProgram,
  database,
  getButton,
  getField,
  getText,
  openPath,
  test,
  updateSettings,
} from '../e2e/fixtures';
import {
  chooseRosterFile,
  invitePerson,
  openRedeemForm,
  submitInviteCode,
} from '../e2e/members/steps';
import { callHandler } from '../support/handlers';
import { getRotationRequest, invitePeople } from '../support/invites';
import { getDateFromToday, saveDocuments } from '../support/testProgram';
import { captureScreen, captureSheet } from './capture';

const LONG_NAME = 'Alexandria Wilhelmina Montgomery-Featherstonehaugh Oyelaran';
const USERNAME_ROSTER = readFileSync('tests/fixtures/rosters/usernames.tsv', 'utf8');

const STUDENT_NAMES = [
  'Amara Diallo',
  'An Nguyễn',
  'Lena Kim',
  'Priya Iyer',
  'Sam Bell',
  'Theo Ward',
];

async function createBusyProgram() {
  const setup = await createCurrentProgram();
  const { programId, id: cohortId, startDate, endDate } = setup.cohort;
  const students = [...STUDENT_NAMES, LONG_NAME].map((name) => {
    const email = `${name.slice(0, 2).toLowerCase()}.student@lakeview.example`;
    const status = name === LONG_NAME ? 'deactivated' : 'active';
    return buildUser({ programId, cohortId, name, email, status, role: 'student' });
  });
  await saveDocuments(database, 'users', ...students);
  const codes = await invitePeople(database, setup, { count: 12 });
  await invitePeople(database, setup, { role: 'evaluator', now: Date.now() - 20 * DAY_MS });

  const rotationChanges = [
    {
      weekdays: [2, 4],
      inviteCodes: codes.slice(0, 1),
      placements: [setup.student, ...students.slice(0, 3)].map(({ id }) => ({
        studentId: id,
        startDate,
        endDate,
      })),
    },
    {
      id: createRandomId(),
      name: 'Older adult, nights',
      weekdays: [5],
      dailyStart: '19:00',
      dailyEnd: '07:00',
      startDate: getDateFromToday(14),
      evaluatorIds: [setup.unassignedEvaluator.id],
      placements: students.slice(3, 6).map(({ id }) => ({ studentId: id, startDate, endDate })),
    },
    { id: createRandomId(), name: 'Open lab', weekdays: [], placements: null, evaluatorIds: [] },
  ];
  for (const changes of rotationChanges) {
    const request = { ...getRotationRequest(setup.rotation), ...changes };
    await callHandler(saveRotationHandler, { database, caller: setup.coordinator }, request);
  }
  return setup;
}

for (const surface of ['phone', 'website'] as const) {
  test(`people and invites on the ${surface}`, async ({ openApp }) => {
    const { coordinator, student } = await createBusyProgram();
    const page = await openApp({ user: coordinator, surface, path: 'people' });
    await getText(page, LONG_NAME).waitFor();
    await captureScreen(page, 'members/people');
    await getField(page, 'Search people').fill('zzz');
    await captureScreen(page, 'members/people-no-match');
    await getField(page, 'Search people').fill('');
    await getButton(page, new RegExp(`^${LONG_NAME}`)).click();
    await captureScreen(page, 'members/member-deactivated');

    await openPath(page, `people/${student.id}`);
    await getButton(page, /^Role/).waitFor();
    await captureScreen(page, 'members/member');
    await captureSheet(page, /^Role/, 'members/member-role');
    await captureSheet(page, /^Cohort/, 'members/member-cohort');
    await captureSheet(page, /^Start date/, 'members/member-start-date');
    await captureSheet(page, 'Deactivate member', 'members/member-deactivate');

    await openPath(page, 'invites');
    await getText(page, 'Ana Abara').waitFor();
    await captureScreen(page, 'members/invites');
    await getButton(page, /^Ana Abara/).click();
    await captureScreen(page, 'members/invite-pending');
    await captureSheet(page, 'Revoke invite', 'members/invite-revoke');
    await page.getByRole('radio', { name: /^Expired/ }).click();
    await captureScreen(page, 'members/invites-expired');
    await captureSheet(page, /^Nora Quinn/, 'members/invite-expired');
  });

  test(`inviting on the ${surface}`, async ({ openApp }) => {
    const { coordinator } = await createCurrentProgram();
    const page = await openApp({ user: coordinator, surface, path: 'invites' });
    await getText(page, 'No pending invites').waitFor();
    await captureScreen(page, 'members/invites-empty');
    await getButton(page, 'Invite people').click();
    await getButton(page, 'Create invite').click();
    await captureScreen(page, 'members/invite-form-error');
    await invitePerson(page, 'José Núñez');
    await captureScreen(page, 'members/invite-created');
    await getButton(page, 'Invite another person').click();
    await getButton(page, /^Import a roster/).click();
    await captureScreen(page, 'members/roster-source');
    await chooseRosterFile(page, 'budget.csv', 'Date,Amount\n2027-01-04,12');
    await getText(page, 'doesn’t look like a roster').waitFor();
    await captureScreen(page, 'members/roster-refused');
    await chooseRosterFile(page, 'NURS 301 roster.tsv', USERNAME_ROSTER);
    await getField(page, 'Email domain').fill('lakeview.example');
    await getButton(page, 'Apply').click();
    await getText(page, 'zmuller@lakeview.example').waitFor();
    await captureScreen(page, 'members/roster-preview');
    await getButton(page, 'See why').click();
    await captureScreen(page, 'members/roster-skipped');
    await getButton(page, 'Confirm 3 invites').click();
    await getText(page, 'Roster imported').waitFor();
    await captureScreen(page, 'members/roster-done');
  });

  test(`rotations on the ${surface}`, async ({ openApp }) => {
    const { coordinator, rotation } = await createBusyProgram();
    const page = await openApp({ user: coordinator, surface, path: 'rotations' });
    await getText(page, rotation.name).waitFor();
    await captureScreen(page, 'members/rotations');
    await getButton(page, 'Add a rotation').click();
    await getButton(page, 'Save rotation').click();
    await captureScreen(page, 'members/rotation-form-error');

    await openPath(page, `rotation-form?rotationId=${rotation.id}`);
    await getField(page, 'Name').waitFor();
    await captureScreen(page, 'members/rotation-form');
    await captureSheet(page, /^Choose preceptors/, 'members/rotation-evaluators');
    await captureSheet(page, /, Full dates/, 'members/rotation-placement-dates');
    await getButton(page, 'Duplicate').click();
    await captureScreen(page, 'members/rotation-duplicate');
    await getButton(page, /^For the next group/).click();
    await getButton(page, /^Choose students/).click();
    await getButton(page, 'Add 6').click();
    await captureScreen(page, 'members/rotation-students');
    await page.getByRole('checkbox', { name: /^Unplaced/ }).click();
    await getButton(page, 'Select all shown').click();
    await getButton(page, /^Done/).click();
    await getButton(page, /^Choose students/).scrollIntoViewIfNeeded();
    await captureScreen(page, 'members/rotation-double-booked');

    await openPath(page, `rotation-form?rotationId=${rotation.id}`);
    await getField(page, 'Shift starts').fill('19:00');
    await getField(page, 'Shift ends').fill('07:00');
    await getText(page, 'applies from its start').scrollIntoViewIfNeeded();
    await captureScreen(page, 'members/rotation-overnight');
  });
}

test('redeeming an invite', async ({ openApp }) => {
  const page = await openApp();
  await openRedeemForm(page);
  await captureScreen(page, 'members/redeem');
  await submitInviteCode(page, 'k7m2p-qx94t', 'Ana Silva');
  await getText(page, 'doesn’t match an invite').waitFor();
  await captureScreen(page, 'members/redeem-error');
  await updateSettings(page, { isOffline: true });
  await getButton(page, 'Join program').click();
  await getText(page, 'No connection').waitFor();
  await captureScreen(page, 'members/redeem-offline');
});
