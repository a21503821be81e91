import type { Setting } from '../schemas/records';
import type { Skill, StudentSkill } from '../schemas/skills';

export interface SkillProgress {
  requiredCount: number;
  /** Completed skills that count toward `requiredCount`. */
  completedCount: number;
  inProgressCount: number;
  /** The opted-in optional skills, or the program's minimum if that is larger. */
  requiredElectiveCount: number;
  completedElectiveCount: number;
}

type SkillRecord = Pick<StudentSkill, 'skillId' | 'optedIn' | 'status'>;

export function countsTowardSkill(skill: Skill, setting: Setting | null): boolean {
  return !skill.clinicalOnly || setting === 'clinical';
}

export function getSkillStatus(skill: Skill, verifiedCount: number): StudentSkill['status'] {
  if (verifiedCount >= skill.minAttempts) return 'complete';
  return verifiedCount > 0 ? 'in_progress' : 'not_started';
}

export function calculateSkillProgress(
  skills: readonly Skill[],
  studentSkills: readonly SkillRecord[],
  minElectiveSkills: number,
): SkillProgress {
  const recordsBySkillId = new Map(studentSkills.map((record) => [record.skillId, record]));
  const countStatus = (candidates: Skill[], status: StudentSkill['status']): number =>
    candidates.filter((skill) => recordsBySkillId.get(skill.id)?.status === status).length;

  const activeSkills = skills.filter((skill) => !skill.archived);
  const mandatory = activeSkills.filter((skill) => skill.required);
  const electives = activeSkills.filter((skill) => !skill.required);
  const optedIn = electives.filter((skill) => recordsBySkillId.get(skill.id)?.optedIn);
  const notOptedIn = electives.filter((skill) => !optedIn.includes(skill));

  // Electives that the student has not opted in to can only fill the gap to the minimum.
  const gapCount = Math.max(0, Math.min(minElectiveSkills, electives.length) - optedIn.length);
  const requiredElectiveCount = optedIn.length + gapCount;
  const completedElectiveCount =
    countStatus(optedIn, 'complete') + Math.min(gapCount, countStatus(notOptedIn, 'complete'));
  return {
    requiredCount: mandatory.length + requiredElectiveCount,
    completedCount: countStatus(mandatory, 'complete') + completedElectiveCount,
    inProgressCount: countStatus([...mandatory, ...optedIn], 'in_progress'),
    requiredElectiveCount,
    completedElectiveCount,
  };
}
