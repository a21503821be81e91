import type { Page } from '@playwright/test';

import { getButton, getField, getText } from '../fixtures';

interface ProgramFields {
  name?: string;
  discipline?: string;
}

/** Starts on the Welcome screen, and ends on the coordinator's Home. */
export async function createProgram(page: Page, fields: ProgramFields = {}) {
  const { name = 'Lakeview BSN', discipline = 'Nursing' } = fields;
  await getButton(page, /^Create a program/).click();
  await getField(page, 'Your name').fill('Rosa Lind');
  await getField(page, 'Program name').fill(name);
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: discipline, exact: true }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Create program').click();
  await getText(page, 'Add your first site').waitFor();
}

interface SiteFields {
  name: string;
  lat: number;
  lng: number;
}

/** Starts and ends on a screen with an "Add a site" button: a new program's Home, or Sites. */
export async function addSite(page: Page, fields: SiteFields) {
  await getButton(page, 'Add a site').first().click();
  await saveSite(page, fields);
}

/** Starts on the site form, and ends on the screen that opened it. */
export async function saveSite(page: Page, fields: SiteFields) {
  await getField(page, 'Name').fill(fields.name);
  await getField(page, 'Coordinates or maps link').fill(`${fields.lat}, ${fields.lng}`);
  await getButton(page, 'Save site').click();
  await getButton(page, 'Save site').waitFor({ state: 'detached' });
}

/** Starts and ends on a screen with an "Add a cohort" button: Home after a site, or Cohorts. */
export async function addCohort(
  page: Page,
  fields: { name: string; startDate: string; endDate: string },
) {
  await getButton(page, 'Add a cohort').first().click();
  await getField(page, 'Name').fill(fields.name);
  await getField(page, 'Start date').fill(fields.startDate);
  await getField(page, 'End date').fill(fields.endDate);
  await getButton(page, 'Save cohort').click();
  await getButton(page, 'Save cohort').waitFor({ state: 'detached' });
}
