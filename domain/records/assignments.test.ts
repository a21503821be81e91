import { buildSbar, buildUser } from '@dev/seed/factories';

import type { User } from '../schemas/members';
import type { SbarAssignment } from '../schemas/records';
import { formatDueDate, listSubmissions } from './assignments';

const assignment: SbarAssignment = {
  id: 'handoff',
  programId: 'program',
  title: 'Post-op handoff',
  instructions: '',
  cohortId: 'cohort',
  dueDate: '2027-03-09',
  archived: false,
};

function buildStudent(name: string, fields: Partial<User> = {}) {
  return buildUser({ programId: 'program', role: 'student', cohortId: 'cohort', name, ...fields });
}

const student = buildStudent('Maya Reyes');

test.each([
  ['2027-03-08', 'Due Tue, Mar 9'],
  ['2027-03-09', 'Due today'],
  ['2027-03-10', 'Was due Tue, Mar 9'],
])('formats the due date on %s as "%s"', (today, expected) => {
  expect(formatDueDate(assignment, today)).toBe(expected);
});

test('does not count a draft as a submission', () => {
  const draft = buildSbar(student, { assignmentId: 'handoff', status: 'draft' });
  expect(listSubmissions(assignment, [student], [draft])).toEqual([
    { student, sbar: null, isLate: false },
  ]);
});

test.each([
  [['2027-03-09'], false],
  [['2027-03-10'], true],
  [['2027-03-09', '2027-03-10'], false],
])('with forms dated %j, isLate is %s', (dates, expected) => {
  const forms = dates.map((date) => buildSbar(student, { assignmentId: 'handoff', date }));
  expect(listSubmissions(assignment, [student], forms)[0]?.isLate).toBe(expected);
});

test('lists a former cohort member only if they submitted', () => {
  const moved = buildStudent('Jon Tran', { cohortId: 'other' });
  const deactivated = buildStudent('Lena Kim', { status: 'deactivated' });
  const forms = [buildSbar(moved, { assignmentId: 'handoff' })];
  const submissions = listSubmissions(assignment, [student, moved, deactivated], forms);
  expect(submissions.map((item) => item.student.name)).toEqual(['Jon Tran', 'Maya Reyes']);
});
