import type { ReactElement } from 'react';

import { Stack } from '@/components/Layout';
import { LogoMark } from '@/components/LogoMark';
import { useColors } from '@/theme/useTheme';

export function LaunchScreen(): ReactElement {
  return (
    <Stack
      grow
      accessible
      role="progressbar"
      aria-label="Loading"
      align="center"
      justify="center"
      style={{ backgroundColor: useColors().background }}
    >
      <LogoMark size={88} />
    </Stack>
  );
}
