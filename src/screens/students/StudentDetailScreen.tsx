import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function StudentDetailScreen(): ReactElement {
  return <Screen title="StudentDetailScreen">{null}</Screen>;
}
