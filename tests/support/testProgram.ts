import {
  buildCohort,
  buildCompetency,
  buildProgram,
  buildRotation,
  buildSite,
  buildSkill,
  buildUser,
} from '@dev/seed/factories';
import type { CollectionName, DocumentOf } from '@domain/data/collections';
import type { Program } from '@domain/schemas/program';
import type { Rotation } from '@domain/schemas/rotations';
import { addDays } from '@domain/time/dates';
import { getInstant, getLocalDate } from '@domain/time/zonedTime';
import type { Database } from '@functions/core/database';

export const TEST_TIME_ZONE = 'America/New_York';

/** The instant of `YYYY-MM-DD HH:mm` in the test program's time zone. */
export function parseLocalTime(text: string) {
  return getInstant(text.slice(0, 10), text.slice(11), TEST_TIME_ZONE);
}

/** The instant of `DD HH:mm` in March 2027. */
export function parseMarchTime(dayAndTime: string) {
  return parseLocalTime(`2027-03-${dayAndTime}`);
}

/** The instant of `HH:mm` on 9 March 2027, the tests' usual date. */
export function getInstantAt(time: string) {
  return parseMarchTime(`09 ${time}`);
}

/** The date `dayCount` days from today, by the system clock. */
export function getDateFromToday(dayCount: number) {
  return addDays(getLocalDate(Date.now(), TEST_TIME_ZONE), dayCount);
}

export function saveDocuments<C extends CollectionName>(
  database: Database,
  collection: C,
  ...documents: DocumentOf<C>[]
) {
  return database.runBatch((writer) => documents.forEach((item) => writer.set(collection, item)));
}

interface TestProgramOptions {
  /** Defaults to all of 2027. Browser tests pass dates around today. */
  term?: { startDate: string; endDate: string };
  program?: Partial<Program>;
  rotation?: Partial<Rotation>;
}

/**
 * A program with unique ids. `student` is on `rotation` (daily, 08:00 to 15:30) with `evaluator`.
 * `otherStudent` is in the cohort with no rotation, and `unassignedEvaluator` has no students.
 */
export async function createTestProgram(database: Database, options: TestProgramOptions = {}) {
  const { term = { startDate: '2027-01-01', endDate: '2027-12-31' } } = options;
  const program = buildProgram(options.program);
  const { programId } = program;
  const cohort = buildCohort({ programId, ...term });
  const site = buildSite({ programId });
  const classroom = buildSite({ programId, name: 'Hall B', type: 'classroom' });
  const competency = buildCompetency({ programId });
  const skill = buildSkill(competency);
  const coordinator = buildUser({ programId, role: 'coordinator', name: 'Rosa Lind' });
  const evaluator = buildUser({ programId, role: 'evaluator', name: 'Dana Okafor' });
  const unassignedEvaluator = buildUser({ programId, role: 'evaluator', name: 'Omar Haddad' });
  const student = buildUser({
    programId,
    role: 'student',
    name: 'Maya Reyes',
    cohortId: cohort.id,
  });
  const otherStudent = buildUser({
    programId,
    role: 'student',
    name: 'Jon Tran',
    cohortId: cohort.id,
  });
  evaluator.studentIds = [student.id];
  student.evaluatorIds = [evaluator.id];
  student.supervisedRanges = [term];
  const rotation = buildRotation(cohort, {
    siteId: site.id,
    evaluatorIds: [evaluator.id],
    studentIds: [student.id],
    placements: [{ studentId: student.id, ...term }],
    ...options.rotation,
  });
  const users = { coordinator, evaluator, unassignedEvaluator, student, otherStudent };

  await database.runBatch((writer) => {
    writer.set('programs', program);
    writer.set('cohorts', cohort);
    writer.set('sites', site);
    writer.set('sites', classroom);
    writer.set('competencies', competency);
    writer.set('skills', skill);
    writer.set('rotations', rotation);
    Object.values(users).forEach((user) => writer.set('users', user));
  });
  return { program, cohort, site, classroom, competency, skill, rotation, ...users };
}

export type TestProgram = Awaited<ReturnType<typeof createTestProgram>>;
