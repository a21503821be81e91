import type { Page } from '@playwright/test';

import { buildSkill } from '@dev/seed/factories';

import { getDateFromToday, saveDocuments } from '../../support/testProgram';
import {
  createCurrentProgram,
  database,
  expect,
  getButton,
  getField,
  getText,
  test,
} from '../fixtures';
import { addCohort, addSite } from './steps';

async function saveForm(page: Page, buttonLabel: string) {
  await getButton(page, buttonLabel).click();
  await getButton(page, buttonLabel).waitFor({ state: 'detached' });
}

test('a coordinator adds, edits, archives and restores a site', async ({ openApp }) => {
  const { coordinator } = await createCurrentProgram();
  const page = await openApp({ user: coordinator, surface: 'website', path: 'sites' });
  await addSite(page, { name: 'Eastside Clinic', lat: 40.7398, lng: -73.9754 });

  await getButton(page, 'Eastside Clinic, Clinical · 100 m radius').click();
  await getField(page, 'Coordinates or maps link').fill(
    'https://www.openstreetmap.org/#map=17/39.7392/-104.9903',
  );
  await getField(page, 'Radius in meters').fill('320');
  await getButton(page, /^Time zone/).click();
  await getButton(page, /^Mountain Time, Denver/).click();
  await saveForm(page, 'Save site');
  const row = getButton(page, 'Eastside Clinic, Clinical · 320 m radius');
  await expect(row).toContainText('39.739200, -104.990300');
  await expect(row).toContainText('Mountain Time');

  await row.click();
  await getButton(page, 'Archive site').click();
  await getButton(page, 'Archive').click();
  await page.getByRole('radio', { name: 'Archived 1' }).click();
  await expect(getButton(page, /^Riverside General/)).toBeHidden();
  await row.click();
  await getButton(page, 'Restore site').click();
  await expect(getText(page, 'Restored the site')).toBeVisible();
});

test('a coordinator adds a cohort, finds it and edits its target', async ({ openApp }) => {
  const { coordinator } = await createCurrentProgram();
  const page = await openApp({ user: coordinator, path: 'cohorts' });
  const term = { startDate: getDateFromToday(90), endDate: getDateFromToday(180) };
  await addCohort(page, { name: 'Fall cohort', ...term });

  await getField(page, 'Search cohorts').fill('fall');
  await expect(getButton(page, /^Spring cohort/)).toBeHidden();
  await getButton(page, /^Fall cohort.*500 h target, Upcoming$/).click();
  await getField(page, 'Target hours').fill('180');
  await saveForm(page, 'Save cohort');

  await expect(getButton(page, /^Fall cohort.*180 h target/)).toBeVisible();
});

test('a coordinator adds a competency with a skill, then archives both', async ({ openApp }) => {
  const { coordinator } = await createCurrentProgram();
  const page = await openApp({ user: coordinator, surface: 'website', path: 'competencies' });
  await getButton(page, 'Add a competency').click();
  await getField(page, 'Title').fill('Wound care');
  await getField(page, 'Code').fill('WND');
  await getField(page, 'Reference code').fill('2.5a');
  await saveForm(page, 'Save competency');

  await getButton(page, 'Wound care, No skills yet').click();
  await getText(page, 'Reference 2.5a').waitFor();
  await getButton(page, 'Add a skill').first().click();
  await getField(page, 'Title').fill('Staple removal');
  await getField(page, 'Minimum attempts').fill('3');
  await getField(page, 'Clinical only').click();
  await saveForm(page, 'Save skill');
  await expect(
    getButton(page, 'Staple removal, Required · 3 attempts · Clinical only'),
  ).toBeVisible();

  await getButton(page, 'Edit competency').click();
  await getButton(page, 'Archive competency').click();
  await getButton(page, 'Archive').click();
  await expect(getText(page, 'Archived skills')).toBeVisible();
});

test('a coordinator reorders the skills of a competency', async ({ openApp }) => {
  const { coordinator, competency } = await createCurrentProgram();
  await saveDocuments(database, 'skills', buildSkill(competency, { title: 'IV push', order: 1 }));
  const page = await openApp({ user: coordinator, path: `competencies/${competency.id}` });

  await getButton(page, 'Reorder skills').click();
  await getButton(page, 'Move IV push up').click();
  await saveForm(page, 'Save order');

  await expect(getButton(page, /^IV /)).toContainText(['IV push', 'IV insertion']);
});

test('a coordinator changes every section of the program settings', async ({ openApp }) => {
  const { coordinator, program } = await createCurrentProgram();
  const page = await openApp({ user: coordinator, surface: 'website', path: 'settings' });
  async function editSection(title: string, editFields: () => Promise<unknown>) {
    await getButton(page, new RegExp(`^${title},`)).click();
    await editFields();
    await saveForm(page, 'Save changes');
  }

  await editSection('Name and time zone', () =>
    getField(page, 'Program name').fill('Lakeview ADN'),
  );
  await editSection('Wording', () => getField(page, 'A placement at a site').fill('practicum'));
  await editSection('Hours and limits', async () => {
    await getField(page, 'Simulation limit, in percent').fill('');
    await getField(page, 'Daily limit, in hours').fill('12');
  });
  await editSection('Skills and evidence', () => getField(page, 'Allow evidence photos').click());
  await editSection('Activity types', async () => {
    await getButton(page, 'Remove activity type 2').click();
    await getButton(page, 'Add an activity type').click();
    await getField(page, 'Activity type 4').fill('Hospice');
  });
  await editSection('Age groups', async () => {
    await getField(page, 'Child').click();
    await getField(page, 'Label for Adult').fill('18 to 64');
  });

  await getButton(page, /^Holidays,/).click();
  await getButton(page, 'Add a holiday').first().click();
  await getField(page, 'First day').fill('2027-03-15');
  await getField(page, 'Last day').fill('2027-03-17');
  await saveForm(page, 'Save holiday');
  await getButton(page, 'Back').click();

  await getButton(page, /^Credential types,/).click();
  await getButton(page, 'BLS, Valid for 2 years').click();
  await getField(page, 'Valid for, in months').fill('18');
  await saveForm(page, 'Save credential type');
  await getButton(page, 'Remove TB screening').click();
  await getButton(page, 'Remove').click();
  await getText(page, 'Removed TB screening').waitFor();

  await expect(getText(page, 'Practicums')).toBeVisible();
  expect(await database.get('programs', program.id)).toMatchObject({
    name: 'Lakeview ADN',
    terms: { rotation: 'practicum' },
    simulationLimitPercent: null,
    dailyHourLimit: 12,
    allowsEvidencePhotos: false,
    activityTypes: ['Medical-surgical', 'Simulation', 'Skills lab', 'Hospice'],
    ageGroups: [{ label: '18 to 64' }, { value: 'older_adult' }, { value: 'none' }],
    holidays: ['2027-03-15', '2027-03-16', '2027-03-17'],
    credentialTypes: [{ name: 'BLS', validityMonths: 18 }, { name: 'Site badge' }],
  });
});
