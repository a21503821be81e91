import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

// SCAFFOLD
export function LectureRosterScreen(): ReactElement {
  return <Screen title="LectureRosterScreen">{null}</Screen>;
}
