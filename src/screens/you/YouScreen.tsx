import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function YouScreen(): ReactElement {
  return <Screen title="YouScreen">{null}</Screen>;
}
