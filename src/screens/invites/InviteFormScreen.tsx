import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function InviteFormScreen(): ReactElement {
  return <Screen title="InviteFormScreen">{null}</Screen>;
}
