import type { ReactElement } from 'react';

// SCAFFOLD
export function NextReminderRow(): ReactElement | null {
  return null;
}
