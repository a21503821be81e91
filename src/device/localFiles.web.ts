import { getPathContentType } from '@domain/media/files';

import type { OpenMediaDirectory } from './MediaDirectory';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function readBase64(uri: string): Promise<string> {
  const blob = await readBlob(uri);
  const reader = new FileReader();
  await new Promise((resolve, reject) => {
    reader.onload = resolve;
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
  return String(reader.result).split('base64,')[1] ?? '';
}

export async function getByteCount(uri: string): Promise<number> {
  return (await readBlob(uri)).size;
}

/** Holds files in the page's memory, so that the website leaves none on a shared computer. */
export const openMediaDirectory: OpenMediaDirectory = () => {
  const urlsByPath = new Map<string, string>();

  function saveContent(path: string, content: BlobPart): string {
    const url = URL.createObjectURL(new Blob([content], { type: getPathContentType(path) }));
    urlsByPath.set(path, url);
    return url;
  }

  return {
    findUrl: async (path) => urlsByPath.get(path) ?? null,
    writeBase64: async (path, contentBase64) =>
      saveContent(
        path,
        Uint8Array.from(atob(contentBase64), (character) => character.charCodeAt(0)),
      ),
    async copyFrom(path, sourceUri) {
      saveContent(path, await readBlob(sourceUri));
    },
    async remove(path) {
      URL.revokeObjectURL(urlsByPath.get(path) ?? '');
      urlsByPath.delete(path);
    },
    listPaths: async () => [...urlsByPath.keys()],
  };
};
