import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

// In Chromium, reading the scheme between a change and its event cancels the event. So it is read
// once, and not on every render as react-native-web's useColorScheme does.
let colorScheme = Appearance.getColorScheme();
Appearance.addChangeListener((preferences) => {
  colorScheme = preferences.colorScheme;
});

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

export function useIsDark(): boolean {
  return useSyncExternalStore(subscribeToAppearance, () => colorScheme === 'dark');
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
