import type { ReactElement } from 'react';

import { dateSchema } from '@domain/schemas/fields';
import { addArticle } from '@domain/text';
import { addDays } from '@domain/time/dates';
import { formatDate } from '@domain/time/format';

import { Card } from '@/components/Card';
import { ChipGroup } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useMember } from '@/contexts/MemberContext';
import { combineLoadables } from '@/hooks/loadable';
import { useIsWide } from '@/hooks/useIsWide';
import { useToday } from '@/hooks/useNow';
import { useRouteParams } from '@/navigation/params';

import { useLecturesOn } from '../lectures/useLectureSessions';
import { PeriodStepper } from './PeriodStepper';
import { listFilterOptions, type TodayData } from './todayFilters';
import { TodayList } from './TodayList';
import { TodayOverview } from './TodayOverview';
import { TodayTable } from './TodayTable';
import { useDayActions } from './useDayActions';
import { useShiftRosters } from './useShiftRosters';

export function TodayScreen(): ReactElement {
  const { terms, holidays } = useMember().program;
  const today = useToday();
  const isWide = useIsWide();
  const actions = useDayActions();
  const [params, setParams] = useRouteParams<'Today'>();
  const date = dateSchema.safeParse(params.date).data ?? today;
  const filter = params.filter ?? 'all';
  const sources = combineLoadables({
    rosters: useShiftRosters(date),
    lectures: useLecturesOn(date),
  });
  const data: TodayData = { rosters: [], lectures: [], ...sources.data, date, filter };
  const filterOptions = listFilterOptions(data);
  const stepDay = (stepCount: number): void => setParams({ date: addDays(date, stepCount) });

  const header = (
    <>
      <PeriodStepper
        unit="day"
        title={formatDate(date, isWide ? 'long' : 'weekday')}
        caption={holidays.includes(date) ? 'Holiday' : undefined}
        onStep={stepDay}
        onReset={date === today ? undefined : () => setParams({ date: undefined })}
      />
      {data.rosters.length > 0 && (
        <Card>
          <TodayOverview rosters={data.rosters} />
        </Card>
      )}
      {data.rosters.length > 0 && filterOptions.length > 1 && (
        <ChipGroup
          label="Show"
          wrap={isWide}
          options={filterOptions}
          value={filter}
          onChange={(value) => setParams({ filter: value })}
        />
      )}
    </>
  );

  function renderEmptyState(): ReactElement {
    if (data.rosters.length > 0 && filter !== 'all') {
      return (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title="Nobody in this list"
          message="No student matches this filter on this day."
          action={{ label: 'Show everyone', onPress: () => setParams({ filter: undefined }) }}
        />
      );
    }
    return (
      <EmptyState
        icon="today"
        title={date === today ? 'No shifts today' : 'No shifts on this day'}
        message={`On ${addArticle(terms.rotation)} day, you see here who is on site, late or missing.`}
        action={{ label: 'See the next day', onPress: () => stepDay(1) }}
      />
    );
  }

  const Layout = isWide ? TodayTable : TodayList;
  return (
    <Screen title={date === today ? 'Today' : 'Attendance'} scroll={false} contentWidth="wide">
      <Layout
        data={data}
        actions={actions}
        header={header}
        empty={<Loaded loadable={sources}>{renderEmptyState}</Loaded>}
      />
      {actions.sheet}
    </Screen>
  );
}
