import { type ReactElement, useState } from 'react';

import type { StudentDay } from '@domain/attendance/studentDays';
import { getPlural } from '@domain/text';
import { addDays, type DateRange, getWeekStart, listDates } from '@domain/time/dates';
import { formatDate, formatDateRange, formatRelativeDate } from '@domain/time/format';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Stack } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Hint } from '@/components/Notice';
import { Row, RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { useMember } from '@/contexts/MemberContext';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useNow, useToday } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/params';

import { CalendarGrid } from '../attendance/CalendarGrid';
import { DAY_BADGES } from '../attendance/dayBadges';
import { PeriodStepper } from '../attendance/PeriodStepper';
import { StudentDayRow } from '../attendance/StudentDayRow';
import { type OwnSchedule, useOwnSchedule } from '../attendance/useOwnSchedule';

const WEEK_NAMES: Record<number, string> = { [-1]: 'Last week', 0: 'This week', 1: 'Next week' };

function ScheduleDay({ date, schedule }: { date: string; schedule: OwnSchedule }): ReactElement {
  const navigation = useAppNavigation();
  const { holidays } = useMember().program;
  const today = useToday();
  const now = useNow();
  const days = schedule.days.filter(({ session }) => session.date === date);

  function getPressHandler({ session, checkInId }: StudentDay): (() => void) | undefined {
    if (checkInId) return () => navigation.navigate('CheckInDetail', { checkInId });
    const isCurrent = session.date <= today && now < session.endsAt;
    if (!isCurrent || session.state !== 'scheduled') return undefined;
    const { rotationId, id } = session;
    return () => navigation.navigate('CheckIn', rotationId ? { rotationId } : { lectureId: id });
  }

  const { icon, tone } = DAY_BADGES.holiday;
  return (
    <Stack>
      <SectionHeader title={formatRelativeDate(date, today)} />
      <RowGroup>
        {days.length === 0 &&
          (holidays.includes(date) ? (
            <Row icon={icon} tone={tone} title="Holiday" subtitle="You aren’t expected anywhere" />
          ) : (
            <Row icon="calendar-clear" tone="neutral" title="Nothing scheduled" />
          ))}
        {days.map((day) => (
          <StudentDayRow
            key={day.session.id}
            day={day}
            site={schedule.sites.find(({ id }) => id === day.session.siteId)}
            onPress={getPressHandler(day)}
          />
        ))}
      </RowGroup>
    </Stack>
  );
}

interface ScheduleWeekProps {
  range: DateRange;
  schedule: OwnSchedule;
  onNextWeek: () => void;
}

function ScheduleWeek({ range, schedule, onNextWeek }: ScheduleWeekProps): ReactElement {
  const { holidays, terms } = useMember().program;
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const scheduledDates = listDates(range).filter(
    (date) => holidays.includes(date) || schedule.days.some(({ session }) => session.date === date),
  );
  const dates = selectedDate ? [selectedDate] : scheduledDates;
  return (
    <>
      <CalendarGrid
        range={range}
        days={schedule.days}
        selectedDate={selectedDate}
        onSelect={(date) => setSelectedDate(date === selectedDate ? null : date)}
      />
      {dates.map((date) => (
        <ScheduleDay key={date} date={date} schedule={schedule} />
      ))}
      {selectedDate && (
        <Button variant="plain" label="Show the whole week" onPress={() => setSelectedDate(null)} />
      )}
      {dates.length === 0 && (
        <EmptyState
          icon="calendar"
          title="Nothing scheduled this week"
          message={`Your ${getPlural(terms.rotation)} and lectures appear here when your coordinator adds them.`}
          action={{ label: 'See next week', onPress: onNextWeek }}
        />
      )}
    </>
  );
}

export function ScheduleScreen(): ReactElement {
  const [weekOffset, setWeekOffset] = useState(0);
  const startDate = addDays(getWeekStart(useToday()), 7 * weekOffset);
  const range = { startDate, endDate: addDays(startDate, 6) };
  const isConnected = useIsConnected();
  const schedule = useOwnSchedule(range);
  const stepWeek = (stepCount: number): void => setWeekOffset(weekOffset + stepCount);
  return (
    <Screen title="Schedule">
      <PeriodStepper
        unit="week"
        title={WEEK_NAMES[weekOffset] ?? `Week of ${formatDate(startDate, 'short')}`}
        caption={formatDateRange(range)}
        onStep={stepWeek}
        onReset={weekOffset === 0 ? undefined : () => setWeekOffset(0)}
      />
      <Loaded loadable={schedule}>
        {(data) => (
          <ScheduleWeek
            key={startDate}
            range={range}
            schedule={data}
            onNextWeek={() => stepWeek(1)}
          />
        )}
      </Loaded>
      {schedule.data && !isConnected && (
        <Hint icon="cloud-offline" text="You’re offline, so this schedule may be incomplete." />
      )}
    </Screen>
  );
}
