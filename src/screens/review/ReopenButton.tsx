import type { ReactElement } from 'react';

// SCAFFOLD
export function ReopenButton(_props: {
  targetType: 'checkin' | 'activity' | 'attempt' | 'sbar';
  targetId: string;
}): ReactElement | null {
  return null;
}
