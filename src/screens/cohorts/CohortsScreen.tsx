import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function CohortsScreen(): ReactElement {
  return <Screen title="CohortsScreen">{null}</Screen>;
}
