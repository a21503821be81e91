import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function SkillsMatrixScreen(): ReactElement {
  return <Screen title="SkillsMatrixScreen">{null}</Screen>;
}
