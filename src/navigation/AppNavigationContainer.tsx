import {
  DarkTheme,
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { useColors, useIsDark } from '@/theme/useTheme';

interface AppNavigationContainerProps {
  linkingConfig?: LinkingOptions<ParamListBase>['config'];
  children: ReactNode;
}

export function AppNavigationContainer({
  linkingConfig,
  children,
}: AppNavigationContainerProps): ReactElement {
  const { background, card } = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background, card } }}
      linking={linkingConfig && { prefixes: ['wardmark://'], config: linkingConfig }}
      documentTitle={{
        formatter: (options, route) => `${options?.title ?? route?.name ?? 'Welcome'} · Wardmark`,
      }}
    >
      {children}
    </NavigationContainer>
  );
}
