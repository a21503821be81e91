import {
  buildCheckIn,
  buildCohort,
  buildLecture,
  buildProgram,
  buildRotation,
  buildSite,
  buildUser,
} from '@dev/seed/factories';
import { getLectureSession, getRotationSession } from '@domain/schedule/sessions';
import type { CheckIn } from '@domain/schemas/checkIns';

import { parseLocalTime } from './testProgram';

/* Unsaved documents for tests of pure rules: a daily 08:00 to 15:30 rotation through 2027. */

export const program = buildProgram();
const { programId } = program;
export const cohort = buildCohort({ programId, startDate: '2027-01-01', endDate: '2027-12-31' });
export const site = buildSite({ programId });
export const classroom = buildSite({ programId, name: 'Hall B', type: 'classroom' });
export const rotation = buildRotation(cohort, { siteId: site.id });
export const student = buildStudent('Maya Reyes');
export const lecture = buildLecture(cohort, {
  siteId: classroom.id,
  startsAt: parseLocalTime('2027-03-09 16:30'),
});
export const lectureSession = getLectureSession(lecture, classroom, program);

export function buildStudent(name: string) {
  return buildUser({ programId, role: 'student', name, cohortId: cohort.id });
}

export function getShift(date: string) {
  return getRotationSession(rotation, date, site, program);
}

export function buildShiftCheckIn(date: string, fields: Partial<CheckIn> = {}) {
  return buildCheckIn(student, getShift(date), site, fields);
}
