import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function LogbookScreen(): ReactElement {
  return <Screen title="LogbookScreen">{null}</Screen>;
}
