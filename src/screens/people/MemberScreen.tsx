import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function MemberScreen(): ReactElement {
  return <Screen title="MemberScreen">{null}</Screen>;
}
