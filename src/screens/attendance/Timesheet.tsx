import type { ReactElement, ReactNode } from 'react';

import { getMonthRange } from '@domain/attendance/months';

import { useMember } from '@/contexts/MemberContext';
import { mapLoadable } from '@/hooks/loadable';
import { useStudentAttendance } from '@/hooks/useStudentAttendance';

import { TimesheetList } from './TimesheetList';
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
  return (
    <TimesheetList {...props} {...selection} days={mapLoadable(schedule, ({ days }) => days)} />
  );
}

function StudentTimesheet(props: TimesheetProps): ReactElement {
  const selection = useMonthStepper();
  const attendance = useStudentAttendance(props.studentId, getMonthRange(selection.month));
  return (
    <TimesheetList {...props} {...selection} days={mapLoadable(attendance, ({ days }) => days)} />
  );
}

/** A student's hours and days, a month at a time. It scrolls by itself. */
export function Timesheet(props: TimesheetProps): ReactElement {
  const isSelf = useMember().user.id === props.studentId;
  return isSelf ? <OwnTimesheet {...props} /> : <StudentTimesheet {...props} />;
}
