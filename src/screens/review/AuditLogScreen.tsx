import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function AuditLogScreen(): ReactElement {
  return <Screen title="AuditLogScreen">{null}</Screen>;
}
