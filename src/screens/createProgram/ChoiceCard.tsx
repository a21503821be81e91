import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

interface ChoiceCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One large option of a radio group. */
export function ChoiceCard(props: ChoiceCardProps): ReactElement {
  const { icon, tone, title, description, isSelected, onPress } = props;
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={title}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Inline justify="space-between">
        <IconTile icon={icon} tone={tone} size={44} />
        {isSelected && <Icon name="checkmark-circle" size={22} color="primary" />}
      </Inline>
      <View>
        <Text variant="row">{title}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexGrow: 1,
    minHeight: 118,
    gap: SPACING.sm,
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.tones.primary.text,
    boxShadow: `0 0 0 1px ${colors.tones.primary.text}`,
  },
}));
