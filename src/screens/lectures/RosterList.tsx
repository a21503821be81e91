import { type ReactElement, useState } from 'react';

import {
  isPresent,
  needsIndividualReview,
  type RosterEntry,
  sortByAttention,
} from '@domain/attendance/roster';
import { getOpensAt } from '@domain/checkIn/sessionRules';
import { filterBySearch, formatCount } from '@domain/text';

import { ChipGroup } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { SearchInput } from '@/components/form/Input';
import { Hint } from '@/components/Notice';
import { RowList } from '@/components/RowList';
import { useMember } from '@/contexts/MemberContext';
import { useNow } from '@/hooks/useNow';

import { RosterRow } from '../attendance/RosterRow';
import type { DayActions } from '../attendance/useDayActions';
import { CancelLectureButton } from './CancelLectureButton';
import { RosterSummaryCard } from './RosterSummaryCard';
import type { LectureRosterData } from './useLectureRoster';

type RosterFilter = 'attention' | 'present' | 'all';

/** A shorter roster needs no search box. */
const MIN_SEARCHABLE_COUNT = 50;

const EMPTY_STATES = {
  attention: {
    icon: 'checkmark-done',
    tone: 'success',
    title: 'Everyone is accounted for',
    message: 'Nobody is late, flagged or missing.',
  },
  present: {
    icon: 'radio',
    title: 'Nobody has checked in',
    message: 'Students appear here the moment they do.',
  },
  all: {
    icon: 'people',
    title: 'No students on this roster',
    message: 'Students appear here once they’re in the lecture’s cohort.',
  },
  search: {
    icon: 'search',
    tone: 'neutral',
    title: 'No student matches',
    message: 'Check the spelling, or look in All.',
  },
} as const;

interface RosterListProps {
  roster: LectureRosterData;
  actions: DayActions;
}

export function RosterList({ roster, actions }: RosterListProps): ReactElement {
  const { lecture, session, entries } = roster;
  const canManage = useMember().user.role === 'coordinator';
  const now = useNow();
  const [chosenFilter, setFilter] = useState<RosterFilter>('attention');
  const [searchText, setSearchText] = useState('');
  const hasFilters =
    entries.length > 0 && session.state === 'scheduled' && getOpensAt(session) <= now;
  const filter = hasFilters ? chosenFilter : 'all';

  const reviewEntries = now >= session.endsAt ? entries.filter(needsIndividualReview) : [];
  const entriesByFilter: Record<RosterFilter, RosterEntry[]> = {
    attention: sortByAttention(
      entries.filter((entry) => entry.status !== 'present' || reviewEntries.includes(entry)),
    ),
    present: entries.filter(isPresent),
    all: entries,
  };
  const { attention, present, all } = entriesByFilter;
  const showAll = { label: 'Show all students', onPress: () => setFilter('all') };

  const header = (
    <>
      <RosterSummaryCard roster={roster} />
      {canManage && lecture.cancelled && <CancelLectureButton lectures={[lecture]} isCancelled />}
      {entries.length >= MIN_SEARCHABLE_COUNT && (
        <SearchInput label="Search students" value={searchText} onChange={setSearchText} />
      )}
      {hasFilters && (
        <ChipGroup
          label="Show"
          value={filter}
          onChange={setFilter}
          options={[
            { value: 'attention', label: `Needs attention ${attention.length}` },
            { value: 'present', label: `Present ${present.length}` },
            { value: 'all', label: `All ${all.length}` },
          ]}
        />
      )}
    </>
  );
  const footer = (
    <>
      {canManage && hasFilters && reviewEntries.length > 0 && (
        <Hint
          icon="flag"
          text={`Verify all leaves out ${formatCount(reviewEntries.length, 'check-in')} to review one at a time.`}
        />
      )}
      {!canManage && (
        <Hint icon="eye" text="You see your own students. A coordinator manages this roster." />
      )}
    </>
  );

  return (
    <RowList
      items={filterBySearch(entriesByFilter[filter], searchText, ({ student }) => student.name)}
      getKey={({ student }) => student.id}
      renderRow={(entry) => <RosterRow entry={entry} canManage={canManage} actions={actions} />}
      header={header}
      footer={footer}
      empty={
        <EmptyState
          {...EMPTY_STATES[searchText ? 'search' : filter]}
          action={filter === 'all' ? undefined : showAll}
        />
      }
    />
  );
}
