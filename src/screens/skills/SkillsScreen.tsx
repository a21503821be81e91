import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function SkillsScreen(): ReactElement {
  return <Screen title="SkillsScreen">{null}</Screen>;
}
