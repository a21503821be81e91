import type { Page, Route } from '@playwright/test';

import { buildCohort, buildProgram, buildUser } from '@dev/seed/factories';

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
import { getDateFromToday, saveDocuments } from '../support/testProgram';
import { captureScreen } from './capture';

function scrollToText(page: Page, text: string | RegExp) {
  return getText(page, text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('reports on the phone', async ({ openApp }) => {
  const { coordinator } = await createDemoProgram(database);
  const page = await openApp({ user: coordinator, path: 'reports' });
  await getText(page, 'Hours by site type').waitFor();
  await captureScreen(page, 'reports/overview');
  await scrollToText(page, /^Skill completion$/);
  await captureScreen(page, 'reports/charts');
  await scrollToText(page, 'experience by age group');
  await captureScreen(page, 'reports/experience');

  await getButton(page, /^How each figure is defined/).click();
  await captureScreen(page, 'reports/definitions');
  await getButton(page, 'Done').click();
  await getButton(page, /^Recalculate from records/).click();
  await captureScreen(page, 'reports/recalculate');
  await getButton(page, 'Close').click();

  await page.getByRole('tab', { name: 'Students' }).click();
  await page.getByRole('radio', { name: 'Fewest hours' }).click();
  await captureScreen(page, 'reports/students');

  await getButton(page, /^Dates/).click();
  await getField(page, 'Last day').fill('2020-01-01');
  await getButton(page, 'Apply dates').click();
  await captureScreen(page, 'reports/dates-error');
  await getButton(page, 'Close').click();

  await getButton(page, 'Export').click();
  await captureScreen(page, 'reports/export-choices');
  await updateSettings(page, { isOffline: true });
  await getButton(page, /^Evidence report/).click();
  await captureScreen(page, 'reports/export-offline');
  await updateSettings(page, { isOffline: false });
  const heldRoute = new Promise<Route>((resolve) => void page.route('**/exportReport', resolve));
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'reports/export-preparing');
  await (await heldRoute).continue();
  await getButton(page, 'Share').waitFor();
  await captureScreen(page, 'reports/export-ready');
});

test('reports on the website', async ({ openApp }) => {
  const { coordinator } = await createDemoProgram(database);
  const page = await openApp({ user: coordinator, path: 'reports', surface: 'website' });
  await getText(page, 'Hours by site type').waitFor();
  await captureScreen(page, 'reports/overview');
  await scrollToText(page, /^Students$/);
  await captureScreen(page, 'reports/students');
  await getButton(page, 'Export CSV').click();
  await captureScreen(page, 'reports/export-choices');
});

for (const surface of ['phone', 'website'] as const) {
  test(`skills matrix and needs attention on the ${surface}`, async ({ openApp }) => {
    const { coordinator } = await createDemoProgram(database);
    const page = await openApp({ user: coordinator, surface });
    await getButton(page, /^See all \d/).waitFor();
    await scrollToText(page, /^Needs attention$/);
    await captureScreen(page, 'reports/attention-preview');
    await getButton(page, /^See all \d/).click();
    await getText(page, 'Current cohorts, this term').waitFor();
    await captureScreen(page, 'reports/attention');
    await page.goto('/skills-matrix');
    await getButton(page, 'Next skills').waitFor();
    await captureScreen(page, 'reports/skills-matrix');
  });
}

test('empty reports', async ({ openApp }) => {
  const program = buildProgram();
  const { programId } = program;
  const coordinator = buildUser({ programId, role: 'coordinator', name: 'Rosa Lind' });
  await saveDocuments(database, 'programs', program);
  await saveDocuments(database, 'users', coordinator);
  const page = await openApp({ user: coordinator, path: 'reports' });
  await getText(page, 'Nothing to report yet').waitFor();
  await captureScreen(page, 'reports/no-cohort');

  const term = { startDate: getDateFromToday(1), endDate: getDateFromToday(90) };
  await saveDocuments(database, 'cohorts', buildCohort({ programId, ...term }));
  await getText(page, 'No students in this cohort yet').waitFor();
  await captureScreen(page, 'reports/no-students');
  await page.goto('/needs-attention');
  await getText(page, 'Nothing needs attention').waitFor();
  await captureScreen(page, 'reports/attention-empty');

  const newTerm = await createCurrentProgram({ term });
  const website = await openApp({ user: newTerm.coordinator, path: 'reports', surface: 'website' });
  await getText(website, 'No ratings in these dates.').waitFor();
  await captureScreen(website, 'reports/no-records');
});
