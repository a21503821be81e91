import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function StudentHomeScreen(): ReactElement {
  return <Screen title="StudentHomeScreen">{null}</Screen>;
}
