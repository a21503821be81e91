import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function SbarAssignmentsScreen(): ReactElement {
  return <Screen title="SbarAssignmentsScreen">{null}</Screen>;
}
