import { buildEvaluation } from '@dev/seed/factories';

import {
  createCurrentProgram,
  database,
  getButton,
  getField,
  getText,
  test,
  updateSettings,
} from '../e2e/fixtures';
import { chooseEvidencePhoto } from '../e2e/records/steps';
import { saveDocuments } from '../support/testProgram';
import { captureScreen, captureSheet } from './capture';
import { createRecords } from './recordFixtures';

test('skills', async ({ openApp }) => {
  const page = await openApp({ user: (await createRecords()).student, path: 'skills' });
  await getText(page, 'waiting for review').waitFor();
  await captureScreen(page, 'records/skills');
  await getButton(page, 'Search').click();
  await getField(page, 'Search skills').fill('suture');
  await captureScreen(page, 'records/skills-no-match');
  await getButton(page, 'Show all skills').click();
  await getButton(page, /^Blood transfusion/).click();
  await captureScreen(page, 'records/skill-optional');
  await getButton(page, 'Back').click();
  await getButton(page, /^IV insertion/).click();
  await getText(page, 'Competent · Dana Okafor').waitFor();
  await captureScreen(page, 'records/skill');
  await getButton(page, /Returned$/).click();
  await getText(page, 'Returned by').waitFor();
  await captureScreen(page, 'records/attempt-returned');
  await getButton(page, 'Back').click();
  await getButton(page, /Verified$/).click();
  await captureScreen(page, 'records/attempt-verified');
});

test('attempt form', async ({ openApp }) => {
  const { student } = await createRecords();
  const page = await openApp({ user: student, path: 'attempt', settings: { media: 'failing' } });
  await getField(page, 'Notes').waitFor();
  await captureScreen(page, 'records/attempt-form');
  await getButton(page, 'Submit').click();
  await captureScreen(page, 'records/attempt-form-errors');
  await getButton(page, 'Skill: Choose').click();
  await captureScreen(page, 'records/attempt-skill-picker');
  await getButton(page, /^IV insertion/).click();
  await page.getByRole('radio', { name: 'Lab' }).click();
  await chooseEvidencePhoto(page);
  await getButton(page, 'Submit').click();
  await getText(page, 'couldn’t be transferred').waitFor();
  await captureScreen(page, 'records/attempt-refused');
  await captureSheet(page, 'Discard this version', 'records/attempt-discard');
  await updateSettings(page, { media: 'slow' });
  await getButton(page, 'Submit').click();
  await getText(page, 'Uploading').waitFor();
  await captureScreen(page, 'records/attempt-uploading');
});

test('activities', async ({ openApp }) => {
  const { student } = await createRecords();
  const page = await openApp({ user: student, path: 'logbook?section=activities' });
  await getButton(page, /Verified$/).waitFor();
  await captureScreen(page, 'records/activities');
  await getButton(page, /Verified$/).click();
  await getText(page, 'Linked skills').waitFor();
  await captureScreen(page, 'records/activity-verified');
  await getButton(page, 'Back').click();
  await getButton(page, /Draft$/).click();
  await captureScreen(page, 'records/activity-draft');
  await captureSheet(page, 'Delete draft', 'records/activity-delete-draft');
  await getButton(page, 'Link skills').click();
  await captureScreen(page, 'records/activity-skill-picker');
  await getButton(page, 'Done (1)').click();
  await updateSettings(page, { isOffline: true });
  await getButton(page, 'Submit').click();
  await getButton(page, /Pending$/).waitFor();
  await captureScreen(page, 'records/activities-offline');
  await updateSettings(page, { isOffline: false });
  await getButton(page, 'Log activity').click();
  await getButton(page, 'Submit').click();
  await captureScreen(page, 'records/activity-form-errors');
});

test('SBAR', async ({ openApp }) => {
  const { student } = await createRecords();
  const page = await openApp({ user: student, path: 'logbook?section=sbar' });
  await getText(page, 'To do').waitFor();
  await captureScreen(page, 'records/sbar-list');
  await getButton(page, /Reviewed$/).click();
  await getText(page, 'Concise').waitFor();
  await captureScreen(page, 'records/sbar-reviewed');
  await getButton(page, 'Back').click();
  await getButton(page, /^Shift report/).click();
  await captureScreen(page, 'records/sbar-form');
  await getField(page, 'Situation').fill('New confusion since breakfast.');
  await getButton(page, 'Submit').click();
  await captureScreen(page, 'records/sbar-form-errors');
  await page.reload();
  await getText(page, 'Picked up where').waitFor();
  await captureScreen(page, 'records/sbar-form-restored');
  await captureSheet(page, 'Discard typing', 'records/sbar-discard-typing');
});

test('feedback', async ({ openApp }) => {
  const { student, evaluator } = await createRecords();
  const page = await openApp({ user: student });
  await getButton(page, 'Feedback, 2 unread').waitFor();
  await getButton(page, /^Required skills, 2 of 6/).waitFor();
  const evaluation = buildEvaluation(student, evaluator, { createdAt: Date.now() });
  await saveDocuments(database, 'evaluations', evaluation);
  await getButton(page, /^New feedback from/).waitFor();
  await captureScreen(page, 'records/feedback-toast');
  await getButton(page, 'Feedback, 3 unread').click();
  await getButton(page, /^Medical-surgical/).waitFor();
  await captureScreen(page, 'records/feedback');
  await getButton(page, /^General feedback, Dana.*New$/).click();
  await captureScreen(page, 'records/feedback-general');
});

test('empty states', async ({ openApp }) => {
  const { student, coordinator, skill } = await createCurrentProgram();
  await saveDocuments(database, 'skills', { ...skill, archived: true });
  const page = await openApp({ user: student });
  await getButton(page, 'Feedback').click();
  await captureScreen(page, 'records/feedback-empty');
  await getButton(page, 'Back').click();
  for (const tabName of ['Skills', 'Logbook', 'Activities', 'SBAR']) {
    await page.getByRole('tab', { name: tabName }).click();
    await captureScreen(page, `records/${tabName.toLowerCase()}-empty`);
  }
  const website = await openApp({
    user: coordinator,
    surface: 'website',
    path: 'sbar-assignments',
  });
  await getText(website, 'No assignments yet').waitFor();
  await captureScreen(website, 'records/assignments-empty');
});

for (const surface of ['phone', 'website'] as const) {
  test(`SBAR assignments on the ${surface}`, async ({ openApp }) => {
    const { coordinator } = await createRecords();
    const page = await openApp({ user: coordinator, surface, path: 'sbar-assignments' });
    await getButton(page, /^Post-op handoff/).waitFor();
    await captureScreen(page, 'records/assignments');
    await getButton(page, /^Post-op handoff/).click();
    await getText(page, '1 of 2 submitted').waitFor();
    await captureScreen(page, 'records/assignment');
    await captureSheet(page, 'Archive assignment', 'records/assignment-archive');
    await getButton(page, 'Edit assignment').click();
    await getField(page, 'Title').waitFor();
    await captureScreen(page, 'records/assignment-form');
  });
}
