import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function LecturesScreen(): ReactElement {
  return <Screen title="LecturesScreen">{null}</Screen>;
}
