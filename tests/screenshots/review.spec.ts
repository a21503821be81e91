import type { Page, Route } from '@playwright/test';

import { submitEvaluationsHandler } from '@functions/handlers';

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
import { createDemoProgram } from '../support/demoProgram';
import { callHandler } from '../support/handlers';
import { captureScreen, captureSheet } from './capture';
import { createQueue } from './reviewQueueScenario';

async function captureItem(page: Page, rowLabel: RegExp, name: string) {
  await getButton(page, rowLabel).click();
  await getButton(page, 'Return').waitFor();
  await getText(page, 'Spring cohort').waitFor();
  await captureScreen(page, `review/evaluate-${name}`);
}

function goBack(page: Page) {
  return getButton(page, 'Back').click();
}

test('evaluator Home and Evaluate', async ({ openApp }) => {
  const { evaluator } = await createQueue();
  const page = await openApp({ user: evaluator });
  await getText(page, 'attempt 2 of 2').waitFor();
  await captureScreen(page, 'review/home');
  await getButton(page, 'Review and verify').click();
  await captureScreen(page, 'review/bulk');
  await goBack(page);

  await captureItem(page, /^Check-in 800 m/, 'flagged');
  await getButton(page, 'Adjust times').click();
  await getButton(page, 'Verify').click();
  await getText(page, 'Give a reason').scrollIntoViewIfNeeded();
  await captureScreen(page, 'review/evaluate-adjust-times');
  await goBack(page);
  for (const [rowLabel, name] of [
    [/^Correction/, 'correction'],
    [/SBAR, Lena/, 'sbar'],
    [/^Activity: /, 'activity'],
  ] as const) {
    await captureItem(page, rowLabel, name);
    await goBack(page);
  }

  await getButton(page, /^IV insertion/).click();
  await getButton(page, 'Return').click();
  await captureScreen(page, 'review/evaluate-invalid');
  await page.getByRole('radio', { name: '3 Competent' }).click();
  await getField(page, 'Comments').fill('Good site choice and clear explanation to the patient.');
  await captureScreen(page, 'review/evaluate-attempt');
  await updateSettings(page, { isOffline: true });
  await getButton(page, 'Verify').click();
  await getText(page, 'No connection').waitFor();
  await captureScreen(page, 'review/evaluate-offline');
});

test('failures in bulk verification', async ({ openApp }) => {
  const { evaluator, coordinator, shifts } = await createQueue();
  const page = await openApp({ user: evaluator, path: 'verify' });
  const verifyButton = getButton(page, 'Verify 11 shifts');
  await verifyButton.waitFor();
  await updateSettings(page, { isOffline: true });
  await verifyButton.click();
  await getText(page, 'No connection').waitFor();
  await captureScreen(page, 'review/bulk-offline');
  await updateSettings(page, { isOffline: false });

  const heldRoute = new Promise<Route>(
    (resolve) => void page.route('**/submitEvaluations', resolve),
  );
  await verifyButton.click();
  const route = await heldRoute;
  const decision = { targetType: 'checkin', decision: 'verify' } as const;
  const evaluations = shifts.slice(0, 2).map(({ id }) => ({ id, targetId: id, ...decision }));
  await callHandler(submitEvaluationsHandler, { database, caller: coordinator }, { evaluations });
  await route.continue();
  await getText(page, '2 check-ins couldn’t be verified').waitFor();
  await captureScreen(page, 'review/bulk-failure');
});

test('lecture check-ins in bulk', async ({ openApp }) => {
  const { coordinator } = await createDemoProgram(database);
  for (const surface of ['phone', 'website'] as const) {
    const page = await openApp({ user: coordinator, surface, path: 'verify?kind=lecture' });
    await getButton(page, /^Verify \d+ lecture/).waitFor();
    await captureScreen(page, 'review/bulk-lectures');
  }
});

test('an attempt with a photo', async ({ openApp }) => {
  const { student, evaluator } = await createCurrentProgram();
  const studentPage = await openApp({ user: student, path: 'attempt' });
  await getButton(studentPage, 'Skill: Choose').click();
  await getButton(studentPage, /^IV insertion/).click();
  await studentPage.getByRole('radio', { name: 'Clinical' }).click();
  await getField(studentPage, 'Notes').fill('20-gauge in the left forearm.');
  await chooseEvidencePhoto(studentPage);
  await getButton(studentPage, 'Submit').click();
  for (const surface of ['phone', 'website'] as const) {
    const page = await openApp({ user: evaluator, surface });
    await getButton(page, /^IV insertion/).click();
    await getButton(page, 'Evidence photo, view full screen')
      .locator('img')
      .waitFor({ state: 'attached' });
    await captureScreen(page, 'review/evaluate-photo');
  }
});

test('empty review screens', async ({ openApp }) => {
  const { evaluator, unassignedEvaluator } = await createCurrentProgram();
  const page = await openApp({ user: evaluator });
  await getText(page, 'All caught up').waitFor();
  await captureScreen(page, 'review/home-empty');
  await getButton(page, 'Maya Reyes').click();
  await page.getByRole('tab', { name: 'History' }).click();
  await getText(page, 'No evaluations yet').waitFor();
  await captureScreen(page, 'review/student-history-empty');
  const unassignedPage = await openApp({ user: unassignedEvaluator });
  await getText(unassignedPage, 'No students yet').waitFor();
  await captureScreen(unassignedPage, 'review/home-no-students');
});

test('reopening and the audit log', async ({ openApp }) => {
  const { coordinator, earlierAttempt } = await createQueue();
  const page = await openApp({ user: coordinator, path: `evaluate/attempt/${earlierAttempt.id}` });
  await getText(page, 'Verified by Dana Okafor').waitFor();
  await captureScreen(page, 'review/evaluate-decided');
  await getButton(page, 'Reopen').click();
  await getField(page, 'Reason').fill('Signed off for the wrong student.');
  await captureScreen(page, 'review/reopen');
  await getButton(page, 'Reopen for review').click();
  await getButton(page, 'Return').waitFor();
  await page.goto('/audit-log');
  await getText(page, 'wrong student').waitFor();
  await captureScreen(page, 'review/audit-log');
});

test('Students and Student detail', async ({ openApp }) => {
  const { evaluator, student } = await createDemoProgram(database);
  const page = await openApp({ user: evaluator, path: 'students' });
  await getText(page, 'h verified').waitFor();
  await captureScreen(page, 'review/students');
  await getButton(page, new RegExp(`^${student.name}, .* verified`)).click();
  await getText(page, /\d missed/).waitFor();
  for (const section of ['Hours', 'Attendance', 'Skills', 'Wallet', 'History']) {
    await page.getByRole('tab', { name: section }).click();
    await captureScreen(page, `review/student-${section.toLowerCase()}`);
  }
  await getButton(page, 'Export record').click();
  await getButton(page, 'Share').waitFor();
  await captureScreen(page, 'review/student-export');
  await getButton(page, 'Close').click();
  await getButton(page, 'Write feedback').click();
  await captureScreen(page, 'review/write-feedback');
  await goBack(page);
  await getButton(page, 'Sign off a skill').click();
  await getButton(page, 'Sign off').click();
  await captureScreen(page, 'review/sign-off-invalid');
  await captureSheet(page, /^Maya Reyes, Add anyone/, 'review/sign-off-students');
  await getButton(page, 'Choose a skill').click();
  await captureScreen(page, 'review/sign-off-skills');
});

test('review on the website', async ({ openApp }) => {
  const { evaluator, student } = await createQueue();
  const page = await openApp({ user: evaluator, surface: 'website' });
  await getText(page, 'attempt 2 of 2').waitFor();
  await captureScreen(page, 'review/home');
  await getButton(page, /^IV insertion/).click();
  await getText(page, 'Checked in that day').waitFor();
  await captureScreen(page, 'review/queue');
  await getField(page, 'Comments').fill('Steady hands.');
  await captureSheet(page, /SBAR, Lena/, 'review/leave-item');
  await getField(page, 'Comments').fill('');
  await getButton(page, 'Review and verify').click();
  await captureScreen(page, 'review/bulk');
  await page.goto(`/students?studentId=${student.id}&section=skills`);
  await getText(page, /\d missed/).waitFor();
  await captureScreen(page, 'review/students');
});
