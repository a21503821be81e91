import type { ReactElement } from 'react';

import { isPdfPath } from '@domain/media/files';
import { formatDate } from '@domain/time/format';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Divider, Grid, Inline, Stack } from '@/components/Layout';
import { MediaImage } from '@/components/media/MediaImage';
import { PdfRow } from '@/components/media/PdfRow';
import { Hint } from '@/components/Notice';
import { SYNC_BADGES } from '@/components/syncBadges';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useNow';
import { SPACING } from '@/theme/metrics';

import { getExpiryBadge, getTypeStyle } from './credentialStyles';
import type { WalletCredential } from './useCredentials';

const PHOTO_HEIGHT = 220;

function LabelledValue({
  label,
  value,
}: {
  label: string;
  value: string | null;
}): ReactElement | null {
  if (!value) return null;
  return (
    <Inline
      wrap
      gap="none"
      justify="space-between"
      align="baseline"
      style={{ columnGap: SPACING.lg }}
    >
      <Text variant="secondary" style={{ flexShrink: 0 }}>
        {label}
      </Text>
      <Text variant="label" align="right" selectable>
        {value}
      </Text>
    </Inline>
  );
}

function CredentialFiles({ credential }: { credential: WalletCredential }): ReactElement {
  const { type, filePaths } = credential;
  const [firstPath] = filePaths;
  if (!firstPath) return <Hint icon="image-outline" text="No photo or PDF has been added." />;
  if (isPdfPath(firstPath)) return <PdfRow path={firstPath} title={type} />;
  return (
    <Grid minColumnWidth={280}>
      {filePaths.map((path, index) => (
        <MediaImage
          key={path}
          path={path}
          label={`${index === 0 ? 'Front' : 'Back'} of ${type}`}
          height={PHOTO_HEIGHT}
        />
      ))}
    </Grid>
  );
}

export function CredentialDetails({ credential }: { credential: WalletCredential }): ReactElement {
  const { type, issuer, number, issuedOn, expiresOn, sync } = credential;
  const today = useToday();
  return (
    <>
      <Card>
        <Inline gap="md">
          <IconTile {...getTypeStyle(type)} size={52} />
          <Stack grow gap="xs">
            <Text variant="section" role="heading" aria-level={2}>
              {type}
            </Text>
            <Inline wrap gap="xs">
              <Badge {...getExpiryBadge(expiresOn, today)} />
              {sync && <Badge {...SYNC_BADGES[sync.status]} />}
            </Inline>
          </Stack>
        </Inline>
        {[issuer, number, issuedOn, expiresOn].some(Boolean) && <Divider />}
        <LabelledValue label="Issuer" value={issuer} />
        <LabelledValue label="Number" value={number} />
        <LabelledValue label="Issued" value={issuedOn && formatDate(issuedOn, 'full')} />
        <LabelledValue label="Valid through" value={expiresOn && formatDate(expiresOn, 'full')} />
      </Card>
      <CredentialFiles credential={credential} />
    </>
  );
}
