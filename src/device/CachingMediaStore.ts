import { buildMediaPath, isMediaContentType } from '@domain/media/files';
import { RefusalError } from '@domain/refusals/refusal';

import type { MediaServer } from '@/services/media';

import { createId } from './createId';
import { readBase64 } from './localFiles';
import type { MediaDirectory, OpenMediaDirectory } from './MediaDirectory';
import type { MediaStore } from './MediaStore';

async function pruneDirectory(
  directory: MediaDirectory,
  isNeeded: (path: string) => boolean,
): Promise<void> {
  const paths = (await directory.listPaths()).filter((path) => !isNeeded(path));
  await Promise.all(paths.map((path) => directory.remove(path)));
}

/** A MediaServer behind local copies. A path's content never changes, so no copy is ever stale. */
export class CachingMediaStore implements MediaStore {
  private readonly server: MediaServer;
  private readonly stagedFiles: MediaDirectory;
  private readonly offlineFiles: MediaDirectory;
  private readonly cachedFiles: MediaDirectory;
  private readonly downloads = new Map<string, Promise<string>>();
  private readonly uploadProgress = new Map<string, number>();
  private readonly progressListeners = new Set<() => void>();
  private clearCount = 0;

  constructor(server: MediaServer, openDirectory: OpenMediaDirectory) {
    this.server = server;
    this.stagedFiles = openDirectory('document', 'staged-media');
    this.offlineFiles = openDirectory('document', 'offline-media');
    this.cachedFiles = openDirectory('cache', 'media');
  }

  async put(localUri: string, contentType: string, threadId?: string): Promise<string> {
    const path = await this.stage(localUri, contentType);
    await this.upload(path, threadId).finally(() => this.stagedFiles.remove(path));
    return path;
  }

  async stage(localUri: string, contentType: string): Promise<string> {
    if (!isMediaContentType(contentType)) {
      throw new RefusalError('file_type_unsupported', `contentType is ${contentType}`);
    }
    const path = buildMediaPath(createId(), contentType);
    await this.stagedFiles.copyFrom(path, localUri);
    return path;
  }

  async upload(path: string, threadId?: string): Promise<void> {
    const stagedUrl = await this.stagedFiles.findUrl(path);
    if (stagedUrl === null) return;
    const onProgress = (ratio: number): void => this.setProgress(path, ratio);
    onProgress(0);
    try {
      await this.cachedFiles.copyFrom(path, stagedUrl);
      const contentBase64 = await readBase64(stagedUrl);
      await this.server.upload({ path, contentBase64, threadId, onProgress });
      await this.stagedFiles.remove(path);
    } finally {
      this.setProgress(path, null);
    }
  }

  async getUrl(path: string): Promise<string> {
    for (const directory of [this.offlineFiles, this.cachedFiles, this.stagedFiles]) {
      const url = await directory.findUrl(path);
      if (url !== null) return url;
    }
    const download =
      this.downloads.get(path) ?? this.download(path).finally(() => this.downloads.delete(path));
    this.downloads.set(path, download);
    return download;
  }

  async remove(path: string): Promise<void> {
    await this.server.remove(path);
    const directories = [this.stagedFiles, this.offlineFiles, this.cachedFiles];
    await Promise.all(directories.map((directory) => directory.remove(path)));
  }

  getUploadProgress = (path: string): number | null => this.uploadProgress.get(path) ?? null;

  subscribeToProgress = (listener: () => void): (() => void) => {
    this.progressListeners.add(listener);
    return () => this.progressListeners.delete(listener);
  };

  /** A file that fails does not stop the others. The next call tries it again. */
  async keepOffline(paths: readonly string[]): Promise<void> {
    await pruneDirectory(this.offlineFiles, (path) => paths.includes(path));
    await Promise.allSettled(
      paths.map(async (path) => {
        if ((await this.offlineFiles.findUrl(path)) !== null) return;
        await this.offlineFiles.copyFrom(path, await this.getUrl(path));
      }),
    );
  }

  async clearCache(): Promise<void> {
    this.clearCount += 1;
    this.downloads.clear();
    await pruneDirectory(this.offlineFiles, () => false);
    await pruneDirectory(this.cachedFiles, () => false);
  }

  pruneStagedFiles(isNeeded: (path: string) => boolean): Promise<void> {
    return pruneDirectory(this.stagedFiles, isNeeded);
  }

  private async download(path: string): Promise<string> {
    const { clearCount } = this;
    const contentBase64 = await this.server.download(path);
    if (clearCount !== this.clearCount) throw new Error(`clearCache interrupted ${path}`);
    return this.cachedFiles.writeBase64(path, contentBase64);
  }

  private setProgress(path: string, ratio: number | null): void {
    if (ratio === null) this.uploadProgress.delete(path);
    else this.uploadProgress.set(path, ratio);
    this.progressListeners.forEach((listener) => listener());
  }
}
