import type { ReactElement } from 'react';

import { sortBy } from '@domain/data/lists';
import { formatHourTarget } from '@domain/program/settingsText';
import type { Cohort } from '@domain/schemas/program';
import { formatDateRange } from '@domain/time/format';
import { getRangePhase, type RangePhase } from '@domain/time/rangePhase';

import { Badge, type BadgeProps } from '@/components/Badge';
import type { Column } from '@/components/DataTable';
import { mapLoadable } from '@/hooks/loadable';
import { useToday } from '@/hooks/useNow';
import { useCohorts } from '@/hooks/useProgramData';
import { useAppNavigation } from '@/navigation/params';

import { SetupList } from '../setup/SetupList';

const PHASE_BADGES: Record<RangePhase, BadgeProps> = {
  upcoming: { label: 'Upcoming', tone: 'info' },
  current: { label: 'Current', tone: 'success' },
  ended: { label: 'Ended', tone: 'neutral' },
};

export function CohortsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const getBadge = (cohort: Cohort): BadgeProps => PHASE_BADGES[getRangePhase(cohort, today)];
  const columns: Column<Cohort>[] = [
    {
      title: 'Dates',
      flex: 2,
      renderCell: formatDateRange,
      getSortKey: ({ startDate }) => startDate,
    },
    {
      title: 'Hours',
      renderCell: ({ targetHours }) => formatHourTarget(targetHours),
      getSortKey: ({ targetHours }) => targetHours ?? 0,
    },
    { title: 'Status', renderCell: (cohort) => <Badge {...getBadge(cohort)} /> },
  ];
  return (
    <SetupList
      title="Cohorts"
      noun="cohort"
      items={mapLoadable(useCohorts(), (cohorts) =>
        sortBy(cohorts, ({ startDate }) => startDate, 'desc'),
      )}
      getRow={(cohort) => ({
        icon: 'people',
        title: cohort.name,
        subtitle: `${formatDateRange(cohort)}\n${formatHourTarget(cohort.targetHours)}`,
        badge: getBadge(cohort),
      })}
      columns={columns}
      empty={{
        icon: 'people',
        message: 'A cohort is a group of students who share a term, a schedule and an hour target.',
      }}
      openForm={(cohortId) => navigation.navigate('CohortForm', { cohortId })}
    />
  );
}
