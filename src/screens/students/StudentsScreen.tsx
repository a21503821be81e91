import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function StudentsScreen(): ReactElement {
  return <Screen title="StudentsScreen">{null}</Screen>;
}
