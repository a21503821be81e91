import type { ReactElement } from 'react';

// SCAFFOLD
export function FeedbackButton(): ReactElement | null {
  return null;
}
