import { groupBy, sortBy } from '../data/lists';
import type { Competency, Skill, StudentSkill } from '../schemas/skills';
import { filterBySearch } from '../text';

/** A skill with one student's progress on it. */
export interface SkillItem extends Pick<StudentSkill, 'optedIn' | 'verifiedCount' | 'status'> {
  skill: Skill;
  competency: Competency;
}

export type SkillFilter = 'all' | 'to_do' | 'complete' | 'optional';

/** In the program's order. An archived skill is included only with `includesArchived`. */
export function listSkillItems(
  competencies: readonly Competency[],
  skills: readonly Skill[],
  studentSkills: readonly StudentSkill[],
  { includesArchived = false } = {},
): SkillItem[] {
  const recordsBySkillId = new Map(studentSkills.map((record) => [record.skillId, record]));
  const listedSkills = skills.filter((skill) => includesArchived || !skill.archived);
  const skillsByCompetencyId = groupBy(
    sortBy(listedSkills, (skill) => skill.order),
    (skill) => skill.competencyId,
  );
  return sortBy(competencies, (competency) => competency.order).flatMap((competency) =>
    (skillsByCompetencyId.get(competency.id) ?? []).map((skill) => {
      const record = recordsBySkillId.get(skill.id);
      const { optedIn = false, verifiedCount = 0, status = 'not_started' } = record ?? {};
      return { skill, competency, optedIn, verifiedCount, status };
    }),
  );
}

export function isRequiredOfStudent({ skill, optedIn }: SkillItem): boolean {
  return !skill.archived && (skill.required || optedIn);
}

export function getCompetencyTitle({ code, title }: Competency): string {
  return `${code} · ${title}`;
}

/** Counts the skills of one competency that are required of the student. */
export function countCompetencyProgress(
  items: readonly SkillItem[],
  competencyId: string,
): { completedCount: number; requiredCount: number } {
  const required = items.filter(
    (item) => item.competency.id === competencyId && isRequiredOfStudent(item),
  );
  const completed = required.filter((item) => item.status === 'complete');
  return { completedCount: completed.length, requiredCount: required.length };
}

const FILTER_PREDICATES: Record<SkillFilter, (item: SkillItem) => boolean> = {
  all: () => true,
  to_do: (item) => isRequiredOfStudent(item) && item.status !== 'complete',
  complete: (item) => item.status === 'complete',
  optional: (item) => !item.skill.required,
};

export function filterSkillItems(
  items: readonly SkillItem[],
  filter: SkillFilter,
  searchText: string,
): SkillItem[] {
  return filterBySearch(
    items.filter(FILTER_PREDICATES[filter]),
    searchText,
    ({ skill, competency }) => `${skill.title} ${getCompetencyTitle(competency)}`,
  );
}
