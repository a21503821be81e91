import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function RotationsScreen(): ReactElement {
  return <Screen title="RotationsScreen">{null}</Screen>;
}
