import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function CohortFormScreen(): ReactElement {
  return <Screen title="CohortFormScreen">{null}</Screen>;
}
