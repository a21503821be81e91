import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { RosterEntry } from '@domain/attendance/roster';
import { capitalizeFirst } from '@domain/text';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { type Column, DataTable } from '@/components/DataTable';
import { Inline, Stack } from '@/components/Layout';
import { RowGroup } from '@/components/Row';
import { useContentStyle } from '@/components/ScreenFrame';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useMember } from '@/contexts/MemberContext';

import { describeRosterEntry, getDayTarget, getRosterBadge } from './rosterText';
import { ShiftRow } from './ShiftRow';
import { filterEntries, getShiftTitle } from './todayFilters';
import { TodayLectures } from './TodayLectures';
import type { TodayLayoutProps } from './TodayList';

function listColumns(rotationTerm: string): Column<RosterEntry>[] {
  return [
    {
      title: 'Student',
      flex: 4,
      getSortKey: ({ student }) => student.name,
      renderCell: ({ student }) => (
        <Inline gap="md">
          <Avatar name={student.name} size={32} />
          <Text variant="label">{student.name}</Text>
        </Inline>
      ),
    },
    {
      title: capitalizeFirst(rotationTerm),
      flex: 3,
      getSortKey: ({ session }) => session.name,
      renderCell: ({ session }) => session.name,
    },
    {
      title: 'Check-in',
      flex: 3,
      getSortKey: ({ mainCheckIn }) => mainCheckIn?.inAt ?? 0,
      renderCell: describeRosterEntry,
    },
    {
      title: 'Status',
      flex: 2,
      getSortKey: (entry) => getRosterBadge(entry).label,
      renderCell: (entry) => <Badge {...getRosterBadge(entry)} />,
    },
  ];
}

function getRowLabel(entry: RosterEntry): string {
  const { student, session } = entry;
  const { label } = getRosterBadge(entry);
  return [student.name, session.name, describeRosterEntry(entry), label].join(', ');
}

/** The wide layout: every student in one table, beside the day's shifts and lectures. */
export function TodayTable({ data, actions, header, empty }: TodayLayoutProps): ReactElement {
  const { rosters, lectures, date, filter } = data;
  const { terms } = useMember().program;
  const contentStyle = useContentStyle();
  const entries = rosters.flatMap((roster) => filterEntries(roster, filter));
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
      <Inline wrap gap="xl" align="flex-start">
        <Stack style={{ flexGrow: 3, flexBasis: 560 }}>
          {header}
          {entries.length === 0 ? (
            empty
          ) : (
            <DataTable
              columns={listColumns(terms.rotation)}
              items={entries}
              getKey={({ session, student }) => `${session.id}_${student.id}`}
              getRowLabel={getRowLabel}
              onPressRow={(entry) => actions.openDay(getDayTarget(entry))}
            />
          )}
        </Stack>
        {rosters.length + lectures.length > 0 && (
          <Stack style={{ flexGrow: 1, flexBasis: 310 }}>
            {rosters.length > 0 && (
              <>
                <SectionHeader title="Shifts" />
                <RowGroup>
                  {rosters.map((roster) => (
                    <ShiftRow
                      key={roster.session.id}
                      roster={roster}
                      title={getShiftTitle(roster, date)}
                      detail={roster.siteName}
                    />
                  ))}
                </RowGroup>
              </>
            )}
            <TodayLectures lectures={lectures} />
          </Stack>
        )}
      </Inline>
    </ScrollView>
  );
}
