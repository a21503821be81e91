import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '@/hooks/useIsWide';
import { SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Layout';
import { useContentStyle, useScreenFrame } from './ScreenFrame';
import { MaxFontScaleContext, Text } from './Text';
import { useIsLargeText } from './useIsLargeText';
import { Wordmark } from './Wordmark';

/** The header does not scroll, so larger text would take the content's room. */
const MAX_HEADER_FONT_SCALE = 1.3;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the wordmark in place of the title on a phone. */
  showsWordmark?: boolean;
  /** A round "+" on a phone, and a labelled button on a wide window. */
  addAction?: { label: string; onPress: () => unknown; icon?: IconName };
  actions?: ReactNode;
  /** Replaces the default of going back one screen. */
  onBack?: () => void;
}

export function ScreenHeader(props: ScreenHeaderProps): ReactElement {
  const { title, subtitle, showsWordmark, addAction, actions } = props;
  const frame = useScreenFrame();
  const isWide = useIsWide();
  const isLargeText = useIsLargeText();
  const contentStyle = useContentStyle();
  const { top } = useSafeAreaInsets();
  const styles = useStyles();
  const onBack = props.onBack ?? frame.onBack;
  const hasLabelledButtons = isWide && !frame.isPane;

  return (
    <View style={[!isWide && styles.bar, { paddingTop: top }]}>
      <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
        <Inline
          gap={isWide ? 'sm' : 'none'}
          style={[contentStyle, isWide ? styles.wide : styles.row]}
        >
          {onBack && (
            <View style={styles.back}>
              <IconButton icon="chevron-back" label="Back" onPress={onBack} />
            </View>
          )}
          <Stack grow gap="none">
            {showsWordmark && !isWide ? (
              <Wordmark />
            ) : (
              <Text
                variant={onBack && !isWide ? 'section' : 'title'}
                role="heading"
                aria-level={1}
                numberOfLines={2}
              >
                {title}
              </Text>
            )}
            {subtitle ? (
              <Text variant="secondary" numberOfLines={isLargeText ? 2 : 1}>
                {subtitle}
              </Text>
            ) : null}
          </Stack>
          {actions}
          {addAction && hasLabelledButtons && <Button size="small" icon="add" {...addAction} />}
          {addAction && !hasLabelledButtons && (
            <IconButton {...addAction} icon="add-circle" size={30} color="primary" />
          )}
        </Inline>
      </MaxFontScaleContext>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { backgroundColor: colors.card },
  row: { minHeight: 56, paddingVertical: 6, paddingRight: SPACING.sm },
  wide: { minHeight: 76, paddingTop: SPACING.xl, paddingBottom: 0 },
  back: { marginLeft: -SPACING.md },
}));
