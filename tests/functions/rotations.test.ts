import type { z } from 'zod';

import { buildCheckIn, buildCohort, buildUser, createRandomId } from '@dev/seed/factories';
import type { saveRotationCallable } from '@domain/callables/members';
import { getRotationSession } from '@domain/schedule/sessions';
import { redeemInviteHandler, saveRotationHandler } from '@functions/members/handlers';

import { callHandler } from '../support/handlers';
import { createAccount, getRotationRequest, invitePeople, listPeople } from '../support/invites';
import {
  createTestProgram,
  parseLocalTime,
  saveDocuments,
  type TestProgram,
} from '../support/testProgram';
import { database, expectRefusal } from './support';

type Changes = Partial<z.input<typeof saveRotationCallable.request>>;

const now = parseLocalTime('2027-03-09 12:00');
const TERM = { startDate: '2027-01-01', endDate: '2027-12-31' };
let setup: TestProgram;

beforeEach(async () => {
  setup = await createTestProgram(database, { rotation: { cancelledDates: ['2027-02-15'] } });
});

const buildRequest = (changes: Changes) => ({ ...getRotationRequest(setup.rotation), ...changes });
const getRotation = (id = setup.rotation.id) => database.get('rotations', id);
const getUser = ({ id }: { id: string }) => database.get('users', id);

function saveRotation(changes: Changes, instant = now) {
  const options = { database, caller: setup.coordinator, now: instant };
  return callHandler(saveRotationHandler, options, buildRequest(changes));
}

function expectSaveRefusal(reason: Parameters<typeof expectRefusal>[0], changes: Changes) {
  const options = { database, caller: setup.coordinator, now };
  return expectRefusal(reason, saveRotationHandler, options, buildRequest(changes));
}

async function redeemCode(code: string) {
  const caller = createAccount();
  await callHandler(redeemInviteHandler, { database, caller, now }, { code });
  return caller;
}

function saveTodayCheckIn() {
  const { rotation, site, program, student } = setup;
  const session = getRotationSession(rotation, '2027-03-09', site, program);
  return saveDocuments(database, 'checkins', buildCheckIn(student, session, site));
}

describe('access', () => {
  test('gives a whole-cohort rotation to every student of the cohort', async () => {
    const { unassignedEvaluator, student, otherStudent } = setup;
    const id = createRandomId();
    await saveRotation({ id, placements: null, evaluatorIds: [unassignedEvaluator.id] });
    const studentIds = [student.id, otherStudent.id].sort();
    expect(await getRotation(id)).toMatchObject({ studentIds, archived: false });
    expect(await getUser(unassignedEvaluator)).toMatchObject({ studentIds });
    expect(await getUser(otherStudent)).toMatchObject({
      evaluatorIds: [unassignedEvaluator.id],
      supervisedRanges: [TERM],
    });
  });

  test('moves access from a removed evaluator to a coordinator', async () => {
    await saveRotation({ evaluatorIds: [setup.coordinator.id] });
    expect(await getUser(setup.evaluator)).toMatchObject({ studentIds: [] });
    expect(await getUser(setup.coordinator)).toMatchObject({ studentIds: [setup.student.id] });
    expect(await getUser(setup.student)).toMatchObject({ evaluatorIds: [setup.coordinator.id] });
  });

  test('keeps access that another rotation grants', async () => {
    await saveRotation({ id: createRandomId() });
    await saveRotation({ evaluatorIds: [] });
    expect(await getUser(setup.evaluator)).toMatchObject({ studentIds: [setup.student.id] });
  });

  test('updates all 600 students of a rotation', async () => {
    const { programId, id: cohortId } = setup.cohort;
    const students = listPeople(598).map(({ name }) =>
      buildUser({ programId, cohortId, name, role: 'student' }),
    );
    await saveDocuments(database, 'users', ...students);
    await saveRotation({ placements: null });
    const where = [['evaluatorIds', 'array-contains', setup.evaluator.id]] as const;
    expect(await database.list({ collection: 'users', where })).toHaveLength(600);
    expect((await getUser(setup.evaluator))?.studentIds).toHaveLength(600);
  });
});

describe('placements', () => {
  test('keeps cancelledDates', async () => {
    await saveRotation({ name: 'Renamed' });
    expect(await getRotation()).toMatchObject({ name: 'Renamed', cancelledDates: ['2027-02-15'] });
  });

  test("ends a removed student's placement yesterday, and keeps the evaluator's access", async () => {
    await saveRotation({ placements: [] });
    expect(await getRotation()).toMatchObject({
      placements: [{ studentId: setup.student.id, startDate: '2027-01-01', endDate: '2027-03-08' }],
      studentIds: [setup.student.id],
    });
    expect(await getUser(setup.evaluator)).toMatchObject({ studentIds: [setup.student.id] });
  });

  test('ends the placement today when the student has checked in today', async () => {
    await saveTodayCheckIn();
    await saveRotation({ placements: [] });
    expect(await getRotation()).toMatchObject({ placements: [{ endDate: '2027-03-09' }] });
  });

  test('removes a student entirely before the rotation starts', async () => {
    await saveRotation({ placements: [] }, parseLocalTime('2026-12-20 12:00'));
    expect(await getRotation()).toMatchObject({ placements: [], studentIds: [] });
  });

  test('ends the placements left out when a whole-cohort rotation becomes a group', async () => {
    await saveRotation({ placements: null });
    await saveRotation({});
    expect((await getRotation())?.placements).toEqual([
      { studentId: setup.student.id, ...TERM },
      { studentId: setup.otherStudent.id, startDate: '2027-01-01', endDate: '2027-03-08' },
    ]);
  });

  test('ends every placement when a running rotation is archived', async () => {
    await saveRotation({ archived: true });
    expect(await getRotation()).toMatchObject({
      archived: true,
      placements: [{ endDate: '2027-03-08' }],
    });
  });
});

describe('pending invitees', () => {
  test('places a student and an evaluator when they redeem', async () => {
    const [studentCode = ''] = await invitePeople(database, setup, { now });
    const [evaluatorCode = ''] = await invitePeople(database, setup, { now, role: 'evaluator' });
    const id = createRandomId();
    const inviteCodes = [studentCode, evaluatorCode];
    await saveRotation({ id, evaluatorIds: [], placements: [], inviteCodes });
    const student = await redeemCode(studentCode);
    const evaluator = await redeemCode(evaluatorCode);
    expect(await getRotation(id)).toMatchObject({
      placements: [{ studentId: student.id, ...TERM }],
      studentIds: [student.id],
      evaluatorIds: [evaluator.id],
    });
    expect(await getUser(evaluator)).toMatchObject({ studentIds: [student.id] });
    expect(await getUser(student)).toMatchObject({ evaluatorIds: [evaluator.id] });
  });

  test('does not place an invitee who was removed again', async () => {
    const inviteCodes = await invitePeople(database, setup, { now });
    await saveRotation({ inviteCodes });
    await saveRotation({ inviteCodes: [] });
    expect(await getUser(await redeemCode(inviteCodes[0] ?? ''))).toMatchObject({
      evaluatorIds: [],
    });
  });

  test('keeps an invitee who redeemed while the form was open', async () => {
    const inviteCodes = await invitePeople(database, setup, { now });
    await saveRotation({ inviteCodes });
    const student = await redeemCode(inviteCodes[0] ?? '');
    await saveRotation({ inviteCodes });
    expect((await getRotation())?.placements).toContainEqual({ studentId: student.id, ...TERM });
  });

  test('places 120 students who redeem at once', async () => {
    const inviteCodes = await invitePeople(database, setup, { now, count: 120 });
    const cohortRotationId = createRandomId();
    await saveRotation({ inviteCodes });
    await saveRotation({ id: cohortRotationId, placements: null, evaluatorIds: [] });
    await Promise.all(inviteCodes.map(redeemCode));
    expect((await getRotation())?.placements).toHaveLength(121);
    expect((await getRotation(cohortRotationId))?.studentIds).toHaveLength(122);
    expect((await getUser(setup.evaluator))?.studentIds).toHaveLength(121);
  });

  test('leaves no access to an evaluator who is removed during redemptions', async () => {
    const inviteCodes = await invitePeople(database, setup, { now, count: 10 });
    await saveRotation({ inviteCodes });
    const evaluatorIds = [setup.unassignedEvaluator.id];
    await Promise.all([
      ...inviteCodes.map(redeemCode),
      saveRotation({ inviteCodes, evaluatorIds }),
    ]);
    expect(await getUser(setup.evaluator)).toMatchObject({ studentIds: [] });
    expect((await getUser(setup.unassignedEvaluator))?.studentIds).toHaveLength(11);
  });
});

describe('refusals', () => {
  test('refuses an evaluator as the caller', async () => {
    const options = { database, caller: setup.evaluator };
    await expectRefusal('wrong_role', saveRotationHandler, options, buildRequest({}));
  });

  test("refuses each of another program's ids", async () => {
    const other = await createTestProgram(database);
    const foreignChanges: Changes[] = [
      { id: other.rotation.id },
      { cohortId: other.cohort.id },
      { siteId: other.site.id },
      { evaluatorIds: [other.evaluator.id] },
      { placements: other.rotation.placements },
      { inviteCodes: await invitePeople(database, other) },
    ];
    for (const changes of foreignChanges) await expectSaveRefusal('not_found', changes);
  });

  test.each<Changes>([{ endDate: '2026-12-31' }, { weekdays: [7] }, { dailyEnd: '24:00' }])(
    'refuses %j as malformed',
    (changes) => expectSaveRefusal('invalid_input', changes),
  );

  test('refuses a student as an evaluator', () =>
    expectSaveRefusal('not_an_evaluator', { evaluatorIds: [setup.student.id] }));

  test("refuses a placement outside the rotation's dates", () => {
    const dates = { startDate: '2028-01-01', endDate: '2028-02-01' };
    const placements = [{ studentId: setup.otherStudent.id, ...dates }];
    return expectSaveRefusal('placement_outside_rotation', { placements });
  });

  test('refuses a student of another cohort', async () => {
    const cohort = buildCohort({ programId: setup.program.id, ...TERM });
    await saveDocuments(database, 'cohorts', cohort);
    await expectSaveRefusal('student_not_in_cohort', { cohortId: cohort.id });
  });

  test('refuses a change of cohort once there is a check-in', async () => {
    const cohort = buildCohort({ programId: setup.program.id, ...TERM });
    await saveDocuments(database, 'cohorts', cohort);
    await saveTodayCheckIn();
    await expectSaveRefusal('rotation_cohort_locked', { cohortId: cohort.id, placements: [] });
  });
});
