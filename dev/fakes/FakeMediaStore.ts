import { RefusalError } from '@domain/refusals/refusal';

import { CachingMediaStore } from '@/device/CachingMediaStore';
import { openMediaDirectory, readBase64 } from '@/device/localFiles';
import type { MediaDirectory } from '@/device/MediaDirectory';
import type { MediaStore } from '@/device/MediaStore';
import { NetworkError, UserFacingError } from '@/services/errors';
import { callableMediaServer, type MediaServer } from '@/services/media';

import type { SettingsStore } from '../settings';
import { openBrowserMediaDirectory } from './browserMediaDirectory';

const SLOW_STEP_COUNT = 8;
const SLOW_STEP_MS = 500;

/** Keeps files in the app's document directory, so no other device sees them. */
function createFakeMediaServer(settings: SettingsStore, directory: MediaDirectory): MediaServer {
  async function simulateTransfer(onProgress?: (ratio: number) => void): Promise<void> {
    if (settings.get().media === 'failing') {
      throw new UserFacingError('The file couldn’t be transferred.');
    }
    for (let step = 1; step <= SLOW_STEP_COUNT && settings.get().media === 'slow'; step += 1) {
      await new Promise((resolve) => setTimeout(resolve, SLOW_STEP_MS));
      onProgress?.(step / SLOW_STEP_COUNT);
    }
  }
  return {
    async upload({ path, contentBase64, onProgress }) {
      await simulateTransfer(onProgress);
      await directory.writeBase64(path, contentBase64);
    },
    async download(path) {
      await simulateTransfer();
      const url = await directory.findUrl(path);
      if (url === null) throw new RefusalError('file_unavailable', `The fake has no ${path}`);
      return readBase64(url);
    },
    async remove(path) {
      await simulateTransfer();
      await directory.remove(path);
    },
  };
}

/** The production store while the `media` setting is `real`, and the local fake otherwise. */
export function createFakeMediaStore(settings: SettingsStore): MediaStore {
  const openDirectory = 'caches' in globalThis ? openBrowserMediaDirectory : openMediaDirectory;
  const fakeServer = createFakeMediaServer(settings, openDirectory('document', 'fake-media'));

  function selectServer(): MediaServer {
    const { isOffline, media } = settings.get();
    if (isOffline) throw new NetworkError('isOffline is true');
    return media === 'real' ? callableMediaServer : fakeServer;
  }

  return new CachingMediaStore(
    {
      upload: async (request) => selectServer().upload(request),
      download: async (path) => selectServer().download(path),
      remove: async (path) => selectServer().remove(path),
    },
    openDirectory,
  );
}
