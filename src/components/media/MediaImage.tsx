import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Loadable } from '@/hooks/loadable';
import { useIsConnected } from '@/hooks/useIsConnected';
import { getErrorText } from '@/services/errors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook, useColors } from '@/theme/useTheme';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ImageViewer } from './ImageViewer';
import { UploadProgress } from './UploadProgress';
import { useMediaUrl } from './useMediaUrl';

interface ImageProps {
  label: string;
  height?: number;
  /** The default shows the whole photo. `cover` crops a thumbnail to fill its frame. */
  contentFit?: 'cover' | 'contain';
}

const DEFAULT_HEIGHT = 240;

/** A photo that is already on the device. Pressing it opens the viewer. */
export function LocalImage(props: ImageProps & { url: string }): ReactElement {
  const { url, label, height = DEFAULT_HEIGHT, contentFit = 'contain' } = props;
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Touchable
        label={`${label}, view full screen`}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.frame, { height }]}
      >
        {/* MediaStore owns the copies on disk, and removes them at sign-out. */}
        <Image
          source={{ uri: url }}
          accessibilityLabel={label}
          contentFit={contentFit}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.expandIcon}>
          <Icon name="expand" size={14} color="onSolid" />
        </View>
      </Touchable>
      {isViewerOpen && (
        <ImageViewer url={url} label={label} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

function ImagePlaceholder({ url }: { url: Loadable<string> }): ReactElement {
  const isConnected = useIsConnected();
  const { secondary } = useColors();
  if (!url.error) return <ActivityIndicator aria-label="Loading" color={secondary} />;
  return (
    <>
      <Icon name={isConnected ? 'image-outline' : 'cloud-offline-outline'} color="neutral" />
      <Text variant="secondary" color="neutral" align="center">
        {isConnected ? getErrorText(url.error) : 'This photo will load when you reconnect.'}
      </Text>
      {isConnected && <Button label="Try again" variant="plain" size="small" onPress={url.retry} />}
    </>
  );
}

/** A stored photo, with its loading, error, offline and uploading states. */
export function MediaImage({ path, ...imageProps }: ImageProps & { path: string }): ReactElement {
  const styles = useStyles();
  const url = useMediaUrl(path);
  const minHeight = imageProps.height ?? DEFAULT_HEIGHT;
  return (
    <View>
      {url.data ? (
        <LocalImage url={url.data} {...imageProps} />
      ) : (
        <View style={[styles.frame, styles.placeholder, { minHeight }]}>
          <ImagePlaceholder url={url} />
        </View>
      )}
      <UploadProgress path={path} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.tones.neutral.tint,
  },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
  },
  expandIcon: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    padding: 6,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.backdrop,
  },
}));
