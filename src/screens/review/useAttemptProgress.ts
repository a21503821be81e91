import type { Attempt } from '@domain/schemas/records';
import { getStudentSkillId, type Skill } from '@domain/schemas/skills';
import { countsTowardSkill } from '@domain/skills/progress';

import { useLiveDocument } from '@/hooks/useLiveData';

interface AttemptProgress {
  /** "Attempt 2 of 2". */
  label: string;
  completesSkill: boolean;
}

/** What verifying `attempt` does for its skill. Null while loading, or if it changes nothing. */
export function useAttemptProgress(
  attempt: Attempt | null,
  skill: Skill | null | undefined,
): AttemptProgress | null {
  const { data: studentSkill } = useLiveDocument(
    'studentSkills',
    attempt && getStudentSkillId(attempt.studentId, attempt.skillId),
  );
  if (attempt?.status !== 'submitted' || !skill || studentSkill === undefined) return null;
  const attemptNumber = (studentSkill?.verifiedCount ?? 0) + 1;
  if (!countsTowardSkill(skill, attempt.setting) || attemptNumber > skill.minAttempts) return null;
  return {
    label: `Attempt ${attemptNumber} of ${skill.minAttempts}`,
    completesSkill: attemptNumber === skill.minAttempts,
  };
}
