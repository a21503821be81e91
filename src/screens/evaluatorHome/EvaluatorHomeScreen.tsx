import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function EvaluatorHomeScreen(): ReactElement {
  return <Screen title="EvaluatorHomeScreen">{null}</Screen>;
}
