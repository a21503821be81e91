import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Evaluation } from '@domain/schemas/evaluations';
import { formatTimeAgo } from '@domain/time/format';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/components/useIsLargeText';
import { useMember } from '@/contexts/MemberContext';
import { useNow } from '@/hooks/useNow';
import { SPACING } from '@/theme/metrics';

import { EvaluationBadges, listEvaluationBadges } from './EvaluationBadges';

interface FeedbackRowProps {
  evaluation: Evaluation;
  isUnread: boolean;
  onPress: () => unknown;
}

export function FeedbackRow({ evaluation, isUnread, onPress }: FeedbackRowProps): ReactElement {
  const { program } = useMember();
  const { targetTitle, evaluatorName, createdAt, comment } = evaluation;
  const subtitle = `${evaluatorName} · ${formatTimeAgo(createdAt, useNow(), program.timeZone)}`;
  const badges = listEvaluationBadges(evaluation);
  const isLargeText = useIsLargeText();
  const labelParts = [targetTitle, subtitle, ...badges.map(({ label }) => label), comment];
  return (
    <Touchable
      label={[...labelParts, isUnread && 'New'].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {!isLargeText && <Avatar name={evaluatorName} />}
      <Stack grow gap="sm">
        <Inline>
          <Stack grow gap="none">
            <Text variant="row">{targetTitle}</Text>
            <Text variant="secondary">{subtitle}</Text>
          </Stack>
          {isUnread ? (
            <Badge label="New" tone="primary" icon="ellipse" />
          ) : (
            <Icon name="chevron-forward" size={18} color="secondary" />
          )}
        </Inline>
        {comment ? <Text numberOfLines={isLargeText ? 6 : 3}>{comment}</Text> : null}
        <EvaluationBadges evaluation={evaluation} />
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: 14, outlineOffset: -3 },
});
