import { buildCheckIn, buildLecture } from '@dev/seed/factories';
import { getRotationSession } from '@domain/schedule/sessions';
import type { Lecture } from '@domain/schemas/attendance';
import type { CheckIn } from '@domain/schemas/checkIns';
import type { User } from '@domain/schemas/members';
import { writeCheckIn } from '@functions/core/summarizedWrites';

import { parseLocalTime, saveDocuments, type TestProgram } from '../support/testProgram';
import { database } from './support';

export const DATE = '2027-03-09';

export function getInstantAt(time: string) {
  return parseLocalTime(`${DATE} ${time}`);
}

/** By default the call is on the morning after DATE. */
export function getCallOptions(caller: User, now = parseLocalTime('2027-03-10 07:00')) {
  return { database, caller, now };
}

export async function saveShiftCheckIn(setup: TestProgram, fields: Partial<CheckIn> = {}) {
  const { student, rotation, site, program } = setup;
  const session = getRotationSession(rotation, DATE, site, program);
  const checkIn = buildCheckIn(student, session, site, fields);
  await database.runBatch((writer) => writeCheckIn(writer, checkIn));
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
