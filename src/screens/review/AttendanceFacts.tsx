import type { ReactElement } from 'react';

import { describeFlag, FLAG_LABELS } from '@domain/checkIn/flagText';
import type { CheckIn } from '@domain/schemas/checkIns';

import { Icon } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';

interface TimeColumnProps {
  label: string;
  value: string;
  caption?: string;
}

/** One of the times that sit side by side in a check-in's or a correction's card. */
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

export function FlagNotices({ checkIn }: { checkIn: CheckIn }): ReactElement[] {
  return checkIn.flags.map((flag) => (
    <Notice
      key={flag}
      tone="warning"
      icon="flag"
      title={FLAG_LABELS[flag]}
      message={describeFlag(flag, checkIn)}
    />
  ));
}
