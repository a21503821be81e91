import type { ReactElement } from 'react';

// SCAFFOLD
export function NeedsAttention(): ReactElement | null {
  return null;
}
