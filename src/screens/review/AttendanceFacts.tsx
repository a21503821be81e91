import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';

interface TimeColumnProps {
  label: string;
  value: string;
  caption?: string;
}

/** One labelled time in the card of a check-in or a correction. */
export function TimeColumn({ label, value, caption }: TimeColumnProps): ReactElement {
  return (
    <Stack gap="none">
      <Text variant="caption">{label}</Text>
      <Text variant="row" tabular>
        {value}
      </Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Stack>
  );
}

export function StudentReason({ text }: { text: string }): ReactElement {
  return (
    <Inline align="flex-start">
      <Stack style={{ marginTop: 3 }}>
        <Icon name="chatbox-ellipses" size={16} color="secondary" />
      </Stack>
      <Text selectable>{`“${text}”`}</Text>
    </Inline>
  );
}
