import { MAX_IN_VALUES, type QuerySpec, splitIntoChunks } from '@domain/data/query';
import type { User } from '@domain/schemas/members';
import type { SbarAssignment } from '@domain/schemas/records';

import { commitWrites } from './firestoreWrites';
import { buildProgramQuery, buildStudentQuery } from './queries';

export function buildOpenAssignmentsQuery(student: User): QuerySpec<'sbarAssignments'> {
  return buildProgramQuery(student, 'sbarAssignments', {
    where: [
      ['cohortId', '==', student.cohortId],
      ['archived', '==', false],
    ],
  });
}

export function buildAssignedSbarQueries(
  student: User,
  assignmentIds: readonly string[],
): QuerySpec<'sbar'>[] {
  return splitIntoChunks(assignmentIds, MAX_IN_VALUES).map((chunk) =>
    buildStudentQuery(student, 'sbar', student.id, { where: [['assignmentId', 'in', chunk]] }),
  );
}

export function buildSubmissionsQuery(coordinator: User, assignmentId: string): QuerySpec<'sbar'> {
  return buildProgramQuery(coordinator, 'sbar', {
    where: [
      ['assignmentId', '==', assignmentId],
      ['status', 'in', ['submitted', 'reviewed', 'returned']],
    ],
  });
}

export function saveSbarAssignment(assignment: SbarAssignment): Promise<void> {
  return commitWrites((writer) => writer.set('sbarAssignments', assignment));
}
