import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function SbarFormScreen(): ReactElement {
  return <Screen title="SbarFormScreen">{null}</Screen>;
}
