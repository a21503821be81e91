import type { ReactElement } from 'react';

// SCAFFOLD
export function NotificationSync(): ReactElement | null {
  return null;
}
