import type { ReactElement } from 'react';

// SCAFFOLD
export function ExportRecordButton(_props: { studentId: string }): ReactElement | null {
  return null;
}
