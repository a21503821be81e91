import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { HERO_GRADIENTS, LIGHT_COLORS } from '@/theme/colors';

/** A map pin with a cross cut out, on a 100 × 100 canvas. assets/logo.svg has the same path. */
const LOGO_PATH =
  'M50 18C35.6 18 24 29.4 24 43.6C24 60 42 76.5 47.7 81.3Q50 83.2 52.3 81.3C58 76.5 76 60 76 43.6C76 29.4 64.4 18 50 18ZM47.5 30H52.5Q54.5 30 54.5 32V39.5H62Q64 39.5 64 41.5V46.5Q64 48.5 62 48.5H54.5V56Q54.5 58 52.5 58H47.5Q45.5 58 45.5 56V48.5H38Q36 48.5 36 46.5V41.5Q36 39.5 38 39.5H45.5V32Q45.5 30 47.5 30Z';

export function LogoMark({ size = 64 }: { size?: number }): ReactElement {
  return (
    <LinearGradient
      colors={HERO_GRADIENTS.primary}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={LOGO_PATH} fill={LIGHT_COLORS.onSolid} fillRule="evenodd" />
      </Svg>
    </LinearGradient>
  );
}
