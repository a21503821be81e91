import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useMemo } from 'react';
import { Animated, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DARK_COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { IconButton } from '../IconButton';
import { Inline } from '../Layout';
import { Text } from '../Text';
import { createZoomController } from './createZoomController';

const ZOOM_STEP = 1.5;

interface ImageViewerProps {
  url: string;
  label: string;
  onClose: () => void;
}

/** A photo on the whole screen. The buttons zoom for a mouse, a keyboard or a screen reader. */
export function ImageViewer({ url, label, onClose }: ImageViewerProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const zoom = useMemo(() => createZoomController(width, height), [width, height]);
  const transform = [...zoom.offset.getTranslateTransform(), { scale: zoom.scale }];
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.viewer}>
        <StatusBar style="light" />
        <Inline gap="none" style={[styles.toolbar, { paddingTop: top + SPACING.xs }]}>
          <IconButton icon="close" label="Close" color="onSolid" onPress={onClose} />
          <Text variant="row" color="onSolid" numberOfLines={1} style={styles.fill}>
            {label}
          </Text>
          <IconButton
            icon="remove-circle-outline"
            label="Zoom out"
            color="onSolid"
            onPress={() => zoom.zoomBy(1 / ZOOM_STEP)}
          />
          <IconButton
            icon="add-circle-outline"
            label="Zoom in"
            color="onSolid"
            onPress={() => zoom.zoomBy(ZOOM_STEP)}
          />
        </Inline>
        <GestureDetector gesture={zoom.gesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <Animated.View style={[styles.fill, { transform }]}>
              <Image
                source={{ uri: url }}
                accessibilityLabel={label}
                contentFit="contain"
                cachePolicy="none"
                allowDownscaling={false}
                draggable={false}
                style={styles.fill}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: DARK_COLORS.background },
  toolbar: { zIndex: 1, padding: SPACING.xs, backgroundColor: DARK_COLORS.backdrop },
  fill: { flex: 1 },
});
