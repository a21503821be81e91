import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function RedeemInviteScreen(): ReactElement {
  return <Screen title="RedeemInviteScreen">{null}</Screen>;
}
