import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Button } from './Button';
import { Inline, Stack } from './Layout';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface SectionHeaderProps {
  title: string;
  link?: { label: string; onPress: () => unknown };
  trailing?: ReactNode;
}

export function SectionHeader({ title, link, trailing }: SectionHeaderProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Inline
      wrap={isLargeText}
      justify="space-between"
      style={{ marginTop: SPACING.xs, marginBottom: -2 }}
    >
      <Text variant="section" role="heading" aria-level={2}>
        {title}
      </Text>
      {trailing}
      {link && (
        // The negative margin keeps the 44 pt target from making the header taller.
        <View style={{ marginVertical: -SPACING.md }}>
          <Button variant="plain" size="small" {...link} />
        </View>
      )}
    </Inline>
  );
}

interface PageHeadingProps {
  title: string;
  /** A line above the title, such as the date. */
  overline?: string;
  description?: string;
}

/** The large heading at the top of a screen's content. */
export function PageHeading({ title, overline, description }: PageHeadingProps): ReactElement {
  return (
    <Stack gap="none">
      {overline ? <Text variant="secondary">{overline}</Text> : null}
      <Text variant="title" role="heading" aria-level={2}>
        {title}
      </Text>
      {description ? (
        <Text color="secondary" style={{ marginTop: 2 }}>
          {description}
        </Text>
      ) : null}
    </Stack>
  );
}
