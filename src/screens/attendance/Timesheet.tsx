import { type ReactElement, type ReactNode, useState } from 'react';

import { getMonthRange } from '@domain/attendance/months';
import type { StudentDay } from '@domain/attendance/studentDays';

import { useMember } from '@/contexts/MemberContext';
import { mapLoadable } from '@/hooks/loadable';
import { useStudent } from '@/hooks/useProgramData';
import { useStudentAttendance } from '@/hooks/useStudentAttendance';

import { MissedDaySheet } from './MissedDaySheet';
import { TimesheetList } from './TimesheetList';
import { useDayActions } from './useDayActions';
import { useMonthStepper } from './useMonthStepper';
import { useOwnSchedule } from './useOwnSchedule';

interface TimesheetProps {
  studentId: string;
  /** Rendered at the top of the scrolling content. */
  header?: ReactNode;
}

function OwnTimesheet(props: TimesheetProps): ReactElement {
  const selection = useMonthStepper();
  const schedule = useOwnSchedule(getMonthRange(selection.month));
  const [missedDay, setMissedDay] = useState<StudentDay | null>(null);
  return (
    <>
      <TimesheetList
        {...props}
        {...selection}
        days={mapLoadable(schedule, ({ days }) => days)}
        onOpenMissedDay={setMissedDay}
      />
      {missedDay && <MissedDaySheet day={missedDay} onClose={() => setMissedDay(null)} />}
    </>
  );
}

function StudentTimesheet(props: TimesheetProps): ReactElement {
  const selection = useMonthStepper();
  const attendance = useStudentAttendance(props.studentId, getMonthRange(selection.month));
  const student = useStudent(props.studentId).data;
  const actions = useDayActions({ hasStudentLink: false });
  return (
    <>
      <TimesheetList
        {...props}
        {...selection}
        days={mapLoadable(attendance, ({ days }) => days)}
        onOpenMissedDay={(day) => student && actions.openDay({ ...day, student })}
      />
      {actions.sheet}
    </>
  );
}

/** A student's hours and days, a month at a time. It scrolls by itself. */
export function Timesheet(props: TimesheetProps): ReactElement {
  const isSelf = useMember().user.id === props.studentId;
  return isSelf ? <OwnTimesheet {...props} /> : <StudentTimesheet {...props} />;
}
