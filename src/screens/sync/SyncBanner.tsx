import type { ReactElement } from 'react';

// SCAFFOLD
export function SyncBanner(): ReactElement | null {
  return null;
}
