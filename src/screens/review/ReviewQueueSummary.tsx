import type { ReactElement } from 'react';

// SCAFFOLD
export function ReviewQueueSummary(): ReactElement | null {
  return null;
}
