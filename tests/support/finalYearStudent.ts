import {
  buildCheckIn,
  buildCohort,
  buildCredential,
  buildEvaluation,
  buildLecture,
  buildRotation,
  buildSite,
  buildUser,
  createRandomId,
} from '@dev/seed/factories';
import { getRotationSession } from '@domain/schedule/sessions';
import type { User } from '@domain/schemas/members';
import type { Cohort, Discipline, Program } from '@domain/schemas/program';
import { getStudentSkillId, type Skill } from '@domain/schemas/skills';
import { addDays, DAY_MS, listDates } from '@domain/time/dates';
import { getLocalDate } from '@domain/time/zonedTime';
import type { Database, Writer } from '@functions/core/database';
import { writeCheckIn, writeEvaluation } from '@functions/core/summarizedWrites';
import { createProgramHandler } from '@functions/program/handlers';

import { callHandler } from './handlers';
import { TEST_TIME_ZONE } from './testProgram';

const ROTATION_COUNT = 12;
const ROTATION_DAY_COUNT = 60;
const REMAINING_DAY_COUNT = 30;

interface Context {
  writer: Writer;
  now: number;
  program: Program;
  cohort: Cohort;
  student: User;
}

/** One of the consecutive rotations, with its own site, evaluator, chat thread and check-ins. */
function writeRotation({ writer, now, program, cohort, student }: Context, index: number) {
  const { programId } = program;
  const site = buildSite({ programId });
  const studentIds = [student.id];
  const evaluator = buildUser({ programId, role: 'evaluator', name: 'Dana Okafor', studentIds });
  const startDate = addDays(cohort.startDate, index * ROTATION_DAY_COUNT);
  const rotation = buildRotation(cohort, {
    siteId: site.id,
    evaluatorIds: [evaluator.id],
    studentIds,
    startDate,
    endDate: addDays(startDate, ROTATION_DAY_COUNT - 1),
  });
  writer.set('sites', site);
  writer.set('users', evaluator);
  writer.set('rotations', rotation);
  listDates(rotation)
    .filter((_, dayIndex) => dayIndex % 7 === 0)
    .map((date) => getRotationSession(rotation, date, site, program))
    .filter(({ endsAt }) => endsAt < now - DAY_MS)
    .forEach((session) =>
      writeCheckIn(writer, buildCheckIn(student, session, site, { status: 'verified' })),
    );

  const threadId = `${student.id}_${evaluator.id}`;
  const sentAt = Date.parse(startDate);
  writer.set('threads', {
    id: threadId,
    programId,
    studentId: student.id,
    evaluatorId: evaluator.id,
    lastMessageAt: sentAt,
    lastMessagePreview: 'Welcome',
    lastSenderId: evaluator.id,
  });
  const threadRead = { programId, userId: student.id, threadId, readAt: sentAt };
  writer.set('threadReads', { id: `${student.id}_${threadId}`, ...threadRead });
  return evaluator;
}

/** More upcoming lectures than Home reads, and 4 cancelled ones. */
function writeLectures({ writer, now, cohort }: Context) {
  const hall = buildSite({ programId: cohort.programId, name: 'Hall B', type: 'classroom' });
  writer.set('sites', hall);
  for (let index = 0; index < 20; index += 1) {
    const fields = { siteId: hall.id, startsAt: now + (index + 1) * DAY_MS, cancelled: index < 4 };
    writer.set('lectures', buildLecture(cohort, fields));
  }
}

function writeCompletedSkills({ writer, now, student }: Context, skills: Skill[]) {
  skills.forEach((skill, index) =>
    writer.set('studentSkills', {
      id: getStudentSkillId(student.id, skill.id),
      programId: student.programId,
      studentId: student.id,
      skillId: skill.id,
      optedIn: !skill.required,
      verifiedCount: skill.minAttempts,
      status: 'complete',
      changedAt: now - (index + 1) * DAY_MS,
    }),
  );
}

/**
 * The costliest Home of a discipline: a student in the last month of a two-year cohort, with
 * 12 rotations, every skill complete, every type of credential and 5 unread evaluations.
 */
export async function createFinalYearStudent(database: Database, discipline: Discipline) {
  const now = Date.now();
  const caller = { id: createRandomId(), email: `${createRandomId()}@lakeview.example` };
  const { programId } = await callHandler(
    createProgramHandler,
    { database, caller },
    { name: 'Lakeview', discipline, timeZone: TEST_TIME_ZONE, displayName: 'Rosa Lind' },
  );
  const program = (await database.get('programs', programId)) as Program;
  const skills = await database.list({
    collection: 'skills',
    where: [['programId', '==', programId]],
  });
  const endDate = addDays(getLocalDate(now, TEST_TIME_ZONE), REMAINING_DAY_COUNT);
  const startDate = addDays(endDate, 1 - ROTATION_COUNT * ROTATION_DAY_COUNT);
  const cohort = buildCohort({ programId, startDate, endDate });
  const student = buildUser({
    programId,
    role: 'student',
    name: 'Maya Reyes',
    cohortId: cohort.id,
  });

  await database.runBatch((writer) => {
    const context = { writer, now, program, cohort, student };
    const evaluators = Array.from({ length: ROTATION_COUNT }, (_, index) =>
      writeRotation(context, index),
    );
    writer.set('cohorts', cohort);
    writer.set('users', { ...student, evaluatorIds: evaluators.map(({ id }) => id) });
    writeLectures(context);
    writeCompletedSkills(context, skills);
    for (const { name } of program.credentialTypes) {
      writer.set('credentials', buildCredential(student, { type: name }));
    }
    for (const evaluator of evaluators.slice(-5)) {
      writeEvaluation(writer, buildEvaluation(student, evaluator, { date: startDate }));
    }
  });
  return { student, skillCount: skills.length };
}
