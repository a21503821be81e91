import { useEffect, useState, useSyncExternalStore } from 'react';

import { useDevice } from '@/contexts/DeviceContext';
import type { Loadable } from '@/hooks/loadable';
import { useIsConnected } from '@/hooks/useIsConnected';

interface Result {
  path: string;
  url?: string;
  error?: unknown;
}

/** From 0 to 1 while the file uploads, and otherwise null. */
export function useUploadProgress(path: string | null): number | null {
  const { media } = useDevice();
  return useSyncExternalStore(media.subscribeToProgress, () =>
    path === null ? null : media.getUploadProgress(path),
  );
}

/** The URL of a file's local copy. It loads again on reconnect. A null `path` stays loading. */
export function useMediaUrl(path: string | null): Loadable<string> {
  const { media } = useDevice();
  const isConnected = useIsConnected();
  // An upload moves the local copy, which changes its URL.
  const isUploading = useUploadProgress(path) !== null;
  const [result, setResult] = useState<Result | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (path === null) return;
    let isCurrent = true;
    media.getUrl(path).then(
      (url) => isCurrent && setResult({ path, url }),
      (error: unknown) => isCurrent && setResult({ path, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [media, path, isConnected, isUploading, retryCount]);

  const current = result?.path === path ? result : null;
  return {
    data: current?.url,
    error: current?.error ?? null,
    retry() {
      setResult(null);
      setRetryCount(retryCount + 1);
    },
  };
}
