import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function PeopleScreen(): ReactElement {
  return <Screen title="PeopleScreen">{null}</Screen>;
}
