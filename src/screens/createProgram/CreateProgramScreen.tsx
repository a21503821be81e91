import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function CreateProgramScreen(): ReactElement {
  return <Screen title="CreateProgramScreen">{null}</Screen>;
}
