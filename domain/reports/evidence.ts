import { groupBy, sortBy, sumBy } from '../data/lists';
import { ratingSchema } from '../schemas/evaluations';
import type { Program } from '../schemas/program';
import type { Skill } from '../schemas/skills';
import { capitalizeFirst } from '../text';
import type { CompetencyEvidence, LabeledCounts, Report } from './reportSchema';
import { calculateStandingProgress, type SkillGroup, type SkillStanding } from './skillCounts';
import type { StudentRecords } from './studentRecords';

/** Evaluated work, of one student or of many. */
type Evidence = Pick<StudentRecords, 'verifiedAttempts' | 'verifiedActivities' | 'ratings'>;

export function mergeEvidence(parts: readonly Evidence[]): Evidence {
  return {
    verifiedAttempts: parts.flatMap((part) => part.verifiedAttempts),
    verifiedActivities: parts.flatMap((part) => part.verifiedActivities),
    ratings: parts.flatMap((part) => part.ratings),
  };
}

export function filterEvidence(
  evidence: Evidence,
  isIncluded: (item: { date: string; skillIds: string[] }) => boolean,
): Evidence {
  return {
    verifiedAttempts: evidence.verifiedAttempts.filter(isIncluded),
    verifiedActivities: evidence.verifiedActivities.filter(isIncluded),
    ratings: evidence.ratings.filter(isIncluded),
  };
}

export function filterEvidenceBySkills(evidence: Evidence, skills: readonly Skill[]): Evidence {
  const includedIds = new Set(skills.map(({ id }) => id));
  return filterEvidence(evidence, ({ skillIds }) => skillIds.some((id) => includedIds.has(id)));
}

export function buildCompetencyEvidence(
  { competency, skills }: SkillGroup,
  standings: readonly SkillStanding[],
  evidence: Evidence,
): CompetencyEvidence {
  // The minimum number of electives applies to the whole program, not to one competency.
  const progress = standings.map((standing) => calculateStandingProgress(skills, standing, 0));
  const { verifiedAttempts, verifiedActivities, ratings } = filterEvidenceBySkills(
    evidence,
    skills,
  );
  const ratingSum = sumBy(ratings, ({ rating }) => rating ?? 0);
  return {
    competencyId: competency.id,
    code: competency.code,
    title: competency.title,
    referenceCode: competency.referenceCode,
    completedSkillCount: sumBy(progress, ({ completedCount }) => completedCount),
    requiredSkillCount: sumBy(progress, ({ requiredCount }) => requiredCount),
    attemptCount: verifiedAttempts.length,
    activityCount: verifiedActivities.length,
    averageRating: ratings.length === 0 ? null : ratingSum / ratings.length,
  };
}

export function countRatings({ ratings }: Evidence): Report['ratings'] {
  const groups = groupBy(ratings, ({ rating }) => rating);
  return [...ratingSchema.values].map((rating) => ({
    rating,
    count: groups.get(rating)?.length ?? 0,
  }));
}

/** Lists each of the program's age groups, because an empty one is a gap in experience. */
export function countActivitiesByAgeGroup(evidence: Evidence, program: Program): LabeledCounts {
  const groups = groupBy(evidence.verifiedActivities, ({ ageGroup }) => ageGroup ?? 'none');
  const labels = new Map(program.ageGroups.map(({ value, label }) => [value, label]));
  const removedGroups = [...groups.keys()].filter((value) => !labels.has(value)).sort();
  return [...labels.keys(), ...removedGroups].map((value) => ({
    label: labels.get(value) ?? capitalizeFirst(value.replace('_', ' ')),
    count: groups.get(value)?.length ?? 0,
  }));
}

/** The most frequent type comes first. */
export function countActivitiesByType({ verifiedActivities }: Evidence): LabeledCounts {
  const groups = groupBy(verifiedActivities, ({ activityType }) => activityType || 'Other');
  const counts = [...groups].map(([label, items]) => ({ label, count: items.length }));
  const alphabetical = sortBy(counts, ({ label }) => label);
  return sortBy(alphabetical, ({ count }) => count, 'desc');
}
