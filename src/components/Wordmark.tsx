import type { ReactElement } from 'react';

import { Text } from './Text';

export function Wordmark(): ReactElement {
  return (
    <Text variant="title" color="primary" style={{ letterSpacing: -0.9 }}>
      Wardmark
    </Text>
  );
}
