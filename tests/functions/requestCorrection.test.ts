import { createRandomId } from '@dev/seed/factories';
import type { CorrectionRequest } from '@domain/callables/attendance';
import { requestCorrectionHandler, submitEvaluationsHandler } from '@functions/handlers';

import { callHandler } from '../support/handlers';
import { createTestProgram, getInstantAt, type TestProgram } from '../support/testProgram';
import { DATE, getCallOptions, listAuditDescriptions, saveShiftCheckIn } from './attendanceSupport';
import { database, expectRefusal } from './support';

const POSITION = { lat: 41.88, lng: -87.63, accuracyM: 20, mocked: false };

let setup: TestProgram;
beforeEach(async () => {
  setup = await createTestProgram(database);
});

function buildRequest(target: CorrectionRequest['target']): CorrectionRequest {
  return {
    correctionId: createRandomId(),
    target,
    proposedInAt: getInstantAt('08:00'),
    proposedOutAt: getInstantAt('15:00'),
    reason: 'Forgot to check out',
  };
}

function buildRefusedTapRequest() {
  return buildRequest({
    session: { rotationId: setup.rotation.id, date: DATE },
    position: POSITION,
  });
}

function sendRequest(request: CorrectionRequest, student = setup.student) {
  return callHandler(requestCorrectionHandler, getCallOptions(student), request);
}

test.each(['auto_closed', 'closed', 'rejected'] as const)(
  'adds to the history of a check-in with status %s, and keeps its times',
  async (status) => {
    const checkIn = await saveShiftCheckIn(setup, { status });
    await sendRequest(buildRequest({ checkInId: checkIn.id }));
    expect(await database.get('checkins', checkIn.id)).toMatchObject({
      status,
      outAt: checkIn.outAt,
      history: [{ type: 'correction_requested', note: 'Forgot to check out' }],
    });
  },
);

test('refuses the correctionId of another student', async () => {
  const request = buildRefusedTapRequest();
  await sendRequest(request);
  const options = getCallOptions(setup.otherStudent);
  await expectRefusal('not_found', requestCorrectionHandler, options, request);
});

test('auto-closes an expired check-in that the scheduled function has not reached', async () => {
  const checkIn = await saveShiftCheckIn(setup, { status: 'open' });
  await sendRequest(buildRequest({ checkInId: checkIn.id }));
  expect(await database.get('checkins', checkIn.id)).toMatchObject({
    status: 'auto_closed',
    history: [{ type: 'auto_closed' }, { type: 'correction_requested' }],
  });
});

test('appends one audit event when the request is repeated', async () => {
  const request = buildRequest({ checkInId: (await saveShiftCheckIn(setup)).id });
  await sendRequest(request);
  await sendRequest(request);
  expect(await listAuditDescriptions(setup)).toEqual([
    'Requested a correction for Medical-Surgical I on Mar 9, 2027: Forgot to check out',
  ]);
});

test('keeps the position of a refused tap, whose student is no longer placed', async () => {
  const request = buildRefusedTapRequest();
  await sendRequest(request, setup.otherStudent);
  expect(await database.get('corrections', request.correctionId)).toMatchObject({
    checkInId: null,
    status: 'submitted',
    date: DATE,
    position: POSITION,
  });
});

test('an approved refused tap earns its hours', async () => {
  const request = buildRefusedTapRequest();
  await sendRequest(request, setup.otherStudent);
  await callHandler(submitEvaluationsHandler, getCallOptions(setup.coordinator), {
    evaluations: [
      {
        id: createRandomId(),
        targetType: 'correction',
        targetId: request.correctionId,
        decision: 'verify',
      },
    ],
  });
  const summary = await database.get('monthlySummaries', `${setup.otherStudent.id}_2027-03`);
  expect(Object.values(summary?.checkIns ?? {})).toMatchObject([
    { status: 'verified', durationMin: 420 },
  ]);
});

test('refuses a second request for a check-in', async () => {
  const target = { checkInId: (await saveShiftCheckIn(setup)).id };
  await sendRequest(buildRequest(target));
  const options = getCallOptions(setup.student);
  const request = buildRequest(target);
  await expectRefusal('correction_already_requested', requestCorrectionHandler, options, request);
});

test('refuses a second request for a refused tap’s session', async () => {
  await sendRequest(buildRefusedTapRequest());
  const options = getCallOptions(setup.student);
  const request = buildRefusedTapRequest();
  await expectRefusal('correction_already_requested', requestCorrectionHandler, options, request);
});

test.each(['open', 'verified'] as const)('refuses a check-in with status %s', async (status) => {
  const request = buildRequest({ checkInId: (await saveShiftCheckIn(setup, { status })).id });
  const options = getCallOptions(setup.student, getInstantAt('16:00'));
  await expectRefusal('check_in_not_correctable', requestCorrectionHandler, options, request);
});

test.each([
  ['attendance_times_invalid', { proposedOutAt: getInstantAt('07:00') }],
  ['invalid_input', { reason: 'x'.repeat(501) }],
] as const)('refuses with %s', async (reason, changes) => {
  const request = { ...buildRefusedTapRequest(), ...changes };
  await expectRefusal(reason, requestCorrectionHandler, getCallOptions(setup.student), request);
});

test.each([
  ['otherStudent', 'not_found'],
  ['evaluator', 'wrong_role'],
] as const)('refuses the %s with %s', async (name, reason) => {
  const request = buildRequest({ checkInId: (await saveShiftCheckIn(setup)).id });
  await expectRefusal(reason, requestCorrectionHandler, getCallOptions(setup[name]), request);
});

test('refuses another program’s rotation', async () => {
  const options = getCallOptions((await createTestProgram(database)).student);
  await expectRefusal('not_found', requestCorrectionHandler, options, buildRefusedTapRequest());
});
