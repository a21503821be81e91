import type { ReactElement } from 'react';

// SCAFFOLD
export function Timesheet(_props: { studentId: string }): ReactElement | null {
  return null;
}
