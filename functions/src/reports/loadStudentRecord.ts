import { removeDuplicates, sortBy } from '@domain/data/lists';
import { getCancelledLectureIds } from '@domain/reports/participation';
import type { CheckIn } from '@domain/schemas/checkIns';
import type { Evaluation } from '@domain/schemas/evaluations';
import type { User } from '@domain/schemas/members';
import type { Cohort, Program } from '@domain/schemas/program';
import type { Competency, Skill } from '@domain/schemas/skills';

import { requireProgramDocument } from '../core/authorization';
import type { MemberContext } from '../core/handler';

/** Everything that has been verified for one student, in any cohort. */
export interface StudentRecord {
  program: Program;
  student: User;
  cohorts: Cohort[];
  competencies: Competency[];
  skills: Skill[];
  optedInSkillIds: string[];
  /** Oldest first, without those of cancelled lectures. */
  checkIns: CheckIn[];
  /** Oldest first: the evaluation that verified each attempt. */
  attemptEvaluations: Evaluation[];
  /** Keyed by user id. Identifies a verifier whose name cannot be printed. */
  verifierEmails: Map<string, string>;
}

/** Omits the members whose profile the rules hide from the caller. */
async function loadVisibleEmails(
  { database, caller }: MemberContext,
  userIds: readonly string[],
): Promise<Map<string, string>> {
  const visibleIds = userIds.filter(
    (id) => caller.role === 'coordinator' || id === caller.id || caller.evaluatorIds.includes(id),
  );
  const users = await database.getAll('users', visibleIds);
  return new Map(users.map(({ id, email }) => [id, email]));
}

export async function loadStudentRecord(
  context: MemberContext,
  student: User,
): Promise<StudentRecord> {
  const { database, caller } = context;
  const inProgram = ['programId', '==', caller.programId] as const;
  const ofStudent = [inProgram, ['studentId', '==', student.id]] as const;
  const cohortIds = removeDuplicates(student.cohortMemberships.map(({ cohortId }) => cohortId));
  const [program, cohorts, competencies, skills, optIns, checkIns, evaluations, lectures] =
    await Promise.all([
      requireProgramDocument(database, caller, 'programs', caller.programId),
      database.getAll('cohorts', cohortIds),
      database.list({ collection: 'competencies', where: [inProgram] }),
      database.list({ collection: 'skills', where: [inProgram] }),
      database.list({
        collection: 'studentSkills',
        where: [...ofStudent, ['optedIn', '==', true]],
      }),
      database.list({
        collection: 'checkins',
        where: [...ofStudent, ['status', '==', 'verified']],
      }),
      database.list({
        collection: 'evaluations',
        where: [...ofStudent, ['targetType', '==', 'attempt'], ['decision', '==', 'verify']],
      }),
      Promise.all(
        cohortIds.map((cohortId) =>
          database.list({
            collection: 'lectures',
            where: [inProgram, ['cohortId', '==', cohortId], ['cancelled', '==', true]],
          }),
        ),
      ),
    ]);
  const cancelledLectureIds = getCancelledLectureIds({ lectures: lectures.flat() });
  const verifierIds = [
    ...checkIns.flatMap(({ decidedBy }) => decidedBy?.id ?? []),
    ...evaluations.map(({ evaluatorId }) => evaluatorId),
  ];
  return {
    verifierEmails: await loadVisibleEmails(context, verifierIds),
    program,
    student,
    cohorts,
    competencies,
    skills,
    optedInSkillIds: optIns.map(({ skillId }) => skillId),
    checkIns: sortBy(
      checkIns.filter(({ sessionId }) => !cancelledLectureIds.has(sessionId)),
      ({ inAt }) => inAt,
    ),
    attemptEvaluations: sortBy(
      evaluations.filter(({ reopened }) => !reopened),
      ({ date }) => date,
    ),
  };
}
