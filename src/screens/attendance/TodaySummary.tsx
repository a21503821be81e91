import type { ReactElement } from 'react';

import { formatCount } from '@domain/text';

import { Stack } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Row, RowGroup } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { combineLoadables } from '@/hooks/loadable';
import { useNow, useToday } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/params';

import { LectureRow } from '../lectures/LectureRow';
import { useLecturesOn } from '../lectures/useLectureSessions';
import { getDayOverview } from './dayOverview';
import { TodayHero } from './TodayHero';
import { useShiftRosters } from './useShiftRosters';

const MAX_LECTURE_COUNT = 3;

interface TodaySummaryProps {
  /** Shows attendance as the screen's hero card on a day that has shifts. */
  isFeatured?: boolean;
}

/** Who is on site, and today's lectures, for an educator's Home. */
export function TodaySummary({ isFeatured = false }: TodaySummaryProps): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const now = useNow();
  const sources = combineLoadables({
    rosters: useShiftRosters(today),
    lectures: useLecturesOn(today),
  });
  const openToday = (): void => navigation.navigate('Today');

  return (
    <Stack>
      <SectionHeader
        title="Today"
        link={{ label: 'Lectures', onPress: () => navigation.navigate('Lectures') }}
      />
      <Loaded loadable={sources} skeleton={<Skeleton rowCount={1} />}>
        {({ rosters, lectures }) => {
          const overview = getDayOverview(rosters, now);
          const hasHero = isFeatured && overview.totalCount > 0;
          // Lectures that have ended are hidden first.
          const endedCount = lectures.filter(({ endsAt }) => endsAt <= now).length;
          const hiddenCount = Math.max(0, lectures.length - MAX_LECTURE_COUNT);
          const firstIndex = Math.min(endedCount, hiddenCount);
          return (
            <>
              {hasHero && <TodayHero overview={overview} onPress={openToday} />}
              {(!hasHero || lectures.length > 0) && (
                <RowGroup>
                  {!hasHero && (
                    <Row
                      icon="location"
                      tone="success"
                      title={overview.headline}
                      subtitle={overview.detail}
                      onPress={openToday}
                    />
                  )}
                  {lectures.slice(firstIndex, firstIndex + MAX_LECTURE_COUNT).map((session) => (
                    <LectureRow
                      key={session.id}
                      session={session}
                      onPress={() =>
                        navigation.navigate('LectureRoster', { lectureId: session.id })
                      }
                    />
                  ))}
                  {hiddenCount > 0 && (
                    <Row
                      title={`${formatCount(hiddenCount, 'more lecture')} today`}
                      onPress={openToday}
                    />
                  )}
                </RowGroup>
              )}
            </>
          );
        }}
      </Loaded>
    </Stack>
  );
}
