import type { SessionKey } from '@domain/callables/attendance';
import { RefusalError } from '@domain/refusals/refusal';
import { canDecideAttendance } from '@domain/review/routing';
import type { Session } from '@domain/schedule/sessions';
import type { User } from '@domain/schemas/members';
import { formatDate } from '@domain/time/format';

import {
  type LoadedSession,
  loadLectureSession,
  loadRotationSession,
} from '../checkIn/loadSession';
import type { Reader } from '../core/database';

export function loadSession(reader: Reader, member: User, key: SessionKey): Promise<LoadedSession> {
  return 'lectureId' in key
    ? loadLectureSession(reader, member, key.lectureId)
    : loadRotationSession(reader, member, key.rotationId, key.date);
}

/** Admits a rotation's own evaluators and the coordinators. Only coordinators manage a lecture. */
export async function loadManagedSession(
  reader: Reader,
  educator: User,
  key: SessionKey,
): Promise<LoadedSession> {
  const loaded = await loadSession(reader, educator, key);
  if (canDecideAttendance(educator, loaded.rotation)) return loaded;
  const { id, name } = loaded.session;
  throw new RefusalError('session_not_managed', `${educator.id} does not manage ${id}`, { name });
}

/** "Medical-Surgical I on Mar 9, 2027", for the audit log. */
export function describeSession({ name, date }: Pick<Session, 'name' | 'date'>): string {
  return `${name} on ${formatDate(date, 'full')}`;
}
