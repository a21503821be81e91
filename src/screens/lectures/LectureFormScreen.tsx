import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function LectureFormScreen(): ReactElement {
  return <Screen title="LectureFormScreen">{null}</Screen>;
}
