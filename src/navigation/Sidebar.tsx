import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { getRoleLabel } from '@domain/roles';

import { CountBadge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Wordmark } from '@/components/Wordmark';
import { useMember } from '@/contexts/MemberContext';
import { useUnreadMessageCount } from '@/screens/chat/useUnreadMessageCount';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { getSidebarItems, type SidebarItem } from './sidebarItems';
import { getSelectedName } from './sidebarSelection';
import { isStackRoute, STACK_ROUTES } from './stackRoutes';
import { getTabPath } from './tabRoutes';

function getPath(name: SidebarItem['name']): string {
  return isStackRoute(name) ? STACK_ROUTES[name].path : getTabPath(name);
}

interface SidebarProps {
  /** The open routes, oldest first. */
  routeNames: string[];
  dispatch: (action: NavigationAction) => void;
}

export function Sidebar({ routeNames, dispatch }: SidebarProps): ReactElement {
  const member = useMember();
  const styles = useStyles();
  const unreadMessageCount = useUnreadMessageCount();
  const items = getSidebarItems(member);
  const selectedName = getSelectedName(
    ['You', ...items.map(({ name }) => name)],
    routeNames as SidebarItem['name'][],
  );

  // Each destination is pushed, so that the browser's Back button returns to the previous one.
  function openRoute(name: SidebarItem['name']): void {
    dispatch(
      isStackRoute(name)
        ? CommonActions.navigate(name)
        : CommonActions.navigate('Tabs', { screen: name }),
    );
  }

  return (
    <View role="navigation" style={styles.sidebar}>
      <View style={styles.wordmark}>
        <Wordmark />
      </View>
      <ScrollView contentContainerStyle={styles.items}>
        {items.map(({ name, label, icon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'primary' : 'neutral';
          return (
            <Touchable
              key={name}
              role="link"
              href={`/${getPath(name)}`}
              label={label}
              aria-current={isSelected ? 'page' : undefined}
              onPress={() => openRoute(name)}
              style={[styles.item, isSelected && styles.selected]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
              <Text variant="row" color={color} style={styles.label}>
                {label}
              </Text>
              {icon === 'chatbubble' && <CountBadge count={unreadMessageCount} />}
            </Touchable>
          );
        })}
      </ScrollView>
      <Row
        avatarName={member.user.name}
        title={member.user.name}
        subtitle={getRoleLabel(member.user.role, member.program.terms)}
        isSelected={selectedName === 'You'}
        onPress={() => openRoute('You')}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  sidebar: {
    width: 240,
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  wordmark: { padding: SPACING.xl, paddingTop: SPACING.xxl, paddingBottom: SPACING.lg },
  items: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs, gap: 2 },
  item: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.tones.primary.tint },
  label: { flexGrow: 1 },
}));
