import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function CoordinatorHomeScreen(): ReactElement {
  return <Screen title="CoordinatorHomeScreen">{null}</Screen>;
}
