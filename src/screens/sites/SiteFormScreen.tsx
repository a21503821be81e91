import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function SiteFormScreen(): ReactElement {
  return <Screen title="SiteFormScreen">{null}</Screen>;
}
