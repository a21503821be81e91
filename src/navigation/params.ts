import {
  type NavigatorScreenParams,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { StackParams } from './stackRoutes';

export type TabParams = {
  Home: undefined;
  Logbook: { section?: 'hours' | 'activities' | 'sbar' } | undefined;
  Skills: undefined;
  Wallet: undefined;
  Students: { studentId?: string; section?: string } | undefined;
  Chat: { userId?: string } | undefined;
  People: { role?: string; status?: string; cohortId?: string } | undefined;
  Setup: undefined;
  Reports:
    { cohortId?: string; startDate?: string; endDate?: string; competencyId?: string } | undefined;
  You: undefined;
};

type RootParams = StackParams & { Tabs: NavigatorScreenParams<TabParams> };

export type AppNavigation = NativeStackNavigationProp<RootParams>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Returns to the tabs, and selects one. */
export function openTab<Name extends keyof TabParams>(
  navigation: AppNavigation,
  screen: Name,
  params?: TabParams[Name],
): void {
  navigation.navigate('Tabs', { screen, params } as RootParams['Tabs'], { pop: true });
}

type AllParams = StackParams & TabParams;

/** The current route's params, and a function that merges new ones into them and the URL. */
export function useRouteParams<Name extends keyof AllParams>(): [
  NonNullable<AllParams[Name]>,
  (params: Partial<NonNullable<AllParams[Name]>>) => void,
] {
  const route = useRoute<RouteProp<Record<string, object | undefined>>>();
  const navigation = useNavigation<NativeStackNavigationProp<Record<string, object>>>();
  return [(route.params ?? {}) as NonNullable<AllParams[Name]>, navigation.setParams];
}
