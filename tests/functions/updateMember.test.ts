import type { z } from 'zod';

import { buildCohort, buildRotation } from '@dev/seed/factories';
import type { updateMemberCallable } from '@domain/callables/members';
import type { User } from '@domain/schemas/members';
import { updateMemberHandler } from '@functions/members/handlers';

import { callHandler } from '../support/handlers';
import {
  createTestProgram,
  parseLocalTime,
  saveDocuments,
  type TestProgram,
} from '../support/testProgram';
import { database, expectRefusal } from './support';

type Change = Omit<z.input<typeof updateMemberCallable.request>, 'userId'>;

const now = parseLocalTime('2027-03-09 12:00');
let setup: TestProgram;

beforeEach(async () => {
  setup = await createTestProgram(database);
});

const getUser = ({ id }: User) => database.get('users', id);

function updateMember({ id }: User, change: Change, instant = now) {
  const options = { database, caller: setup.coordinator, now: instant };
  return callHandler(updateMemberHandler, options, { userId: id, ...change });
}

function expectUpdateRefusal(
  reason: Parameters<typeof expectRefusal>[0],
  user: User,
  change: object,
) {
  const options = { database, caller: setup.coordinator, now };
  return expectRefusal(reason, updateMemberHandler, options, { userId: user.id, ...change });
}

test("ends a deactivated student's membership, and keeps the evaluator's access", async () => {
  await updateMember(setup.student, { status: 'deactivated' });
  expect(await getUser(setup.student)).toMatchObject({
    status: 'deactivated',
    cohortMemberships: [{ endDate: '2027-03-09' }],
  });
  expect(await getUser(setup.evaluator)).toMatchObject({ studentIds: [setup.student.id] });
});

test('starts a new membership on reactivation, so that the gap is not expected', async () => {
  await updateMember(setup.student, { status: 'deactivated' });
  await updateMember(setup.student, { status: 'active' }, parseLocalTime('2027-04-01 12:00'));
  expect((await getUser(setup.student))?.cohortMemberships).toMatchObject([
    { endDate: '2027-03-09' },
    { startDate: '2027-04-01', endDate: null },
  ]);
});

test('resumes the membership on reactivation the same day', async () => {
  await updateMember(setup.student, { status: 'deactivated' });
  await updateMember(setup.student, { status: 'active' });
  expect((await getUser(setup.student))?.cohortMemberships).toEqual(
    setup.student.cohortMemberships,
  );
});

test('takes a deactivated evaluator off their rotations', async () => {
  await updateMember(setup.evaluator, { status: 'deactivated' });
  expect(await getUser(setup.evaluator)).toMatchObject({ studentIds: [] });
  expect(await getUser(setup.student)).toMatchObject({ evaluatorIds: [], supervisedRanges: [] });
  expect(await database.get('rotations', setup.rotation.id)).toMatchObject({ evaluatorIds: [] });
});

test("moves a student to another cohort's rotations, and ends the old placement", async () => {
  const { program, site, student, unassignedEvaluator } = setup;
  const cohort = buildCohort({
    programId: program.id,
    startDate: '2027-03-01',
    endDate: '2027-09-01',
  });
  const rotation = buildRotation(cohort, {
    siteId: site.id,
    evaluatorIds: [unassignedEvaluator.id],
  });
  await saveDocuments(database, 'cohorts', cohort);
  await saveDocuments(database, 'rotations', rotation);
  await updateMember(student, { cohortId: cohort.id });
  expect(await getUser(student)).toMatchObject({
    cohortId: cohort.id,
    cohortMemberships: [{ endDate: '2027-03-09' }, { startDate: '2027-03-09', endDate: null }],
  });
  expect(await getUser(unassignedEvaluator)).toMatchObject({ studentIds: [student.id] });
  expect(await database.get('rotations', setup.rotation.id)).toMatchObject({
    placements: [{ endDate: '2027-03-09' }],
  });
});

test('changes the start date of the current membership', async () => {
  await updateMember(setup.student, { membershipStartDate: '2027-02-01' });
  expect((await getUser(setup.student))?.cohortMemberships).toMatchObject([
    { startDate: '2027-02-01' },
  ]);
});

test('removes the students of an evaluator who becomes a student', async () => {
  await updateMember(setup.evaluator, { role: 'student', cohortId: setup.cohort.id });
  expect(await getUser(setup.evaluator)).toMatchObject({ role: 'student', studentIds: [] });
});

test('appends one audit event for a repeated role change', async () => {
  await updateMember(setup.evaluator, { role: 'coordinator' });
  await updateMember(setup.evaluator, { role: 'coordinator' });
  const where = [['subjectId', '==', setup.evaluator.id]] as const;
  expect(await database.list({ collection: 'auditEvents', where })).toMatchObject([
    { description: 'Changed the role of Dana Okafor from preceptor to coordinator.' },
  ]);
});

test.each([{ status: 'deactivated' }, { role: 'evaluator' }])(
  'refuses %j for the last coordinator',
  (change) => expectUpdateRefusal('last_coordinator', setup.coordinator, change),
);

test('keeps one of two coordinators who deactivate each other at once', async () => {
  const { coordinator, evaluator } = setup;
  await updateMember(evaluator, { role: 'coordinator' });
  const request = { userId: coordinator.id, status: 'deactivated' } as const;
  const results = await Promise.allSettled([
    updateMember(evaluator, { status: 'deactivated' }),
    callHandler(updateMemberHandler, { database, caller: evaluator, now }, request),
  ]);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('refuses a change to student without a cohort', () =>
  expectUpdateRefusal('cohort_required', setup.evaluator, { role: 'student' }));

test('refuses the status "deleted" as malformed', () =>
  expectUpdateRefusal('invalid_input', setup.student, { status: 'deleted' }));

test("refuses another program's member and cohort", async () => {
  const other = await createTestProgram(database);
  await expectUpdateRefusal('not_found', other.student, { status: 'deactivated' });
  await expectUpdateRefusal('not_found', setup.student, { cohortId: other.cohort.id });
});

test('refuses an evaluator as the caller', () => {
  const request = { userId: setup.evaluator.id, role: 'coordinator' };
  return expectRefusal(
    'wrong_role',
    updateMemberHandler,
    { database, caller: setup.evaluator },
    request,
  );
});
