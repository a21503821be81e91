import type { ReactElement } from 'react';

// SCAFFOLD
export function ChatButton(): ReactElement | null {
  return null;
}
