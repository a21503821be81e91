import { createRandomId } from '@dev/seed/factories';
import { closeCheckInHandler, recordAttendanceHandler } from '@functions/handlers';

import { callHandler } from '../support/handlers';
import { createTestProgram, getInstantAt, type TestProgram } from '../support/testProgram';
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
  setup = await createTestProgram(database);
});

function buildInput(changes: object = {}) {
  return {
    checkInId: createRandomId(),
    studentId: setup.student.id,
    session: { rotationId: setup.rotation.id, date: DATE },
    inAt: getInstantAt('08:00'),
    outAt: getInstantAt('15:30'),
    reason: 'Phone not working',
    ...changes,
  };
}

test('saves a verified check-in that names who recorded it, with its summary entry', async () => {
  const input = buildInput();
  await callHandler(recordAttendanceHandler, getCallOptions(setup.evaluator), input);
  expect(await database.get('checkins', input.checkInId)).toMatchObject({
    status: 'verified',
    durationMin: 450,
    recordedBy: { name: 'Dana Okafor' },
    history: [{ type: 'recorded', note: 'Phone not working' }],
  });
  const summary = await database.get('monthlySummaries', `${setup.student.id}_2027-03`);
  expect(summary?.checkIns[input.checkInId]?.durationMin).toBe(450);
});

test('appends one audit event when the request is repeated', async () => {
  const input = buildInput();
  await callHandler(recordAttendanceHandler, getCallOptions(setup.evaluator), input);
  await callHandler(recordAttendanceHandler, getCallOptions(setup.evaluator), input);
  expect(await listAuditDescriptions(setup)).toEqual([
    'Recorded Maya Reyes’s attendance at Medical-Surgical I on Mar 9, 2027: Phone not working',
  ]);
});

test('refuses the checkInId of another student', async () => {
  const { id } = await saveShiftCheckIn(setup, { status: 'closed' });
  const input = buildInput({ checkInId: id, studentId: setup.otherStudent.id });
  await expectRefusal(
    'not_found',
    recordAttendanceHandler,
    getCallOptions(setup.coordinator),
    input,
  );
});

test('with no outAt, opens a check-in that the student can close', async () => {
  const input = buildInput({ outAt: null });
  const options = getCallOptions(setup.evaluator, getInstantAt('09:00'));
  await callHandler(recordAttendanceHandler, options, input);
  const occurredAt = getInstantAt('15:00');
  await callHandler(closeCheckInHandler, getCallOptions(setup.student, occurredAt), {
    checkInId: input.checkInId,
    occurredAt,
    sentAt: occurredAt,
  });
  expect(await database.get('checkins', input.checkInId)).toMatchObject({
    status: 'closed',
    durationMin: 420,
  });
});

test('lets a coordinator record a lecture once', async () => {
  const lecture = await saveLecture(setup);
  const options = getCallOptions(setup.coordinator);
  const session = { lectureId: lecture.id };
  const firstHalf = { session, inAt: lecture.startsAt, outAt: getInstantAt('17:00') };
  await callHandler(recordAttendanceHandler, options, buildInput(firstHalf));
  const secondHalf = buildInput({ session, inAt: getInstantAt('17:00'), outAt: lecture.endsAt });
  await expectRefusal('lecture_already_attended', recordAttendanceHandler, options, secondHalf);
});

test('refuses an evaluator for a lecture', async () => {
  const input = buildInput({ session: { lectureId: (await saveLecture(setup)).id } });
  const options = getCallOptions(setup.evaluator);
  await expectRefusal('session_not_managed', recordAttendanceHandler, options, input);
});

test.each([getInstantAt('15:30'), null])('refuses an overlap with outAt %s', async (outAt) => {
  await saveShiftCheckIn(setup, { inAt: getInstantAt('10:00'), outAt: getInstantAt('11:00') });
  const options = getCallOptions(setup.evaluator, getInstantAt('16:00'));
  await expectRefusal(
    'overlapping_check_in',
    recordAttendanceHandler,
    options,
    buildInput({ outAt }),
  );
});

test.each([
  ['attendance_check_out_required', { outAt: null }],
  ['attendance_times_invalid', { outAt: getInstantAt('07:00') }],
  ['invalid_input', { reason: ' ' }],
  ['invalid_input', { session: {} }],
] as const)('refuses with %s for %j', async (reason, changes) => {
  const options = getCallOptions(setup.evaluator);
  await expectRefusal(reason, recordAttendanceHandler, options, buildInput(changes));
});

test('refuses a check-out in the future', async () => {
  const options = getCallOptions(setup.evaluator, getInstantAt('12:00'));
  await expectRefusal('attendance_times_in_future', recordAttendanceHandler, options, buildInput());
});

test('refuses a student who is not placed on the rotation', async () => {
  const input = buildInput({ studentId: setup.otherStudent.id });
  const options = getCallOptions(setup.coordinator);
  await expectRefusal('outside_placement', recordAttendanceHandler, options, input);
});

test.each([
  ['student', 'wrong_role'],
  ['unassignedEvaluator', 'student_not_assigned'],
] as const)('refuses the %s with %s', async (name, reason) => {
  await expectRefusal(reason, recordAttendanceHandler, getCallOptions(setup[name]), buildInput());
});

test('refuses another program’s coordinator', async () => {
  const { coordinator } = await createTestProgram(database);
  await expectRefusal(
    'not_found',
    recordAttendanceHandler,
    getCallOptions(coordinator),
    buildInput(),
  );
});
