export interface MediaStore {
  /** Returns the stored file's path. Only a thread's participants read a file with `threadId`. */
  put(localUri: string, contentType: string, threadId?: string): Promise<string>;
  /** Returns the URL of a local copy. */
  getUrl(path: string): Promise<string>;
  remove(path: string): Promise<void>;

  /**
   * The first half of `put`, which needs no network: copies the file to durable storage and
   * returns its final path. `getUrl` accepts the path at once.
   */
  stage(localUri: string, contentType: string): Promise<string>;
  /** The second half of `put`. Does nothing for a path that is already uploaded. */
  upload(path: string, threadId?: string): Promise<void>;
  /** From 0 to 1 while `path` uploads, and otherwise null. */
  getUploadProgress(path: string): number | null;
  subscribeToProgress(listener: () => void): () => void;

  /** Keeps durable copies of exactly these files, downloading the missing ones. */
  keepOffline(paths: readonly string[]): Promise<void>;
  /** Removes the local copies of uploaded files. Staged files stay. */
  clearCache(): Promise<void>;
  /** Removes the staged files for which `isNeeded` is false. */
  pruneStagedFiles(isNeeded: (path: string) => boolean): Promise<void>;
}
