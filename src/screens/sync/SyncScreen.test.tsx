import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildActivity, buildAttempt, buildCredential, buildSbar } from '@dev/seed/factories';
import { pressButton } from '@tests/phone/interactions';
import { renderApp } from '@tests/phone/renderApp';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { buildShift, saveCheckIns } from '@tests/support/reviewScenario';
import { createTestProgram, parseLocalTime } from '@tests/support/testProgram';

import type { SyncEntry } from '@/offline/syncEntry';
import { createSyncStorage } from '@/offline/syncStorage';

const NOW = parseLocalTime('2027-03-09 18:00');
const RECORD_ID = 'record';

async function createFixture() {
  const database = new InMemoryDatabase();
  const testProgram = await createTestProgram(database);
  const { student } = testProgram;

  async function editRefusedEntry(kind: string, payload: unknown, subjectId = RECORD_ID) {
    const entry: SyncEntry = {
      id: 'entry',
      sequence: 1,
      kind,
      payload,
      subjectId,
      title: 'Refused form',
      createdAt: NOW,
      status: 'refused',
      syncedAt: null,
      refusal: { reason: 'permission_denied', text: 'This change wasn’t allowed.' },
    };
    await createSyncStorage(AsyncStorage, student.id).saveEntry(entry);
    await renderApp({ database, user: student, path: 'sync', now: NOW });
    await pressButton('Edit');
  }

  return { ...testProgram, database, editRefusedEntry };
}

test('Edit opens a refused activity with its unsent values', async () => {
  const { student, site, editRefusedEntry } = await createFixture();
  const activity = buildActivity(student, { id: RECORD_ID, siteId: site.id, notes: 'Unsent' });
  await editRefusedEntry('saveActivity', activity);
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Unsent');
});

test('Edit opens a refused attempt with its unsent values', async () => {
  const { student, skill, editRefusedEntry } = await createFixture();
  const attempt = buildAttempt(student, { id: RECORD_ID, skillId: skill.id, notes: 'Unsent' });
  await editRefusedEntry('saveAttempt', { attempt, replacedPaths: [] });
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Unsent');
});

test('Edit opens a refused SBAR with its unsent values', async () => {
  const { student, editRefusedEntry } = await createFixture();
  await editRefusedEntry('saveSbar', buildSbar(student, { id: RECORD_ID, situation: 'Unsent' }));
  expect(await screen.findByLabelText('Situation')).toHaveDisplayValue('Unsent');
});

test('Edit opens a refused credential with its unsent values', async () => {
  const { student, editRefusedEntry } = await createFixture();
  const credential = buildCredential(student, { id: RECORD_ID, issuer: 'Unsent' });
  await editRefusedEntry('saveCredential', { credential, removedPaths: [] });
  expect(await screen.findByLabelText('Issuer')).toHaveDisplayValue('Unsent');
});

test('Edit opens a refused reminder with its unsent values', async () => {
  const { student, rotation, editRefusedEntry } = await createFixture();
  await editRefusedEntry('saveReminder', {
    id: RECORD_ID,
    programId: student.programId,
    userId: student.id,
    rotationId: rotation.id,
    weekdays: rotation.weekdays,
    time: null,
    leadMin: 47,
    enabled: true,
  });
  expect(await screen.findByLabelText('Minutes before')).toHaveDisplayValue('47');
});

test('Edit opens a refused correction with its unsent values', async () => {
  const fixture = await createFixture();
  const checkIn = buildShift(fixture, '2027-03-08');
  await saveCheckIns(fixture.database, checkIn);
  const request = {
    correctionId: RECORD_ID,
    target: { checkInId: checkIn.id },
    proposedInAt: checkIn.scheduledStartAt,
    proposedOutAt: checkIn.scheduledEndAt,
    reason: 'Unsent',
  };
  await fixture.editRefusedEntry('requestCorrection', request, `correction_${checkIn.id}`);
  expect(await screen.findByDisplayValue('Unsent')).toBeVisible();
});
