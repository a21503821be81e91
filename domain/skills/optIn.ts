import type { RefusalReason } from '../refusals/refusal';
import type { Skill } from '../schemas/skills';

/** Null when the student can opt in to or out of `skill`. */
export function getOptInRefusal(skill: Skill, verifiedCount: number): RefusalReason | null {
  if (skill.required) return 'opt_in_skill_required';
  if (skill.archived) return 'opt_in_skill_archived';
  return verifiedCount > 0 ? 'opt_in_locked' : null;
}
