import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { buildCheckIn } from '@dev/seed/factories';
import { getRotationSession } from '@domain/schedule/sessions';
import type { CheckIn } from '@domain/schemas/checkIns';
import type { User } from '@domain/schemas/members';
import { writeCheckIn } from '@functions/core/summarizedWrites';
import { pressButton, pressControl } from '@tests/phone/interactions';
import { renderApp } from '@tests/phone/renderApp';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { matchMinute } from '@tests/support/matchMinute';
import { createTestProgram, parseLocalTime, saveDocuments } from '@tests/support/testProgram';

/** The rotation runs on Monday 8 and Tuesday 9 March. The app opens on Tuesday at 10:00. */
async function createRotation() {
  const database = new InMemoryDatabase();
  const setup = await createTestProgram(database, {
    term: { startDate: '2027-03-06', endDate: '2027-03-31' },
    rotation: { weekdays: [1, 2] },
  });
  const { student, rotation, site, program } = setup;
  return {
    ...setup,
    database,
    async saveCheckIn(date: string, fields: Partial<CheckIn> = {}) {
      const session = getRotationSession(rotation, date, site, program);
      const checkIn = buildCheckIn(student, session, site, fields);
      await database.runBatch((writer) => writeCheckIn(writer, checkIn));
      return checkIn;
    },
    openPath: (user: User, path: string) =>
      renderApp({ database, user, path, now: parseLocalTime('2027-03-09 10:00') }),
  };
}

test('the timesheet shows verified and pending hours apart, and an extra day', async () => {
  const { student, saveCheckIn, openPath } = await createRotation();
  await saveCheckIn('2027-03-08', { status: 'verified' });
  await saveCheckIn('2027-03-06', { durationMin: 120 });
  await openPath(student, 'logbook');
  expect(await screen.findByText('7.5 h verified · 2.0 h awaiting sign-off')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Sat, Mar 6.*Extra day$/ })).toBeVisible();
});

test('a student’s missed day leads to the evaluator’s chat', async () => {
  const { student, openPath } = await createRotation();
  await openPath(student, 'logbook');
  await pressButton(/^Mon, Mar 8.*Absent$/);
  await pressButton('Message your preceptor');
  expect(await screen.findByText('Start a conversation')).toBeVisible();
});

test('an evaluator excuses a missed day from the timesheet', async () => {
  const { evaluator, student, openPath } = await createRotation();
  await openPath(evaluator, `students/${student.id}`);
  await pressButton(/^Mon, Mar 8.*Absent$/);
  await pressButton(/^Excuse absence/);
  await pressControl('radio', 'Illness');
  await pressButton('Excuse absence');
  expect(await screen.findByRole('button', { name: /^Mon, Mar 8.*Excused$/ })).toBeVisible();
});

test('the timesheet shows an offline tap as Pending, then Synced', async () => {
  const { student, openPath } = await createRotation();
  const app = await openPath(student, '');
  await screen.findByRole('button', { name: 'Check in' });
  await app.updateSettings({ isOffline: true });
  await pressButton('Check in');
  await screen.findByRole('button', { name: 'Check out' });
  await fireEventAsync.press(screen.getByText('Logbook'));
  expect(await screen.findByRole('button', { name: /^Tue, Mar 9.*Pending$/ })).toBeVisible();
  await app.updateSettings({ isOffline: false });
  expect(await screen.findByRole('button', { name: /^Tue, Mar 9.*Synced$/ })).toBeVisible();
});

test('a correction requested offline is sent on reconnect', async () => {
  const { student, saveCheckIn, openPath } = await createRotation();
  const checkIn = await saveCheckIn('2027-03-08', { status: 'open' });
  const app = await openPath(student, `check-ins/${checkIn.id}`);
  await pressButton('Request a correction');
  await app.updateSettings({ isOffline: true });
  await pressControl('radio', 'Forgot to check out');
  await pressButton('Send request');
  expect(await screen.findByText(/^Proposed 8:00 AM – 3:30 PM. Pending/)).toBeVisible();
  await app.updateSettings({ isOffline: false });
  expect(await screen.findByText('Correction requested by Maya Reyes')).toBeVisible();
});

test('a refused tap becomes a correction with its time and position', async () => {
  const { database, student, rotation, openPath } = await createRotation();
  const app = await openPath(student, '');
  await screen.findByRole('button', { name: 'Check in' });
  await app.updateSettings({ isOffline: true });
  await pressButton('Check in');
  await screen.findByRole('button', { name: 'Check out' });
  await act(() => saveDocuments(database, 'rotations', { ...rotation, placements: [] }));
  await app.setClock(parseLocalTime('2027-03-09 16:00'));
  await app.updateSettings({ isOffline: false });

  await pressButton(/couldn’t be saved/);
  await pressButton('Send as a correction');
  await pressControl('radio', 'Phone not working');
  await pressButton('Send request');
  await screen.findByText('Correction · Medical-Surgical I');
  await screen.findByText('Synced');
  expect(await database.list({ collection: 'corrections', where: [] })).toMatchObject([
    {
      checkInId: null,
      proposedInAt: matchMinute(parseLocalTime('2027-03-09 10:00')),
      position: { accuracyM: 20 },
    },
  ]);
});

test('the schedule gives each day its status', async () => {
  const { student, saveCheckIn, openPath } = await createRotation();
  await saveCheckIn('2027-03-08', { inAt: parseLocalTime('2027-03-08 08:20') });
  await openPath(student, 'schedule');
  expect(await screen.findByRole('radio', { name: 'Mon, Mar 8, Late' })).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Tue, Mar 9, today, Missing' })).toBeVisible();
});

test('an evaluator cancels the day from Today', async () => {
  const { evaluator, openPath } = await createRotation();
  await openPath(evaluator, 'today');
  await screen.findByText('0 of 1 student on site now');
  await pressButton(/^Cancel day/);
  await pressButton('Cancel this day');
  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeVisible();
});

test('recording a missed day from the calendar updates the rate', async () => {
  const { evaluator, student, openPath } = await createRotation();
  await openPath(evaluator, `students/${student.id}?section=attendance`);
  await pressControl('radio', 'Mon, Mar 8, Absent');
  await pressButton(/^Medical-Surgical I.*Absent$/s);
  await pressButton(/^Record attendance/);
  await pressControl('radio', 'Forgot to check in');
  await pressButton('Save attendance');
  expect(await screen.findByText('100% · 1 of 1 session')).toBeVisible();
});
