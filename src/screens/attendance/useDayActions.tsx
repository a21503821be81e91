import { type ReactElement, useState } from 'react';

import { hasValidCheckIn, type StudentDay } from '@domain/attendance/studentDays';

import { useAppNavigation } from '@/navigation/params';

import { DayActionsSheet } from './DayActionsSheet';
import { ExcuseSheet } from './ExcuseSheet';
import { RecordAttendanceSheet } from './RecordAttendanceSheet';
import type { StudentSessionProps } from './SessionFormSheet';

export type DayTarget = Pick<StudentSessionProps, 'student'> &
  Pick<StudentDay, 'session' | 'status' | 'checkInId'>;

type SheetName = 'actions' | 'excuse' | 'record';

export interface DayActions {
  /** Opens the student's check-in or, when there is none, what an educator can do about it. */
  openDay: (target: DayTarget) => void;
  openForm: (name: 'excuse' | 'record', target: DayTarget) => void;
  /** Render it once in the screen. */
  sheet: ReactElement | null;
}

export function useDayActions({ hasStudentLink = true } = {}): DayActions {
  const navigation = useAppNavigation();
  const [state, setState] = useState<{ name: SheetName; target: DayTarget } | null>(null);
  const openSheet = (name: SheetName, target: DayTarget): void => setState({ name, target });

  function openDay(target: DayTarget): void {
    const { checkInId, status } = target;
    if (checkInId && hasValidCheckIn(status)) navigation.navigate('CheckInDetail', { checkInId });
    else openSheet('actions', target);
  }

  function renderSheet(): ReactElement | null {
    if (!state) return null;
    const { name, target } = state;
    const props = { ...target, onClose: () => setState(null) };
    if (name === 'excuse') return <ExcuseSheet {...props} />;
    if (name === 'record') return <RecordAttendanceSheet {...props} />;
    return (
      <DayActionsSheet
        {...props}
        hasStudentLink={hasStudentLink}
        onChoose={(form) => openSheet(form, target)}
      />
    );
  }

  return { openDay, openForm: openSheet, sheet: renderSheet() };
}
