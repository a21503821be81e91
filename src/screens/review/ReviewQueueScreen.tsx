import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function ReviewQueueScreen(): ReactElement {
  return <Screen title="ReviewQueueScreen">{null}</Screen>;
}
