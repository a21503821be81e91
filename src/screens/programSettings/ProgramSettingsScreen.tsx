import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function ProgramSettingsScreen(): ReactElement {
  return <Screen title="ProgramSettingsScreen">{null}</Screen>;
}
