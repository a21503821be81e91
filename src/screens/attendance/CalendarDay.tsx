import type { ReactElement } from 'react';

import { selectMainStatus, type StudentDay } from '@domain/attendance/studentDays';
import { removeDuplicates } from '@domain/data/lists';
import { formatDate } from '@domain/time/format';

import { Icon } from '@/components/Icon';
import { Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS } from '@/theme/metrics';
import { createStylesHook, useColors } from '@/theme/useTheme';

import { DAY_BADGES } from './dayBadges';

const MAX_ICON_COUNT = 2;

interface CalendarDayProps {
  date: string;
  /** The sessions on `date`. */
  days: readonly StudentDay[];
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

/** One cell of a month or a week. Each status has its own icon, so color is not the only cue. */
export function CalendarDay(props: CalendarDayProps): ReactElement {
  const { date, days, isToday, isSelected, onPress } = props;
  const styles = useStyles();
  const { tones } = useColors();
  const statuses = removeDuplicates(days.map((day) => day.status));
  const mainStatus = selectMainStatus(statuses);
  const tone = mainStatus && mainStatus !== 'upcoming' ? DAY_BADGES[mainStatus].tone : null;
  const statusLabels = statuses.map((status) => DAY_BADGES[status].label);
  const label = [formatDate(date), isToday && 'today', ...statusLabels];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        styles.cell,
        tone && { backgroundColor: tones[tone].tint },
        isSelected && styles.selected,
      ]}
    >
      <Text
        variant="label"
        tabular
        maxFontSizeMultiplier={1.3}
        weight={isToday ? 'bold' : 'medium'}
        color={isToday ? 'primary' : mainStatus ? 'text' : 'secondary'}
        style={isToday && styles.today}
      >
        {Number(date.slice(8))}
      </Text>
      <Inline gap="none" style={styles.icons}>
        {statuses.slice(0, MAX_ICON_COUNT).map((status) => (
          <Icon
            key={status}
            name={DAY_BADGES[status].icon}
            color={DAY_BADGES[status].tone}
            size={14}
          />
        ))}
      </Inline>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.card,
  },
  selected: { borderColor: colors.tones.primary.text },
  today: { textDecorationLine: 'underline' },
  icons: { height: 16 },
}));
