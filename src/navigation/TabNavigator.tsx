import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { View } from 'react-native';

import { CountBadge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { ScreenFrameContext, useScreenFrame } from '@/components/ScreenFrame';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMember } from '@/contexts/MemberContext';
import { useUnreadMessageCount } from '@/screens/chat/useUnreadMessageCount';
import { createStylesHook } from '@/theme/useTheme';

import { IsReleasedContext } from './IsReleasedContext';
import type { TabParams } from './params';
import { TAB_ROUTES } from './tabRoutes';
import { useHasSidebar } from './useHasSidebar';

const Tabs = createBottomTabNavigator<TabParams>();

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { user } = useMember();
  const styles = useStyles();
  const unreadMessageCount = useUnreadMessageCount();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TAB_ROUTES[user.role].map(({ name, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'secondary';
        const unreadCount = name === 'Chat' ? unreadMessageCount : 0;
        return (
          <Touchable
            key={name}
            role="tab"
            label={unreadCount > 0 ? `${name}, ${unreadCount} unread` : name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, state.routes[index]?.params)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
            <Text variant="badge" color={color} maxFontSizeMultiplier={1.2} style={styles.label}>
              {name}
            </Text>
            <View style={styles.badge}>
              <CountBadge count={unreadCount} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

function TabFrame({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactElement {
  const frame = useScreenFrame();
  const isReleased = useContext(IsReleasedContext);
  // A link to another screen puts Home beneath it, and Home reads nothing until it is shown.
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  const hasTabBar = !useHasSidebar();
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
  return (
    <ScreenFrameContext value={{ ...frame, onBack: undefined, hasTabBar }}>
      {/* In a browser, an unselected tab would otherwise stay in the keyboard's tab order. */}
      <View style={{ flex: 1, display: isSelected ? 'flex' : 'none' }}>
        {hasBeenFocused && !isReleased && children}
      </View>
    </ScreenFrameContext>
  );
}

export function TabNavigator(): ReactElement {
  const { user } = useMember();
  const hasSidebar = useHasSidebar();
  return (
    <Tabs.Navigator
      backBehavior={hasSidebar ? 'fullHistory' : 'firstRoute'}
      tabBar={(props) => (hasSidebar ? null : <TabBar {...props} />)}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <TabFrame routeKey={route.key}>{children}</TabFrame>}
    >
      {TAB_ROUTES[user.role].map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    outlineOffset: -3,
  },
  label: { fontSize: 11 },
  badge: { position: 'absolute', top: 4, left: '54%' },
}));
