import { groupBy, removeDuplicates } from '../data/lists';
import { listPlacementRanges } from '../schedule/placements';
import type { User } from '../schemas/members';
import type { Rotation } from '../schemas/rotations';
import type { DateRange } from '../time/dates';

/** Every member and rotation of one program. */
export interface AccessState {
  users: User[];
  rotations: Rotation[];
}

export function isActiveStudent(user: User): boolean {
  return user.status === 'active' && user.role === 'student';
}

export function isActiveEducator(user: User): boolean {
  return user.status === 'active' && user.role !== 'student';
}

function listSharedIds(rotations: Rotation[], field: 'studentIds' | 'evaluatorIds'): string[] {
  return removeDuplicates(rotations.flatMap((rotation) => rotation[field])).sort();
}

/** The dates on which `student` has an evaluator, which route items in the review queue. */
export function listSupervisedRanges(rotations: readonly Rotation[], student: User): DateRange[] {
  return rotations
    .filter((rotation) => rotation.evaluatorIds.length > 0)
    .flatMap((rotation) => listPlacementRanges(rotation, student));
}

/**
 * Derives the id lists that the rules read. A student stays listed after a placement ends or
 * after deactivation, so that evaluators keep the history. An inactive educator is removed.
 */
export function computeAccess(state: AccessState): AccessState {
  const students = state.users.filter((user) => user.role === 'student');
  const educatorIds = new Set(state.users.filter(isActiveEducator).map((user) => user.id));
  const rotations = state.rotations.map((rotation) => ({
    ...rotation,
    evaluatorIds: rotation.evaluatorIds.filter((id) => educatorIds.has(id)),
    studentIds: students
      .filter((student) => listPlacementRanges(rotation, student).length > 0)
      .map((student) => student.id)
      .sort(),
  }));

  const assignments = rotations.flatMap((rotation) =>
    [...rotation.studentIds, ...rotation.evaluatorIds].map((userId) => ({ userId, rotation })),
  );
  const assignmentsByUserId = groupBy(assignments, ({ userId }) => userId);
  const users = state.users.map((user) => {
    const ownRotations = (assignmentsByUserId.get(user.id) ?? []).map(({ rotation }) => rotation);
    const isStudent = user.role === 'student';
    return {
      ...user,
      studentIds: isStudent ? [] : listSharedIds(ownRotations, 'studentIds'),
      evaluatorIds: isStudent ? listSharedIds(ownRotations, 'evaluatorIds') : [],
      supervisedRanges: isStudent ? listSupervisedRanges(ownRotations, user) : [],
    };
  });
  return { users, rotations };
}
