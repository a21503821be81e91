import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { sortBy } from '@domain/data/lists';
import type { User } from '@domain/schemas/members';
import { getFirstName } from '@domain/text';

import { Avatar } from '@/components/Avatar';
import { Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { openTab, useAppNavigation } from '@/navigation/params';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

const AVATAR_SIZE = 48;
const MIN_CELL_WIDTH = 56;
const DEFAULT_CELL_COUNT = 6;

interface CellProps {
  caption: string;
  label: string;
  onPress: () => void;
  children: ReactNode;
}

function Cell({ caption, label, onPress, children }: CellProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={useStyles().cell}>
      <View>{children}</View>
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </Touchable>
  );
}

interface StudentAvatarsProps {
  students: readonly User[];
  onSiteStudentIds: ReadonlySet<string>;
}

/** One row of students, those who are checked in first. The last cell links to the full list. */
export function StudentAvatars({ students, onSiteStudentIds }: StudentAvatarsProps): ReactElement {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const [cellCount, setCellCount] = useState(DEFAULT_CELL_COUNT);
  const shownCount = students.length > cellCount ? cellCount - 1 : students.length;
  const hiddenCount = students.length - shownCount;
  const sortedStudents = sortBy(students, ({ id }) => (onSiteStudentIds.has(id) ? 0 : 1));
  return (
    <Inline
      gap="none"
      justify={students.length >= cellCount ? 'space-between' : 'flex-start'}
      style={styles.row}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setCellCount(Math.floor(layout.width / MIN_CELL_WIDTH));
      }}
    >
      {sortedStudents.slice(0, shownCount).map(({ id, name }) => (
        <Cell
          key={id}
          caption={getFirstName(name)}
          label={onSiteStudentIds.has(id) ? `${name}, checked in` : name}
          onPress={() => navigation.navigate('StudentDetail', { studentId: id })}
        >
          <Avatar name={name} size={AVATAR_SIZE} />
          {onSiteStudentIds.has(id) && <View style={styles.onSiteDot} />}
        </Cell>
      ))}
      {hiddenCount > 0 && (
        <Cell caption="All" label="All students" onPress={() => openTab(navigation, 'Students')}>
          <View style={styles.remainder}>
            <Text variant="section" color="neutral" allowFontScaling={false}>
              +{hiddenCount}
            </Text>
          </View>
        </Cell>
      )}
    </Inline>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { marginHorizontal: -SPACING.xs },
  cell: { width: MIN_CELL_WIDTH, alignItems: 'center', gap: SPACING.xs },
  onSiteDot: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 14,
    height: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.tones.success.fill,
  },
  remainder: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tones.neutral.tint,
  },
}));
