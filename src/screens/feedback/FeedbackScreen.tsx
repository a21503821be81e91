import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function FeedbackScreen(): ReactElement {
  return <Screen title="FeedbackScreen">{null}</Screen>;
}
