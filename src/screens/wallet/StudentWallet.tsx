import type { ReactElement } from 'react';

// SCAFFOLD
export function StudentWallet(_props: { studentId: string }): ReactElement | null {
  return null;
}
