import type { ReactElement, ReactNode } from 'react';

import type { RosterEntry } from '@domain/attendance/roster';
import type { ShiftRoster } from '@domain/attendance/rotationDay';

import { RowList } from '@/components/RowList';

import { RosterRow } from './RosterRow';
import { ShiftRow } from './ShiftRow';
import { filterEntries, getShiftTitle, type TodayData } from './todayFilters';
import { TodayLectures } from './TodayLectures';
import type { DayActions } from './useDayActions';

/** A null `entry` is the row of the shift itself. */
type Item = { roster: ShiftRoster; entry: RosterEntry | null };

export interface TodayLayoutProps {
  data: TodayData;
  actions: DayActions;
  header: ReactNode;
  empty: ReactElement;
}

/** The phone layout: one card for each shift. */
export function TodayList({ data, actions, header, empty }: TodayLayoutProps): ReactElement {
  const { rosters, lectures, date, filter } = data;
  const items = rosters.flatMap((roster): Item[] => {
    const entries = filterEntries(roster, filter);
    if (entries.length === 0 && filter !== 'all') return [];
    return [null, ...entries].map((entry) => ({ roster, entry }));
  });
  return (
    <RowList
      items={items}
      getKey={({ roster, entry }) => `${roster.session.id}_${entry?.student.id}`}
      getSectionTitle={({ roster }) => getShiftTitle(roster, date)}
      renderRow={({ roster, entry }) =>
        entry ? (
          <RosterRow entry={entry} canManage actions={actions} />
        ) : (
          <ShiftRow roster={roster} title={roster.siteName} />
        )
      }
      header={header}
      footer={<TodayLectures lectures={lectures} />}
      empty={empty}
    />
  );
}
