import { screen } from '@testing-library/react-native';

import { buildCheckIn, buildLecture, buildSbar } from '@dev/seed/factories';
import { getLectureSession } from '@domain/schedule/sessions';
import type { User } from '@domain/schemas/members';
import { addDays } from '@domain/time/dates';
import { pressButton } from '@tests/phone/interactions';
import { renderApp } from '@tests/phone/renderApp';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { buildShift, saveCheckIns } from '@tests/support/reviewScenario';
import {
  createTestProgram,
  parseLocalTime,
  saveDocuments,
  type TestProgram,
} from '@tests/support/testProgram';

let database: InMemoryDatabase;
let testProgram: TestProgram;

beforeEach(async () => {
  database = new InMemoryDatabase();
  testProgram = await createTestProgram(database);
});

function saveShifts(shiftCount: number) {
  const dates = Array.from({ length: shiftCount }, (_, index) => addDays('2027-01-04', index));
  return saveCheckIns(database, ...dates.map((date) => buildShift(testProgram, date)));
}

describe("the coordinator's Home", () => {
  const openHome = () =>
    renderApp({ database, user: testProgram.coordinator, now: parseLocalTime('2027-06-01 09:00') });

  test('counts 49 shifts exactly', async () => {
    await saveShifts(49);
    await openHome();
    expect(
      await screen.findByLabelText('49 shifts ready to verify, 367.5 h not counted yet'),
    ).toBeVisible();
  });

  test('shows a lower bound for 60 shifts, beside an exact count of other items', async () => {
    await saveShifts(60);
    await saveDocuments(database, 'sbar', buildSbar(testProgram.student));
    await openHome();
    expect(
      await screen.findByLabelText('50+ shifts ready to verify, 375.0+ h not counted yet'),
    ).toBeVisible();
    expect(screen.getByLabelText('1 item to review, SBAR 1')).toBeVisible();
  });

  test('leaves out the check-in of a lecture that was cancelled months ago', async () => {
    const { cohort, classroom, program, student } = testProgram;
    const lectures = [true, false].map((cancelled) =>
      buildLecture(cohort, {
        siteId: classroom.id,
        startsAt: parseLocalTime('2027-01-12 09:00'),
        cancelled,
      }),
    );
    const checkIns = lectures.map((lecture) =>
      buildCheckIn(student, getLectureSession(lecture, classroom, program), classroom),
    );
    await saveDocuments(database, 'lectures', ...lectures);
    await saveCheckIns(database, ...checkIns);
    await openHome();
    expect(await screen.findByText('1 lecture check-in ready to verify')).toBeVisible();
  });
});

describe('six months after the term ended', () => {
  const openPath = (user: User, path: string) =>
    renderApp({ database, user, path, now: parseLocalTime('2028-07-01 09:00') });

  test.each(['evaluator', 'coordinator'] as const)(
    "the %s's queue still has an undecided shift",
    async (role) => {
      await saveShifts(1);
      await openPath(testProgram[role], 'review');
      expect(await screen.findByText('1 shift ready to verify')).toBeVisible();
    },
  );

  test('the student list names the ended cohort in place of hours', async () => {
    await openPath(testProgram.evaluator, 'students');
    expect(await screen.findByLabelText('Maya Reyes, Spring cohort · Ended')).toBeVisible();
  });
});

test("a student's timesheet has the days before the term and before last month", async () => {
  const { cohort, student } = testProgram;
  await saveDocuments(database, 'cohorts', { ...cohort, startDate: '2027-03-01' });
  await saveCheckIns(database, buildShift(testProgram, '2027-01-29', { status: 'verified' }));
  const now = parseLocalTime('2027-03-10 09:00');
  await renderApp({ database, user: student, path: 'logbook', now });

  await pressButton('Previous month');
  await pressButton('Previous month');

  expect(await screen.findByLabelText(/Jan 29.*Verified/)).toBeOnTheScreen();
});
