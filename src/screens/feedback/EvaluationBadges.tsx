import type { ReactElement } from 'react';

import type { Evaluation } from '@domain/schemas/evaluations';

import { Badge, type BadgeProps } from '@/components/Badge';
import { Inline } from '@/components/Layout';
import { getRatingBadge, RECORD_STATUS_BADGES } from '@/components/recordBadges';

export function getDecisionBadge({ decision, targetType }: Evaluation): BadgeProps | null {
  if (decision === null) return null;
  if (decision === 'return') return RECORD_STATUS_BADGES.returned;
  return RECORD_STATUS_BADGES[targetType === 'sbar' ? 'reviewed' : 'verified'];
}

export function listEvaluationBadges(evaluation: Evaluation): BadgeProps[] {
  const { rating, reopened } = evaluation;
  const badges: (BadgeProps | null)[] = [
    rating && getRatingBadge(rating),
    getDecisionBadge(evaluation),
    reopened ? { label: 'Reopened', icon: 'lock-open' } : null,
  ];
  return badges.filter((badge) => badge !== null);
}

export function EvaluationBadges({ evaluation }: { evaluation: Evaluation }): ReactElement | null {
  const badges = listEvaluationBadges(evaluation);
  if (badges.length === 0) return null;
  return (
    <Inline wrap>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Inline>
  );
}
