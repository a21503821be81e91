import { act, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@tests/phone/interactions';
import { renderApp } from '@tests/phone/renderApp';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { createTestProgram, parseLocalTime, saveDocuments } from '@tests/support/testProgram';

async function renderForm(query = '') {
  const database = new InMemoryDatabase();
  const setup = await createTestProgram(database);
  const path = `rotation-form?rotationId=${setup.rotation.id}${query}`;
  const now = parseLocalTime('2027-03-09 12:00');
  await renderApp({ database, user: setup.coordinator, path, now });
  return { database, ...setup };
}

test('says that a change of days applies from the start', async () => {
  await renderForm();
  await pressControl('checkbox', 'Sun');
  expect(await screen.findByText('This change applies from its start, Jan 1')).toBeVisible();
});

test('warns when a shift is longer than dailyHourLimit', async () => {
  const { database, program } = await renderForm();
  await act(() => saveDocuments(database, 'programs', { ...program, dailyHourLimit: 6 }));
  expect(await screen.findByText('Longer than your 6 h daily limit')).toBeVisible();
});

test('warns when a copy double-books a student', async () => {
  await renderForm('&copyFor=group');
  await pressControl('tab', 'Whole cohort');
  expect(await screen.findByText(/overlap with Medical-Surgical I for Maya Reyes\./)).toBeVisible();
});

test('saves a copy with only the unplaced students', async () => {
  const { database, otherStudent } = await renderForm('&copyFor=group');
  await pressButton(/^Choose students/);
  await pressButton('Select all shown');
  await pressButton('Done (1)');
  await pressButton('Save and add the next group');
  await screen.findByDisplayValue('Medical-Surgical I 3');
  expect(database.find({ collection: 'rotations', where: [] })[1]).toMatchObject({
    name: 'Medical-Surgical I 2',
    studentIds: [otherStudent.id],
  });
});

test('restores an archived rotation', async () => {
  const { database, rotation } = await renderForm();
  await database.runBatch((writer) => writer.update('rotations', rotation.id, { archived: true }));
  await pressButton('Restore rotation');
  await screen.findByRole('button', { name: 'Archive rotation' });
  expect(await database.get('rotations', rotation.id)).toMatchObject({ archived: false });
});
