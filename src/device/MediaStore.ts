export interface MediaStore {
  /** Returns the stored file's path. Only a thread's participants read a file with `threadId`. */
  put(localUri: string, contentType: string, threadId?: string): Promise<string>;
  /** Returns the URL of a local copy. */
  getUrl(path: string): Promise<string>;
  remove(path: string): Promise<void>;
}
