import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function SitesScreen(): ReactElement {
  return <Screen title="SitesScreen">{null}</Screen>;
}
