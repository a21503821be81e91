import { act, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { buildAttempt, buildSbar, createRandomId } from '@dev/seed/factories';
import type { User } from '@domain/schemas/members';
import { submitEvaluationsHandler } from '@functions/handlers';
import { enterText, pressButton, pressControl } from '@tests/phone/interactions';
import { renderApp } from '@tests/phone/renderApp';
import { callHandler } from '@tests/support/handlers';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import {
  addStudents,
  buildShift,
  saveCheckIns,
  saveCorrectedCheckIn,
} from '@tests/support/reviewScenario';
import {
  createTestProgram,
  parseLocalTime,
  saveDocuments,
  type TestProgram,
} from '@tests/support/testProgram';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

const NOW = parseLocalTime('2027-03-10 18:00');
let database: InMemoryDatabase;
let testProgram: TestProgram;

beforeEach(async () => {
  database = new InMemoryDatabase();
  testProgram = await createTestProgram(database);
});

function openApp(path = '', user: User = testProgram.evaluator) {
  return renderApp({ database, user, path, now: NOW });
}

async function saveAttempt() {
  const attempt = buildAttempt(testProgram.student, {
    skillId: testProgram.skill.id,
    date: '2027-03-09',
  });
  await saveDocuments(database, 'attempts', attempt);
  return attempt;
}

function verifyAsCoordinator(targetId: string) {
  const evaluation = {
    id: createRandomId(),
    targetType: 'attempt',
    targetId,
    decision: 'verify',
    rating: 4,
  } as const;
  return callHandler(
    submitEvaluationsHandler,
    { database, caller: testProgram.coordinator },
    { evaluations: [evaluation] },
  );
}

describe('Evaluate', () => {
  test('verifies a competent attempt in two taps, with a haptic, and opens the next item', async () => {
    const attempt = await saveAttempt();
    await saveDocuments(database, 'sbar', buildSbar(testProgram.student, { submittedAt: NOW }));
    await openApp();
    await pressButton(/^IV insertion · attempt 1 of 2/);
    await pressControl('radio', '3 Competent');
    await pressButton('Verify');
    expect(await screen.findByText('Recommendation')).toBeVisible();
    expect(await database.get('attempts', attempt.id)).toMatchObject({ status: 'verified' });
    expect(notificationAsync).toHaveBeenCalledWith('success');
  });

  test('shows field errors for a return with no rating or comment', async () => {
    await openApp(`evaluate/attempt/${(await saveAttempt()).id}`);
    await pressButton('Return');
    expect(await screen.findByText('Choose a rating')).toBeVisible();
    expect(screen.getByText('Tell the student why you’re returning this.')).toBeVisible();
  });

  test('keeps the comment after a failure', async () => {
    const { updateSettings } = await openApp(`evaluate/attempt/${(await saveAttempt()).id}`);
    await pressControl('radio', '4 Proficient');
    await enterText('Comments', 'Steady hands.');
    await updateSettings({ isOffline: true });
    await pressButton('Verify');
    expect(await screen.findByText(/^No connection/)).toBeVisible();
    expect(screen.getByLabelText('Comments')).toHaveDisplayValue('Steady hands.');
  });

  test('becomes read-only and names the educator who decided first', async () => {
    const attempt = await saveAttempt();
    await openApp(`evaluate/attempt/${attempt.id}`);
    await screen.findByRole('button', { name: 'Verify' });
    await act(() => verifyAsCoordinator(attempt.id));
    expect(await screen.findByText('Verified by Rosa Lind')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^(Verify|Reopen)$/ })).toBeNull();
  });

  test('lets a coordinator reopen a verified item', async () => {
    const attempt = await saveAttempt();
    await verifyAsCoordinator(attempt.id);
    await openApp(`evaluate/attempt/${attempt.id}`, testProgram.coordinator);
    await pressButton('Reopen');
    await enterText('Reason', 'Wrong student');
    await pressButton('Reopen for review');
    expect(await screen.findByRole('button', { name: 'Verify' })).toBeVisible();
  });

  test('requires times to verify a flagged check-in with no check-out', async () => {
    const checkIn = buildShift(testProgram, '2027-03-08', {
      status: 'open',
      flags: ['no_position'],
    });
    await saveCheckIns(database, checkIn);
    await openApp(`evaluate/checkin/${checkIn.id}`);
    await pressControl('radio', 'Forgot to check out');
    await pressButton('Verify');
    expect(await screen.findByRole('alert', { name: 'Choose a time' })).toBeVisible();
  });

  test('leads from a check-in to its pending correction, and approves it', async () => {
    const checkIn = buildShift(testProgram, '2027-03-08', { status: 'auto_closed' });
    await saveCorrectedCheckIn(database, checkIn);
    await openApp(`evaluate/checkin/${checkIn.id}`);
    await pressButton('Review the correction');
    await pressButton('Approve');
    await waitFor(async () =>
      expect(await database.get('checkins', checkIn.id)).toMatchObject({ status: 'verified' }),
    );
  });
});

describe('bulk verification', () => {
  test('verifies in two taps, except a late-received row, which says why', async () => {
    const late = buildShift(testProgram, '2027-03-09', {
      receivedAt: parseLocalTime('2027-03-09 10:00'),
    });
    await saveCheckIns(
      database,
      buildShift(testProgram, '2027-03-07'),
      buildShift(testProgram, '2027-03-08'),
      late,
    );
    await openApp();
    await pressButton('Review and verify');
    await pressButton('Verify 2 shifts');
    expect(await screen.findByText('0 of 1 selected · 0.0 h')).toBeVisible();
    expect(screen.getByText('Received 2 h after the tap')).toBeVisible();
  });

  test('names each row that the server refuses', async () => {
    const checkIn = buildShift(testProgram, '2027-03-09');
    // Without its correction document the row stays listed, as it does while a snapshot is in transit.
    const correction = await saveCorrectedCheckIn(database, checkIn);
    await database.runBatch((writer) => writer.delete('corrections', correction.id));
    await openApp('verify');
    await pressButton('Verify 1 shift');
    expect(
      await screen.findByText(/^Maya Reyes, Mar 9: The student has asked for a correction/),
    ).toBeVisible();
  });
});

test('an evaluator with 75 students sees every item and verifies every shift', async () => {
  const names = Array.from({ length: 74 }, (_, index) => `Student ${index + 1}`);
  const students = [testProgram.student, ...(await addStudents(database, testProgram, names))];
  await saveDocuments(database, 'sbar', ...students.map((student) => buildSbar(student)));
  await saveCheckIns(
    database,
    ...students.map((student) => buildShift({ ...testProgram, student }, '2027-03-09')),
  );
  await openApp();
  expect(await screen.findByText('75 items to review')).toBeVisible();
  await pressButton('Review and verify');
  await pressButton('Verify 75 shifts');
  expect(await screen.findByText('75 shifts verified')).toBeVisible();
});

describe('with nothing submitted', () => {
  test('signs off one skill for two students', async () => {
    await addStudents(database, testProgram, ['Lena Kim']);
    const { student, skill } = testProgram;
    await openApp(`sign-off?studentId=${student.id}&skillId=${skill.id}`);
    await pressButton(/^Maya Reyes, Add anyone/);
    await pressControl('checkbox', 'Lena Kim');
    await pressButton('Done (2)');
    await pressControl('radio', '3 Competent');
    await pressButton('Sign off');
    expect(await screen.findByText('Signed off for 2 students')).toBeVisible();
    expect(await database.list({ collection: 'studentSkills', where: [] })).toMatchObject([
      { verifiedCount: 1 },
      { verifiedCount: 1 },
    ]);
  });

  test('adds general feedback to the student’s history', async () => {
    await openApp(`students/${testProgram.student.id}?section=history`);
    await pressButton('Write feedback');
    await enterText('Comments', 'Calm with patients.');
    await pressButton('Send feedback');
    expect(await screen.findByText(/“Calm with patients.”/)).toBeVisible();
  });
});

test('Student detail offers no chat to a coordinator who is not the student’s evaluator', async () => {
  await openApp(`students/${testProgram.student.id}`, testProgram.coordinator);
  await screen.findByRole('button', { name: 'Write feedback' });
  expect(screen.queryByRole('button', { name: 'Message Maya Reyes' })).toBeNull();
});
