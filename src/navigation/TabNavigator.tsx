import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { View } from 'react-native';

import { CountBadge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { ScreenFrameContext, useScreenFrame } from '@/components/ScreenFrame';
import { TabList } from '@/components/TabList';
import { Text } from '@/components/Text';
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
  const tabs = TAB_ROUTES[user.role].map(({ name, icon }) => {
    const unreadCount = name === 'Chat' ? unreadMessageCount : 0;
    const label = unreadCount > 0 ? `${name}, ${unreadCount} unread` : name;
    return { value: name, label, icon, unreadCount };
  });
  return (
    <TabList
      options={tabs}
      value={tabs[state.index]?.value ?? 'Home'}
      onChange={(name) =>
        navigation.navigate(name, state.routes.find((route) => route.name === name)?.params)
      }
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      tabStyle={styles.tab}
      renderTab={({ value, icon, unreadCount }, isSelected) => {
        const color = isSelected ? 'primary' : 'secondary';
        return (
          <>
            <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
            <Text variant="badge" color={color} maxFontSizeMultiplier={1.2} style={styles.label}>
              {value}
            </Text>
            <View style={styles.badge}>
              <CountBadge count={unreadCount} />
            </View>
          </>
        );
      }}
    />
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
