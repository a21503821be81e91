import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function ThreadsScreen(): ReactElement {
  return <Screen title="ThreadsScreen">{null}</Screen>;
}
