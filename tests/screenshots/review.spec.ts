import type { Page } from '@playwright/test';

import {
  buildActivity,
  buildAttempt,
  buildEvaluation,
  buildSbar,
  buildSkill,
} from '@dev/seed/factories';
import { movePositionNorth } from '@dev/settings';
import { HOUR_MS, MINUTE_MS } from '@domain/time/dates';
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
import { createDemoProgram } from '../support/demoProgram';
import { callHandler } from '../support/handlers';
import {
  addStudents,
  buildShift,
  saveCheckIns,
  saveCorrectedCheckIn,
} from '../support/reviewScenario';
import { getDateFromToday, saveDocuments } from '../support/testProgram';
import { captureScreen } from './capture';

const LONG_NAME = 'Maria Guadalupe Fernández de Córdoba y Villavicencio-Almeida';

/** A group with one item of every type, and a week of shifts. */
async function createQueue() {
  const testProgram = await createCurrentProgram();
  const { student, evaluator, skill, competency, site } = testProgram;
  const names = [
    'Jon Tran',
    'An Nguyễn',
    'Lena Kim',
    'Sam Bell',
    'Priya Shah',
    'Tom Ortiz',
    LONG_NAME,
  ];
  const [jon, an, lena, sam, , , maria] = await addStudents(database, testProgram, names);
  const date = getDateFromToday(-1);
  const shifts = [student, lena, sam].flatMap((member) =>
    [-4, -3, -2, -1].map((day) =>
      buildShift({ ...testProgram, student: member }, getDateFromToday(day)),
    ),
  );
  shifts[5].receivedAt += 3 * HOUR_MS;
  const flagged = buildShift({ ...testProgram, student: jon }, getDateFromToday(-3), {
    flags: ['out_of_radius'],
    flagReason: 'Floated to the outpatient building for the morning.',
    distanceM: 800,
    inLat: movePositionNorth(site, 800).lat,
  });
  await saveCheckIns(database, ...shifts, flagged);
  await saveCorrectedCheckIn(
    database,
    buildShift({ ...testProgram, student: an }, getDateFromToday(-3), { status: 'auto_closed' }),
  );
  const getFormFields = (ageMin: number) => ({
    date,
    submittedAt: Date.now() - ageMin * MINUTE_MS,
  });
  const earlierAttempt = buildAttempt(student, { skillId: skill.id, ...getFormFields(5000) });
  const attempt = buildAttempt(student, { skillId: skill.id, ...getFormFields(200) });
  const sbar = buildSbar(lena, getFormFields(130));
  await saveDocuments(database, 'skills', buildSkill(competency, { title: 'Insulin injection' }));
  await saveDocuments(database, 'attempts', earlierAttempt, attempt);
  await saveDocuments(database, 'sbar', sbar);
  await saveDocuments(
    database,
    'activities',
    buildActivity(maria, { siteId: site.id, skillIds: [skill.id], ...getFormFields(40) }),
  );
  await saveDocuments(
    database,
    'evaluations',
    buildEvaluation(lena, evaluator, {
      targetType: 'sbar',
      targetId: sbar.id,
      decision: 'return',
      rating: 2,
      comment: 'Add the latest vital signs to your assessment.',
    }),
  );
  const decision = { targetType: 'attempt', decision: 'verify', rating: 3 } as const;
  await callHandler(
    submitEvaluationsHandler,
    { database, caller: evaluator },
    {
      evaluations: [
        {
          id: earlierAttempt.id,
          targetId: earlierAttempt.id,
          ...decision,
          comment: 'Steady hands.',
        },
      ],
    },
  );
  return { ...testProgram, earlierAttempt };
}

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
    [/^Medical-surgical/, 'activity'],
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
  await getButton(page, 'Write feedback').click();
  await captureScreen(page, 'review/write-feedback');
  await goBack(page);
  await getButton(page, 'Sign off a skill').click();
  await getButton(page, 'Sign off').click();
  await captureScreen(page, 'review/sign-off-invalid');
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
  await getButton(page, 'Review and verify').click();
  await captureScreen(page, 'review/bulk');
  await page.goto(`/students?studentId=${student.id}&section=skills`);
  await getText(page, /\d missed/).waitFor();
  await captureScreen(page, 'review/students');
});
