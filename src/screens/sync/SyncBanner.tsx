import { useIsFocused, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '@domain/text';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useNow } from '@/hooks/useNow';
import { useAllSyncEntries } from '@/hooks/useSyncEntries';
import { useAppNavigation } from '@/navigation/params';
import type { SyncEntry } from '@/offline/syncEntry';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

/** An ordinary send finishes sooner, so the strip does not flash after every save. */
const SLOW_SYNC_MS = 10_000;

interface StripProps {
  icon: IconName;
  text: string;
  isError?: boolean;
  /** Makes the strip a link to the Sync screen. */
  hasEntries?: boolean;
}

function Strip({ icon, text, isError, hasEntries = true }: StripProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isLink = useRoute().name !== 'Sync' && hasEntries;
  // Every mounted screen has a strip. Only an error is worth repeating on each one that opens.
  useAnnouncement(useIsFocused() && isError ? text : null);
  const style = [styles.strip, isError && styles.error];
  const content = (
    <>
      <Icon name={icon} size={16} color="onSolid" />
      <Text variant="secondary" color="onSolid" maxFontSizeMultiplier={1.4} style={styles.text}>
        {text}
      </Text>
    </>
  );
  return (
    <View role="status" aria-live={isError ? undefined : 'polite'}>
      {isLink ? (
        <Touchable
          label={text}
          onPress={() => navigation.navigate('Sync')}
          style={[style, styles.link]}
        >
          {content}
          {isError && <Icon name="chevron-forward" size={14} color="onSolid" />}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
    </View>
  );
}

function SlowSyncStrip({ pending }: { pending: SyncEntry[] }): ReactElement | null {
  const now = useNow(SLOW_SYNC_MS / 2);
  if (!pending.some(({ createdAt }) => now - createdAt >= SLOW_SYNC_MS)) return null;
  return (
    <Strip icon="cloud-upload" text={`Still syncing ${formatCount(pending.length, 'entry')}.`} />
  );
}

/** Shown under every screen's header while the device is offline or has unsent entries. */
export function SyncBanner(): ReactElement | null {
  const isConnected = useIsConnected();
  const entries = useAllSyncEntries();
  const pending = entries.filter(({ status }) => status === 'pending');
  const refusedCount = entries.filter(({ status }) => status === 'refused').length;

  if (!isConnected) {
    const text =
      pending.length > 0
        ? `You’re offline. ${formatCount(pending.length, 'entry')} will sync when you reconnect.`
        : 'You’re offline.';
    return (
      <Strip icon="cloud-offline" text={text} hasEntries={pending.length + refusedCount > 0} />
    );
  }
  if (refusedCount > 0) {
    const text = `${formatCount(refusedCount, 'entry')} couldn’t be saved.`;
    return <Strip icon="alert-circle" text={text} isError />;
  }
  return pending.length > 0 ? <SlowSyncStrip pending={pending} /> : null;
}

const useStyles = createStylesHook((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 7,
    backgroundColor: colors.banner,
  },
  link: { minHeight: MIN_TARGET_SIZE, outlineOffset: -3 },
  error: { backgroundColor: colors.solidDanger },
  text: { flex: 1 },
}));
