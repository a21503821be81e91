import { indexById } from '../data/lists';
import type { Lecture } from '../schemas/attendance';
import type { Program, Site } from '../schemas/program';
import type { Rotation } from '../schemas/rotations';
import { type DateRange, isWithinRange } from '../time/dates';
import { type Enrollment, isCohortMemberOn, listPlacementRanges } from './placements';
import { getLectureSession, listRotationSessions, type Session } from './sessions';

export interface ScheduleSetup {
  program: Program;
  sites: readonly Site[];
  rotations: readonly Rotation[];
  lectures: readonly Lecture[];
}

/** The sessions of a date range, computed once and then filtered for each student. */
interface Timetable {
  rotations: { rotation: Rotation; sessions: Session[] }[];
  lectureSessions: Session[];
}

export function buildTimetable(setup: ScheduleSetup, range: DateRange): Timetable {
  const sitesById = indexById(setup.sites);
  return {
    rotations: setup.rotations.map((rotation) => ({
      rotation,
      sessions: listRotationSessions(
        rotation,
        range,
        sitesById.get(rotation.siteId),
        setup.program,
      ),
    })),
    lectureSessions: setup.lectures
      .map((lecture) => getLectureSession(lecture, sitesById.get(lecture.siteId), setup.program))
      .filter((session) => isWithinRange(session.date, range)),
  };
}

/** The student's sessions in time order, including cancelled ones and holidays. */
export function listStudentSessions(timetable: Timetable, student: Enrollment): Session[] {
  const rotationSessions = timetable.rotations.flatMap(({ rotation, sessions }) => {
    const ranges = listPlacementRanges(rotation, student);
    if (ranges.length === 0) return [];
    return sessions.filter((session) => ranges.some((range) => isWithinRange(session.date, range)));
  });
  return [...rotationSessions, ...timetable.lectureSessions]
    .filter((session) => isCohortMemberOn(student, session.cohortId, session.date))
    .sort((left, right) => left.startsAt - right.startsAt);
}

export function listExpectedSessions(timetable: Timetable, student: Enrollment): Session[] {
  return listStudentSessions(timetable, student).filter(({ state }) => state === 'scheduled');
}
