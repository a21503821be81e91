import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function CheckInDetailScreen(): ReactElement {
  return <Screen title="CheckInDetailScreen">{null}</Screen>;
}
