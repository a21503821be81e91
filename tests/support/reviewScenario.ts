import { buildCheckIn, buildUser, createRandomId } from '@dev/seed/factories';
import { getRotationSession } from '@domain/schedule/sessions';
import type { Correction } from '@domain/schemas/attendance';
import type { CheckIn } from '@domain/schemas/checkIns';
import type { User } from '@domain/schemas/members';
import type { Database } from '@functions/core/database';
import { writeCheckIn } from '@functions/core/summarizedWrites';

import type { TestProgram } from './testProgram';

/** A check-in on the test program's rotation: by default closed, unflagged and 450 minutes long. */
export function buildShift(
  {
    rotation,
    site,
    program,
    student,
  }: Pick<TestProgram, 'rotation' | 'site' | 'program' | 'student'>,
  date: string,
  fields: Partial<CheckIn> = {},
) {
  return buildCheckIn(student, getRotationSession(rotation, date, site, program), site, fields);
}

export function saveCheckIns(database: Database, ...checkIns: CheckIn[]) {
  return database.runBatch((writer) => checkIns.forEach((item) => writeCheckIn(writer, item)));
}

/** A request to give `checkIn` its scheduled times. */
export function buildCorrection(checkIn: CheckIn, fields: Partial<Correction> = {}): Correction {
  const { programId, studentId, rotationId, lectureId, sessionName, siteName, date } = checkIn;
  return {
    id: createRandomId(),
    ...{ programId, studentId, rotationId, lectureId, sessionName, siteName, date },
    checkInId: checkIn.id,
    timeZone: checkIn.timeZone,
    proposedInAt: checkIn.scheduledStartAt,
    proposedOutAt: checkIn.scheduledEndAt,
    position: null,
    reason: 'My phone ran out of battery before the end of the shift.',
    status: 'submitted',
    decidedBy: null,
    submittedAt: checkIn.closesAt,
    ...fields,
  };
}

/** Stores `checkIn` as `requestCorrection` leaves it, and returns the correction. */
export async function saveCorrectedCheckIn(
  database: Database,
  checkIn: CheckIn,
  fields: Partial<Correction> = {},
) {
  const correction = buildCorrection(checkIn, fields);
  const event = {
    type: 'correction_requested',
    actor: null,
    occurredAt: correction.submittedAt,
    note: correction.reason,
    previousTimes: null,
  } as const;
  await database.runBatch((writer) => {
    writeCheckIn(writer, { ...checkIn, history: [...checkIn.history, event] });
    writer.set('corrections', correction);
  });
  return correction;
}

/** Places more students on the rotation, and updates `testProgram` to match. */
export async function addStudents(database: Database, testProgram: TestProgram, names: string[]) {
  const { program, cohort, rotation, evaluator } = testProgram;
  const students: User[] = names.map((name) =>
    buildUser({
      programId: program.id,
      role: 'student',
      name,
      cohortId: cohort.id,
      evaluatorIds: [evaluator.id],
    }),
  );
  const { startDate, endDate } = rotation;
  for (const { id } of students) {
    evaluator.studentIds.push(id);
    rotation.studentIds.push(id);
    rotation.placements?.push({ studentId: id, startDate, endDate });
  }
  await database.runBatch((writer) => {
    [evaluator, ...students].forEach((user) => writer.set('users', user));
    writer.set('rotations', rotation);
  });
  return students;
}
