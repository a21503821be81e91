import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ScreenFrameContext } from '@/components/ScreenFrame';

import { AppNavigationContainer } from './AppNavigationContainer';
import type { RouteDefinition } from './routeTable';

const Stack = createNativeStackNavigator();

interface SimpleStackProps {
  /** The first route opens first. */
  routes: Record<string, Pick<RouteDefinition, 'title' | 'component'>>;
}

/** A stack without URLs, so that a link opened while signed out survives signing in. */
export function SimpleStack({ routes }: SimpleStackProps): ReactElement {
  const [firstRouteName] = Object.keys(routes);
  return (
    <AppNavigationContainer>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, navigation, children }) => (
          <ScreenFrameContext
            value={{
              onBack: route.name === firstRouteName ? undefined : navigation.goBack,
              hasTabBar: false,
              isPane: false,
              contentWidth: 'narrow',
            }}
          >
            {children}
          </ScreenFrameContext>
        )}
      >
        {Object.entries(routes).map(([name, { title, component }]) => (
          <Stack.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}
