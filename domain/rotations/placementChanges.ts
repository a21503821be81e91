import { type Enrollment, listPlacementRanges } from '../schedule/placements';
import type { Placement, Rotation } from '../schemas/rotations';
import { type DateRange, intersectRanges } from '../time/dates';

/** The rotation's placements. A whole-cohort rotation gives one for each of `students` in it. */
export function listPlacements(rotation: Rotation, students: readonly Enrollment[]): Placement[] {
  return (
    rotation.placements ??
    students.flatMap((student) =>
      listPlacementRanges(rotation, student).map((range) => ({ studentId: student.id, ...range })),
    )
  );
}

/** The part of `placement` within `range`: one placement, or none. */
export function clipPlacement(placement: Placement, range: DateRange): Placement[] {
  const overlap = intersectRanges(placement, range);
  return overlap ? [{ studentId: placement.studentId, ...overlap }] : [];
}

/** Keeps the days through `lastDate`. A placement that starts after it leaves nothing. */
export function endPlacement(placement: Placement, lastDate: string): Placement[] {
  return clipPlacement(placement, { startDate: placement.startDate, endDate: lastDate });
}

/** For a student who leaves the cohort. A whole-cohort placement ends with the membership. */
export function endStudentPlacements(
  rotation: Rotation,
  studentId: string,
  lastDate: string,
): Rotation {
  const placements = rotation.placements?.flatMap((placement) =>
    placement.studentId === studentId ? endPlacement(placement, lastDate) : [placement],
  );
  return { ...rotation, placements: placements ?? null };
}

/** The placement that an invite gives: all of the rotation's dates. */
export function createFullPlacement(studentId: string, rotation: DateRange): Placement {
  return { studentId, startDate: rotation.startDate, endDate: rotation.endDate };
}
