import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function InvitesScreen(): ReactElement {
  return <Screen title="InvitesScreen">{null}</Screen>;
}
