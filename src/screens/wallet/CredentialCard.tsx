import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isPdfPath } from '@domain/media/files';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Layout';
import { UploadProgress } from '@/components/media/UploadProgress';
import { useMediaUrl } from '@/components/media/useMediaUrl';
import { SYNC_BADGES } from '@/components/syncBadges';
import { Text } from '@/components/Text';
import { SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

import { getExpiryBadge, getTypeStyle } from './credentialStyles';
import type { WalletCredential } from './useCredentials';

export const COVER_HEIGHT = 88;
/** In a narrower window, "Expires in 20 days" fits one line of a card only without its icon. */
const MIN_WIDTH_FOR_BADGE_ICON = 390;

/** The front photo over the type's icon, which shows until the photo loads or if it cannot. */
function CredentialCover({ credential }: { credential: WalletCredential }): ReactElement {
  const { icon, tone } = getTypeStyle(credential.type);
  const backgroundColor = useColors().tones[tone].tint;
  const photoUrl = useMediaUrl(credential.filePaths.find((path) => !isPdfPath(path)) ?? null).data;
  return (
    <View aria-hidden style={[styles.cover, { backgroundColor }]}>
      <Icon name={icon} size={36} color={tone} />
      {photoUrl && (
        <Image
          source={{ uri: photoUrl }}
          accessibilityLabel=""
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {credential.filePaths.map((path) => (
        <UploadProgress key={path} path={path} />
      ))}
    </View>
  );
}

interface CredentialCardProps {
  credential: WalletCredential;
  today: string;
  onPress: () => void;
}

export function CredentialCard({ credential, today, onPress }: CredentialCardProps): ReactElement {
  const { type, issuer, expiresOn, filePaths, sync } = credential;
  const expiryBadge = getExpiryBadge(expiresOn, today);
  const syncBadge = sync && sync.status !== 'synced' ? SYNC_BADGES[sync.status] : null;
  const isCompact = useWindowDimensions().width < MIN_WIDTH_FOR_BADGE_ICON;
  const label = [type, issuer, expiryBadge.label, syncBadge?.label].filter(Boolean).join(', ');
  return (
    <Card flush label={label} onPress={onPress} style={styles.card}>
      <CredentialCover credential={credential} />
      {filePaths.some(isPdfPath) && (
        <View style={styles.corner}>
          <Badge label="PDF" />
        </View>
      )}
      <Stack
        gap="sm"
        justify="space-between"
        style={[styles.body, isCompact && styles.compactBody]}
      >
        <Stack style={styles.names}>
          <Text variant="row" numberOfLines={2}>
            {type}
          </Text>
          {issuer ? (
            <Text variant="caption" numberOfLines={1}>
              {issuer}
            </Text>
          ) : null}
        </Stack>
        <Stack gap="xs">
          {syncBadge && <Badge {...syncBadge} />}
          <Badge {...expiryBadge} icon={isCompact ? undefined : expiryBadge.icon} />
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  cover: { height: COVER_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  corner: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  body: {
    flexGrow: 1,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  compactBody: { paddingLeft: SPACING.sm, paddingRight: 0 },
  names: { gap: 2, paddingRight: SPACING.sm },
});
