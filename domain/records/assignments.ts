import { groupBy, sortBy } from '../data/lists';
import { isActiveStudent } from '../members/access';
import type { User } from '../schemas/members';
import type { Sbar, SbarAssignment } from '../schemas/records';
import { formatDate } from '../time/format';

export interface AssignmentSubmission {
  student: User;
  /** The student's latest submitted form, or null. */
  sbar: Sbar | null;
  isLate: boolean;
}

export function isOverdue({ dueDate }: SbarAssignment, date: string): boolean {
  return dueDate !== null && date > dueDate;
}

export function formatDueDate({ dueDate }: SbarAssignment, today: string): string {
  if (dueDate === null) return 'No due date';
  if (dueDate === today) return 'Due today';
  return `${dueDate < today ? 'Was due' : 'Due'} ${formatDate(dueDate)}`;
}

/** Earliest due date first, then those with none. */
export function sortAssignments(assignments: readonly SbarAssignment[]): SbarAssignment[] {
  return sortBy(assignments, ({ dueDate, title }) => `${dueDate ?? '9999'} ${title}`);
}

/** The cohort's active students, and anyone who submitted before leaving it, by name. */
export function listSubmissions(
  assignment: SbarAssignment,
  members: readonly User[],
  forms: readonly Sbar[],
): AssignmentSubmission[] {
  const submitted = forms.filter(
    ({ assignmentId, status }) => assignmentId === assignment.id && status !== 'draft',
  );
  const formsByStudentId = groupBy(
    sortBy(submitted, ({ submittedAt }) => submittedAt ?? 0),
    ({ studentId }) => studentId,
  );
  const students = members.filter(
    (member) =>
      formsByStudentId.has(member.id) ||
      (isActiveStudent(member) && member.cohortId === assignment.cohortId),
  );
  return sortBy(students, ({ name }) => name).map((student) => {
    const ownForms = formsByStudentId.get(student.id) ?? [];
    const isLate = ownForms.length > 0 && ownForms.every(({ date }) => isOverdue(assignment, date));
    return { student, sbar: ownForms.at(-1) ?? null, isLate };
  });
}
