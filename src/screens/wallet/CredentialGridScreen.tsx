import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function CredentialGridScreen(): ReactElement {
  return <Screen title="CredentialGridScreen">{null}</Screen>;
}
