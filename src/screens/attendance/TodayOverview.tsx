import type { ReactElement } from 'react';

import type { ShiftRoster } from '@domain/attendance/rotationDay';

import { Inline, Stack } from '@/components/Layout';
import { ProgressRing } from '@/components/Progress';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';

import { getDayOverview } from './dayOverview';

export function TodayOverview({ rosters }: { rosters: ShiftRoster[] }): ReactElement {
  const { count, totalCount, headline, detail } = getDayOverview(rosters, useNow());
  return (
    <Inline gap="lg">
      <ProgressRing tone="success" size={64} ratio={count / totalCount} label={`${count}`} />
      <Stack grow gap="none">
        <Text variant="section">{headline}</Text>
        <Text variant="secondary">{detail}</Text>
      </Stack>
    </Inline>
  );
}
