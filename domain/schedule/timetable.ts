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

interface RotationSessions {
  rotation: Rotation;
  sessions: Session[];
}

/** The sessions of a date range, computed once and then looked up for each student. */
interface Timetable {
  wholeCohortRotations: RotationSessions[];
  rotationsByStudentId: Map<string, RotationSessions[]>;
  lectureSessions: Session[];
}

function indexByPlacedStudent(rotations: RotationSessions[]): Timetable['rotationsByStudentId'] {
  const index: Timetable['rotationsByStudentId'] = new Map();
  for (const item of rotations) {
    const studentIds = new Set(item.rotation.placements?.map(({ studentId }) => studentId));
    studentIds.forEach((id) => index.set(id, [...(index.get(id) ?? []), item]));
  }
  return index;
}

export function buildTimetable(setup: ScheduleSetup, range: DateRange): Timetable {
  const sitesById = indexById(setup.sites);
  const rotations = setup.rotations.map((rotation) => ({
    rotation,
    sessions: listRotationSessions(rotation, range, sitesById.get(rotation.siteId), setup.program),
  }));
  return {
    wholeCohortRotations: rotations.filter(({ rotation }) => rotation.placements === null),
    rotationsByStudentId: indexByPlacedStudent(rotations),
    lectureSessions: setup.lectures
      .map((lecture) => getLectureSession(lecture, sitesById.get(lecture.siteId), setup.program))
      .filter((session) => isWithinRange(session.date, range)),
  };
}

/** The student's sessions in time order, including cancelled ones and holidays. */
export function listStudentSessions(timetable: Timetable, student: Enrollment): Session[] {
  const placedRotations = timetable.rotationsByStudentId.get(student.id) ?? [];
  const rotations = [...timetable.wholeCohortRotations, ...placedRotations];
  const rotationSessions = rotations.flatMap(({ rotation, sessions }) => {
    const ranges = listPlacementRanges(rotation, student);
    return sessions.filter((session) => ranges.some((range) => isWithinRange(session.date, range)));
  });
  return [...rotationSessions, ...timetable.lectureSessions]
    .filter((session) => isCohortMemberOn(student, session.cohortId, session.date))
    .sort((left, right) => left.startsAt - right.startsAt);
}

export function listExpectedSessions(timetable: Timetable, student: Enrollment): Session[] {
  return listStudentSessions(timetable, student).filter(({ state }) => state === 'scheduled');
}
