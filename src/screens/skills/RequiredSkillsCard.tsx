import type { ReactElement } from 'react';

// SCAFFOLD
export function RequiredSkillsCard(): ReactElement | null {
  return null;
}
