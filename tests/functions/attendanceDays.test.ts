import { buildRotation } from '@dev/seed/factories';
import type { Handler } from '@functions/core/handler';
import {
  excuseAbsenceHandler,
  getStudentAttendanceHandler,
  removeExcuseHandler,
  setRotationDayCancelledHandler,
} from '@functions/handlers';

import { callHandler } from '../support/handlers';
import { createTestProgram, saveDocuments, type TestProgram } from '../support/testProgram';
import {
  DATE,
  getCallOptions,
  listAuditDescriptions,
  saveLecture,
  saveShiftCheckIn,
} from './attendanceSupport';
import { database, expectRefusal } from './support';

let setup: TestProgram;
beforeEach(async () => {
  setup = await createTestProgram(database, { rotation: { weekdays: [1, 2] } });
});

function buildExcuse(date = DATE) {
  const session = { rotationId: setup.rotation.id, date };
  return { studentId: setup.student.id, session, reason: 'Illness' };
}

function buildCancellation(isCancelled = true, date = DATE) {
  return { rotationId: setup.rotation.id, date, isCancelled };
}

function buildRange(startDate = DATE) {
  return { studentId: setup.student.id, startDate, endDate: DATE };
}

function callAsEvaluator(handler: Handler, input: object) {
  return callHandler(handler, getCallOptions(setup.evaluator), input);
}

async function listStatuses() {
  const options = getCallOptions(setup.evaluator);
  const { days } = await callHandler(getStudentAttendanceHandler, options, buildRange());
  return days.map(({ status }) => status);
}

describe('excuseAbsence', () => {
  test('makes an absence excused, with one audit event when it is repeated', async () => {
    await callAsEvaluator(excuseAbsenceHandler, buildExcuse());
    await callAsEvaluator(excuseAbsenceHandler, buildExcuse());
    expect(await listStatuses()).toEqual(['excused']);
    expect(await listAuditDescriptions(setup)).toEqual([
      'Excused Maya Reyes from Medical-Surgical I on Mar 9, 2027: Illness',
    ]);
  });

  test('is undone by removeExcuse', async () => {
    await callAsEvaluator(excuseAbsenceHandler, buildExcuse());
    await callAsEvaluator(removeExcuseHandler, buildExcuse());
    expect(await listStatuses()).toEqual(['absent']);
  });

  test('refuses a student who was present', async () => {
    await saveShiftCheckIn(setup);
    const options = getCallOptions(setup.evaluator);
    await expectRefusal('student_present', excuseAbsenceHandler, options, buildExcuse());
  });

  test('refuses an unscheduled day', async () => {
    const options = getCallOptions(setup.evaluator);
    const input = buildExcuse('2027-03-10');
    await expectRefusal('day_not_scheduled', excuseAbsenceHandler, options, input);
  });
});

describe('setRotationDayCancelled', () => {
  test('cancels one day', async () => {
    await callAsEvaluator(setRotationDayCancelledHandler, buildCancellation());
    expect(await listStatuses()).toEqual(['cancelled']);
    expect(await listAuditDescriptions(setup)).toEqual([
      'Cancelled Medical-Surgical I on Mar 9, 2027',
    ]);
  });

  test('restores a cancelled day', async () => {
    await callAsEvaluator(setRotationDayCancelledHandler, buildCancellation());
    await callAsEvaluator(setRotationDayCancelledHandler, buildCancellation(false));
    expect(await listStatuses()).toEqual(['absent']);
  });

  test.each(['2027-03-10', '2028-01-03'])('refuses %s, which is not scheduled', async (date) => {
    const options = getCallOptions(setup.evaluator);
    const input = buildCancellation(true, date);
    await expectRefusal('day_not_scheduled', setRotationDayCancelledHandler, options, input);
  });
});

describe('getStudentAttendance', () => {
  test('includes lectures, and rotations that the evaluator cannot read', async () => {
    const { cohort, site, student, evaluator } = setup;
    const fields = { siteId: site.id, name: 'Skills lab', weekdays: [1], dailyStart: '06:00' };
    const otherRotation = buildRotation(cohort, { ...fields, studentIds: [student.id] });
    await saveDocuments(database, 'rotations', otherRotation);
    await saveLecture(setup);
    await saveShiftCheckIn(setup);
    const { days, totals } = await callHandler(
      getStudentAttendanceHandler,
      getCallOptions(evaluator),
      buildRange('2027-03-08'),
    );
    expect(days.map(({ session, status }) => `${session.name} ${status}`)).toEqual([
      'Skills lab absent',
      'Medical-Surgical I absent',
      'Medical-Surgical I present',
      'Pharmacology absent',
    ]);
    expect(totals.attendanceRate).toBe(0.25);
  });

  test.each(['2027-03-10', '2020-01-01'])('refuses the range from %s', async (startDate) => {
    const options = getCallOptions(setup.evaluator);
    await expectRefusal(
      'invalid_input',
      getStudentAttendanceHandler,
      options,
      buildRange(startDate),
    );
  });
});

describe.each([
  ['excuseAbsence', excuseAbsenceHandler, buildExcuse, 'wrong_role', 'student_not_assigned'],
  ['removeExcuse', removeExcuseHandler, buildExcuse, 'wrong_role', 'student_not_assigned'],
  [
    'setRotationDayCancelled',
    setRotationDayCancelledHandler,
    buildCancellation,
    'wrong_role',
    'session_not_managed',
  ],
  [
    'getStudentAttendance',
    getStudentAttendanceHandler,
    buildRange,
    'student_not_assigned',
    'student_not_assigned',
  ],
] as const)('%s', (_name, handler: Handler, buildInput, studentReason, evaluatorReason) => {
  test('refuses another student', async () => {
    await expectRefusal(studentReason, handler, getCallOptions(setup.otherStudent), buildInput());
  });

  test('refuses an unassigned evaluator', async () => {
    const options = getCallOptions(setup.unassignedEvaluator);
    await expectRefusal(evaluatorReason, handler, options, buildInput());
  });

  test('refuses another program’s coordinator', async () => {
    const { coordinator } = await createTestProgram(database);
    await expectRefusal('not_found', handler, getCallOptions(coordinator), buildInput());
  });

  test('refuses malformed input', async () => {
    await expectRefusal('invalid_input', handler, getCallOptions(setup.evaluator), { date: 9 });
  });
});
