import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton } from '@tests/phone/interactions';
import { renderApp } from '@tests/phone/renderApp';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { createTestProgram, parseLocalTime } from '@tests/support/testProgram';

import { createSyncStorage } from '@/offline/syncStorage';

const NOW = parseLocalTime('2027-03-09 18:00');
const PROPOSED_IN_AT = parseLocalTime('2027-03-08 07:56') + 20_000;

async function editRefusedRequestWithoutCheckIn() {
  const database = new InMemoryDatabase();
  const { student, rotation } = await createTestProgram(database);
  await createSyncStorage(AsyncStorage, student.id).saveEntry({
    id: 'entry',
    sequence: 1,
    kind: 'requestCorrection',
    payload: {
      correctionId: 'request',
      target: { session: { rotationId: rotation.id, date: '2027-03-08' }, position: null },
      proposedInAt: PROPOSED_IN_AT,
      proposedOutAt: parseLocalTime('2027-03-08 15:34'),
      reason: 'Unsent',
    },
    subjectId: 'correction_tap',
    title: 'Correction · Medical-Surgical I',
    createdAt: NOW,
    status: 'refused',
    syncedAt: null,
    refusal: { reason: 'attendance_times_in_future', text: 'Those times are in the future.' },
  });
  await renderApp({ database, user: student, path: 'sync', now: NOW });
  await pressButton('Edit');
  return database;
}

describe('a refused correction whose check-in was never stored', () => {
  test('opens with its unsent times and reason', async () => {
    await editRefusedRequestWithoutCheckIn();
    expect(await screen.findByDisplayValue('Unsent')).toBeVisible();
    expect(screen.getByText('Mon, Mar 8 · 7:56 AM – 3:34 PM')).toBeVisible();
  });

  test('shows the duration that the request will have', async () => {
    await editRefusedRequestWithoutCheckIn();
    expect(await screen.findByText('7 h 37 min, ending Mon, Mar 8, 3:34 PM')).toBeVisible();
  });

  test('is replaced by the edited request', async () => {
    const database = await editRefusedRequestWithoutCheckIn();
    await enterText('Reason', 'Edited');
    await pressButton('Send request');

    expect(await screen.findByText('Everything is synced')).toBeVisible();
    await waitFor(async () =>
      expect(await database.list({ collection: 'corrections', where: [] })).toMatchObject([
        {
          checkInId: null,
          date: '2027-03-08',
          reason: 'Edited',
          proposedInAt: PROPOSED_IN_AT,
        },
      ]),
    );
  });
});
