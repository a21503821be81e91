import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function ReportsScreen(): ReactElement {
  return <Screen title="ReportsScreen">{null}</Screen>;
}
