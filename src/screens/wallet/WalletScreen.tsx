import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function WalletScreen(): ReactElement {
  return <Screen title="WalletScreen">{null}</Screen>;
}
