import type { ReactElement } from 'react';

// SCAFFOLD
export function TodaySummary(): ReactElement | null {
  return null;
}
