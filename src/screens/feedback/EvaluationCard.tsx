import type { ReactElement } from 'react';

import type { Evaluation } from '@domain/schemas/evaluations';
import { formatDateTime } from '@domain/time/format';

import { Avatar } from '@/components/Avatar';
import { Badge, type BadgeProps } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Inline, Stack } from '@/components/Layout';
import { getRatingBadge, RECORD_STATUS_BADGES } from '@/components/recordBadges';
import { Text } from '@/components/Text';
import { useMember } from '@/contexts/MemberContext';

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

export function EvaluationCard({ evaluation }: { evaluation: Evaluation }): ReactElement {
  const { program } = useMember();
  const { evaluatorName, createdAt, comment } = evaluation;
  return (
    <Card>
      <Inline gap="md">
        <Avatar name={evaluatorName} />
        <Stack grow gap="none">
          <Text variant="row">{evaluatorName}</Text>
          <Text variant="secondary">{formatDateTime(createdAt, program.timeZone)}</Text>
        </Stack>
      </Inline>
      {comment ? <Text selectable>{comment}</Text> : null}
      <EvaluationBadges evaluation={evaluation} />
    </Card>
  );
}
