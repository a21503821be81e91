import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/Icon';
import { Inline } from '@/components/Layout';
import { Text } from '@/components/Text';

/** One line of a hero card, such as the site or the times. */
export function HeroDetail({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Inline style={{ gap: 6 }}>
      <Icon name={icon} size={14} color="onSolid" />
      <Text variant="label" weight="regular" color="onSolid">
        {text}
      </Text>
    </Inline>
  );
}
