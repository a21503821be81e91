import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildCheckIn, buildLecture } from '@dev/seed/factories';
import { getLectureSession } from '@domain/schedule/sessions';
import type { CheckIn } from '@domain/schemas/checkIns';
import type { User } from '@domain/schemas/members';
import { writeCheckIn } from '@functions/core/summarizedWrites';
import { enterText, pressButton, pressControl } from '@tests/phone/interactions';
import { renderApp } from '@tests/phone/renderApp';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { createTestProgram, getInstantAt, saveDocuments } from '@tests/support/testProgram';

async function createLecture() {
  const database = new InMemoryDatabase();
  const setup = await createTestProgram(database);
  const { cohort, classroom, program } = setup;
  const lecture = buildLecture(cohort, { siteId: classroom.id, startsAt: getInstantAt('16:30') });
  await saveDocuments(database, 'lectures', lecture);
  const session = getLectureSession(lecture, classroom, program);
  return {
    ...setup,
    saveCheckIn: (student: User, fields: Partial<CheckIn> = {}) =>
      database.runBatch((writer) =>
        writeCheckIn(
          writer,
          buildCheckIn(student, session, classroom, { status: 'open', ...fields }),
        ),
      ),
    openRoster: (user: User, time: string) =>
      renderApp({ database, user, now: getInstantAt(time), path: `lectures/${lecture.id}` }),
  };
}

test('shows how late a student was', async () => {
  const { coordinator, student, saveCheckIn, openRoster } = await createLecture();
  await saveCheckIn(student, { inAt: getInstantAt('16:48') });
  await openRoster(coordinator, '17:00');
  expect(await screen.findByText('4:48 PM · 18 min late')).toBeVisible();
});

test('records a student during the lecture', async () => {
  const { coordinator, openRoster } = await createLecture();
  await openRoster(coordinator, '17:00');
  await pressButton('Record attendance for a student');
  await fireEventAsync.press(screen.getAllByRole('button', { name: /^Jon Tran/ }).at(-1));
  await pressControl('radio', 'No signal');
  await pressButton('Save attendance');
  expect(await screen.findByText('1 of 2 present')).toBeVisible();
});

test('asks before closing a sheet discards a typed reason', async () => {
  const { coordinator, openRoster } = await createLecture();
  await openRoster(coordinator, '17:00');
  await pressButton('Excuse Jon Tran');
  await enterText('Reason', 'Jury duty');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Jury duty');
});

test('after the end, Verify all leaves a flagged check-in undecided', async () => {
  const { coordinator, student, otherStudent, saveCheckIn, openRoster } = await createLecture();
  await saveCheckIn(student);
  await saveCheckIn(otherStudent, { flags: ['low_accuracy'] });
  await openRoster(coordinator, '17:31');
  await pressButton('Verify all 1');
  expect(await screen.findByText('1 check-in verified')).toBeVisible();
  expect(screen.getByText('Flagged')).toBeVisible();
});

test('an evaluator sees only their own students, and cannot excuse them', async () => {
  const { evaluator, openRoster } = await createLecture();
  await openRoster(evaluator, '17:00');
  expect(await screen.findByText('0 of 1 present')).toBeVisible();
  expect(screen.queryByText('Jon Tran')).toBeNull();
  expect(screen.queryByText('Excuse')).toBeNull();
});
