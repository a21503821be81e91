import { Directory, File, Paths } from 'expo-file-system';

import { isPdfPath } from '@domain/media/files';

import { createId } from './createId';
import type { OpenMediaDirectory } from './MediaDirectory';

export function readBase64(uri: string): Promise<string> {
  return new File(uri).base64();
}

export async function getByteCount(uri: string): Promise<number> {
  return new File(uri).size;
}

/** iOS moves the app's directories on an update, so URLs are resolved on each use, never stored. */
export const openMediaDirectory: OpenMediaDirectory = (root, name) => {
  const getDirectory = (): Directory => new Directory(Paths[root], name);
  // The system chooses a viewer by the extension.
  const getFile = (path: string): File =>
    new File(getDirectory(), `${path}.${isPdfPath(path) ? 'pdf' : 'jpg'}`);

  /** Writes to a temporary file first, so that a crash leaves no partial file under `path`. */
  async function createFile(path: string, write: (file: File) => unknown): Promise<string> {
    const temporaryFile = new File(Paths.cache, createId());
    await write(temporaryFile);
    getDirectory().create({ idempotent: true, intermediates: true });
    await temporaryFile.move(getFile(path), { overwrite: true });
    return getFile(path).uri;
  }

  return {
    async findUrl(path) {
      const file = getFile(path);
      return file.exists ? file.uri : null;
    },
    writeBase64: (path, contentBase64) =>
      createFile(path, (file) => {
        file.create();
        file.write(contentBase64, { encoding: 'base64' });
      }),
    async copyFrom(path, sourceUri) {
      await createFile(path, (file) => new File(sourceUri).copy(file));
    },
    async remove(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },
    async listPaths() {
      const directory = getDirectory();
      if (!directory.exists) return [];
      return directory.list().map((file) => file.name.replace(/\.\w+$/, ''));
    },
  };
};
