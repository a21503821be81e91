import type { Page } from '@playwright/test';

import { buildActivity } from '@dev/seed/factories';
import { downloadMediaHandler } from '@functions/media/handlers';

import { callHandler } from '../../support/handlers';
import { getDateFromToday, saveDocuments } from '../../support/testProgram';
import {
  createCurrentProgram,
  database,
  expect,
  getButton,
  getField,
  getText,
  test,
  updateSettings,
} from '../fixtures';
import { chooseEvidencePhoto } from './steps';

const PHOTO_BUTTON = 'Evidence photo, view full screen';

async function submitAttemptWithPhoto(page: Page) {
  await page.getByRole('radio', { name: 'Clinical' }).click();
  await getField(page, 'Notes').fill('Left forearm.');
  await chooseEvidencePhoto(page);
  await getButton(page, 'Submit').click();
}

test('a photo queued offline reaches the evaluator, and is refused to an unassigned one', async ({
  openApp,
}) => {
  const { student, evaluator, unassignedEvaluator } = await createCurrentProgram();
  const studentPage = await openApp({ user: student, path: 'skills' });
  await getButton(studentPage, /^IV insertion/).waitFor();
  await updateSettings(studentPage, { isOffline: true });
  await getButton(studentPage, /^IV insertion/).click();
  await getButton(studentPage, 'Log attempt').click();
  await submitAttemptWithPhoto(studentPage);
  await expect(getButton(studentPage, /Clinical, Pending$/)).toBeVisible();
  await studentPage.waitForURL('**/skills/*');
  await studentPage.reload();
  await expect(getButton(studentPage, /Clinical, Pending$/)).toBeVisible();
  await updateSettings(studentPage, { isOffline: false });
  await expect(getButton(studentPage, /Synced, Submitted$/)).toBeVisible();

  const [attempt] = await database.list({
    collection: 'attempts',
    where: [['studentId', '==', student.id]],
  });
  const path = `evaluate/attempt/${attempt?.id}`;
  const evaluatorPage = await openApp({ user: evaluator, path });
  const image = getButton(evaluatorPage, PHOTO_BUTTON).locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 1600);

  const unassignedPage = await openApp({ user: unassignedEvaluator, path });
  await expect(getText(unassignedPage, 'This didn’t load')).toBeVisible();
  const input = { path: attempt?.evidencePath ?? '' };
  await expect(
    callHandler(downloadMediaHandler, { database, caller: unassignedEvaluator }, input),
  ).rejects.toMatchObject({ reason: 'student_not_assigned' });
});

test('a failed upload is retried with the form intact', async ({ openApp }) => {
  const { student, skill } = await createCurrentProgram();
  const path = `attempt?skillId=${skill.id}`;
  const page = await openApp({ user: student, path, settings: { media: 'failing' } });
  await submitAttemptWithPhoto(page);
  await expect(getText(page, 'couldn’t be transferred')).toBeVisible();
  await expect(getField(page, 'Notes')).toHaveValue('Left forearm.');

  await updateSettings(page, { media: 'fake' });
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Waiting for review')).toBeVisible();
  await expect(getButton(page, PHOTO_BUTTON)).toBeVisible();
});

test('a returned activity is edited and resubmitted, and keeps its feedback', async ({
  openApp,
}) => {
  const { student, evaluator, site } = await createCurrentProgram();
  const activity = buildActivity(student, { siteId: site.id, date: getDateFromToday(-1) });
  await saveDocuments(database, 'activities', activity);
  const studentPage = await openApp({ user: student });
  const evaluatorPage = await openApp({ user: evaluator });
  await getButton(evaluatorPage, /^Activity: Medical-surgical, Maya Reyes/).click();
  await evaluatorPage.getByRole('radio', { name: '2 Needs improvement' }).click();
  await getField(evaluatorPage, 'Comments').fill('Say which assessments you did.');
  await getButton(evaluatorPage, 'Return').click();

  await getButton(studentPage, /^Medical-surgical · Returned/).click();
  await expect(getText(studentPage, 'Returned by Dana Okafor')).toBeVisible();
  await getField(studentPage, 'Notes').fill('Neurovascular checks every two hours.');
  await getButton(studentPage, 'Resubmit').click();
  await expect(getButton(studentPage, 'Feedback')).toBeVisible();

  await getButton(evaluatorPage, /^Activity: Medical-surgical, Maya Reyes/).click();
  await expect(getText(evaluatorPage, 'Neurovascular checks every two hours.')).toBeVisible();
  await expect(getText(evaluatorPage, 'Say which assessments you did.')).toBeVisible();
});

test('an activity submitted offline syncs on reconnect', async ({ openApp }) => {
  const { student, site, skill } = await createCurrentProgram();
  const page = await openApp({ user: student });
  await getButton(page, /^Required skills, 0 of 1/).waitFor();
  await getText(page, site.name).waitFor();
  await updateSettings(page, { isOffline: true });
  await page.goto('/logbook?section=activities');
  await getButton(page, 'Log activity').click();
  await getField(page, 'Activity type').selectOption('Pediatric');
  await page.getByRole('radio', { name: 'Child' }).click();
  await getButton(page, 'Link skills').click();
  await page.getByRole('checkbox', { name: /^IV insertion/ }).click();
  await getButton(page, 'Done (1)').click();
  await getButton(page, 'Submit').click();
  await expect(getButton(page, /^Pediatric, .*Pending$/)).toBeVisible();

  await updateSettings(page, { isOffline: false });
  await expect(getButton(page, /^Pediatric, .*Synced, Submitted$/)).toBeVisible();
  expect(
    await database.list({ collection: 'activities', where: [['studentId', '==', student.id]] }),
  ).toMatchObject([{ siteId: site.id, ageGroup: 'child', skillIds: [skill.id] }]);
});

test('an assignment’s typing survives a reload, and the coordinator sees its submission', async ({
  openApp,
}) => {
  const { student, coordinator } = await createCurrentProgram();
  const website = await openApp({
    user: coordinator,
    surface: 'website',
    path: 'sbar-assignments',
  });
  await getButton(website, 'New assignment').click();
  await getField(website, 'Title').fill('Post-op handoff');
  await getButton(website, 'Save assignment').click();
  await expect(getText(website, '0 of 2 submitted')).toBeVisible();

  const page = await openApp({ user: student, path: 'logbook?section=sbar' });
  await getButton(page, /^Post-op handoff/).click();
  for (const label of ['Situation', 'Background', 'Assessment', 'Recommendation']) {
    await getField(page, label).fill(`${label} text`);
  }
  await page.reload();
  await expect(getField(page, 'Recommendation')).toHaveValue('Recommendation text');
  await getButton(page, 'Submit').click();
  await expect(getButton(website, /^Maya Reyes, .*Submitted$/)).toBeVisible();

  await getButton(website, 'Archive assignment').click();
  await getButton(website, 'Archive').click();
  await expect(getButton(website, 'Restore assignment')).toBeVisible();
});
