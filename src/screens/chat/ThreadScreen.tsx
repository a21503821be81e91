import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function ThreadScreen(): ReactElement {
  return <Screen title="ThreadScreen">{null}</Screen>;
}
