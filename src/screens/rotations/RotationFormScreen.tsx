import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function RotationFormScreen(): ReactElement {
  return <Screen title="RotationFormScreen">{null}</Screen>;
}
