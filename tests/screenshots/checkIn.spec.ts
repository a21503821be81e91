import type { Page } from '@playwright/test';

import { buildCheckIn, buildEvaluation, buildLecture } from '@dev/seed/factories';
import { getRotationSession } from '@domain/schedule/sessions';
import { getWeekday } from '@domain/time/dates';
import { writeCheckIn, writeEvaluation } from '@functions/core/summarizedWrites';

import { getLocationSettings, getPastTime } from '../e2e/checkIn/support';
import {
  createCurrentProgram,
  database,
  getButton,
  getField,
  getText,
  setClock,
  test,
  updateSettings,
} from '../e2e/fixtures';
import { buildCorrection, buildShift } from '../support/reviewScenario';
import { getDateFromToday, saveDocuments } from '../support/testProgram';
import { captureScreen, captureSheet, replacePath } from './capture';

/** A student with 11 verified shifts and one pending, and a lecture yesterday at 16:30. */
async function createMidTermProgram(options: Parameters<typeof createCurrentProgram>[0] = {}) {
  const testProgram = await createCurrentProgram(options);
  const { program, cohort, site, classroom, rotation, student, evaluator } = testProgram;
  const lecture = buildLecture(cohort, { siteId: classroom.id, startsAt: getPastTime('16:30') });
  await database.runBatch((writer) => {
    writer.set('lectures', lecture);
    for (let daysAgo = 3; daysAgo < 15; daysAgo += 1) {
      const session = getRotationSession(rotation, getDateFromToday(-daysAgo), site, program);
      const status = daysAgo === 3 ? 'closed' : 'verified';
      writeCheckIn(writer, buildCheckIn(student, session, site, { status }));
    }
    const feedback = buildEvaluation(student, evaluator, { createdAt: getPastTime('15:00', 3) });
    writeEvaluation(writer, feedback);
  });
  return testProgram;
}

async function captureAfterToast(page: Page, name: string) {
  await page
    .getByRole('status')
    .getByText(/^Checked/)
    .waitFor({ state: 'detached' });
  await captureScreen(page, name);
}

test('a day on Home', async ({ openApp }) => {
  const { student, site } = await createMidTermProgram();
  const settings = getLocationSettings(site, 49);
  const page = await openApp({ user: student, now: getPastTime('07:52'), settings });
  await getButton(page, /^Hours this term, 82.5/).waitFor();
  await captureScreen(page, 'check-in/home');

  await updateSettings(page, { isOffline: true });
  await setClock(page, getPastTime('07:56'));
  await getButton(page, 'Check in').click();
  await getButton(page, 'Check out').waitFor();
  await setClock(page, getPastTime('11:39'));
  await captureAfterToast(page, 'check-in/home-checked-in-offline');
  await page.getByRole('tab', { name: 'You' }).click();
  await captureSheet(page, 'Sign out', 'you/sign-out-unsent');
  await page.getByRole('tab', { name: 'Home' }).click();
  await getButton(page, /^You’re offline/).click();
  await captureScreen(page, 'check-in/sync-pending');
  await updateSettings(page, { isOffline: false });
  await getText(page, 'Everything is synced').waitFor();
  await captureScreen(page, 'check-in/sync-synced');
  await getButton(page, 'Back').click();

  await setClock(page, getPastTime('16:20'));
  const switchButton = getButton(page, /^Check out of .* and check in to/);
  await switchButton.waitFor();
  await captureScreen(page, 'check-in/home-switch');
  await switchButton.click();
  await getButton(page, 'Check out early').waitFor();
  await setClock(page, getPastTime('16:55'));
  await captureAfterToast(page, 'check-in/home-in-lecture');
  await setClock(page, getPastTime('18:00'));
  await getButton(page, 'Check in again').waitFor();
  await captureScreen(page, 'check-in/home-checked-out');
});

test('the Check-in screen', async ({ openApp }) => {
  const { student, site } = await createMidTermProgram();
  const settings = getLocationSettings(site, 49);
  const now = getPastTime('07:52');
  const page = await openApp({ user: student, now, settings, path: 'check-in' });
  await getText(page, 'You’re at the site').waitFor();
  await captureScreen(page, 'check-in/inside');

  await updateSettings(page, getLocationSettings(site, 800));
  await getButton(page, 'Check in').click();
  await getButton(page, 'Check in with reason').click();
  await getText(page, 'Choose a reason').waitFor();
  await captureScreen(page, 'check-in/outside-reason-error');

  const inaccuratePosition = { ...settings.position, accuracyM: 150 };
  for (const [name, changes, text] of [
    ['low-accuracy', { position: inaccuratePosition }, 'Low accuracy'],
    ['timeout', { location: 'timeout' }, 'wasn’t found'],
    ['approximate', { location: 'approximate' }, 'Precise location is needed'],
    ['services-off', { location: 'services_off' }, 'Location is turned off'],
    ['denied', { location: 'denied' }, 'Location is needed to check in'],
  ] as const) {
    await updateSettings(page, changes);
    await getButton(page, 'Try my location again').click();
    await getText(page, text).waitFor();
    await captureScreen(page, `check-in/${name}`);
  }

  const position = { ...settings.position, lat: site.lat - 0.0025, lng: site.lng + 0.00906 };
  await updateSettings(page, { location: 'located', position });
  await getButton(page, 'Try my location again').click();
  await page.getByRole('radio', { name: 'Sent to another unit' }).click();
  await getField(page, 'Reason').fill('Floated to the outpatient building for the morning.');
  await captureScreen(page, 'check-in/outside');
  await getButton(page, 'Check in with reason').click();
  await getButton(page, 'Check out').waitFor();
  await captureAfterToast(page, 'check-in/home-flagged');
});

test('Home before a lecture and on other days', async ({ openApp }) => {
  const weekdays = [getWeekday(getDateFromToday(1))];
  const name = 'Adult Health II: Complex Medical-Surgical and Critical Care';
  const { student, site, rotation, program } = await createMidTermProgram({
    rotation: { weekdays, name },
  });
  const settings = getLocationSettings(site, 30);
  const page = await openApp({ user: student, now: getPastTime('15:50'), settings });
  await getButton(page, 'Check in').click();
  await getText(page, 'Check-in opens at').waitFor();
  await captureScreen(page, 'check-in/home-lecture-too-early');

  const session = getRotationSession(rotation, getDateFromToday(-2), site, program);
  const autoClosed = buildCheckIn(student, session, site, { status: 'auto_closed' });
  await database.runBatch((writer) => writeCheckIn(writer, autoClosed));
  await setClock(page, getPastTime('19:00'));
  await getText(page, 'Extra day').waitFor();
  await getButton(page, 'Request a correction').waitFor();
  await captureScreen(page, 'check-in/home-extra-day-auto-closed');

  await updateSettings(page, { location: 'denied' });
  await getButton(page, 'Check in').click();
  await getButton(page, 'Back').click();
  await getText(page, 'Location is needed to check in').waitFor();
  await captureScreen(page, 'check-in/home-location-denied');
});

test('a refused tap, sent as a correction', async ({ openApp }) => {
  const testProgram = await createCurrentProgram();
  const { student, evaluator, site, rotation } = testProgram;
  const settings = getLocationSettings(site, 30);
  const page = await openApp({ user: student, now: getPastTime('07:56'), settings });
  await getButton(page, 'Check in').waitFor();
  await updateSettings(page, { isOffline: true });
  await getButton(page, 'Check in').click();
  await getButton(page, 'Check out').waitFor();
  await setClock(page, getPastTime('15:34'));
  await getButton(page, 'Check out').click();
  await saveDocuments(database, 'rotations', { ...rotation, placements: [] });
  await updateSettings(page, { isOffline: false });
  await getButton(page, /couldn’t be saved/).waitFor();
  await captureAfterToast(page, 'check-in/home-refused');
  await getButton(page, /couldn’t be saved/).click();
  await captureScreen(page, 'check-in/sync-refused');
  await captureSheet(page, 'Discard', 'check-in/sync-discard');

  // A request that already exists for the session makes the server refuse the first one.
  const duplicate = buildCorrection(buildShift(testProgram, getDateFromToday(-1)), {
    checkInId: null,
  });
  await saveDocuments(database, 'corrections', duplicate);
  await getButton(page, 'Send as a correction').click();
  await getField(page, 'Reason').fill('I worked this shift before my placement changed.');
  await captureScreen(page, 'check-in/refused-tap-correction');
  await getButton(page, 'Send request').click();
  await getButton(page, 'Edit').waitFor();
  await captureScreen(page, 'check-in/sync-refused-correction');
  await database.runBatch((writer) => writer.delete('corrections', duplicate.id));
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'check-in/refused-correction-edit');
  await getButton(page, 'Send request').click();
  await getText(page, 'Everything is synced').waitFor();
  await replacePath(page, 'logbook');
  await getText(page, 'is waiting for review').waitFor();
  await captureScreen(page, 'check-in/refused-tap-in-logbook');

  const evaluatorPage = await openApp({ user: evaluator });
  await getButton(evaluatorPage, /^Correction for/).click();
  await getButton(evaluatorPage, 'Approve').waitFor();
  await captureScreen(evaluatorPage, 'review/evaluate-refused-tap');
});

test('a student with no rotation', async ({ openApp }) => {
  const { otherStudent } = await createCurrentProgram();
  const page = await openApp({ user: otherStudent, settings: { location: 'undetermined' } });
  await getText(page, 'No rotation assigned yet').waitFor();
  await captureScreen(page, 'check-in/home-empty');
  await page.goto('/check-in');
  await getText(page, 'Nothing to check in to').waitFor();
  await captureScreen(page, 'check-in/empty');
  await page.goto('/sync');
  await getText(page, 'Nothing to sync').waitFor();
  await captureScreen(page, 'check-in/sync-empty');
});
