import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { Stack } from '@/components/Layout';
import { ProgressBar } from '@/components/Progress';
import { Text } from '@/components/Text';

import type { DayOverview } from './dayOverview';

interface TodayHeroProps {
  overview: DayOverview;
  onPress: () => void;
}

export function TodayHero({ overview, onPress }: TodayHeroProps): ReactElement {
  const { count, totalCount, headline, detail } = overview;
  return (
    <HeroCard overline="Attendance">
      <Stack gap="xs">
        <Text variant="heading" color="onSolid">
          {headline}
        </Text>
        <Text variant="secondary" color="onSolid">
          {detail}
        </Text>
      </Stack>
      <ProgressBar tone="onSolid" ratio={count / totalCount} />
      <Button label="See the roster" icon="people" variant="onPrimaryHero" onPress={onPress} />
    </HeroCard>
  );
}
