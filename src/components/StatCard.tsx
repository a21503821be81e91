import type { ReactElement } from 'react';

import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { Card } from './Card';
import { Inline } from './Layout';
import { ProgressBar } from './Progress';
import { Text } from './Text';

interface StatCardProps {
  title: string;
  value: string;
  /** Follows the value, such as "of 135". */
  suffix?: string;
  caption?: string;
  ratio?: number;
  tone?: Tone;
  onPress?: () => unknown;
}

export function StatCard({
  title,
  value,
  suffix,
  caption,
  ratio,
  tone,
  onPress,
}: StatCardProps): ReactElement {
  const label = [title, suffix ? `${value} ${suffix}` : value, caption].filter(Boolean).join(', ');
  const pressProps = onPress ? { onPress, label } : { onPress };
  return (
    <Card {...pressProps} style={{ flexGrow: 1, gap: SPACING.sm }}>
      <Text variant="secondary">{title}</Text>
      <Inline wrap gap="xs" align="baseline">
        <Text variant="figure">{value}</Text>
        {suffix ? (
          <Text variant="secondary" weight="medium">
            {suffix}
          </Text>
        ) : null}
      </Inline>
      {ratio !== undefined && <ProgressBar ratio={ratio} tone={tone} />}
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Card>
  );
}
