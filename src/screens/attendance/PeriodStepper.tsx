import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';

export interface PeriodStepperProps {
  unit: 'day' | 'week' | 'month';
  title: string;
  caption?: string;
  onStep: (stepCount: 1 | -1) => void;
  /** Returns to the current period. Omit it while that one is shown. */
  onReset?: () => void;
}

export function PeriodStepper(props: PeriodStepperProps): ReactElement {
  const { unit, title, caption, onStep, onReset } = props;
  return (
    <Inline gap="none" style={{ marginRight: -10 }}>
      <Stack grow gap="none" aria-live="polite">
        <Text variant="section" role="heading" aria-level={2}>
          {title}
        </Text>
        {caption ? <Text variant="secondary">{caption}</Text> : null}
      </Stack>
      {onReset && (
        <Button
          variant="plain"
          size="small"
          label="Today"
          accessibilityLabel={unit === 'day' ? 'Go to today' : `Go to this ${unit}`}
          onPress={onReset}
        />
      )}
      <IconButton
        icon="chevron-back"
        size={20}
        label={`Previous ${unit}`}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-forward"
        size={20}
        label={`Next ${unit}`}
        onPress={() => onStep(1)}
      />
    </Inline>
  );
}
