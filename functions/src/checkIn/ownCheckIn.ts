import { RefusalError } from '@domain/refusals/refusal';
import type { CheckIn } from '@domain/schemas/checkIns';
import type { User } from '@domain/schemas/members';

import type { Reader } from '../core/database';

/** Returns null for a missing check-in, and refuses another student's as `not_found`. */
export async function findOwnCheckIn(
  reader: Reader,
  student: User,
  checkInId: string,
): Promise<CheckIn | null> {
  const checkIn = await reader.get('checkins', checkInId);
  if (!checkIn || checkIn.studentId === student.id) return checkIn;
  throw new RefusalError('not_found', `checkins/${checkInId} does not belong to ${student.id}`);
}

export async function requireOwnCheckIn(
  reader: Reader,
  student: User,
  checkInId: string,
): Promise<CheckIn> {
  const checkIn = await findOwnCheckIn(reader, student, checkInId);
  if (checkIn) return checkIn;
  throw new RefusalError('not_found', `checkins/${checkInId} does not exist`);
}
