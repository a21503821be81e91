import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { buildUser } from '@dev/seed/factories';
import { DAY_MS } from '@domain/time/dates';
import { createInvitesHandler } from '@functions/members/handlers';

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
import { createDemoProgram } from '../support/demoProgram';
import { callHandler } from '../support/handlers';
import { invitePeople } from '../support/invites';
import { saveDocuments } from '../support/testProgram';
import { captureScreen } from './capture';

const LONG_NAME = 'Alexandria Wilhelmina Montgomery-Featherstonehaugh Oyelaran';
const USERNAME_ROSTER = readFileSync('tests/fixtures/rosters/usernames.tsv', 'utf8');

async function createBusyProgram() {
  const demo = await createDemoProgram(database);
  const { programId, id: cohortId } = demo.cohort;
  await invitePeople(database, demo, { count: 14 });
  await callHandler(
    createInvitesHandler,
    { database, caller: demo.coordinator, now: Date.now() - 20 * DAY_MS },
    { role: 'evaluator', invitees: [{ name: 'Nora Quinn', email: 'nquinn@riverside.example' }] },
  );
  const fields = { programId, cohortId, name: LONG_NAME, email: 'aoyelaran@lakeview.example' };
  await saveDocuments(
    database,
    'users',
    buildUser({ ...fields, role: 'student', status: 'deactivated' }),
  );
  return demo;
}

async function captureSheet(page: Page, buttonName: string | RegExp, name: string) {
  await getButton(page, buttonName).first().click();
  await captureScreen(page, name);
  await getButton(page, 'Close').click();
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
    await captureSheet(page, /^Ana Abara/, 'members/invite-pending');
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
    await getButton(page, 'Add next 6').click();
    await captureScreen(page, 'members/rotation-students');
    await page.getByRole('checkbox', { name: /^Only unplaced/ }).click();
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
