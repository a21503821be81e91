import type { ReactElement } from 'react';

// SCAFFOLD
export function LatestFeedbackCard(): ReactElement | null {
  return null;
}
