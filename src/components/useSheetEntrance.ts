import { useEffect, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Dimensions,
  Easing,
  type ModalProps,
  Platform,
} from 'react-native';

const DURATION_MS = 300;

/**
 * iOS refuses to present a modal while another one animates out, as when one sheet leads to the
 * next. There the modal has no transition, and its content animates instead.
 */
const ANIMATES_CONTENT = Platform.OS === 'ios';

interface SheetEntrance {
  animationType: ModalProps['animationType'];
  /** From 0 to 1. */
  progress: Animated.Value;
  translateY: Animated.AnimatedInterpolation<number>;
}

function createEntrance(): SheetEntrance {
  const progress = new Animated.Value(ANIMATES_CONTENT ? 0 : 1);
  const outputRange = [Dimensions.get('window').height, 0];
  return {
    animationType: ANIMATES_CONTENT ? 'none' : 'fade',
    progress,
    translateY: progress.interpolate({ inputRange: [0, 1], outputRange }),
  };
}

export function useSheetEntrance(): SheetEntrance {
  const [entrance] = useState(createEntrance);
  useEffect(() => {
    if (!ANIMATES_CONTENT) return;
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      Animated.timing(entrance.progress, {
        toValue: 1,
        duration: isMotionReduced ? 0 : DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
    });
  }, [entrance]);
  return entrance;
}
