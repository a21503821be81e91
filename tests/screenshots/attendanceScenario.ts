import {
  buildCheckIn,
  buildLecture,
  buildRotation,
  buildSite,
  buildUser,
} from '@dev/seed/factories';
import { getLectureSession, getRotationSession, type Session } from '@domain/schedule/sessions';
import type { CheckIn } from '@domain/schemas/checkIns';
import type { User } from '@domain/schemas/members';
import { addDays, getWeekStart, MINUTE_MS } from '@domain/time/dates';
import { getActor } from '@functions/core/authorization';
import type { Writer } from '@functions/core/database';
import { writeCheckIn, writeExcusedAbsence } from '@functions/core/summarizedWrites';

import { database } from '../e2e/fixtures';
import { createTestProgram, getDateFromToday, parseLocalTime } from '../support/testProgram';

const CLASSMATE_NAMES = [
  'An Nguyễn',
  'Sam Bell',
  'Priya Iyer',
  'Theo Ward',
  'Eva Costa',
  'Lena Kim',
  'Noor Rahman',
  'Luis Ortega',
  'Grace Mensah',
  'Maximiliana Featherstonehaugh-Oyelaran de la Cruz Villanueva',
];

/** A Thursday late in last month, so that its calendar is full and every instant is in the past. */
const DATE = addDays(getWeekStart(addDays(`${getDateFromToday(0).slice(0, 8)}01`, -7)), 3);

export function getInstantOn(dayOffset: number, time: string) {
  return parseLocalTime(`${addDays(DATE, dayOffset)} ${time}`);
}

function writeExcuse(writer: Writer, student: User, session: Session, educator: User) {
  writeExcusedAbsence(writer, {
    id: `${student.id}_${session.id}`,
    programId: student.programId,
    studentId: student.id,
    cohortId: session.cohortId,
    sessionId: session.id,
    date: session.date,
    reason: 'Illness',
    excusedBy: getActor(educator),
    createdAt: session.startsAt,
  });
}

/** Twelve students, with every attendance status on DATE and in the student's past three weeks. */
export async function createAttendanceScenario() {
  const term = { startDate: addDays(DATE, -20), endDate: addDays(DATE, 90) };
  const base = await createTestProgram(database, {
    term,
    program: { holidays: [addDays(DATE, -10), addDays(DATE, 1), addDays(DATE, 14)] },
    rotation: { weekdays: [1, 2, 4], cancelledDates: [addDays(DATE, -14)] },
  });
  const { program, cohort, site, classroom, student, evaluator, coordinator } = base;
  const { programId } = program;
  const classmates = CLASSMATE_NAMES.map((name) =>
    buildUser({ programId, role: 'student', name, cohortId: cohort.id }),
  );
  const students = [student, base.otherStudent, ...classmates];
  const placeStudents = (placed: User[]) => ({
    evaluatorIds: [evaluator.id],
    studentIds: placed.map(({ id }) => id),
    placements: placed.map(({ id }) => ({ studentId: id, ...term })),
  });
  const rotation = { ...base.rotation, ...placeStudents(students.slice(0, 6)) };
  const nightSite = buildSite({ programId, name: 'St. Anne Children’s' });
  const nights = buildRotation(cohort, {
    name: 'Pediatric nights',
    siteId: nightSite.id,
    weekdays: [3],
    dailyStart: '19:00',
    dailyEnd: '07:00',
    ...placeStudents(students.slice(10)),
  });
  const lectures = [-7, 0, 7, 21, 28].map((dayOffset) =>
    buildLecture(cohort, {
      title: 'Pharmacology lecture',
      siteId: classroom.id,
      startsAt: getInstantOn(dayOffset, '16:30'),
      endsAt: getInstantOn(dayOffset, '17:45'),
      seriesId: cohort.id,
      cancelled: dayOffset === 21,
    }),
  );
  const getShift = (dayOffset: number) =>
    getRotationSession(rotation, addDays(DATE, dayOffset), site, program);
  const [pastLecture, lecture] = lectures.map((item) =>
    getLectureSession(item, classroom, program),
  );
  const buildShift = (dayOffset: number, fields: Partial<CheckIn>, owner = student) =>
    buildCheckIn(owner, getShift(dayOffset), site, fields);

  const event = { actor: getActor(evaluator), note: '', previousTimes: null };
  const autoClosed = buildShift(-3, {
    status: 'auto_closed',
    closesAt: getInstantOn(-3, '23:59'),
    history: [
      { ...event, type: 'auto_closed', actor: null, occurredAt: getInstantOn(-3, '23:59') },
    ],
  });
  const corrected = buildShift(-7, {
    status: 'verified',
    flags: ['out_of_radius'],
    flagReason: 'Floated to the outpatient building for the morning.',
    distanceM: 800,
    receivedAt: getInstantOn(-7, '09:12'),
    outReceivedAt: getInstantOn(-7, '17:02'),
    history: [
      {
        ...event,
        type: 'adjusted',
        note: 'Left at the end of the shift, and checked out from the bus.',
        occurredAt: getInstantOn(-6, '08:15'),
        previousTimes: { inAt: getInstantOn(-7, '08:00'), outAt: getInstantOn(-7, '17:02') },
      },
      { ...event, type: 'verified', occurredAt: getInstantOn(-6, '08:15') },
    ],
  });
  const open = { status: 'open' } as const;
  const checkIns = [
    autoClosed,
    corrected,
    buildShift(-17, { status: 'verified' }),
    buildShift(-12, { status: 'verified' }),
    buildShift(-2, { inAt: getInstantOn(-2, '08:18') }),
    buildCheckIn(student, pastLecture, classroom, { status: 'verified' }),
    buildShift(0, { ...open, inAt: getInstantOn(0, '07:56') }),
    buildShift(0, { ...open, flags: ['out_of_radius'], distanceM: 800 }, students[1]),
    buildShift(0, { ...open, inAt: getInstantOn(0, '08:24') }, students[2]),
    buildShift(0, { ...open, inAt: getInstantOn(0, '07:51') }, students[4]),
    ...students.slice(10).map((owner) => {
      const night = getRotationSession(nights, addDays(DATE, -1), nightSite, program);
      return buildCheckIn(owner, night, nightSite);
    }),
    buildCheckIn(students[1], lecture, classroom, { ...open, flags: ['low_accuracy'] }),
    buildCheckIn(students[2], lecture, classroom, { ...open, inAt: getInstantOn(0, '16:48') }),
    ...students.slice(6, 11).map((owner, index) =>
      buildCheckIn(owner, lecture, classroom, {
        ...open,
        inAt: lecture.startsAt - index * MINUTE_MS,
      }),
    ),
  ];

  await database.runBatch((writer) => {
    const placedIds = [...rotation.studentIds, ...nights.studentIds];
    writer.set('users', { ...evaluator, studentIds: placedIds });
    for (const member of students) {
      const evaluatorIds = placedIds.includes(member.id) ? [evaluator.id] : [];
      writer.set('users', { ...member, evaluatorIds });
    }
    writer.set('sites', nightSite);
    [rotation, nights].forEach((item) => writer.set('rotations', item));
    lectures.forEach((item) => writer.set('lectures', item));
    checkIns.forEach((checkIn) => writeCheckIn(writer, checkIn));
    writeExcuse(writer, student, getShift(-9), evaluator);
    writeExcuse(writer, students[5], getShift(0), evaluator);
    writeExcuse(writer, students[5], lecture, coordinator);
  });
  return { ...base, lecture, autoClosed, corrected };
}
