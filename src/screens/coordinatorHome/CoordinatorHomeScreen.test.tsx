import { act, screen } from '@testing-library/react-native';

import { buildProgram, buildSite, buildUser } from '@dev/seed/factories';
import { pressButton } from '@tests/phone/interactions';
import { renderApp } from '@tests/phone/renderApp';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { createTestProgram, parseLocalTime, saveDocuments } from '@tests/support/testProgram';

async function renderEmptyProgram() {
  const database = new InMemoryDatabase();
  const program = buildProgram();
  const user = buildUser({ programId: program.id, role: 'coordinator', name: 'Rosa Lind' });
  await saveDocuments(database, 'programs', program);
  await saveDocuments(database, 'users', user);
  await renderApp({ database, user });
  await screen.findByText('Add your first site');
  return { database, programId: program.id };
}

test('advances the checklist when a site is added', async () => {
  const { database, programId } = await renderEmptyProgram();
  await act(() => saveDocuments(database, 'sites', buildSite({ programId })));
  expect(await screen.findByText('Add your first cohort')).toBeVisible();
  expect(await screen.findByRole('button', { name: 'Sites, 1 site added' })).toBeVisible();
});

test('opens the review queue while the checklist is unfinished', async () => {
  await renderEmptyProgram();
  await pressButton(/^Review queue/);
  expect(await screen.findByRole('heading', { name: 'Review queue' })).toBeVisible();
});

test('shows the day’s overview for a program with a rotation and no lectures', async () => {
  const database = new InMemoryDatabase();
  const { coordinator } = await createTestProgram(database);
  await renderApp({ database, user: coordinator, now: parseLocalTime('2027-03-09 09:00') });
  expect(await screen.findByText('Week 10 of 53 · Ends Dec 31, 2027')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Add a lecture/ })).toBeVisible();
  expect(screen.queryByText('Set up your program')).toBeNull();
});

test('opens the day’s roster from the attendance card', async () => {
  const database = new InMemoryDatabase();
  const { coordinator } = await createTestProgram(database);
  await renderApp({ database, user: coordinator, now: parseLocalTime('2027-03-09 09:00') });
  await pressButton('See the roster');
  expect(await screen.findByRole('button', { name: 'Excuse Maya Reyes' })).toBeVisible();
});
