import { sortBy } from '@domain/data/lists';
import { closeIfExpired } from '@domain/checkIn/record';
import { getRotationSession, type Session } from '@domain/schedule/sessions';
import { buildTimetable, listExpectedSessions } from '@domain/schedule/timetable';
import type { CheckIn } from '@domain/schemas/checkIns';
import type { Site } from '@domain/schemas/program';
import {
  addDays,
  countDaysBetween,
  DAY_MS,
  getWeekday,
  HOUR_MS,
  listDates,
  MINUTE_MS,
} from '@domain/time/dates';
import { describeSession } from '@functions/attendance/managedSession';
import { getActor } from '@functions/core/authorization';
import { writeCheckIn, writeExcusedAbsence } from '@functions/core/summarizedWrites';

import { movePositionNorth } from '../settings';
import { writeDemoAuditEvent } from './demoAudit';
import { hasDemoLogin, isBehindPace, type StudentSeedContext } from './demoContext';
import { getPracticeWeekday } from './demoSchedule';
import demoText from './demoText.json';
import { buildCheckIn } from './factories';

const UNVERIFIED_PERIOD_MS = 5 * DAY_MS;
const FLAGGED_STUDENT_INDEX = 1;
/** In the first group only. */
const AUTO_CLOSED_STUDENT_INDEX = 5;

/** Oldest first. */
function listSessions({ program, setup, group, student, shift }: StudentSeedContext): Session[] {
  const range = { startDate: group.rotation.startDate, endDate: addDays(shift.date, 1) };
  const practiceDates = listDates({ ...range, endDate: addDays(shift.date, -14) }).filter(
    (date) => getWeekday(date) === getPracticeWeekday(shift),
  );
  const practiceSessions = setup.rotations
    .filter(({ weekdays, studentIds }) => weekdays.length === 0 && studentIds.includes(student.id))
    .flatMap((rotation) =>
      practiceDates.map((date) => getRotationSession(rotation, date, null, program)),
    );
  const expectedSessions = listExpectedSessions(
    buildTimetable({ ...setup, program }, range),
    student,
  );
  return sortBy([...expectedSessions, ...practiceSessions], ({ startsAt }) => startsAt);
}

/** Null when the student has not arrived by `now`. */
function buildVisit(context: StudentSeedContext, session: Session, site: Site): CheckIn | null {
  const { random, now, student } = context;
  const delayMin = random.isWithin(0.05) ? 12 + random.getInteger(12) : -random.getInteger(12);
  const inAt = session.startsAt + delayMin * MINUTE_MS;
  if (inAt > now) return null;
  const overtimeMin = session.kind === 'rotation' ? random.getInteger(9) : 0;
  const outAt = session.endsAt + overtimeMin * MINUTE_MS;
  return buildCheckIn(student, session, site, {
    inAt,
    distanceM: 10 + random.getInteger(60),
    isExtraDay: false,
    ...(outAt > now ? { status: 'open' } : { outAt }),
  });
}

function verifyVisit(context: StudentSeedContext, checkIn: CheckIn): CheckIn {
  const { coordinator, group } = context;
  const actor = getActor(checkIn.kind === 'lecture' ? coordinator : group.evaluator);
  const decidedAt = checkIn.scheduledEndAt + 20 * HOUR_MS;
  return {
    ...checkIn,
    status: 'verified',
    decidedBy: actor,
    decidedAt,
    history: [{ type: 'verified', actor, occurredAt: decidedAt, note: '', previousTimes: null }],
  };
}

/** Gives some students' latest finished shift a flag or no check-out, for the review queue. */
function addProblem(context: StudentSeedContext, checkIn: CheckIn): CheckIn {
  const { group, groupIndex, studentIndex, now } = context;
  if (studentIndex === FLAGGED_STUDENT_INDEX) {
    const { flagDistanceM: distanceM, flagReason } = group.text;
    const inLat = movePositionNorth(group.site, distanceM).lat;
    return { ...checkIn, flags: ['out_of_radius'], flagged: true, flagReason, distanceM, inLat };
  }
  if (groupIndex !== 0 || studentIndex !== AUTO_CLOSED_STUDENT_INDEX) return checkIn;
  const noCheckOut = { outAt: null, outReceivedAt: null, outDistanceM: null, durationMin: null };
  return closeIfExpired({ ...checkIn, ...noCheckOut, status: 'open' }, now);
}

function writeExcuse(context: StudentSeedContext, session: Session): void {
  const { writer, random, student, coordinator } = context;
  const id = `${student.id}_${session.id}`;
  const reason = random.pickItem(demoText.excuses);
  const actor = getActor(coordinator);
  writeExcusedAbsence(writer, {
    id,
    programId: student.programId,
    studentId: student.id,
    cohortId: session.cohortId,
    sessionId: session.id,
    date: session.date,
    reason,
    excusedBy: actor,
    createdAt: session.endsAt,
  });
  writeDemoAuditEvent(context, {
    type: 'attendance',
    actor,
    targetId: id,
    description: `Excused ${student.name} from ${describeSession(session)}: ${reason}`,
    createdAt: session.endsAt,
  });
}

function isAbsent(context: StudentSeedContext, session: Session): boolean {
  const weeksAgo = Math.floor(countDaysBetween(session.date, context.shift.date) / 7);
  if (isBehindPace(context)) return weeksAgo % 3 === 1;
  return !hasDemoLogin(context) && context.random.isWithin(0.04);
}

/** Returns the student's finished rotation check-ins, oldest first. */
export function writeDemoAttendance(context: StudentSeedContext): CheckIn[] {
  const { writer, random, now, setup, group } = context;
  const sessions = listSessions(context);
  const latestShift = sessions.findLast(
    ({ kind, endsAt }) => kind === 'rotation' && endsAt < now - HOUR_MS,
  );
  const checkIns = sessions.flatMap((session) => {
    // The students with demo logins have not checked in to the current shift, so that the user can.
    if (hasDemoLogin(context) && session.endsAt > now) return [];
    const isVerified = now - session.endsAt > UNVERIFIED_PERIOD_MS;
    if (isVerified && isAbsent(context, session)) {
      if (!isBehindPace(context) && random.isWithin(0.5)) writeExcuse(context, session);
      return [];
    }
    const site = setup.sites.find(({ id }) => id === session.siteId) ?? group.site;
    const checkIn = buildVisit(context, session, site);
    if (!checkIn) return [];
    if (isVerified) return verifyVisit(context, checkIn);
    return session === latestShift ? addProblem(context, checkIn) : checkIn;
  });
  checkIns.forEach((checkIn) => writeCheckIn(writer, checkIn));
  return checkIns.filter(({ kind, outAt }) => kind === 'rotation' && outAt !== null);
}
