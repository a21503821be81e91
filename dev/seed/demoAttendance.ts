import { getRotationSession, type Session } from '@domain/schedule/sessions';
import { buildTimetable, listExpectedSessions } from '@domain/schedule/timetable';
import type { CheckIn } from '@domain/schemas/checkIns';
import type { Site } from '@domain/schemas/program';
import { addDays, DAY_MS, getWeekday, HOUR_MS, listDates, MINUTE_MS } from '@domain/time/dates';
import { getActor } from '@functions/core/authorization';
import { writeCheckIn, writeExcusedAbsence } from '@functions/core/summarizedWrites';

import type { StudentSeedContext } from './demoContext';
import { buildCheckIn } from './factories';

const UNVERIFIED_PERIOD_MS = 6 * DAY_MS;

const OUTSIDE_RADIUS: Partial<CheckIn> = {
  flags: ['out_of_radius'],
  distanceM: 800,
  flagReason: 'Floated to the outpatient building for the morning.',
};

function listStartedSessions({
  program,
  setup,
  group,
  student,
  today,
  now,
}: StudentSeedContext): Session[] {
  const { startDate } = group.rotation;
  const timetable = buildTimetable({ ...setup, program }, { startDate, endDate: today });
  const practiceSessions = setup.rotations
    .filter(({ weekdays, studentIds }) => weekdays.length === 0 && studentIds.includes(student.id))
    .flatMap((rotation) =>
      listDates({ startDate, endDate: addDays(today, -14) })
        .filter((date) => getWeekday(date) === getWeekday(addDays(today, 3)))
        .map((date) => getRotationSession(rotation, date, null, program)),
    );
  return [...listExpectedSessions(timetable, student), ...practiceSessions].filter(
    ({ startsAt }) => startsAt < now,
  );
}

function buildAttendedCheckIn(context: StudentSeedContext, session: Session, site: Site): CheckIn {
  const { random, now, student, studentIndex } = context;
  const delayMin = random.isWithin(0.07) ? 18 : -random.getInteger(12);
  const inAt = Math.min(now, session.startsAt + delayMin * MINUTE_MS);
  const arrival = { inAt, distanceM: 10 + random.getInteger(60), isExtraDay: false };
  if (session.endsAt > now)
    return buildCheckIn(student, session, site, { ...arrival, status: 'open' });
  if (now - session.endsAt < UNVERIFIED_PERIOD_MS) {
    const isFlagged = studentIndex === 1 && session.kind === 'rotation';
    const flagFields = isFlagged ? { ...OUTSIDE_RADIUS, inLat: site.lat - 0.0072 } : {};
    return buildCheckIn(student, session, site, { ...arrival, ...flagFields });
  }
  const actor = getActor(
    session.kind === 'lecture' ? context.coordinator : context.group.evaluator,
  );
  const decidedAt = session.endsAt + 20 * HOUR_MS;
  return buildCheckIn(student, session, site, {
    ...arrival,
    status: 'verified',
    decidedBy: actor,
    decidedAt,
    history: [{ type: 'verified', actor, occurredAt: decidedAt, note: '', previousTimes: null }],
  });
}

export function writeDemoAttendance(context: StudentSeedContext): void {
  const { writer, random, now, today, setup, group, student, studentIndex } = context;
  const isFirstGroup = group === setup.groups[0];
  const absenceRate = isFirstGroup ? ([0, 0.3][studentIndex] ?? 0.04) : 0.04;
  for (const session of listStartedSessions(context)) {
    const site = setup.sites.find(({ id }) => id === session.siteId) ?? group.site;
    // The demo's two student logins have not checked in today, so that the user can.
    if (isFirstGroup && studentIndex < 2 && session.date === today) continue;
    const isRecent = now - session.endsAt < UNVERIFIED_PERIOD_MS;
    if (isRecent || !random.isWithin(absenceRate)) {
      writeCheckIn(writer, buildAttendedCheckIn(context, session, site));
    } else if (random.isWithin(0.25)) {
      writeExcusedAbsence(writer, {
        id: `${student.id}_${session.id}`,
        programId: student.programId,
        studentId: student.id,
        cohortId: session.cohortId,
        sessionId: session.id,
        date: session.date,
        reason: 'Illness',
        excusedBy: getActor(context.coordinator),
        createdAt: session.endsAt,
      });
    }
  }
}
