import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function CompetenciesScreen(): ReactElement {
  return <Screen title="CompetenciesScreen">{null}</Screen>;
}
