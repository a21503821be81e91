import { groupBy, removeDuplicates } from '../data/lists';
import type { Attempt } from '../schemas/records';
import { getStudentSkillId, type Skill, type StudentSkill } from '../schemas/skills';
import { countsTowardSkill, getSkillStatus } from '../skills/progress';

export function requiresRecount(previous: Skill, next: Skill): boolean {
  return previous.minAttempts !== next.minAttempts || previous.clinicalOnly !== next.clinicalOnly;
}

/** Returns the records of `skill` whose count or status differs from the stored one. */
export function recountStudentSkills(
  skill: Skill,
  storedRecords: readonly StudentSkill[],
  verifiedAttempts: readonly Pick<Attempt, 'studentId' | 'setting'>[],
): StudentSkill[] {
  const countedAttempts = verifiedAttempts.filter(({ setting }) =>
    countsTowardSkill(skill, setting),
  );
  const attemptsByStudentId = groupBy(countedAttempts, ({ studentId }) => studentId);
  const recordsByStudentId = new Map(storedRecords.map((record) => [record.studentId, record]));
  const studentIds = removeDuplicates([
    ...recordsByStudentId.keys(),
    ...attemptsByStudentId.keys(),
  ]);

  return studentIds.flatMap((studentId) => {
    const stored = recordsByStudentId.get(studentId);
    const verifiedCount = attemptsByStudentId.get(studentId)?.length ?? 0;
    const status = getSkillStatus(skill, verifiedCount);
    if (stored?.verifiedCount === verifiedCount && stored.status === status) return [];
    return {
      id: getStudentSkillId(studentId, skill.id),
      programId: skill.programId,
      studentId,
      skillId: skill.id,
      optedIn: stored?.optedIn ?? false,
      verifiedCount,
      status,
    };
  });
}
