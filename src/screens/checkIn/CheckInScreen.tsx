import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function CheckInScreen(): ReactElement {
  return <Screen title="CheckInScreen">{null}</Screen>;
}
