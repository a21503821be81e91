import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { Avatar } from './Avatar';
import { Badge, type BadgeProps } from './Badge';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Divider, Stack } from './Layout';
import { MaxFontScaleContext, Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

/** On a small phone or with large text, a badge beside the title would leave it too little room. */
const MIN_WIDTH_FOR_SIDE_BADGE = 350;

/** A button beside a row must leave room for the row's own text. */
const MAX_ACTION_FONT_SCALE = 1.3;

const TRAILING_BELOW_STYLE = { marginTop: SPACING.xs, alignItems: 'flex-start' } as const;

export interface RowProps {
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  icon?: IconName;
  tone?: Tone;
  /** Shows this person's avatar in place of an icon. */
  avatarName?: string;
  leading?: ReactNode;
  badge?: BadgeProps;
  /** Static content at the end of the row. It replaces the chevron. */
  trailing?: ReactNode;
  /** What a screen reader announces for `trailing`. */
  trailingLabel?: string;
  /** A button or switch beside the row, outside the row's own press target. */
  action?: ReactNode;
  onPress?: () => unknown;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  /** Highlights the row whose detail is open beside the list. */
  isSelected?: boolean;
}

function RowContent(props: RowProps): ReactElement {
  const { title, subtitle, icon, avatarName, badge, trailing, isChecked } = props;
  const isCheckbox = isChecked !== undefined;
  const hasChevron = props.onPress && !badge && !trailing && !props.action && !isCheckbox;
  const { width, fontScale } = useWindowDimensions();
  const isBadgeBelow = width / fontScale < MIN_WIDTH_FOR_SIDE_BADGE;
  // Large text takes the room of the decorative icon or avatar, and of `trailing`.
  const isLargeText = useIsLargeText();
  return (
    <>
      {isCheckbox && (
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isChecked ? 'primary' : 'secondary'}
        />
      )}
      {props.leading}
      {icon && !isLargeText && <IconTile icon={icon} tone={props.tone} />}
      {avatarName !== undefined && !isLargeText && <Avatar name={avatarName} />}
      <Stack grow gap="none">
        <Text variant="row">{title}</Text>
        {subtitle ? (
          <Text
            variant="secondary"
            numberOfLines={
              props.subtitleLineCount && props.subtitleLineCount * (isLargeText ? 2 : 1)
            }
          >
            {subtitle}
          </Text>
        ) : null}
        {badge && isBadgeBelow && (
          <View style={{ marginTop: SPACING.xs }}>
            <Badge {...badge} />
          </View>
        )}
        {trailing && isLargeText ? <View style={TRAILING_BELOW_STYLE}>{trailing}</View> : null}
      </Stack>
      {badge && !isBadgeBelow && (
        <View style={{ maxWidth: '38%' }}>
          <Badge {...badge} />
        </View>
      )}
      {!isLargeText && trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="secondary" />}
    </>
  );
}

export function Row(props: RowProps): ReactElement {
  const { title, subtitle, badge, action, onPress, isChecked, isSelected } = props;
  const styles = useStyles();
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {onPress ? (
        <Touchable
          label={[title, subtitle, badge?.label, props.trailingLabel].filter(Boolean).join(', ')}
          role={isChecked === undefined ? 'button' : 'checkbox'}
          aria-checked={isChecked}
          onPress={onPress}
          style={styles.content}
        >
          <RowContent {...props} />
        </Touchable>
      ) : (
        <View style={styles.content}>
          <RowContent {...props} />
        </View>
      )}
      {action ? (
        <View style={styles.action}>
          <MaxFontScaleContext value={MAX_ACTION_FONT_SCALE}>{action}</MaxFontScaleContext>
        </View>
      ) : null}
    </View>
  );
}

export function RowDivider(): ReactElement {
  return (
    <View style={{ marginHorizontal: 14 }}>
      <Divider />
    </View>
  );
}

/** A card of a few rows. A list that can grow uses RowList. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key ?? index}>
          {index > 0 && <RowDivider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: colors.tones.primary.tint },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 11,
    outlineOffset: -3,
  },
  action: { paddingRight: SPACING.md },
}));
