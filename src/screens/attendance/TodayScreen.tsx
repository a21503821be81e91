import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function TodayScreen(): ReactElement {
  return <Screen title="TodayScreen">{null}</Screen>;
}
