import type { ReactElement } from 'react';

// SCAFFOLD
export function GeofenceDiagram(_props: {
  site: { lat: number; lng: number; radiusM: number };
  position?: { lat: number; lng: number; accuracyM: number | null } | null;
}): ReactElement | null {
  return null;
}
