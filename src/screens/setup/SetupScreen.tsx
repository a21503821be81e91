import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function SetupScreen(): ReactElement {
  return <Screen title="SetupScreen">{null}</Screen>;
}
