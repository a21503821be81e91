import type { Page } from '@playwright/test';

import { buildCohort, buildSite } from '@dev/seed/factories';
import { buildCurriculum } from '@domain/program/newProgram';
import { getTemplate } from '@domain/templates/templates';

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
import { signUpNewUser } from '../e2e/signUp';
import { getDateFromToday, saveDocuments } from '../support/testProgram';
import { captureScreen, captureSheet } from './capture';

/* States that need interaction or particular data. everyScreen.spec.ts captures the rest. */

async function createSetupProgram() {
  const { coordinator } = await createCurrentProgram();
  const { programId } = coordinator;
  const curriculum = buildCurriculum(programId, getTemplate('respiratory'), database.createId);
  await saveDocuments(database, 'competencies', ...curriculum.competencies);
  await saveDocuments(database, 'skills', ...curriculum.skills);
  const name = 'St. Catherine of Siena Regional Rehabilitation Center, North';
  await saveDocuments(
    database,
    'sites',
    buildSite({ programId, name, radiusM: 250, timeZone: 'America/New_York' }),
    buildSite({ programId, name: 'Old Mill Clinic', archived: true }),
  );
  const term = { startDate: getDateFromToday(120), endDate: getDateFromToday(230) };
  await saveDocuments(
    database,
    'cohorts',
    buildCohort({ programId, name: 'Next cohort', ...term }),
  );
  const holidays = [-20, 12, 40, 41, 42, 43, 44].map(getDateFromToday);
  await database.runBatch((writer) => writer.update('programs', programId, { holidays }));
  return coordinator;
}

async function captureRoute(page: Page, path: string, name: string) {
  await openPath(page, path);
  await captureScreen(page, `program/${name}`);
}

for (const surface of ['phone', 'website'] as const) {
  test(`new program on the ${surface}`, async ({ openApp }) => {
    const page = await openApp({ surface });
    await signUpNewUser(page);
    await getButton(page, /^Create a program/).click();
    await getButton(page, 'Continue').click();
    await getText(page, 'Enter your name').waitFor();
    await captureScreen(page, 'program/create-details-error');
    await getField(page, 'Your name').fill('Rosa Lind');
    await getField(page, 'Program name').fill('Lakeview BSN');
    await getButton(page, /^Time zone/).click();
    await captureScreen(page, 'program/time-zone-picker');
    await getButton(page, /^Central Time, Chicago/).click();
    await captureScreen(page, 'program/create-details');
    await getButton(page, 'Continue').click();
    await captureScreen(page, 'program/create-discipline');
    await getButton(page, 'Continue').click();
    await captureScreen(page, 'program/create-template');
    await getButton(page, /^Medication safety/).click();
    await captureScreen(page, 'program/create-template-skills');
    await getButton(page, 'Close').click();
    await page.getByRole('radio', { name: 'Start blank' }).click();
    await captureScreen(page, 'program/create-blank');
    await page.getByRole('radio', { name: 'Starter set' }).click();
    await getButton(page, 'Create program').click();
    await getText(page, '54 skills added').waitFor();
    await captureScreen(page, 'program/home-checklist');

    await getButton(page, /^Cohorts,/).click();
    await captureScreen(page, 'program/cohorts-empty');
    await page.goBack();
    await getButton(page, /^Sites,/).click();
    await captureScreen(page, 'program/sites-empty');
    await getButton(page, 'Add a site').first().click();
    await captureScreen(page, 'program/site-form-new');
    await getField(page, 'Coordinates or maps link').fill('https://maps.app.goo.gl/Xy12');
    await getButton(page, 'Save site').click();
    await getText(page, 'A short link').waitFor();
    await captureScreen(page, 'program/site-form-error');
    await getField(page, 'Name').fill('Riverside General');
    await getField(page, 'Coordinates or maps link').fill('-87.6298, 41.8781');
    await getText(page, 'look swapped').scrollIntoViewIfNeeded();
    await captureScreen(page, 'program/site-form-swapped');
    await captureSheet(page, 'Save site', 'program/site-location-confirmation');
    await getButton(page, /^Use 41/).click();
    if (surface === 'website') return;
    await updateSettings(page, { isOffline: true });
    await getButton(page, 'Save site').click();
    await getText(page, 'No connection').waitFor();
    await captureScreen(page, 'program/site-form-offline');
  });

  test(`running program on the ${surface}`, async ({ openApp }) => {
    const coordinator = await createSetupProgram();
    const page = await openApp({ surface, user: coordinator });
    await getText(page, /^Week \d+ of/).waitFor();
    await captureScreen(page, 'program/home-overview');
    await captureRoute(page, 'sites', 'sites');
    await getField(page, 'Search sites').fill('zzz');
    await captureScreen(page, 'program/sites-no-match');
    await getButton(page, 'Show all').click();
    await page.getByRole('radio', { name: /^Archived/ }).click();
    await getButton(page, /^Old Mill Clinic/).click();
    await captureScreen(page, 'program/site-form-archived');
    await getButton(page, 'Restore site').click();
    await getText(page, 'Restored the site').waitFor();
    await getButton(page, 'Archive site').click();
    await captureScreen(page, 'program/site-archive-confirmation');
    await getButton(page, 'Cancel').click();
    await captureRoute(page, 'cohorts', 'cohorts');

    await captureRoute(page, 'competencies', 'competencies');
    await getField(page, 'Search the curriculum').fill('assess');
    await captureScreen(page, 'program/competencies-search');
    await getButton(page, /^Patient assessment,/).click();
    await captureScreen(page, 'program/competency');
    await getButton(page, 'Reorder skills').click();
    await captureScreen(page, 'program/reorder-skills');
    await getButton(page, 'Close').click();
    await getButton(page, /^Vital signs/).click();
    await getField(page, 'Minimum attempts').fill('2');
    await captureScreen(page, 'program/skill-form');
    await getButton(page, 'Back').click();
    await getButton(page, 'Discard').click();

    await captureRoute(page, 'settings', 'settings');
    await getButton(page, /^Holidays,/).click();
    await captureScreen(page, 'program/holidays');
    await captureSheet(page, /^Remove /, 'program/holiday-remove');
    await getButton(page, 'Add a holiday').click();
    await getButton(page, 'Save holiday').click();
    await getText(page, 'Choose a date').waitFor();
    await captureScreen(page, 'program/holiday-form-error');
  });
}
