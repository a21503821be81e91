import type { ReactElement } from 'react';

// SCAFFOLD
export function FormShortcuts(): ReactElement | null {
  return null;
}
