import type { ReactElement } from 'react';

import { getReportCallable } from '@domain/callables/reports';
import { findDefaultCohort, getTermToDate, isCurrentCohort } from '@domain/reports/defaultFilters';
import type { Cohort } from '@domain/schemas/program';

import { Stack } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { useToday } from '@/hooks/useNow';
import { useCohorts } from '@/hooks/useProgramData';
import { openTab, useAppNavigation } from '@/navigation/params';

import { HeadlineFigures } from '../reports/ReportSections';
import { StaleNotice } from '../reports/ReportStates';
import { HOME_MAX_AGE_MS, useFreshQuery } from '../reports/useFreshQuery';

function CohortFigures({ cohort, today }: { cohort: Cohort; today: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const filters = { cohortId: cohort.id, ...getTermToDate(cohort, today) };
  const loadable = useFreshQuery(getReportCallable, filters, HOME_MAX_AGE_MS);
  if (loadable.data?.students.length === 0) return null;
  return (
    <Stack>
      <SectionHeader
        title={`${cohort.name} so far`}
        link={{
          label: 'Full report',
          onPress: () => openTab(navigation, 'Reports', { cohortId: cohort.id }),
        }}
      />
      <StaleNotice loadable={loadable} />
      <Loaded loadable={loadable} skeleton={<Skeleton rowCount={2} />}>
        {(report) => <HeadlineFigures report={report} />}
      </Loaded>
    </Stack>
  );
}

/** The headline figures of the newest cohort under way. Absent until one has students. */
export function TermFigures(): ReactElement | null {
  const today = useToday();
  const cohort = findDefaultCohort(useCohorts().data ?? [], today);
  if (!cohort || !isCurrentCohort(cohort, today)) return null;
  return <CohortFigures cohort={cohort} today={today} />;
}
