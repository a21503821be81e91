import { requireLectureAccess } from '@domain/checkIn/sessionRules';
import { RefusalError } from '@domain/refusals/refusal';
import { isPlacedOn } from '@domain/schedule/placements';
import { getLectureSession, getRotationSession, type Session } from '@domain/schedule/sessions';
import type { User } from '@domain/schemas/members';
import type { Program, Site } from '@domain/schemas/program';
import type { Rotation } from '@domain/schemas/rotations';

import { requireProgramDocument } from '../core/authorization';
import type { Reader } from '../core/database';

export interface LoadedSession {
  session: Session;
  site: Site;
  program: Program;
  /** Null for a lecture. */
  rotation: Rotation | null;
}

async function loadSiteAndProgram(
  reader: Reader,
  member: User,
  siteId: string,
): Promise<{ site: Site; program: Program }> {
  const [site, program] = await Promise.all([
    requireProgramDocument(reader, member, 'sites', siteId),
    requireProgramDocument(reader, member, 'programs', member.programId),
  ]);
  return { site, program };
}

export async function loadRotation(
  reader: Reader,
  member: User,
  rotationId: string,
): Promise<{ rotation: Rotation; site: Site; program: Program }> {
  const rotation = await requireProgramDocument(reader, member, 'rotations', rotationId);
  return { rotation, ...(await loadSiteAndProgram(reader, member, rotation.siteId)) };
}

/** Three reads. It checks only that the lecture is in `member`'s program. */
export async function loadLectureSession(
  reader: Reader,
  member: User,
  lectureId: string,
): Promise<LoadedSession> {
  const lecture = await requireProgramDocument(reader, member, 'lectures', lectureId);
  const { site, program } = await loadSiteAndProgram(reader, member, lecture.siteId);
  return { session: getLectureSession(lecture, site, program), site, program, rotation: null };
}

/** Three reads. It checks only that the rotation is in `member`'s program. */
export async function loadRotationSession(
  reader: Reader,
  member: User,
  rotationId: string,
  date: string,
): Promise<LoadedSession> {
  const { rotation, site, program } = await loadRotation(reader, member, rotationId);
  return { session: getRotationSession(rotation, date, site, program), site, program, rotation };
}

/** Refuses a day outside the placement, another cohort's lecture and a cancelled lecture. */
export function requireSessionAccess({ session, rotation }: LoadedSession, student: User): void {
  if (!rotation) return requireLectureAccess(session, student);
  if (isPlacedOn(rotation, student, session.date)) return;
  throw new RefusalError('outside_placement', `${student.id} is not placed on ${session.id}`, {
    name: rotation.name,
  });
}
