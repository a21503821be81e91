import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function EvaluateScreen(): ReactElement {
  return <Screen title="EvaluateScreen">{null}</Screen>;
}
