import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import type { AttendanceTotals } from '@domain/attendance/attendanceStatus';
import { getMonthRange } from '@domain/attendance/months';
import { DAY_STATUSES, type StudentDay } from '@domain/attendance/studentDays';
import { formatCount, formatPercent } from '@domain/text';
import { isWithinRange } from '@domain/time/dates';

import { Icon } from '@/components/Icon';
import { Divider, Grid, Inline, Stack } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { useContentStyle } from '@/components/ScreenFrame';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { combineLoadables } from '@/hooks/loadable';
import { useToday } from '@/hooks/useNow';
import { useStudentAttendance } from '@/hooks/useStudentAttendance';
import { useStudent } from '@/hooks/useProgramData';
import { SPACING } from '@/theme/metrics';

import { CalendarGrid } from './CalendarGrid';
import { DAY_BADGES } from './dayBadges';
import { PeriodStepper } from './PeriodStepper';
import { SelectedDay } from './SelectedDay';
import { useMonthStepper } from './useMonthStepper';

interface AttendanceCalendarProps {
  studentId: string;
  /** Rendered at the top of the scrolling content. */
  header?: ReactNode;
}

function describeRate({ attendanceRate, presentCount, absentCount }: AttendanceTotals): string {
  if (attendanceRate === null) return 'No sessions to count yet';
  const sessionText = formatCount(presentCount + absentCount, 'session');
  return `${formatPercent(attendanceRate)} · ${presentCount} of ${sessionText}`;
}

/** Names each icon in the month, with its count. */
function Legend({ days }: { days: StudentDay[] }): ReactElement {
  const entries = DAY_STATUSES.map((status) => ({
    ...DAY_BADGES[status],
    count: days.filter((day) => day.status === status).length,
  })).filter(({ count }) => count > 0);
  return (
    <Inline wrap gap="xs" style={{ columnGap: SPACING.md, paddingHorizontal: 6 }}>
      {entries.length === 0 && <Text variant="caption">Nothing is scheduled this month.</Text>}
      {entries.map(({ label, icon, tone, count }) => (
        <Inline key={label} gap="xs">
          <Icon name={icon} color={tone} size={14} />
          <Text variant="caption">{`${label} ${count}`}</Text>
        </Inline>
      ))}
    </Inline>
  );
}

/** A student's attendance for an educator, a month at a time. It scrolls by itself. */
export function AttendanceCalendar({ studentId, header }: AttendanceCalendarProps): ReactElement {
  const contentStyle = useContentStyle();
  const scrollRef = useRef<ScrollView>(null);
  const today = useToday();
  const { month, stepperProps } = useMonthStepper();
  const [chosenDate, setChosenDate] = useState(today);
  const range = getMonthRange(month);
  const selectedDate =
    [chosenDate, today].find((date) => isWithinRange(date, range)) ?? range.startDate;
  const sources = combineLoadables({
    student: useStudent(studentId),
    attendance: useStudentAttendance(studentId, range),
  });

  function selectDate(date: string): void {
    setChosenDate(date);
    // On a phone the date's sessions are below the calendar.
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    >
      <Stack>
        {header}
        <PeriodStepper
          {...stepperProps}
          caption={sources.data ? describeRate(sources.data.attendance.totals) : ' '}
        />
        <Loaded loadable={sources} skeleton={<Skeleton rowCount={5} />}>
          {({ student, attendance: { days } }) => (
            <Grid minColumnWidth={310}>
              <CalendarGrid {...{ range, days, selectedDate }} onSelect={selectDate}>
                <Divider />
                <Legend days={days} />
              </CalendarGrid>
              {student && (
                <SelectedDay
                  student={student}
                  date={selectedDate}
                  days={days.filter(({ session }) => session.date === selectedDate)}
                />
              )}
            </Grid>
          )}
        </Loaded>
      </Stack>
    </ScrollView>
  );
}
