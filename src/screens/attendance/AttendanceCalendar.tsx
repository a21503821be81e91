import type { ReactElement } from 'react';

// SCAFFOLD
export function AttendanceCalendar(_props: { studentId: string }): ReactElement | null {
  return null;
}
