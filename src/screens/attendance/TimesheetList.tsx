import type { ReactElement, ReactNode } from 'react';

import { calculateHourTotals } from '@domain/attendance/hours';
import { getMonthRange } from '@domain/attendance/months';
import type { StudentDay } from '@domain/attendance/studentDays';
import type { LocalCheckIn } from '@domain/checkIn/queuedTaps';
import { sumBy } from '@domain/data/lists';
import { addDays, getWeekStart, intersectRanges } from '@domain/time/dates';
import { formatDate, formatHours } from '@domain/time/format';

import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Hint, Notice } from '@/components/Notice';
import { RowList } from '@/components/RowList';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useMember } from '@/contexts/MemberContext';
import { combineLoadables, type Loadable } from '@/hooks/loadable';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useLiveQuery } from '@/hooks/useLiveData';
import { useNow } from '@/hooks/useNow';
import { useStudentHours } from '@/hooks/useStudentHours';
import { useAppNavigation } from '@/navigation/params';
import { buildSubmittedCorrectionsQuery } from '@/services/attendance';

import { ExportRecordButton } from '../reports/ExportRecordButton';
import { HourTotalsCard } from './HourTotalsCard';
import { PeriodStepper } from './PeriodStepper';
import { listTimesheetItems, type TimesheetItem } from './timesheetItems';
import { TimesheetRow } from './TimesheetRow';
import { useMonthCheckIns } from './useMonthCheckIns';
import type { MonthSelection } from './useMonthStepper';

interface TimesheetListProps extends MonthSelection {
  studentId: string;
  days: Loadable<StudentDay[]>;
  header?: ReactNode;
  onOpenMissedDay: (day: StudentDay) => void;
}

/** "Mar 8 – 14", cut at the ends of the month. */
function formatWeek(date: string, month: string): string {
  const weekStart = getWeekStart(date);
  const week = { startDate: weekStart, endDate: addDays(weekStart, 6) };
  const { startDate, endDate } = intersectRanges(week, getMonthRange(month)) ?? week;
  const startText = formatDate(startDate, 'short');
  return startDate === endDate ? startText : `${startText} – ${Number(endDate.slice(8))}`;
}

function formatMonthHours(checkIns: LocalCheckIn[], days: StudentDay[], now: number): string {
  const cancelledDays = days.filter(({ status }) => status === 'cancelled');
  const cancelledIds = new Set(cancelledDays.map(({ session }) => session.id));
  const { verifiedMinutes, pendingMinutes } = calculateHourTotals(checkIns, cancelledIds, now);
  const verifiedText = `${formatHours(verifiedMinutes)} h verified`;
  return pendingMinutes > 0
    ? `${verifiedText} · ${formatHours(pendingMinutes)} h awaiting sign-off`
    : verifiedText;
}

/** Corrections of refused taps, which have no check-in to appear on. */
function UnattachedCorrections({ studentId }: { studentId: string }): ReactNode {
  const { data = [] } = useLiveQuery(buildSubmittedCorrectionsQuery(useMember().user, studentId));
  return data
    .filter(({ checkInId }) => checkInId === null)
    .map(({ id, sessionName, date }) => (
      <Notice
        key={id}
        icon="create"
        title="Correction requested"
        message={`${sessionName} on ${formatDate(date)} is waiting for review.`}
      />
    ));
}

export function TimesheetList(props: TimesheetListProps): ReactElement {
  const { studentId, month, stepperProps, days, header } = props;
  const navigation = useAppNavigation();
  const isSelf = useMember().user.id === studentId;
  const isConnected = useIsConnected();
  const now = useNow();
  const hours = useStudentHours(studentId);
  const sources = combineLoadables({
    checkIns: useMonthCheckIns(studentId, month),
    days: isConnected ? days : { ...days, data: days.data ?? [] },
  });
  const { data } = sources;
  const items = data ? listTimesheetItems(data.checkIns, data.days, now) : [];

  function renderWeekTotal({ date }: TimesheetItem): ReactElement {
    const weekItems = items.filter((item) => getWeekStart(item.date) === getWeekStart(date));
    const totalMinutes = sumBy(weekItems, (item) => item.durationMin ?? 0);
    return <Text variant="secondary">{formatHours(totalMinutes)} h logged</Text>;
  }

  const scheduleLink = {
    label: 'See your schedule',
    onPress: () => navigation.navigate('Schedule'),
  };
  return (
    <RowList
      items={items}
      getKey={(item) => item.id}
      renderRow={(item) => <TimesheetRow item={item} onOpenMissedDay={props.onOpenMissedDay} />}
      getSectionTitle={(item) => formatWeek(item.date, month)}
      renderSectionTrailing={renderWeekTotal}
      header={
        <>
          {header}
          {/* With neither loaded, the list below shows the one loading or error state. */}
          {(hours.data ?? sources.data) && (
            <Loaded loadable={hours} skeleton={<Skeleton rowCount={3} />}>
              {(totals) => <HourTotalsCard hours={totals} />}
            </Loaded>
          )}
          <UnattachedCorrections studentId={studentId} />
          <PeriodStepper
            {...stepperProps}
            caption={data ? formatMonthHours(data.checkIns, data.days, now) : ' '}
          />
          {data && !isConnected && (
            <Hint icon="cloud-offline" text="You’re offline, so this list may be incomplete." />
          )}
        </>
      }
      footer={isSelf && <ExportRecordButton studentId={studentId} />}
      empty={
        <Loaded loadable={sources}>
          {() => (
            <EmptyState
              icon="time"
              title={`No check-ins in ${stepperProps.title}`}
              message="Each day appears here with its hours after a check-in."
              action={isSelf ? scheduleLink : undefined}
            />
          )}
        </Loaded>
      }
    />
  );
}
