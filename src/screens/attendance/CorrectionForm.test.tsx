import { waitFor } from '@testing-library/react-native';

import { pressButton, pressControl } from '@tests/phone/interactions';
import { renderApp } from '@tests/phone/renderApp';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { buildShift, saveCheckIns } from '@tests/support/reviewScenario';
import { createTestProgram, parseLocalTime } from '@tests/support/testProgram';

test('an unchanged check-in time keeps its seconds, so it cannot overlap the previous one', async () => {
  const database = new InMemoryDatabase();
  const testProgram = await createTestProgram(database);
  const inAt = Date.parse('2027-03-08T13:00:30Z');
  const checkIn = buildShift(testProgram, '2027-03-08', { inAt, status: 'open' });
  await saveCheckIns(database, checkIn);
  await renderApp({
    database,
    user: testProgram.student,
    path: `correction?checkInId=${checkIn.id}`,
    now: parseLocalTime('2027-03-09 10:00'),
  });

  await pressControl('radio', 'Forgot to check out');
  await pressButton('Send request');

  await waitFor(() =>
    expect(database.find({ collection: 'corrections', where: [] })).toMatchObject([
      { proposedInAt: inAt },
    ]),
  );
});
