import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function ScheduleScreen(): ReactElement {
  return <Screen title="ScheduleScreen">{null}</Screen>;
}
