import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function AttemptFormScreen(): ReactElement {
  return <Screen title="AttemptFormScreen">{null}</Screen>;
}
