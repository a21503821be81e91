import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function ActivityFormScreen(): ReactElement {
  return <Screen title="ActivityFormScreen">{null}</Screen>;
}
