import { hasPendingCorrection } from '../checkIn/history';
import { groupBy, sortBy } from '../data/lists';
import { listBulkWarnings } from '../review/bulkWarnings';
import { isCohortMemberOn, isPlacedOn } from '../schedule/placements';
import type { Session } from '../schedule/sessions';
import type { ExcusedAbsence } from '../schemas/attendance';
import type { CheckIn } from '../schemas/checkIns';
import type { User } from '../schemas/members';
import type { Rotation } from '../schemas/rotations';
import { applyExpiry } from './expiry';
import { type DayStatus, getDayStatus, selectMainCheckIn } from './studentDays';

export interface RosterEntry {
  student: User;
  session: Session;
  status: DayStatus;
  /** Earliest first, with their status as of `now`. */
  checkIns: CheckIn[];
  mainCheckIn: CheckIn | null;
  excusedAbsence: ExcusedAbsence | null;
}

export interface RosterSources {
  members: readonly User[];
  checkIns: readonly CheckIn[];
  excusedAbsences: readonly ExcusedAbsence[];
  lateThresholdMin: number;
}

const STATUS_ORDER: DayStatus[] = ['pending', 'late', 'missing', 'absent', 'upcoming', 'excused'];

function getStatusRank({ status }: RosterEntry): number {
  return STATUS_ORDER.includes(status) ? STATUS_ORDER.indexOf(status) : STATUS_ORDER.length;
}

/** `rotation` is null for a lecture. */
function isOnRoster(student: User, session: Session, rotation: Rotation | null): boolean {
  return (
    session.state !== 'unscheduled' &&
    isCohortMemberOn(student, session.cohortId, session.date) &&
    (rotation === null || isPlacedOn(rotation, student, session.date))
  );
}

/** The session's students, and anyone else who checked in to it, in the order of `members`. */
export function buildRoster(
  session: Session,
  rotation: Rotation | null,
  sources: RosterSources,
  now: number,
): RosterEntry[] {
  const sessionCheckIns = sources.checkIns.filter(({ sessionId }) => sessionId === session.id);
  const checkInsByStudentId = groupBy(
    sortBy(sessionCheckIns, (checkIn) => checkIn.inAt),
    (checkIn) => checkIn.studentId,
  );
  const absences = sources.excusedAbsences.filter(({ sessionId }) => sessionId === session.id);

  return sources.members.flatMap((student) => {
    const isListed = isOnRoster(student, session, rotation);
    if (!isListed && !checkInsByStudentId.has(student.id)) return [];
    const checkIns = (checkInsByStudentId.get(student.id) ?? []).map((checkIn) =>
      applyExpiry(checkIn, now),
    );
    const excusedAbsence = absences.find(({ studentId }) => studentId === student.id) ?? null;
    const records = { checkIns, isExcused: excusedAbsence !== null };
    const status = getDayStatus(session, records, sources.lateThresholdMin, now);
    const mainCheckIn = selectMainCheckIn(checkIns);
    return [{ student, session, status, checkIns, mainCheckIn, excusedAbsence }];
  });
}

/** A stable sort by STATUS_ORDER. Any other status comes last. */
export function sortByAttention(entries: readonly RosterEntry[]): RosterEntry[] {
  return sortBy(entries, getStatusRank);
}

export function isPresent({ status }: RosterEntry): boolean {
  return status === 'present' || status === 'late' || status === 'extra';
}

export function isOnSite({ checkIns }: RosterEntry): boolean {
  return checkIns.some((checkIn) => checkIn.status === 'open');
}

function isVerifiableInBulk(checkIn: CheckIn): boolean {
  return (
    !checkIn.flagged && !hasPendingCorrection(checkIn) && listBulkWarnings(checkIn).length === 0
  );
}

/** The closed check-ins with no flag, pending correction or bulk warning. */
export function listVerifiableCheckIns(entries: readonly RosterEntry[]): CheckIn[] {
  return entries
    .flatMap((entry) => entry.checkIns)
    .filter((checkIn) => checkIn.status === 'closed' && isVerifiableInBulk(checkIn));
}

export function needsIndividualReview({ checkIns }: RosterEntry): boolean {
  return checkIns.some((checkIn) => checkIn.status === 'closed' && !isVerifiableInBulk(checkIn));
}
