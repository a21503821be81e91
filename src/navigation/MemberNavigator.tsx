import {
  getFocusedRouteNameFromRoute,
  type NavigationAction,
  type NavigationState,
  useNavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import type { Role } from '@domain/schemas/members';

import { ScreenFrameContext } from '@/components/ScreenFrame';
import { useMember } from '@/contexts/MemberContext';
import { FeedbackAnnouncer } from '@/screens/feedback/FeedbackAnnouncer';
import { NotificationSync } from '@/screens/reminders/NotificationSync';
import { SyncBanner } from '@/screens/sync/SyncBanner';
import { WalletPrefetch } from '@/screens/wallet/WalletPrefetch';

import { AppNavigationContainer } from './AppNavigationContainer';
import { IsReleasedContext } from './IsReleasedContext';
import type { RouteDefinition } from './routeTable';
import { Sidebar } from './Sidebar';
import { getSidebarItems } from './sidebarItems';
import { STACK_ROUTES } from './stackRoutes';
import { TabNavigator } from './TabNavigator';
import { getTabPath, TAB_ROUTES } from './tabRoutes';
import { useHasSidebar } from './useHasSidebar';

const Stack = createNativeStackNavigator();

/** The sidebar pushes without limit, so screens deeper than this release their listeners. */
const MAX_MOUNTED_DEPTH = 4;

function listStackRoutes(role: Role): [string, RouteDefinition][] {
  return Object.entries(STACK_ROUTES).filter(([, route]) => route.roles.includes(role));
}

function buildLinkingConfig(role: Role): { initialRouteName: string; screens: object } {
  const tabPaths = TAB_ROUTES[role].map(({ name }) => [name, getTabPath(name)]);
  const stackPaths = listStackRoutes(role).map(([name, { path }]) => [name, path]);
  return {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: Object.fromEntries(tabPaths) }, ...Object.fromEntries(stackPaths) },
  };
}

interface StackFrameProps {
  route: { key: string; name: string };
  onBack: () => void;
  children: ReactNode;
}

function StackFrame({ route, onBack, children }: StackFrameProps): ReactElement | null {
  const member = useMember();
  const hasSidebar = useHasSidebar();
  const isTooDeep = useNavigationState(
    ({ index, routes }) =>
      index - routes.findIndex(({ key }) => key === route.key) >= MAX_MOUNTED_DEPTH,
  );
  const isReleased = hasSidebar && isTooDeep;
  // The tab navigator stays mounted, because unmounting it would discard its history.
  if (isReleased && route.name !== 'Tabs') return null;
  const isDestination =
    hasSidebar && getSidebarItems(member).some(({ name }) => name === route.name);
  return (
    <ScreenFrameContext
      value={{
        onBack: isDestination ? undefined : onBack,
        hasTabBar: false,
        isPane: false,
        contentWidth: 'narrow',
        banner: <SyncBanner />,
      }}
    >
      <IsReleasedContext value={isReleased}>{children}</IsReleasedContext>
    </ScreenFrameContext>
  );
}

interface ShellProps {
  state: NavigationState;
  dispatch: (action: NavigationAction) => void;
  children: ReactNode;
}

function Shell({ state, dispatch, children }: ShellProps): ReactElement {
  const hasSidebar = useHasSidebar();
  const routeNames = state.routes.map((route) =>
    route.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Home') : route.name,
  );
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      {hasSidebar && <Sidebar routeNames={routeNames} dispatch={dispatch} />}
      <View role="main" style={{ flex: 1 }}>
        {children}
      </View>
    </View>
  );
}

export function MemberNavigator(): ReactElement {
  const { role } = useMember().user;
  const linkingConfig = useMemo(() => buildLinkingConfig(role), [role]);
  return (
    <AppNavigationContainer key={role} linkingConfig={linkingConfig}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, navigation, children }) => (
          <Shell state={state} dispatch={navigation.dispatch}>
            {children}
            {role === 'student' && <FeedbackAnnouncer />}
            {role === 'student' && <NotificationSync />}
            {role === 'student' && <WalletPrefetch />}
          </Shell>
        )}
        screenLayout={({ route, navigation, children }) => (
          <StackFrame route={route} onBack={navigation.goBack}>
            {children}
          </StackFrame>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {listStackRoutes(role).map(([name, { title, component }]) => (
          <Stack.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}
