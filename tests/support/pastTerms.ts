import {
  buildActivity,
  buildCheckIn,
  buildCohort,
  buildCredential,
  buildEvaluation,
  buildLecture,
  buildRotation,
  buildUser,
} from '@dev/seed/factories';
import { getRotationSession } from '@domain/schedule/sessions';
import type { User } from '@domain/schemas/members';
import type { Cohort } from '@domain/schemas/program';
import { addDays, listDates } from '@domain/time/dates';
import { getInstant } from '@domain/time/zonedTime';
import type { Database, Writer } from '@functions/core/database';
import { writeCheckIn, writeEvaluation } from '@functions/core/summarizedWrites';

import type { TestDemoProgram } from './demoProgram';

const TERM_DAY_COUNT = 15 * 7;
const GRADUATE_COUNT = 8;

function buildPastCohorts({ cohort }: TestDemoProgram, termCount: number) {
  return Array.from({ length: termCount }, (_, index) => {
    const startDate = addDays(cohort.startDate, -(termCount - index) * (TERM_DAY_COUNT + 14));
    const endDate = addDays(startDate, TERM_DAY_COUNT - 1);
    return buildCohort({ programId: cohort.programId, startDate, endDate });
  });
}

/** A weekly lecture, shift and activity, all decided. Returns the students who left after it. */
function writePastTerm(writer: Writer, demo: TestDemoProgram, cohort: Cohort): User[] {
  const { program, evaluator, site } = demo;
  const graduates = Array.from({ length: GRADUATE_COUNT }, (_, index) =>
    buildUser({
      programId: program.id,
      role: 'student',
      name: `Graduate ${index + 1}`,
      cohortId: cohort.id,
      evaluatorIds: [evaluator.id],
    }),
  );
  const students = [demo.student, ...graduates];
  const rotation = buildRotation(cohort, {
    siteId: site.id,
    evaluatorIds: [evaluator.id],
    studentIds: students.map(({ id }) => id),
  });
  writer.set('cohorts', cohort);
  writer.set('rotations', rotation);
  for (const graduate of graduates) {
    writer.set('users', graduate);
    writer.set('credentials', buildCredential(graduate));
  }
  for (const [week, date] of listDates(cohort)
    .filter((_, index) => index % 7 === 0)
    .entries()) {
    const startsAt = getInstant(date, '17:00', program.timeZone);
    const lectureFields = { siteId: site.id, startsAt, cancelled: week === 0 };
    writer.set('lectures', buildLecture(cohort, lectureFields));
    const session = getRotationSession(rotation, date, site, program);
    for (const student of students) {
      writeCheckIn(writer, buildCheckIn(student, session, site, { status: 'verified' }));
      const activity = buildActivity(student, { siteId: site.id, date, status: 'verified' });
      writer.set('activities', activity);
      const times = { date, createdAt: startsAt, readAt: startsAt };
      writeEvaluation(writer, buildEvaluation(student, evaluator, times));
    }
  }
  return graduates;
}

/**
 * Adds terms before the demo's. In each, its student and its evaluator shared a rotation with
 * 8 students who have since graduated, and whose accounts are still active.
 */
export function addPastTerms(database: Database, demo: TestDemoProgram, termCount: number) {
  const { student, evaluator } = demo;
  const cohorts = buildPastCohorts(demo, termCount);
  const memberships = cohorts.map(({ id, startDate, endDate }) => ({
    cohortId: id,
    startDate,
    endDate,
  }));
  return database.runBatch((writer) => {
    const graduates = cohorts.flatMap((cohort) => writePastTerm(writer, demo, cohort));
    writer.update('users', student.id, {
      cohortMemberships: [...memberships, ...student.cohortMemberships],
    });
    writer.update('users', evaluator.id, {
      studentIds: [...evaluator.studentIds, ...graduates.map(({ id }) => id)],
    });
  });
}
