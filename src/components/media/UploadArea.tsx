import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook, useColors } from '@/theme/useTheme';

import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface UploadAreaProps {
  isBusy: boolean;
  isInvalid: boolean;
  children: ReactNode;
}

/** The dashed box of an empty file field. Its children are UploadChoices. */
export function UploadArea({ isBusy, isInvalid, children }: UploadAreaProps): ReactElement {
  const styles = useStyles();
  const color = useColors().tones.primary.text;
  return (
    <View style={[styles.area, isInvalid && styles.invalid]}>
      {children}
      {isBusy && <ActivityIndicator aria-label="Loading" color={color} style={styles.spinner} />}
    </View>
  );
}

interface UploadChoiceProps {
  icon: IconName;
  title: string;
  /** The field's label, which tells two fields' choices apart for a screen reader. */
  fieldLabel: string;
  onPress: () => unknown;
}

export function UploadChoice({
  icon,
  title,
  fieldLabel,
  onPress,
}: UploadChoiceProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={`${title}: ${fieldLabel}`} onPress={onPress} style={styles.choice}>
      <IconTile icon={icon} />
      <Text variant="secondary" weight="semibold" color="primary" align="center">
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  area: {
    flexDirection: 'row',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.tones.danger.fill },
  choice: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.control,
  },
  spinner: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
}));
