import type { ReactElement } from 'react';

import { sortBy } from '@domain/data/lists';
import type { Cohort } from '@domain/schemas/program';
import { formatDate } from '@domain/time/format';
import { getRangePhase, getWeekNumber } from '@domain/time/rangePhase';

import { Loaded } from '@/components/Loaded';
import { ProgressRing } from '@/components/Progress';
import { Row, RowGroup } from '@/components/Row';
import { Skeleton } from '@/components/Skeleton';
import { useToday } from '@/hooks/useNow';
import { useCohorts } from '@/hooks/useProgramData';
import { openTab, useAppNavigation } from '@/navigation/params';

function CohortRow({ cohort, today }: { cohort: Cohort; today: string }): ReactElement {
  const navigation = useAppNavigation();
  if (getRangePhase(cohort, today) === 'upcoming') {
    return (
      <Row
        icon="calendar"
        tone="info"
        title={cohort.name}
        subtitle={`Starts ${formatDate(cohort.startDate, 'full')}`}
        onPress={() => openTab(navigation, 'People', { cohortId: cohort.id })}
      />
    );
  }
  const weekNumber = getWeekNumber(cohort, today);
  const weekCount = getWeekNumber(cohort, cohort.endDate);
  return (
    <Row
      leading={<ProgressRing size={40} ratio={weekNumber / weekCount} label="" />}
      title={cohort.name}
      subtitle={`Week ${weekNumber} of ${weekCount} · Ends ${formatDate(cohort.endDate, 'full')}`}
      onPress={() => openTab(navigation, 'Reports', { cohortId: cohort.id })}
    />
  );
}

/** The cohorts that have not ended, each with its position in the term. */
export function CurrentCohorts(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <Loaded loadable={useCohorts()} skeleton={<Skeleton rowCount={1} />}>
      {(cohorts) => {
        const current = cohorts.filter(({ archived, endDate }) => !archived && endDate >= today);
        return (
          <RowGroup>
            {sortBy(current, ({ startDate }) => startDate).map((cohort) => (
              <CohortRow key={cohort.id} cohort={cohort} today={today} />
            ))}
            {current.length === 0 && (
              <Row
                icon="add"
                title="Add the next cohort"
                subtitle="Every cohort has ended"
                onPress={() => navigation.navigate('CohortForm')}
              />
            )}
          </RowGroup>
        );
      }}
    </Loaded>
  );
}
