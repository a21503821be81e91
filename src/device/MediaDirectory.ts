/** Local copies of files, by media path. */
export interface MediaDirectory {
  /** Null when the directory has no such file. */
  findUrl(path: string): Promise<string | null>;
  /** Returns the new file's URL. */
  writeBase64(path: string, contentBase64: string): Promise<string>;
  copyFrom(path: string, sourceUri: string): Promise<void>;
  /** Does nothing for a missing file. */
  remove(path: string): Promise<void>;
  listPaths(): Promise<string[]>;
}

/** The system can purge `cache` when storage is low, and never purges `document`. */
export type OpenMediaDirectory = (root: 'document' | 'cache', name: string) => MediaDirectory;
