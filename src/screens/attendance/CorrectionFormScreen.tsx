import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function CorrectionFormScreen(): ReactElement {
  return <Screen title="CorrectionFormScreen">{null}</Screen>;
}
