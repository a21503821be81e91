import { sortBy, sumBy } from '../data/lists';
import { type Rating, ratingSchema } from '../schemas/evaluations';
import type { Program } from '../schemas/program';
import { capitalizeFirst } from '../text';
import { isWithinRange } from '../time/dates';
import type { CompetencyEvidence, LabeledCounts, Report, ReportFilters } from './reportSchema';
import {
  calculateProgressFromCounts,
  type SkillGroup,
  type StudentSkillCounts,
} from './skillCounts';
import type { StudentRecords } from './studentRecords';

interface CompetencyCounts {
  attemptCount: number;
  activityCount: number;
  ratingCount: number;
  ratingSum: number;
}

/** The evaluated work that matches a report's filters, over all its students. */
interface EvidenceCounts {
  byCompetencyId: Map<string, CompetencyCounts>;
  byRating: Map<Rating, number>;
  activitiesByAgeGroup: Map<string, number>;
  activitiesByType: Map<string, number>;
}

function incrementCount<Key>(counts: Map<Key, number>, key: Key): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

function createCompetencyCounts(): CompetencyCounts {
  return { attemptCount: 0, activityCount: 0, ratingCount: 0, ratingSum: 0 };
}

/** Visits each record once, whatever the number of competencies. */
export function countEvidence(
  studentRecords: readonly StudentRecords[],
  skillGroups: readonly SkillGroup[],
  filters: ReportFilters,
): EvidenceCounts {
  const counts: EvidenceCounts = {
    byCompetencyId: new Map(),
    byRating: new Map(),
    activitiesByAgeGroup: new Map(),
    activitiesByType: new Map(),
  };
  const countsBySkillId = new Map<string, CompetencyCounts>();
  for (const { competency, skills } of skillGroups) {
    const competencyCounts = createCompetencyCounts();
    counts.byCompetencyId.set(competency.id, competencyCounts);
    skills.forEach(({ id }) => countsBySkillId.set(id, competencyCounts));
  }

  const matchesFilters = ({ date, skillIds }: { date: string; skillIds: string[] }): boolean =>
    isWithinRange(date, filters) &&
    (!filters.competencyId || skillIds.some((id) => countsBySkillId.has(id)));
  // A record with several skills of one competency counts once toward it.
  const getCompetencyCounts = (skillIds: string[]): Set<CompetencyCounts> =>
    new Set(skillIds.map((id) => countsBySkillId.get(id)).filter((item) => item !== undefined));

  for (const { verifiedAttempts, verifiedActivities, ratings } of studentRecords) {
    for (const { skillIds } of verifiedAttempts.filter(matchesFilters)) {
      for (const competency of getCompetencyCounts(skillIds)) competency.attemptCount += 1;
    }
    for (const { skillIds, ageGroup, activityType } of verifiedActivities.filter(matchesFilters)) {
      for (const competency of getCompetencyCounts(skillIds)) competency.activityCount += 1;
      incrementCount(counts.activitiesByAgeGroup, ageGroup ?? 'none');
      incrementCount(counts.activitiesByType, activityType || 'Other');
    }
    for (const { skillIds, rating } of ratings.filter(matchesFilters)) {
      if (rating === null) continue;
      for (const competency of getCompetencyCounts(skillIds)) {
        competency.ratingCount += 1;
        competency.ratingSum += rating;
      }
      incrementCount(counts.byRating, rating);
    }
  }
  return counts;
}

export function buildCompetencyEvidence(
  { competency, skills }: SkillGroup,
  cohortSkillCounts: readonly StudentSkillCounts[],
  { byCompetencyId }: EvidenceCounts,
): CompetencyEvidence {
  // The minimum number of electives applies to the whole program, not to one competency.
  const progress = cohortSkillCounts.map((skillCounts) =>
    calculateProgressFromCounts(skills, skillCounts, 0),
  );
  const { attemptCount, activityCount, ratingCount, ratingSum } =
    byCompetencyId.get(competency.id) ?? createCompetencyCounts();
  return {
    competencyId: competency.id,
    code: competency.code,
    title: competency.title,
    referenceCode: competency.referenceCode,
    completedSkillCount: sumBy(progress, ({ completedCount }) => completedCount),
    requiredSkillCount: sumBy(progress, ({ requiredCount }) => requiredCount),
    attemptCount,
    activityCount,
    averageRating: ratingCount === 0 ? null : ratingSum / ratingCount,
  };
}

export function listRatingCounts({ byRating }: EvidenceCounts): Report['ratings'] {
  return [...ratingSchema.values].map((rating) => ({ rating, count: byRating.get(rating) ?? 0 }));
}

/** Lists each of the program's age groups, because an empty one is a gap in experience. */
export function listAgeGroupCounts(
  { activitiesByAgeGroup }: EvidenceCounts,
  program: Program,
): LabeledCounts {
  const labels = new Map<string, string>(
    program.ageGroups.map(({ value, label }) => [value, label]),
  );
  const removedGroups = [...activitiesByAgeGroup.keys()]
    .filter((value) => !labels.has(value))
    .sort();
  return [...labels.keys(), ...removedGroups].map((value) => ({
    label: labels.get(value) ?? capitalizeFirst(value.replace('_', ' ')),
    count: activitiesByAgeGroup.get(value) ?? 0,
  }));
}

/** The most frequent type comes first. */
export function listActivityTypeCounts({ activitiesByType }: EvidenceCounts): LabeledCounts {
  const counts = [...activitiesByType].map(([label, count]) => ({ label, count }));
  const alphabetical = sortBy(counts, ({ label }) => label);
  return sortBy(alphabetical, ({ count }) => count, 'desc');
}
