import type { ReactElement } from 'react';

// SCAFFOLD
export function FeedbackAnnouncer(): ReactElement | null {
  return null;
}
