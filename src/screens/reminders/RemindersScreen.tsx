import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function RemindersScreen(): ReactElement {
  return <Screen title="RemindersScreen">{null}</Screen>;
}
