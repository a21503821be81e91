import { Dimensions, type ScaledSize } from 'react-native';

const PRESET_WINDOW = Dimensions.get('window');

/** Sets what `useWindowDimensions` returns. Omitted fields take the Jest preset's values. */
export function setWindow(changes: Partial<ScaledSize>) {
  const size = { ...PRESET_WINDOW, ...changes };
  Dimensions.set({ window: size, screen: size });
}
