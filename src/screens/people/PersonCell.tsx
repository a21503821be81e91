import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';

export function PersonCell({
  name,
  detail,
}: {
  name: string;
  detail: string | null;
}): ReactElement {
  return (
    <Inline gap="md">
      <Avatar name={name} size={34} />
      <Stack grow gap="none">
        <Text variant="row">{name}</Text>
        {detail ? (
          <Text variant="secondary" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </Stack>
    </Inline>
  );
}
