import { screen } from '@testing-library/react-native';

import { buildLecture } from '@dev/seed/factories';
import { pressButton } from '@tests/phone/interactions';
import { renderApp } from '@tests/phone/renderApp';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { createTestProgram, parseLocalTime, saveDocuments } from '@tests/support/testProgram';

async function renderLectureAtHospital() {
  const database = new InMemoryDatabase();
  const { coordinator, cohort, site } = await createTestProgram(database);
  const startsAt = parseLocalTime('2027-03-10 09:00');
  const lecture = buildLecture(cohort, { siteId: site.id, startsAt });
  await saveDocuments(database, 'lectures', lecture);
  const path = `lecture-form?lectureId=${lecture.id}`;
  await renderApp({ database, user: coordinator, path, now: parseLocalTime('2027-03-09 12:00') });
}

test('says that a lecture at a clinical site counts as clinical hours', async () => {
  await renderLectureAtHospital();
  expect(await screen.findByText('This will count as clinical hours')).toBeVisible();
});

test('preselects no site when the program has no classroom', async () => {
  const database = new InMemoryDatabase();
  const { coordinator, classroom } = await createTestProgram(database);
  await saveDocuments(database, 'sites', { ...classroom, archived: true });
  await renderApp({ database, user: coordinator, path: 'lecture-form' });
  expect(await screen.findByText('No classroom yet')).toBeVisible();
});

test('opens a new site with the classroom type selected', async () => {
  await renderLectureAtHospital();
  await pressButton('Add a classroom');
  expect(await screen.findByRole('radio', { name: 'Classroom' })).toBeChecked();
});
