import { disciplineSchema, type Discipline } from '@domain/schemas/program';
import type { Role } from '@domain/schemas/members';

import { createDemoProgram } from '../support/demoProgram';
import { createFinalYearStudent } from '../support/finalYearStudent';
import { InMemoryDatabase } from '../support/InMemoryDatabase';
import { addPastTerms } from '../support/pastTerms';
import { listScreenPaths } from '../support/screenPaths';
import { countFirstLaunchReads, countLaunchReads, sumReads } from './launchReads';

async function createProgram({ studentScale = 1, pastTermCount = 0 }) {
  const database = new InMemoryDatabase();
  const demo = await createDemoProgram(database, { studentScale });
  const screenPaths: Record<Role, Record<string, string>> = await listScreenPaths(database, demo);
  await addPastTerms(database, demo, pastTermCount);
  return (role: Role, screenName: string) =>
    countFirstLaunchReads(database, demo[role], screenPaths[role][screenName]);
}

type CountReads = Awaited<ReturnType<typeof createProgram>>;

test.each<Discipline>(disciplineSchema.options)(
  'Home refreshes in at most 150 reads at the end of a two-year %s program',
  async (discipline) => {
    const database = new InMemoryDatabase();
    const { student } = await createFinalYearStudent(database, discipline);
    await countLaunchReads(database, student);

    expect(sumReads(await countLaunchReads(database, student))).toBeLessThanOrEqual(150);
  },
);

describe('with 5 past terms instead of 1', () => {
  let countWithOneTerm: CountReads;
  let countWithFiveTerms: CountReads;

  beforeAll(async () => {
    countWithOneTerm = await createProgram({ pastTermCount: 1 });
    countWithFiveTerms = await createProgram({ pastTermCount: 5 });
  });

  test.each<[Role, string, string[]]>([
    ['student', 'home', ['monthlySummaries', 'sites']],
    ['student', 'logbook', ['monthlySummaries', 'lectures']],
    ['evaluator', 'home', ['users', 'rotations', 'lectures']],
    ['evaluator', 'students', ['monthlySummaries', 'lectures']],
    ['evaluator', 'student-hours', ['monthlySummaries', 'rotations', 'lectures']],
    ['coordinator', 'review', ['users', 'rotations', 'lectures']],
    ['coordinator', 'today', ['users', 'rotations']],
    ['coordinator', 'lecture-roster', ['users']],
    ['coordinator', 'credentials', ['users', 'credentials']],
    ['coordinator', 'threads', ['users']],
  ])('the %s screen %s reads no more of %j', async (role, screenName, collections) => {
    const selectCounts = (counts: Record<string, number>) =>
      collections.map((collection) => [collection, counts[collection]]);
    const expected = selectCounts(await countWithOneTerm(role, screenName));

    expect(selectCounts(await countWithFiveTerms(role, screenName))).toEqual(expected);
  });
});

test('an attempt opened outside the queue reads no check-ins or rotations', async () => {
  const countReads = await createProgram({});
  const counts = await countReads('coordinator', 'evaluate-attempt');
  expect([counts.checkins, counts.rotations]).toEqual([undefined, undefined]);
});

test('with twice the students, a student and an evaluator read no more people or setup', async () => {
  const counts = [];
  for (const studentScale of [1, 2]) {
    const countReads = await createProgram({ studentScale });
    const homes = [await countReads('student', 'home'), await countReads('evaluator', 'home')];
    counts.push(homes.map(({ users, rotations, sites }) => ({ users, rotations, sites })));
  }
  expect(counts[1]).toEqual(counts[0]);
});
