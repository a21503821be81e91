import type { RefusalReason } from '../refusals/refusal';
import type { Decision, Rating, TargetType } from '../schemas/evaluations';

const MIN_COMPETENT_RATING = 3;

export interface Assessment {
  targetType: TargetType;
  /** Null for general feedback. */
  decision: Decision | null;
  rating: Rating | null;
  comment: string;
}

interface RatingViolation {
  field: 'rating' | 'comment';
  reason: RefusalReason;
}

export function isRatingRequired(targetType: TargetType): boolean {
  return targetType === 'activity' || targetType === 'attempt' || targetType === 'sbar';
}

function findRatingReason({ targetType, decision, rating }: Assessment): RefusalReason | null {
  if (rating === null) return isRatingRequired(targetType) ? 'rating_required' : null;
  const verifiesSkill = targetType === 'attempt' && decision === 'verify';
  return verifiesSkill && rating < MIN_COMPETENT_RATING ? 'rating_below_competent' : null;
}

function findCommentReason({ decision, rating, comment }: Assessment): RefusalReason | null {
  if (comment.trim() !== '') return null;
  if (rating === 1) return 'unsafe_comment_required';
  if (decision === 'return') return 'return_comment_required';
  return decision === null ? 'feedback_comment_required' : null;
}

/** At most one violation for each field. The form and the server both apply these rules. */
export function listRatingViolations(assessment: Assessment): RatingViolation[] {
  const violations: RatingViolation[] = [];
  const ratingReason = findRatingReason(assessment);
  const commentReason = findCommentReason(assessment);
  if (ratingReason) violations.push({ field: 'rating', reason: ratingReason });
  if (commentReason) violations.push({ field: 'comment', reason: commentReason });
  return violations;
}
