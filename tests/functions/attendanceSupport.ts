import { buildLecture } from '@dev/seed/factories';
import type { Lecture } from '@domain/schemas/attendance';
import type { CheckIn } from '@domain/schemas/checkIns';
import type { User } from '@domain/schemas/members';

import { buildShift, saveCheckIns } from '../support/reviewScenario';
import {
  getInstantAt,
  parseLocalTime,
  saveDocuments,
  type TestProgram,
} from '../support/testProgram';
import { database } from './support';

export const DATE = '2027-03-09';

/** By default the call is on the morning after DATE. */
export function getCallOptions(caller: User, now = parseLocalTime('2027-03-10 07:00')) {
  return { database, caller, now };
}

export async function saveShiftCheckIn(setup: TestProgram, fields: Partial<CheckIn> = {}) {
  const checkIn = buildShift(setup, DATE, fields);
  await saveCheckIns(database, checkIn);
  return checkIn;
}

/** 16:30 to 17:30 on DATE. */
export async function saveLecture(
  { cohort, classroom }: TestProgram,
  fields: Partial<Lecture> = {},
) {
  const startsAt = getInstantAt('16:30');
  const lecture = buildLecture(cohort, { siteId: classroom.id, startsAt, ...fields });
  await saveDocuments(database, 'lectures', lecture);
  return lecture;
}

export async function listAuditDescriptions({ program }: TestProgram) {
  const events = await database.list({
    collection: 'auditEvents',
    where: [['programId', '==', program.id]],
  });
  return events.map(({ description }) => description);
}
