import type { User } from '@domain/schemas/members';
import type { Cohort, Site } from '@domain/schemas/program';
import type { Rotation } from '@domain/schemas/rotations';
import type { Competency, Skill, StudentSkill } from '@domain/schemas/skills';

import { useMember } from '@/contexts/MemberContext';
import {
  buildContactsQuery,
  buildMembersQuery,
  buildProgramQuery,
  buildRotationsQuery,
  buildStudentQuery,
} from '@/services/queries';

import type { Loadable } from './loadable';
import {
  useIncrementalQuery,
  useLiveDocument,
  useLiveDocuments,
  useLiveQuery,
} from './useLiveData';

/* Data that many screens share. Results are unsorted and include archived documents. */

/** Only a student's own data is stored on the phone; an educator's can exceed AsyncStorage. */
function useOfflineOptions(): { isAvailableOffline: boolean } {
  return { isAvailableOffline: useMember().user.role === 'student' };
}

/** The user's own rotations, or all of them for a coordinator. */
export function useRotations(): Loadable<Rotation[]> {
  return useLiveQuery(buildRotationsQuery(useMember().user), useOfflineOptions());
}

/** A student's evaluators, an evaluator's students, or all members for a coordinator. */
export function useMembers(): Loadable<User[]> {
  return useLiveQuery(buildMembersQuery(useMember().user), useOfflineOptions());
}

/** The members who share a rotation with the user. */
export function useRotationMembers(): Loadable<User[]> {
  return useLiveQuery(buildContactsQuery(useMember().user), useOfflineOptions());
}

/** The signed-in student, or one of an educator's students. */
export function useStudent(studentId: string): Loadable<User | null> {
  const { user } = useMember();
  const isSelf = user.id === studentId;
  const student = useLiveDocument('users', isSelf ? null : studentId);
  return isSelf ? { ...student, data: user } : student;
}

/** Every site. It grows with the program, so student and evaluator screens use `useSitesById`. */
export function useSites(): Loadable<Site[]> {
  return useLiveQuery(buildProgramQuery(useMember().user, 'sites'));
}

export function useSitesById(ids: readonly string[] | undefined): Loadable<Site[]> {
  return useLiveDocuments('sites', ids, useOfflineOptions());
}

/** Every cohort. Student and evaluator screens use `useCohort`. */
export function useCohorts(): Loadable<Cohort[]> {
  return useLiveQuery(buildProgramQuery(useMember().user, 'cohorts'));
}

export function useCohort(id: string | null | undefined): Loadable<Cohort | null> {
  return useLiveDocument('cohorts', id, useOfflineOptions());
}

export function useCompetencies(): Loadable<Competency[]> {
  return useLiveQuery(buildProgramQuery(useMember().user, 'competencies'), useOfflineOptions());
}

export function useSkills(): Loadable<Skill[]> {
  return useIncrementalQuery(buildProgramQuery(useMember().user, 'skills'), useOfflineOptions());
}

export function useStudentSkills(studentId: string): Loadable<StudentSkill[]> {
  const query = buildStudentQuery(useMember().user, 'studentSkills', studentId);
  return useIncrementalQuery(query, useOfflineOptions());
}
