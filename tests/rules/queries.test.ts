import { buildUser } from '@dev/seed/factories';

import {
  buildEducatorQueries,
  buildMembersQuery,
  buildRotationsQuery,
  buildStudentQuery,
} from '@/services/queries';

import { createTestProgram, saveDocuments, type TestProgram } from '../support/testProgram';
import { database, expectAllowed, expectPermissionDenied, queryAs } from './support';

let testProgram: TestProgram;

beforeEach(async () => {
  testProgram = await createTestProgram(database);
});

describe.each(['student', 'evaluator', 'coordinator'] as const)('a %s', (role) => {
  test('can list their rotations', () =>
    expectAllowed(queryAs(testProgram[role], buildRotationsQuery(testProgram[role]))));
  test('can list their members', () =>
    expectAllowed(queryAs(testProgram[role], buildMembersQuery(testProgram[role]))));

  test("can list the student's check-ins", () =>
    expectAllowed(
      queryAs(
        testProgram[role],
        buildStudentQuery(testProgram[role], 'checkins', testProgram.student.id),
      ),
    ));
});

test.each(['otherStudent', 'unassignedEvaluator'] as const)(
  "%s cannot list the student's check-ins",
  (name) =>
    expectPermissionDenied(
      queryAs(
        testProgram[name],
        buildStudentQuery(testProgram[name], 'checkins', testProgram.student.id),
      ),
    ),
);

test('an evaluator can list the submitted forms of 75 students', async () => {
  const studentIds = Array.from({ length: 75 }, (_, index) => `student${index}`);
  const evaluator = buildUser({
    programId: testProgram.program.id,
    role: 'evaluator',
    name: 'Ada',
    studentIds,
  });
  await saveDocuments(database, 'users', evaluator);
  const specs = buildEducatorQueries(evaluator, 'sbar', { where: [['status', '==', 'submitted']] });
  await expectAllowed(Promise.all(specs.map((spec) => queryAs(evaluator, spec))));
});

test('an evaluator cannot list forms without excluding drafts', async () => {
  const { evaluator, student } = testProgram;
  await expectPermissionDenied(
    queryAs(evaluator, buildStudentQuery(evaluator, 'sbar', student.id)),
  );
});

test('a deactivated student cannot list their own check-ins', async () => {
  const { student } = testProgram;
  await saveDocuments(database, 'users', { ...student, status: 'deactivated' });
  await expectPermissionDenied(
    queryAs(student, buildStudentQuery(student, 'checkins', student.id)),
  );
});
