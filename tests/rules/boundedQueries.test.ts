import { getMonthFilters } from '@domain/attendance/months';

import {
  buildCohortMembersQuery,
  buildContactsQuery,
  buildRotationsQuery,
  buildStudentListQueries,
} from '@/services/queries';
import { buildLimitedCheckInQueries } from '@/services/reviewQueries';

import { createTestProgram, type TestProgram } from '../support/testProgram';
import { database, expectAllowed, expectPermissionDenied, queryAs } from './support';

let testProgram: TestProgram;

beforeEach(async () => {
  testProgram = await createTestProgram(database);
});

describe.each(['evaluator', 'coordinator'] as const)('the %s', (role) => {
  test('can list their students in one cohort', () => {
    const user = testProgram[role];
    return expectAllowed(queryAs(user, buildCohortMembersQuery(user, testProgram.cohort.id)));
  });

  test('can list their contacts', () =>
    expectAllowed(queryAs(testProgram[role], buildContactsQuery(testProgram[role]))));

  test('can list their recent rotations', () => {
    const user = testProgram[role];
    const query = buildRotationsQuery(user, [['endDate', '>=', '2027-01-01']]);
    return expectAllowed(queryAs(user, query));
  });

  test("can list their students' summaries of one term", () => {
    const { [role]: user, student, cohort } = testProgram;
    const options = { where: getMonthFilters(cohort) };
    const [query] = buildStudentListQueries(user, 'monthlySummaries', [student.id], options);
    return expectAllowed(queryAs(user, query));
  });
});

test("an evaluator cannot list a cohort's other students", () => {
  const { evaluator, coordinator, cohort } = testProgram;
  return expectPermissionDenied(
    queryAs(evaluator, buildCohortMembersQuery(coordinator, cohort.id)),
  );
});

test("a coordinator can list the program's undecided check-ins", () => {
  const { coordinator } = testProgram;
  const queries = buildLimitedCheckInQueries(coordinator, 50);
  return expectAllowed(Promise.all(queries.map((query) => queryAs(coordinator, query))));
});

test("an evaluator cannot list the program's undecided check-ins", () => {
  const { evaluator } = testProgram;
  return expectPermissionDenied(queryAs(evaluator, buildLimitedCheckInQueries(evaluator, 50)[0]));
});
