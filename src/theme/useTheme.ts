import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** react-native-web's useColorScheme subscribes again on every render, and can miss a change. */
export function useIsDark(): boolean {
  return useSyncExternalStore(subscribeToAppearance, () => Appearance.getColorScheme() === 'dark');
}

export function useColors(): Colors {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds the light and dark style sheets once, and returns the hook that selects one. */
export function createStylesHook<T extends StyleSheet.NamedStyles<T>>(
  getStyles: (colors: Colors) => T,
): () => T {
  const lightStyles = StyleSheet.create(getStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(getStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
