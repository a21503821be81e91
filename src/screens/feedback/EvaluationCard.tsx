import type { ReactElement } from 'react';

import type { Evaluation } from '@domain/schemas/evaluations';
import { formatDateTime } from '@domain/time/format';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useMember } from '@/contexts/MemberContext';

import { EvaluationBadges } from './EvaluationBadges';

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
