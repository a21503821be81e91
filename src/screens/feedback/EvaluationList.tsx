import type { ReactElement } from 'react';

// SCAFFOLD
export function EvaluationList(_props: {
  studentId: string;
  targetId: string;
}): ReactElement | null {
  return null;
}
