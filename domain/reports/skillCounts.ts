import { groupBy, indexById, sortBy } from '../data/lists';
import type { Competency, Skill } from '../schemas/skills';
import {
  calculateSkillProgress,
  countsTowardSkill,
  getSkillStatus,
  type SkillProgress,
} from '../skills/progress';
import type { ReportFilters, SkillsMatrix } from './reportSchema';
import type { ReportSource, ReportStudent, StudentRecords } from './studentRecords';

export interface SkillGroup {
  competency: Competency;
  /** Includes archived skills, which keep their evidence. */
  skills: Skill[];
}

/** The competencies in the program's order, or only `competencyId`. */
export function listSkillGroups(
  { competencies, skills }: Pick<ReportSource, 'competencies' | 'skills'>,
  competencyId?: string,
): SkillGroup[] {
  const orderedSkills = sortBy(skills, ({ order }) => order);
  const skillsByCompetencyId = groupBy(orderedSkills, (skill) => skill.competencyId);
  return sortBy(competencies, ({ order }) => order)
    .filter(({ id }) => !competencyId || id === competencyId)
    .map((competency) => ({ competency, skills: skillsByCompetencyId.get(competency.id) ?? [] }));
}

/** Completion is cumulative, so every attempt counts, up to `endDate` if given. Keyed by skill id. */
export function countVerifiedAttempts(
  attempts: StudentRecords['verifiedAttempts'],
  skillsById: ReadonlyMap<string, Skill>,
  endDate?: string,
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { date, skillIds, setting } of attempts) {
    const skill = skillsById.get(skillIds[0] ?? '');
    if (endDate && date > endDate) continue;
    if (!skill || !countsTowardSkill(skill, setting)) continue;
    counts.set(skill.id, (counts.get(skill.id) ?? 0) + 1);
  }
  return counts;
}

export interface StudentSkillCounts extends Pick<ReportStudent, 'optedInSkillIds'> {
  verifiedCounts: ReadonlyMap<string, number>;
}

export function calculateProgressFromCounts(
  skills: readonly Skill[],
  { verifiedCounts, optedInSkillIds }: StudentSkillCounts,
  minElectiveSkills: number,
): SkillProgress {
  const records = skills.map((skill) => ({
    skillId: skill.id,
    optedIn: optedInSkillIds.includes(skill.id),
    status: getSkillStatus(skill, verifiedCounts.get(skill.id) ?? 0),
  }));
  return calculateSkillProgress(skills, records, minElectiveSkills);
}

export function buildSkillsMatrix(source: ReportSource, filters: ReportFilters): SkillsMatrix {
  const skillsById = indexById(source.skills);
  const skills = listSkillGroups(source, filters.competencyId).flatMap((group) =>
    group.skills
      .filter(({ archived }) => !archived)
      .map(({ id, title, required, minAttempts }) => ({
        skillId: id,
        title,
        competencyCode: group.competency.code,
        required,
        minAttempts,
      })),
  );
  const students = source.students.map(({ student, records }) => {
    const counts = countVerifiedAttempts(records.verifiedAttempts, skillsById, filters.endDate);
    const verifiedCounts = skills.map(({ skillId }) => counts.get(skillId) ?? 0);
    return { studentId: student.id, name: student.name, verifiedCounts };
  });
  return { skills, students: sortBy(students, ({ name }) => name) };
}
