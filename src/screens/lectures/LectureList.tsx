import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { indexById, sortBy } from '@domain/data/lists';
import type { Cohort } from '@domain/schemas/program';
import { filterBySearch } from '@domain/text';
import { formatRelativeDate } from '@domain/time/format';
import { getInstant } from '@domain/time/zonedTime';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { SearchInput } from '@/components/form/Input';
import { Loaded } from '@/components/Loaded';
import { RowList } from '@/components/RowList';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useMember } from '@/contexts/MemberContext';
import { useIsWide } from '@/hooks/useIsWide';
import { useToday } from '@/hooks/useNow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useAppNavigation, useRouteParams } from '@/navigation/params';
import { buildLecturePeriodQuery } from '@/services/lectures';

import { LectureRow } from './LectureRow';
import { useLectureSessions } from './useLectureSessions';

const ALL_COHORTS = 'all';
/** A search loads further pages until it has this many matches. */
const MIN_MATCH_COUNT = 10;

interface LectureListProps {
  cohorts: Cohort[];
  /** Null is every cohort of the program. */
  cohortIds: string[] | null;
}

export function LectureList({ cohorts, cohortIds }: LectureListProps): ReactElement {
  const { user, program } = useMember();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const today = useToday();
  const [params, setParams] = useRouteParams<'Lectures'>();
  const [searchText, setSearchText] = useState('');
  const period = params.period === 'past' ? 'past' : 'upcoming';
  const cohortsById = indexById(cohorts);
  const cohortId = cohortsById.get(params.cohortId ?? '')?.id;
  const filterCohorts = cohorts.filter(({ id, archived }) => !archived || id === cohortId);

  const todayStartsAt = getInstant(today, '00:00', program.timeZone);
  const lectures = usePagedQuery(
    buildLecturePeriodQuery(user, cohortId ? [cohortId] : cohortIds, period, todayStartsAt),
  );
  const sessions = useLectureSessions(lectures);
  const matches = filterBySearch(
    sessions.data ?? [],
    searchText,
    ({ name, siteName }) => `${name} ${siteName}`,
  );
  const needsMore = searchText !== '' && lectures.hasMore && matches.length < MIN_MATCH_COUNT;
  const loadMore = useEffectEvent(lectures.loadMore);
  useEffect(() => {
    if (needsMore) loadMore();
  }, [needsMore, lectures.data]);

  function renderEmptyState(): ReactElement {
    if (searchText) {
      const action = { label: 'Clear search', onPress: () => setSearchText('') };
      const message = `No ${period} lecture has that title or site.`;
      return (
        <EmptyState icon="search" tone="neutral" title="No matches" {...{ message, action }} />
      );
    }
    const addLecture = (): void => navigation.navigate('LectureForm');
    const canAdd = user.role === 'coordinator';
    return (
      <EmptyState
        icon="school"
        tone="accent"
        title={`No ${period} lectures`}
        message={
          canAdd
            ? 'Add one lecture or a weekly series. Students check in with one tap.'
            : 'Your students’ lectures appear here when a coordinator adds them.'
        }
        action={canAdd ? { label: 'Add a lecture', icon: 'add', onPress: addLecture } : undefined}
      />
    );
  }

  const header = (
    <>
      <SegmentedControl
        value={period}
        onChange={(value) => setParams({ period: value })}
        options={[
          { value: 'upcoming', label: 'Upcoming' },
          { value: 'past', label: 'Past' },
        ]}
      />
      <SearchInput label="Search lectures" value={searchText} onChange={setSearchText} />
      {filterCohorts.length > 1 && (
        <ChipGroup
          label="Cohort"
          value={cohortId ?? ALL_COHORTS}
          onChange={(value) => setParams({ cohortId: value === ALL_COHORTS ? undefined : value })}
          options={[
            { value: ALL_COHORTS, label: 'All cohorts' },
            ...sortBy(filterCohorts, ({ name }) => name).map(({ id, name }) => ({
              value: id,
              label: name,
            })),
          ]}
        />
      )}
    </>
  );

  return (
    <RowList
      items={matches}
      getKey={({ id }) => id}
      getSectionTitle={({ date }) => formatRelativeDate(date, today)}
      renderRow={(session) => (
        <LectureRow
          session={session}
          cohortName={cohorts.length > 1 ? cohortsById.get(session.cohortId)?.name : undefined}
          isSelected={isWide && session.id === params.lectureId}
          onPress={() =>
            isWide
              ? setParams({ lectureId: session.id })
              : navigation.navigate('LectureRoster', { lectureId: session.id })
          }
        />
      )}
      header={header}
      footer={
        lectures.hasMore && <Button variant="plain" label="Show more" onPress={lectures.loadMore} />
      }
      empty={<Loaded loadable={sessions}>{renderEmptyState}</Loaded>}
      onEndReached={lectures.loadMore}
    />
  );
}
