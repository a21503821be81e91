import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function SyncScreen(): ReactElement {
  return <Screen title="SyncScreen">{null}</Screen>;
}
