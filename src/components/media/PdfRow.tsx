import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { formatPercent } from '@domain/text';

import { openPdf } from '@/device/openPdf';
import { useAction } from '@/hooks/useAction';
import { useIsConnected } from '@/hooks/useIsConnected';
import { getErrorText } from '@/services/errors';
import { useColors } from '@/theme/useTheme';

import { Button } from '../Button';
import { ErrorNotice } from '../Notice';
import { Row, RowGroup } from '../Row';
import { useMediaUrl, useUploadProgress } from './useMediaUrl';

/** A stored PDF. It downloads on mount, so that a press opens it at once. */
export function PdfRow({ path, title }: { path: string; title: string }): ReactElement {
  const { secondary } = useColors();
  const isConnected = useIsConnected();
  const { data: url, error, retry } = useMediaUrl(path);
  const uploadRatio = useUploadProgress(path);
  const open = useAction(openPdf, { worksOffline: true });

  function getSubtitle(): string {
    if (uploadRatio !== null) return `Uploading ${formatPercent(uploadRatio)}`;
    if (url) return 'Open PDF';
    if (!error) return 'Downloading…';
    return isConnected ? getErrorText(error) : 'This file will load when you reconnect.';
  }

  const canRetry = Boolean(error) && isConnected;
  return (
    <>
      <RowGroup>
        <Row
          icon="document-text"
          tone="danger"
          title={title}
          subtitle={getSubtitle()}
          trailing={!url && !error && <ActivityIndicator aria-label="Loading" color={secondary} />}
          action={
            canRetry && <Button label="Try again" variant="plain" size="small" onPress={retry} />
          }
          onPress={url ? () => open.run(url) : undefined}
        />
      </RowGroup>
      <ErrorNotice text={open.errorText} />
    </>
  );
}
