import type { ReactElement } from 'react';

// SCAFFOLD
export function MediaImage(_props: {
  path: string;
  label: string;
  height?: number;
}): ReactElement | null {
  return null;
}
